/** Rows of `ICAO|IATA|name|country`. */
export const BUSINESS_OPERATORS = `
  AHO||Air Hamburg|DE
  AOJ||Avcon Jet|AT
  ASP||AirSprint|CA
  AXY||AirX Charter|MT
  CNS||PlaneSense|US
  CYO||ATI Jet|US
  ECA||Excellent Air|DE
  EDG||Jet Edge|US
  EJA||NetJets|US
  EJM||Executive Jet Management|US
  FJO||Flexjet Malta|MT
  FLJ||Flexjet UK|GB
  FTH||Mountain Aviation|US
  GAC||GlobeAir|AT
  GAJ||Wheels Up|US
  HPJ||Hop-A-Jet|US
  HRT||Chartright Air|CA
  IFA||FAI rent-a-jet|DE
  IJA||International Jet Aviation|US
  IJM||International Jet Management|AT
  JAS||Jet Aviation Flight Services|US
  JFA||Jetfly|LU
  JME||Executive Jet Management Europe|PT
  JRE||flyExclusive|US
  JTL||Jet Linx|US
  KOW||Baker Aviation|US
  LET||Aerolíneas Ejecutivas|MX
  LKF||Aviation Advisor|US
  LNX||London Executive Aviation|GB
  LXA||Luxaviation|LU
  LXJ||Flexjet|US
  NJE||NetJets Europe|PT
  NJM||Northern Jet|US
  NJU||NetJets UK|GB
  PAV||ProAir|DE
  PEA||Pan Européenne|FR
  PEG||Pegasus Elite Aviation|US
  PJC||Pittsburgh Jet Center|US
  PXT||Pacific Coast Jet|US
  QQE||Qatar Executive|QA
  RLI||Reliant Air|US
  SIS||Silver Air|US
  SIY||Executive Aviation Corporation|US
  SLH||Silverhawk Aviation|US
  SVW||Global Jet Luxembourg|LU
  TFF||Talon Air|US
  TIV||Thrive Aviation|US
  TWY||Solairus Aviation|US
  VJA||Vista America|US
  VJH||VistaJet Germany|DE
  VJT||VistaJet|MT
  VNT||Ventura Air Services|US
  WUP||Wheels Up|US
  XGO||AirGO|DE
  XSR||Airshare|US
`;
