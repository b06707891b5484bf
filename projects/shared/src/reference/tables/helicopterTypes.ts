import type { TypeGroup } from './typeGroup';

export const HELICOPTER_TYPES: TypeGroup[] = [
  {
    traits: { engine: 'turboprop', category: 'helicopter', silhouette: 'helicopter', light: true },
    types: `
      EC20|Airbus H120
      AS50|Airbus H125
      EC30|Airbus H130
      EC35|Airbus H135
      EC45|Airbus H145
      EC55|Airbus H155
      H160|Airbus H160
      AS55|Airbus AS355
      AS65|Airbus Dauphin
      BK17|MBB BK 117
      B105|MBB Bo 105
      GAZL|Aérospatiale Gazelle
      ALO3|Aérospatiale Alouette III
      A109|Leonardo AW109
      A119|Leonardo AW119
      A139|Leonardo AW139
      A169|Leonardo AW169
      LYNX|Leonardo Lynx/Wildcat
      B06|Bell 206
      B212|Bell 212
      B222|Bell 222
      B407|Bell 407
      B412|Bell 412
      B427|Bell 427
      B429|Bell 429
      B430|Bell 430
      B505|Bell 505
      B214|Bell 214
      UH1|Bell UH-1 Huey
      HUCO|Bell AH-1 Cobra
      S76|Sikorsky S-76
      H500|MD 500
      MD52|MD 520N
      MD60|MD 600N
      EXPL|MD Explorer
      R66|Robinson R66
      EN48|Enstrom 480
      KMAX|Kaman K-MAX
      W3|PZL W-3 Sokół
    `,
  },
  {
    traits: { engine: 'piston', category: 'helicopter', silhouette: 'helicopter', light: true },
    types: `
      R22|Robinson R22
      R44|Robinson R44
      G2CA|Guimbal Cabri
      H269|Schweizer 300
      EN28|Enstrom 280
      B47G|Bell 47
      GYRO|Gyroplane
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'helicopter', silhouette: 'helicopter' },
    types: `
      AS32|Airbus Super Puma
      AS3B|Airbus Super Puma Mk 2
      EC25|Airbus H225
      EC75|Airbus H175
      PUMA|Aérospatiale Puma
      A149|Leonardo AW149
      A189|Leonardo AW189
      EH10|Leonardo AW101
      H60|Sikorsky H-60
      S61|Sikorsky S-61
      S64|Sikorsky Skycrane
      S92|Sikorsky S-92
      H47|Boeing Chinook
      MI8|Mil Mi-8
      MI26|Mil Mi-26
      KA27|Kamov Ka-32
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'military', silhouette: 'helicopter' },
    types: `
      H64|Boeing AH-64 Apache
      V22|Bell Boeing V-22 Osprey
      UH1Y|Bell UH-1Y Venom
      SUCO|Bell AH-1 SuperCobra
      H53|Sikorsky CH-53
      H53S|Sikorsky CH-53E
      NH90|NHIndustries NH90
      TIGR|Airbus Tiger
      MI24|Mil Mi-24
      SURN|KAI Surion
    `,
  },
];
