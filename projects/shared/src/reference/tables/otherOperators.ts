/** Rows of `ICAO|IATA|name|country`. */
export const OTHER_OPERATORS = `
  AIB||Airbus|FR
  AUH||Abu Dhabi Presidential Flight|AE
  BGA||Airbus Transport International|FR
  BOE||Boeing|US
  BRO||2Excel Aviation|GB
  CAP||Civil Air Patrol|US
  CFH||CareFlight|AU
  CWA||CanWest Air|CA
  CXK||ATP Flight School|US
  DUB||Dubai Royal Air Wing|AE
  ERU||Embry-Riddle|US
  FLC||FAA Flight Inspection|US
  GLF||Gulfstream|US
  HLE||UK air ambulance|GB
  MSY||Massey University|NZ
  NDU||University of North Dakota|US
  NVC||Nav Canada|CA
  OXF||CAE Aviation Academy|US
  QAF||Qatar Amiri Flight|QA
  QUE||Government of Quebec|CA
  REH||REACH Air Medical|US
  RSD||Rossiya Special Flight Detachment|RU
  SAZ||Rega|CH
  TGO||Transport Canada|CA
  UKP||UK police|GB
`;
