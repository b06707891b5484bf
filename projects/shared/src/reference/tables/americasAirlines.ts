/** Rows of `ICAO|IATA|name|country`, then the codes that its flights are sold under, if not its own. */
export const AMERICAS_AIRLINES = `
  AAL|AA|American Airlines|US
  AAY|G4|Allegiant Air|US
  ACA|AC|Air Canada|CA
  AIE|3H|Air Inuit|CA
  AKT|5T|Canadian North|CA
  AMX|AM|Aeroméxico|MX
  ANT|4N|Air North|CA
  ARE|4C|LATAM Colombia|CO|LA
  ARG|AR|Aerolíneas Argentinas|AR
  ARU|AG|Aruba Airlines|AW
  ASA|AS|Alaska Airlines|US
  ASH|YV|Mesa Airlines|US|UA
  AVA|AV|Avianca|CO
  AWI|ZW|Air Wisconsin|US
  AZU|AD|Azul|BR
  BBQ||Eastern Air Express|US
  BHS|UP|Bahamasair|BS
  BLS|JV|Bearskin Airlines|CA
  BMA|2T|BermudAir|BM
  BOV|OB|Boliviana de Aviación|BO
  BRG|8E|Bering Air|US
  BTQ|4B|Boutique Air|US
  BWA|BW|Caribbean Airlines|TT
  CAV|MO|Calm Air|CA
  CAY|KX|Cayman Airways|KY
  CMP|CM|Copa Airlines|PA
  CRQ|YN|Air Creebec|CA
  CUB|CU|Cubana|CU
  DAL|DL|Delta Air Lines|US
  DVR|3R|Divi Divi Air|CW
  DWI|DM|Arajet|DO
  EDV|9E|Endeavor Air|US|DL
  EFY|VE|Clic Air|CO
  ENY|MQ|Envoy Air|US|AA
  FBZ|FO|Flybondi|AR
  FDY|9X|Southern Airways Express|US
  FFT|F9|Frontier Airlines|US
  FLE|F8|Flair Airlines|CA
  GJS|G7|GoJet Airlines|US|UA
  GLG|2K|Avianca Ecuador|EC|AV
  GLO|G3|Gol|BR
  GLR|9M|Central Mountain Air|CA
  GMT||Magnicharters|MX
  GPD|TJ|Tradewind Aviation|US
  GUN|GV|Grant Aviation|US
  GXA|G6|GlobalX|US
  HAL|HA|Hawaiian Airlines|US
  IWY|JY|interCaribbean Airways|TC
  JAP|JZ|JetSmart Perú|PE|JA
  JAT|JA|JetSmart|CL
  JBU|B6|JetBlue|US
  JEC|J6|JetSmart Colombia|CO|JA
  JES|WJ|JetSmart Argentina|AR|JA
  JIA|OH|PSA Airlines|US|AA
  JSX|XE|JSX|US
  JZA|QK|Jazz|CA|AC
  KAP|9K|Cape Air|US
  KEN|M5|Kenmore Air|US
  LAN|LA|LATAM Airlines|CL
  LAP|PZ|LATAM Paraguay|PY|LA
  LNE|XL|LATAM Ecuador|EC|LA
  LPE|LP|LATAM Perú|PE|LA
  LRC|LR|Avianca Costa Rica|CR|AV
  LRS|RZ|Sansa|CR
  LXP|LU|LATAM Express|CL|LA
  LYM|KG|Key Lime Air|US
  MXA|XN|Mexicana|MX
  MXY|MX|Breeze Airways|US
  NKS|NK|Spirit Airlines|US
  NRL|N5|Nolinor Aviation|CA
  NSE|9R|Satena|CO
  OAE|OY|Omni Air International|US
  PAG|YP|Perimeter Aviation|CA
  PCO|8P|Pacific Coastal Airlines|CA
  PDT|PT|Piedmont Airlines|US|AA
  POE|PD|Porter Airlines|CA
  PSC|P6|Pascan Aviation|CA
  PTR|P3|Porter Airlines|CA|PD
  PVL|PB|PAL Airlines|CA
  QXE|QX|Horizon Air|US|AS
  ROU|RV|Air Canada Rouge|CA|AC
  RPA|YX|Republic Airways|US|AA DL UA
  RPB|P5|Wingo|CO
  SCW||SkyWest Charter|US
  SCX|SY|Sun Country Airlines|US
  SIL|3M|Silver Airways|US
  SKU|H2|Sky Airline|CL
  SKW|OO|SkyWest Airlines|US|UA DL AA AS
  SKX|H8|Sky Airline Perú|PE|H2
  SLI|5D|Aeroméxico Connect|MX|AM
  SLM|PY|Surinam Airways|SR
  SWA|WN|Southwest Airlines|US
  SWG|WG|Sunwing Airlines|CA
  TAI|TA|Avianca El Salvador|SV|AV
  TAM|JJ|LATAM Brasil|BR|LA
  TGU|5U|TAG Airlines|GT
  TSC|TS|Air Transat|CA
  UAL|UA|United Airlines|US
  UCA|C5|CommuteAir|US|UA
  VCV|V0|Conviasa|VE
  VIV|VB|Viva Aerobus|MX
  VOC|Q6|Volaris Costa Rica|CR
  VOI|Y4|Volaris|MX
  VOS|N3|Volaris El Salvador|SV
  VTE|LF|Contour Airlines|US
  VXP|XP|Avelo Airlines|US
  WEN|WR|WestJet Encore|CA|WS
  WIA|WM|Winair|SX
  WJA|WS|WestJet|CA
  WSG|WP|Wasaya Airways|CA
  WSN|AN|Advanced Air|US
`;
