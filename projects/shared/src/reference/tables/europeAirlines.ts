/** Rows of `ICAO|IATA|name|country`, then the codes that its flights are sold under, if not its own. */
export const EUROPE_AIRLINES = `
  AEA|UX|Air Europa|ES
  AEE|A3|Aegean Airlines|GR
  AEZ|XZ|Aeroitalia|IT
  AFL|SU|Aeroflot|RU
  AFR|AF|Air France|FR
  ANE|YW|Air Nostrum|ES|IB
  ASL|JU|Air Serbia|RS
  AUA|OS|Austrian Airlines|AT
  AUL|5N|Smartavia|RU
  AUR|GR|Aurigny|GG
  AWC|ZT|Titan Airways|GB
  AZO|A4|Azimuth|RU
  AZV|ZF|Azur Air|RU
  BAW|BA|British Airways|GB
  BBG|BZ|Bluebird Airways|GR
  BCY|WX|CityJet|IE
  BEL|SN|Brussels Airlines|BE
  BLX|6B|TUI fly Nordic|SE
  BRU|B2|Belavia|BY
  BRX|TF|Braathens Regional|SE
  BTI|BT|airBaltic|LV
  CAI|XC|Corendon Airlines|TR
  CCM|XK|Air Corsica|FR
  CFE|CJ|BA CityFlyer|GB|BA
  CFG|DE|Condor|DE
  CLH|CL|Lufthansa CityLine|DE|LH
  CND|CD|Corendon Dutch Airlines|NL
  CRL|SS|Corsair|FR
  CSA|OK|Czech Airlines|CZ
  CSW|CS|Chair Airlines|CH
  CTN|OU|Croatia Airlines|HR
  CXI|XR|Corendon Airlines Europe|MT
  CYP|CY|Cyprus Airways|CY
  DJT|B0|La Compagnie|FR
  DLA|EN|Air Dolomiti|IT
  DLH|LH|Lufthansa|DE
  DTR|DX|DAT|DK
  EAI|EA|Emerald Airlines|IE|EI
  EDW|WK|Edelweiss Air|CH
  EFW|A0|BA Euroflyer|GB|BA
  EIN|EI|Aer Lingus|IE
  EJU|EC|easyJet Europe|AT|U2
  ENT|E4|Enter Air|PL
  EVE|E9|Iberojet|ES
  EWG|EW|Eurowings|DE
  EWL|E6|Eurowings Europe|MT|EW
  EXS|LS|Jet2|GB
  EZE|T3|Eastern Airways|GB
  EZS|DS|easyJet Switzerland|CH|U2
  EZY|U2|easyJet|GB
  FBU|BF|French Bee|FR
  FHY|FH|Freebird Airlines|TR
  FIA|5F|FlyOne|MD
  FIN|AY|Finnair|FI
  FLI|RC|Atlantic Airways|FO
  FPO|5O|ASL Airlines France|FR
  FWI|TX|Air Caraïbes|FR
  GRL|GL|Air Greenland|GL
  HFY|5K|Hi Fly|PT
  HOP|A5|Air France Hop|FR|AF
  HYM|H7|HiSky|MD
  HYS|H4|HiSky Europe|RO
  IAE|IO|IrAero|RU
  IBB|NT|Binter Canarias|ES
  IBE|IB|Iberia|ES
  IBS|I2|Iberia Express|ES
  ICE|FI|Icelandair|IS
  ITY|AZ|ITA Airways|IT
  JAF|TB|TUI fly Belgium|BE
  JTD|JP|Jettime|DK
  KLC|WA|KLM Cityhopper|NL|KL
  KLM|KL|KLM|NL
  KMM|KM|KM Malta Airlines|MT
  LDA|LW|Lauda Europe|MT|FR
  LGL|LG|Luxair|LU
  LHX|VL|Lufthansa City|DE|LH
  LLM|YC|Yamal Airlines|RU
  LOG|LM|Loganair|GB
  LOT|LO|LOT Polish Airlines|PL
  LVL|LL|Level|ES
  LZB|FB|Bulgaria Air|BG
  MAY|AL|Malta Air|MT|FR
  MMZ|YU|euroAtlantic Airways|PT
  MNE|4O|Air Montenegro|ME
  NAX|DY|Norwegian|NO
  NBT|N0|Norse Atlantic Airways|NO
  NOS|NO|Neos|IT
  NOZ|DY|Norwegian|NO
  NSZ|D8|Norwegian Air Sweden|SE
  NWS|N4|Nordwind Airlines|RU
  OAL|OA|Olympic Air|GR
  OAW|2L|Helvetic Airways|CH
  OCN|4Y|Discover Airlines|DE
  PBD|DP|Pobeda|RU
  PGT|PC|Pegasus Airlines|TR
  PLM|EB|Wamos Air|ES
  PUE|PU|Plus Ultra|ES
  REU|UU|Air Austral|FR
  ROT|RO|Tarom|RO
  RUK|RK|Ryanair UK|GB
  RWZ|WZ|Red Wings|RU
  RYR|FR|Ryanair|IE
  RYS|RR|Buzz|PL
  RZO|S4|Azores Airlines|PT
  SAS|SK|SAS|SE
  SAT|SP|SATA Air Açores|PT
  SBI|S7|S7 Airlines|RU
  SDM|FV|Rossiya|RU|SU
  SEH|GQ|Sky Express|GR
  SHT|BA|British Airways|GB
  SHU|HZ|Aurora|RU
  SQP|PQ|SkyUp Airlines|UA
  STW|2S|Southwind Airlines|TR
  SVR|U6|Ural Airlines|RU
  SWR|LX|Swiss|CH
  SXS|XQ|SunExpress|TR
  SYL|R3|Yakutia Airlines|RU
  SZS|SL|SAS Connect|IE|SK
  TAP|TP|TAP Air Portugal|PT
  TFL|OR|TUI fly Netherlands|NL
  THY|TK|Turkish Airlines|TR
  TKJ|VF|AJet|TR
  TOM|BY|TUI Airways|GB
  TRA|HV|Transavia|NL
  TUI|X3|TUIfly|DE
  TVF|TO|Transavia France|FR
  TVS|QS|Smartwings|CZ
  TYA|Y7|NordStar|RU
  UBT|Z0|Norse Atlantic UK|GB
  UTA|UT|Utair|RU
  VIR|VS|Virgin Atlantic|GB
  VKG|DK|Sunclass Airlines|DK
  VLG|VY|Vueling|ES
  VOE|V7|Volotea|ES
  WFL|2W|World2Fly|ES
  WIF|WF|Widerøe|NO
  WMT|W4|Wizz Air Malta|MT
  WUK|W9|Wizz Air UK|GB
  WZZ|W6|Wizz Air|HU
`;
