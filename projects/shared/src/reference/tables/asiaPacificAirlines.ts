/** Rows of `ICAO|IATA|name|country`, then the codes that its flights are sold under, if not its own. */
export const ASIA_PACIFIC_AIRLINES = `
  AAR|OZ|Asiana Airlines|KR
  ABL|BX|Air Busan|KR
  ABQ|PA|Airblue|PK
  ACI|SB|Aircalin|NC
  ADO|HD|Air Do|JP
  AIC|AI|Air India|IN
  AIQ|FD|Thai AirAsia|TH
  AJX|NQ|Air Japan|JP
  AKJ|QP|Akasa Air|IN
  AKX|EH|ANA Wings|JP|NH
  ALK|UL|SriLankan Airlines|LK
  AMU|NX|Air Macau|MO
  ANA|NH|All Nippon Airways|JP
  ANG|PX|Air Niugini|PG
  ANO|TL|Airnorth|AU
  ANZ|NZ|Air New Zealand|NZ
  APG|Z2|Philippines AirAsia|PH
  ATX|T6|AirSWIFT|PH
  APJ|MM|Peach|JP
  APZ|YP|Air Premia|KR
  ASV|RS|Air Seoul|KR
  AWQ|QZ|Indonesia AirAsia|ID
  AXB|IX|Air India Express|IN
  AXM|AK|AirAsia|MY
  AYN|FS|FlyArystan|KZ
  BAV|QH|Bamboo Airways|VN
  BBC|BG|Biman Bangladesh Airlines|BD
  BHA|U4|Buddha Air|NP
  BKP|PG|Bangkok Airways|TH
  BTK|ID|Batik Air|ID
  BTN|B3|Bhutan Airlines|BT
  BYD|B4|Beond|MV
  CAL|CI|China Airlines|TW
  CBG|GX|GX Airlines|CN
  CBJ|JD|Beijing Capital Airlines|CN
  CCA|CA|Air China|CN
  CCD|CA|Dalian Airlines|CN
  CDC|GJ|Loong Air|CN
  CDG|SC|Shandong Airlines|CN
  CEB|5J|Cebu Pacific|PH
  CES|MU|China Eastern|CN
  CGH|GT|Air Guilin|CN
  CHB|PN|West Air|CN
  CHH|HU|Hainan Airlines|CN
  CJX|RY|Jiangxi Air|CN
  CPA|CX|Cathay Pacific|HK
  CQH|9C|Spring Airlines|CN
  CQN|OQ|Chongqing Airlines|CN
  CRK|HX|Hong Kong Airlines|HK
  CSC|3U|Sichuan Airlines|CN
  CSH|FM|Shanghai Airlines|CN
  CSN|CZ|China Southern|CN
  CSZ|ZH|Shenzhen Airlines|CN
  CTV|QG|Citilink|ID
  CUA|KN|China United Airlines|CN
  CUH|UQ|Urumqi Air|CN
  CVA|3C|Air Chathams|NZ
  CXA|MF|Xiamen Airlines|CN
  DKH|HO|Juneyao Air|CN
  DQA|Q2|Maldivian|MV
  DRK|KB|Drukair|BT
  EOK|RF|Aero K|KR
  EPA|DZ|Donghai Airlines|CN
  ESR|ZE|Eastar Jet|KR
  EVA|BR|EVA Air|TW
  FDA|JH|Fuji Dream Airlines|JP
  FFM|FY|Firefly|MY
  FJI|FJ|Fiji Airways|FJ
  FJL|9P|Fly Jinnah|PK
  FZA|FU|Fuzhou Airlines|CN
  GAP|2P|PAL Express|PH|PR
  GBA||Barrier Air|NZ
  GCR|GS|Tianjin Airlines|CN
  GIA|GA|Garuda Indonesia|ID
  HBH|NS|Hebei Airlines|CN
  HGB|HB|Greater Bay Airlines|HK
  HIM|H9|Himalaya Airlines|NP
  HKE|UO|HK Express|HK
  HVN|VN|Vietnam Airlines|VN
  HXA|G5|China Express Airlines|CN
  IBX|FW|Ibex Airlines|JP
  IGO|6E|IndiGo|IN
  JAC|JC|Japan Air Commuter|JP|JL
  JAL|JL|Japan Airlines|JP
  JJA|7C|Jeju Air|KR
  JJP|GK|Jetstar Japan|JP
  JNA|LJ|Jin Air|KR
  JST|JQ|Jetstar|AU
  JTA|NU|Japan Transocean Air|JP
  JTE|NC|National Jet Express|AU
  JYH|AQ|9 Air|CN
  KAL|KE|Korean Air|KR
  KHV|K6|Air Cambodia|KH
  KNA|KY|Kunming Airlines|CN
  KZR|KC|Air Astana|KZ
  LAO|QV|Lao Airlines|LA
  LKE|8L|Lucky Air|CN
  LKN|IN|NAM Air|ID
  LLR|9I|Alliance Air|IN
  LNI|JT|Lion Air|ID
  MAS|MH|Malaysia Airlines|MY
  MDA|AE|Mandarin Airlines|TW
  MFX|C6|Centrum Air|UZ
  MGL|OM|MIAT Mongolian Airlines|MN
  MMA|8M|Myanmar Airways International|MM
  MXD|OD|Batik Air Malaysia|MY
  NOK|DD|Nok Air|TH
  NWK||Network Aviation|AU|QF
  OKA|BK|Okay Airways|CN
  ORC|OC|Oriental Air Bridge|JP
  OTC|A6|Air Travel|CN
  PAL|PR|Philippine Airlines|PH
  PAS|IP|Pelita Air|ID
  PIA|PK|Pakistan International Airlines|PK
  QDA|QW|Qingdao Airlines|CN
  QFA|QF|Qantas|AU
  QJE||National Jet Systems|AU|QF
  QLK|QF|QantasLink|AU
  RBA|BI|Royal Brunei Airlines|BN
  RLH|DR|Ruili Airlines|CN
  RNA|RA|Nepal Airlines|NP
  RXA|ZL|Rex Airlines|AU
  SDG|S5|Star Air|IN
  SEJ|SG|SpiceJet|IN
  SFJ|7G|StarFlyer|JP
  SIA|SQ|Singapore Airlines|SG
  SIF|PF|AirSial|PK
  SJO|IJ|Spring Japan|JP
  SJV|IU|Super Air Jet|ID
  SJX|JX|Starlux Airlines|TW
  SJY|SJ|Sriwijaya Air|ID
  SKP|QN|Skytrans|AU
  SKY|BC|Skymark Airlines|JP
  SMR|SZ|Somon Air|TJ
  SNG|LT|LongJiang Airlines|CN
  SNJ|6J|Solaseed Air|JP
  SOL|IE|Solomon Airlines|SB
  SQS|SI|Susi Air|ID
  SRQ|DG|Cebgo|PH
  TAX|XJ|Thai AirAsia X|TH
  TBA|TV|Tibet Airlines|CN
  TGW|TR|Scoot|SG
  THA|TG|Thai Airways|TH
  THT|TN|Air Tahiti Nui|PF
  TLM|SL|Thai Lion Air|TH
  TNU|8B|TransNusa|ID
  TOK|BV|Toki Air|JP
  TTW|IT|Tigerair Taiwan|TW
  TUA|T5|Turkmenistan Airlines|TM
  TVJ|VZ|Thai Vietjet|TH
  TWB|TW|T'way Air|KR
  TZP|ZG|Zipair|JP
  UBA|UB|Myanmar National Airlines|MM
  UBG|BS|US-Bangla Airlines|BD
  UEA|EU|Chengdu Airlines|CN
  UIA|B7|Uni Air|TW
  UTY|QQ|Alliance Airlines|AU
  UZB|HY|Uzbekistan Airways|UZ
  VAG|VU|Vietravel Airlines|VN
  VJC|VJ|Vietjet Air|VN
  VOZ|VA|Virgin Australia|AU
  VSV|DV|SCAT Airlines|KZ
  VTA|VT|Air Tahiti|PF
  WON|IW|Wings Air|ID
  XAX|D7|AirAsia X|MY
  YZR|Y8|Suparna Airlines|CN
`;
