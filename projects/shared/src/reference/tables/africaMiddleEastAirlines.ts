/** Rows of `ICAO|IATA|name|country`. */
export const AFRICA_MIDDLE_EAST_AIRLINES = `
  ABY|G9|Air Arabia|AE
  ADY|3L|Air Arabia Abu Dhabi|AE
  AHY|J2|Azerbaijan Airlines|AZ
  AIZ|IZ|Arkia|IL
  APK|P4|Air Peace|NG
  ATC|TC|Air Tanzania|TZ
  DAH|AH|Air Algérie|DZ
  DTA|DT|TAAG Angola Airlines|AO
  ELY|LY|El Al|IL
  ETD|EY|Etihad Airways|AE
  ETH|ET|Ethiopian Airlines|ET
  FAD|F3|flyadeal|SA
  FDB|FZ|flydubai|AE
  FJW|FN|Fastjet|ZW
  GFA|GF|Gulf Air|BH
  IAW|IA|Iraqi Airways|IQ
  IRA|IR|Iran Air|IR
  IRM|W5|Mahan Air|IR
  ISR|6H|Israir|IL
  IYE|IY|Yemenia|YE
  JMA|JM|Jambojet|KE
  JZR|J9|Jazeera Airways|KW
  KAC|KU|Kuwait Airways|KW
  KEM|5Z|CemAir|ZA
  KMF|RQ|Kam Air|AF
  KNE|XY|flynas|SA
  KQA|KQ|Kenya Airways|KE
  LBT|BJ|Nouvelair|TN
  LMU|UJ|AlMasria Universal Airlines|EG
  LNK|4Z|Airlink|ZA
  MAC|3O|Air Arabia Maroc|MA
  MAI|L6|Mauritania Airlines|MR
  MAU|MK|Air Mauritius|MU
  MEA|ME|Middle East Airlines|LB
  MSC|SM|Air Cairo|EG
  MSR|MS|EgyptAir|EG
  NIA|NP|Nile Air|EG
  NMA|NE|Nesma Airlines|EG
  OMA|WY|Oman Air|OM
  OMS|OV|SalamAir|OM
  QTR|QR|Qatar Airways|QA
  RAM|AT|Royal Air Maroc|MA
  RBG|E5|Air Arabia Egypt|EG
  RJA|RJ|Royal Jordanian|JO
  RWD|WB|RwandAir|RW
  RXI|RX|Riyadh Air|SA
  SAA|SA|South African Airways|ZA
  SEY|HM|Air Seychelles|SC
  SFR|FA|FlySafair|ZA
  SKK|KP|ASKY Airlines|TG
  SVA|SV|Saudia|SA
  SZN|HC|Air Senegal|SN
  TAR|TU|Tunisair|TN
  TGZ|A9|Georgian Airways|GE
  UAE|EK|Emirates|AE
  UGD|UR|Uganda Airlines|UG
  VRE|HF|Air Côte d'Ivoire|CI
`;
