import { PERFORMANCE, type Performance } from './flight/performance';

export type Build = keyof typeof PERFORMANCE;

export interface Fleet {
  /** What its callsigns begin with. */
  operator: string;
  typeCode: string;
  build: Build;
  performance: Performance;
  /** `?` stands for a letter and `#` for a digit. */
  registrationPattern: string;
  /** Null in the United States, where the address follows from the registration. */
  firstAddress: number | null;
  isMilitary: boolean;
}

const TYPES_BY_BUILD: Record<Build, string> = {
  narrowbody: 'A320 A20N A321 A21N B738 B38M BCS3 E190 P8',
  widebody: 'A333 A359 A388 B763 B77L B77W B789 B748 K35R R135 C17 A124 A3ST IL96 BLCF',
  bizjet: 'C68A GLF6 GLEX',
  turboprop: 'AT76 DH8D AN12',
  spyplane: 'U2 Q4',
  light: 'C172 P28A',
  helicopter: 'EC35',
};

/** Operator, type, registration, and the first address, which lies in the registry's block. */
const CIVIL_FLEETS = `
  BAW A320 G-EU?? 400400, BAW B77W G-ST?? 400c00, VIR B789 G-VN?? 401400, EZY A20N G-UZ?? 407000,
  EIN A320 EI-D?? 4ca000, RYR B738 EI-E?? 4ca400, KLM B738 PH-B?? 484000, KLM E190 PH-E?? 484400,
  KLM B789 PH-K?? 485000, DLH A321 D-AI?? 3c6400, DLH B748 D-AB?? 3c4800, AFR A320 F-GK?? 392800,
  AFR A359 F-HT?? 39cc00, SWR BCS3 HB-J?? 4b1400, SAS A20N SE-R?? 4ac800, IBE A21N EC-N?? 346000,
  THY A321 TC-J?? 4ba800, CLX B748 LX-V?? 4d0000, VJT GLEX 9H-V?? 4d2000, WIF DH8D LN-W?? 478400,
  NJE C68A CS-L?? 494000, DAL A321 N###DN, DAL A359 N###DZ, JBU A320 N###JB, AAL B738 N###NN,
  UAL B38M N###UA, UAL B789 N###UD, SWA B738 N###WN, ASA B738 N###AS, FDX B763 N###FE, FDX B77L N###FD,
  UPS B748 N###UP, EJA C68A N###QS, LXJ GLF6 N###FX, ACA BCS3 C-GJ?? c05c00, AMX B38M XA-M?? 0d0800,
  TAM A320 PR-M?? e48000, AVA A320 HK-5### 0ac000, LAN B789 CC-B?? e80000, ARG B738 LV-F?? e06000,
  UAE A388 A6-E?? 896000, UAE B77W A6-F?? 896400, QTR A359 A7-A?? 06a000, ETH B789 ET-A?? 040000,
  KQA E190 5Y-K?? 04c000, SFR B738 ZS-S?? 00b000, MSR B738 SU-G?? 010100, IGO A20N VT-I?? 800c00,
  SIA A359 9V-S?? 76cc00, CPA A333 B-L?? 789000, CES A320 B-6### 780400, KAL A333 HL8### 71c000,
  AXM A320 9M-A?? 750000, JAL B738 JA###J 84b400, ANA A321 JA###A 845c00, ANA B77W JA##?A 86e400,
  QFA B738 VH-V?? 7c6c00, QFA A333 VH-Q?? 7c5000, VOZ B738 VH-Y?? 7c7800, ANZ B789 ZK-N?? c82000,
  ANZ AT76 ZK-M?? c81c00, G P28A G-BS?? 403400, G EC35 G-PO?? 406400, N C172 N###SP, N EC35 N###AM,
  JA C172 JA4### 851800, JA EC35 JA###H 860000`;

const MILITARY_FLEETS = `
  QID K35R 58-0### ae0000, HOMER R135 62-4### ae0400, RCH C17 07-7### ae1000, VVRC P8 169### ae6800,
  ASY P8 A47-### 7cf800, DRAGON U2 80-1### ae0800, FORTE Q4 11-2### ae5400`;

/** Types that fly only in the rare-type scenario. */
const RARE_FLEETS = `
  ADB A124 UR-82### 508000, BGA A3ST F-GS?? 394800, GTI BLCF N###BA, CUB IL96 CU-T1### 0b0000,
  CVK AN12 UR-C?? 508400`;

function parseFleets(table: string, isMilitary: boolean): Fleet[] {
  return table.split(',').map((row) => {
    const [operator = '', typeCode = '', registrationPattern = '', address] = row.trim().split(' ');
    const build = (Object.keys(TYPES_BY_BUILD) as Build[]).find((name) =>
      TYPES_BY_BUILD[name].split(' ').includes(typeCode),
    );
    if (!build) throw new Error(`The simulated sky cannot fly a ${typeCode}.`);
    const firstAddress = address ? parseInt(address, 16) : null;
    const performance = PERFORMANCE[build];
    return { operator, typeCode, build, performance, registrationPattern, firstAddress, isMilitary };
  });
}

export const FLEETS = [
  ...parseFleets(CIVIL_FLEETS, false),
  ...parseFleets(RARE_FLEETS, false),
  ...parseFleets(MILITARY_FLEETS, true),
];

export function fleetOf(operator: string, typeCode: string): Fleet {
  const fleet = FLEETS.find((each) => each.operator === operator && each.typeCode === typeCode);
  if (!fleet) throw new Error(`The simulated sky has no ${operator} ${typeCode}.`);
  return fleet;
}
