/** Rows of `ICAO|IATA|name|country`. */
export const CARGO_AIRLINES = `
  ABD|CC|Air Atlanta Icelandic|IS
  ABR|AG|ASL Airlines Ireland|IE
  ABX|GB|ABX Air|US
  ACP|8V|Astral Aviation|KE
  ADB||Antonov Airlines|UA
  AER|KO|Alaska Central Express|US
  AHK|LD|Air Hong Kong|HK
  AIH|KJ|AirZeta|KR
  AIP|5A|Alpine Air Express|US
  AJT|M6|Amerijet|US
  AMF|A8|Ameriflight|US
  ATN|8C|Air Transport International|US
  AZG|7L|Silk Way West Airlines|AZ
  AZQ|ZP|Silk Way Airlines|AZ
  BCS|QY|DHL (European Air Transport)|DE
  BDA|BZ|Blue Dart Aviation|IN
  BOX|3S|AeroLogic|DE
  BVN||Baron Aviation|US
  CAO|CA|Air China Cargo|CN
  CFS|EM|Empire Airlines|US
  CHG|X7|Challenge Airlines|BE
  CJT|W8|Cargojet|CA
  CKK|CK|China Cargo Airlines|CN
  CKS|K4|Kalitta Air|US
  CLX|CV|Cargolux|LU
  CMA|2C|CMA CGM Air Cargo|FR
  CSB|2I|21 Air|US
  CSG|CZ|China Southern Cargo|CN
  CSS|O3|SF Airlines|CN
  CYZ|CF|China Postal Airlines|CN
  DHA|Q7|DHL Air Austria|AT
  DHK|D0|DHL Air UK|GB
  DHX|ES|DHL International|BH
  FDX|FX|FedEx|US
  FRG||Freight Runners Express|US
  GEC|LH|Lufthansa Cargo|DE
  GTI|5Y|Atlas Air|US
  HGO||One Air|GB
  HKC|RH|Hong Kong Air Cargo|HK
  HLF|I9|Central Airlines|CN
  HYT|YG|YTO Cargo Airlines|CN
  ICL|5C|Challenge Airlines Israel|IL
  ICV|C8|Cargolux Italia|IT
  IGT||Georgian Airlines|GE
  IRO||CSA Air|US
  JUS|UJ|USA Jet Airlines|US
  KFS||Kalitta Charters|US
  KII|K5|Kalitta Charters II|US
  KRE||Aerosucre|CO
  LAE|L7|LATAM Cargo Colombia|CO
  LBQ||Quest Diagnostics|US
  LCO|UC|LATAM Cargo|CL
  LTG|M3|LATAM Cargo Brasil|BR
  LYC|L2|Lynden Air Cargo|US
  MAA|M7|Mas Air|MX
  MAL||Morningstar Air Express|CA
  MNB|MB|MNG Airlines|TR
  MPH|MP|Martinair|NL
  MRA||Martinaire|US
  MSA|M4|Poste Air Cargo|IT
  MTN|C2|Mountain Air Cargo|US
  NAC|NC|Northern Air Cargo|US
  NCA|KZ|Nippon Cargo Airlines|JP
  NCR|N8|National Airlines|US
  NPT||West Atlantic UK|GB
  PAC|PO|Polar Air Cargo|US
  PCM||West Air|US
  RCR||Romcargo Airlines|RO
  RMY|TH|Raya Airways|MY
  SRR|DJ|Maersk Air Cargo|DK
  SWT|WT|Swiftair|ES
  TAY|3V|ASL Airlines Belgium|BE
  TPA|QT|Avianca Cargo|CO
  TVR||Terra Avia|MD
  UPS|5X|UPS|US
  USC||AirNet|US
  VDA|VI|Volga-Dnepr Airlines|RU
  VTM||Aeronaves TSM|MX
  VTS|5V|Everts Air|US
  WGN|KD|Western Global Airlines|US
  WIG||Wiggins Airways|US
`;
