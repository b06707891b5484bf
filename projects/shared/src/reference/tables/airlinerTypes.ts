import type { TypeGroup } from './typeGroup';

export const AIRLINER_TYPES: TypeGroup[] = [
  {
    traits: { engine: 'jet', category: 'airliner', silhouette: 'narrowbody' },
    types: `
      A318|Airbus A318
      A319|Airbus A319
      A320|Airbus A320
      A321|Airbus A321
      A19N|Airbus A319neo
      A20N|Airbus A320neo
      A21N|Airbus A321neo
      BCS1|Airbus A220-100
      BCS3|Airbus A220-300
      B732|Boeing 737-200
      B733|Boeing 737-300
      B734|Boeing 737-400
      B735|Boeing 737-500
      B736|Boeing 737-600
      B737|Boeing 737-700
      B738|Boeing 737-800
      B739|Boeing 737-900
      B37M|Boeing 737 MAX 7
      B38M|Boeing 737 MAX 8
      B39M|Boeing 737 MAX 9
      B3XM|Boeing 737 MAX 10
      B752|Boeing 757-200
      B753|Boeing 757-300
      E170|Embraer E170
      E75L|Embraer E175
      E75S|Embraer E175
      E190|Embraer E190
      E195|Embraer E195
      E290|Embraer E190-E2
      E295|Embraer E195-E2
      C919|Comac C919
      SU95|Sukhoi Superjet 100
      T204|Tupolev Tu-204
      MC23|Yakovlev MC-21
      A148|Antonov An-148
      A158|Antonov An-158
      J328|Dornier 328JET
    `,
  },
  {
    traits: { engine: 'jet', category: 'airliner', silhouette: 'widebody', widebody: true },
    types: `
      A306|Airbus A300-600
      A30B|Airbus A300
      A310|Airbus A310
      A332|Airbus A330-200
      A333|Airbus A330-300
      A338|Airbus A330-800
      A339|Airbus A330-900
      A359|Airbus A350-900
      A35K|Airbus A350-1000
      B762|Boeing 767-200
      B763|Boeing 767-300
      B764|Boeing 767-400
      B772|Boeing 777-200
      B773|Boeing 777-300
      B77L|Boeing 777-200LR/F
      B77W|Boeing 777-300ER
      B778|Boeing 777-8
      B779|Boeing 777-9
      B788|Boeing 787-8
      B789|Boeing 787-9
      B78X|Boeing 787-10
      L101|Lockheed TriStar
    `,
  },
  {
    traits: { engine: 'jet', category: 'cargo', silhouette: 'widebody', widebody: true },
    types: `
      A3ST|Airbus Beluga
      A337|Airbus BelugaXL
      DC10|McDonnell Douglas DC-10
      MD11|McDonnell Douglas MD-11
    `,
  },
  {
    traits: { engine: 'jet', category: 'airliner', silhouette: 'quadjet', widebody: true },
    types: `
      A342|Airbus A340-200
      A343|Airbus A340-300
      A345|Airbus A340-500
      A346|Airbus A340-600
      A388|Airbus A380
      B741|Boeing 747-100
      B742|Boeing 747-200
      B743|Boeing 747-300
      B744|Boeing 747-400
      B748|Boeing 747-8
      B74S|Boeing 747SP
      IL86|Ilyushin Il-86
      IL96|Ilyushin Il-96
    `,
  },
  {
    traits: { engine: 'jet', category: 'cargo', silhouette: 'quadjet', widebody: true },
    types: `
      A124|Antonov An-124
      BLCF|Boeing 747 Dreamlifter
    `,
  },
  {
    traits: { engine: 'jet', category: 'cargo', silhouette: 'quadjet' },
    types: `
      IL76|Ilyushin Il-76
      DC86|Douglas DC-8-60
      DC87|Douglas DC-8-70
    `,
  },
  {
    traits: { engine: 'jet', category: 'airliner', silhouette: 'quadjet' },
    types: `
      B461|BAe 146-100
      B462|BAe 146-200
      B463|BAe 146-300
      RJ70|Avro RJ70
      RJ85|Avro RJ85
      RJ1H|Avro RJ100
      B703|Boeing 707
    `,
  },
  {
    traits: { engine: 'jet', category: 'airliner', silhouette: 'rear_engined' },
    types: `
      B712|Boeing 717
      B721|Boeing 727-100
      B722|Boeing 727-200
      CRJ1|Bombardier CRJ100
      CRJ2|Bombardier CRJ200
      CRJ7|Bombardier CRJ700
      CRJ9|Bombardier CRJ900
      CRJX|Bombardier CRJ1000
      E135|Embraer ERJ 135
      E145|Embraer ERJ 145
      E45X|Embraer ERJ 145XR
      AJ27|Comac C909
      F28|Fokker F28
      F70|Fokker 70
      F100|Fokker 100
      DC91|Douglas DC-9-10
      DC93|Douglas DC-9-30
      MD81|McDonnell Douglas MD-81
      MD82|McDonnell Douglas MD-82
      MD83|McDonnell Douglas MD-83
      MD87|McDonnell Douglas MD-87
      MD88|McDonnell Douglas MD-88
      MD90|McDonnell Douglas MD-90
      IL62|Ilyushin Il-62
      T134|Tupolev Tu-134
      T154|Tupolev Tu-154
      YK40|Yakovlev Yak-40
      YK42|Yakovlev Yak-42
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'airliner', silhouette: 'turboprop' },
    types: `
      AT43|ATR 42-300
      AT44|ATR 42-400
      AT45|ATR 42-500
      AT46|ATR 42-600
      AT72|ATR 72
      AT73|ATR 72-210
      AT75|ATR 72-500
      AT76|ATR 72-600
      DH8A|De Havilland Dash 8-100
      DH8B|De Havilland Dash 8-200
      DH8C|De Havilland Dash 8-300
      DH8D|De Havilland Dash 8-400
      SF34|Saab 340
      SB20|Saab 2000
      B190|Beechcraft 1900
      SW4|Fairchild Metro
      E120|Embraer Brasilia
      F27|Fokker F27
      F50|Fokker 50
      D328|Dornier 328
      JS32|BAe Jetstream 32
      JS41|BAe Jetstream 41
      ATP|BAe ATP
      SH33|Short 330
      SH36|Short 360
      AN24|Antonov An-24
      A140|Antonov An-140
      MA60|Xian MA60
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'cargo', silhouette: 'turboprop' },
    types: `
      AN26|Antonov An-26
      AN32|Antonov An-32
      C408|Cessna SkyCourier
      CVLT|Convair 580
      DC3T|Basler BT-67
      C212|CASA C-212
      CN35|CASA CN-235
      M28|PZL M28 Skytruck
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'cargo', silhouette: 'quadprop' },
    types: `
      AN12|Antonov An-12
      C130|Lockheed C-130 Hercules
      L188|Lockheed Electra
      IL18|Ilyushin Il-18
      DHC7|De Havilland Dash 7
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'other', silhouette: 'turboprop' },
    types: `
      CL2T|Canadair CL-415
      S2T|Grumman Turbo Tracker
    `,
  },
  {
    traits: { engine: 'piston', category: 'other', silhouette: 'turboprop' },
    types: `
      CL2P|Canadair CL-215
      DC3|Douglas DC-3
      S2P|Grumman S-2 Tracker
      B25|North American B-25 Mitchell
      CAT|Consolidated Catalina
    `,
  },
  {
    traits: { engine: 'piston', category: 'other', silhouette: 'quadprop' },
    types: `
      DC6|Douglas DC-6
      B17|Boeing B-17 Flying Fortress
      B29|Boeing B-29 Superfortress
      LANC|Avro Lancaster
    `,
  },
];
