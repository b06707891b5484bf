/** Rows of `ICAO|IATA|name|country`. */
export const MILITARY_OPERATORS = `
  AAC||British Army|GB
  AFP||Portuguese Air Force|PT
  AME||Spanish Air and Space Force|ES
  ASY||Royal Australian Air Force|AU
  BAF||Belgian Air Force|BE
  BRS||Brazilian Air Force|BR
  CEF||Czech Air Force|CZ
  CFC||Royal Canadian Air Force|CA
  CNV||US Navy|US
  CTM||French Air and Space Force|FR
  DAF||Royal Danish Air Force|DK
  EGY||Egyptian Air Force|EG
  FAB||Brazilian Air Force|BR
  FAC||Colombian Aerospace Force|CO
  FAF||French Air and Space Force|FR
  FAG||Argentine Air Force|AR
  FAM||Mexican Air Force|MX
  FMY||French Army|FR
  FNF||Finnish Air Force|FI
  FNY||French Navy|FR
  GAF||German Air Force|DE
  GAM||German Army|DE
  GNY||German Navy|DE
  HAF||Hellenic Air Force|GR
  HUF||Hungarian Air Force|HU
  HVK||Turkish Air Force|TR
  IAM||Italian Air Force|IT
  IEI||Italian Army|IT
  IFC||Indian Air Force|IN
  IRL||Irish Air Corps|IE
  KAF||Kuwait Air Force|KW
  KIW||Royal New Zealand Air Force|NZ
  MMF||NATO Multinational MRTT Fleet|NL
  NAF||Royal Netherlands Air Force|NL
  NOW||Royal Norwegian Air Force|NO
  NVY||Royal Navy|GB
  PAT||US Army|US
  PLF||Polish Air Force|PL
  RCH||US Air Force|US
  RFF||Russian Air Force|RU
  RFR||Royal Air Force|GB
  RMF||Royal Malaysian Air Force|MY
  ROF||Romanian Air Force|RO
  RRR||Royal Air Force|GB
  RSF||Royal Saudi Air Force|SA
  SAF||Republic of Singapore Air Force|SG
  SAM||US Air Force|US
  SUI||Swiss Air Force|CH
  SVF||Swedish Air Force|SE
  UAF||UAE Air Force|AE
`;
