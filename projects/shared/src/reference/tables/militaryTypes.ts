import type { TypeGroup } from './typeGroup';

export const MILITARY_TYPES: TypeGroup[] = [
  {
    traits: { engine: 'jet', category: 'military', silhouette: 'fighter' },
    types: `
      F15|Boeing F-15 Eagle
      F18|Boeing F/A-18 Hornet
      F18H|Boeing F/A-18 Hornet
      F18S|Boeing F/A-18 Super Hornet
      F16|Lockheed Martin F-16
      F22|Lockheed Martin F-22 Raptor
      F35|Lockheed Martin F-35
      VF35|Lockheed Martin F-35B
      A10|Fairchild A-10 Thunderbolt II
      EUFI|Eurofighter Typhoon
      TOR|Panavia Tornado
      RFAL|Dassault Rafale
      MIR2|Dassault Mirage 2000
      SB39|Saab Gripen
      HAWK|BAE Hawk
      HAR|BAE Harrier
      M345|Leonardo M-345
      M346|Leonardo M-346
      M339|Aermacchi MB-339
      MG29|Mikoyan MiG-29
      SU27|Sukhoi Su-27
      B1|Rockwell B-1 Lancer
      B2|Northrop B-2 Spirit
      T38|Northrop T-38 Talon
      U2|Lockheed U-2
    `,
  },
  {
    traits: { engine: 'jet', category: 'other', silhouette: 'fighter' },
    types: `
      F5|Northrop F-5
      A4|Douglas A-4 Skyhawk
      MRF1|Dassault Mirage F1
      AJET|Dassault Alpha Jet
      HUNT|Hawker Hunter
      L159|Aero L-159
    `,
  },
  {
    traits: { engine: 'jet', category: 'other', silhouette: 'fighter', light: true },
    types: `
      L39|Aero L-39 Albatros
      S211|SIAI-Marchetti S.211
    `,
  },
  {
    traits: { engine: 'jet', category: 'military', silhouette: 'quadjet' },
    types: `
      C17|Boeing C-17 Globemaster III
      B52|Boeing B-52 Stratofortress
      C135|Boeing C-135
      K35E|Boeing KC-135E Stratotanker
      K35R|Boeing KC-135 Stratotanker
      R135|Boeing RC-135
      W135|Boeing WC-135
      E3CF|Boeing E-3 Sentry
      E3TF|Boeing E-3 Sentry
      E6|Boeing E-6 Mercury
      C5|Lockheed C-5 Galaxy
      C5M|Lockheed C-5M Super Galaxy
      P1|Kawasaki P-1
      A50|Beriev A-50
      IL78|Ilyushin Il-78
      Y20|Xian Y-20
    `,
  },
  {
    traits: { engine: 'jet', category: 'military', silhouette: 'narrowbody' },
    types: `
      P8|Boeing P-8 Poseidon
      E737|Boeing E-7 Wedgetail
      E390|Embraer C-390 Millennium
      KC2|Kawasaki C-2
      AN72|Antonov An-72
    `,
  },
  {
    traits: { engine: 'jet', category: 'military', silhouette: 'widebody', widebody: true },
    types: `
      KC46|Boeing KC-46 Pegasus
      E767|Boeing E-767
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'military', silhouette: 'quadprop' },
    types: `
      C30J|Lockheed C-130J Super Hercules
      P3|Lockheed P-3 Orion
      A400|Airbus A400M Atlas
      US2|ShinMaywa US-2
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'military', silhouette: 'turboprop' },
    types: `
      C295|Airbus C295
      C27J|Leonardo C-27J Spartan
      C160|Transall C-160
      C2|Grumman C-2 Greyhound
      E2|Grumman E-2 Hawkeye
      ATLA|Dassault Atlantique 2
      AN30|Antonov An-30
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'military', silhouette: 'light', light: true },
    types: `
      TEX2|Beechcraft T-6 Texan II
      PC21|Pilatus PC-21
      E314|Embraer Super Tucano
    `,
  },
  {
    traits: { engine: 'jet', category: 'military', silhouette: 'drone' },
    types: `
      Q4|Northrop Grumman RQ-4 Global Hawk
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'military', silhouette: 'drone', light: true },
    types: `
      Q9|General Atomics MQ-9 Reaper
    `,
  },
  {
    traits: { engine: 'piston', category: 'military', silhouette: 'drone', light: true },
    types: `
      Q1|General Atomics MQ-1
      HRON|IAI Heron
      BTB2|Bayraktar TB2
    `,
  },
];
