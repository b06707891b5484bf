import { once } from '../lib/once';
import { rowsOf } from './packedRows';
import { AIRLINER_TYPES } from './tables/airlinerTypes';
import { BUSINESS_TYPES } from './tables/businessTypes';
import { HELICOPTER_TYPES } from './tables/helicopterTypes';
import { LIGHT_TYPES } from './tables/lightTypes';
import { MILITARY_TYPES } from './tables/militaryTypes';
import type { TypeTraits } from './tables/typeGroup';

const OTHER_AIRFRAMES = ['helicopter', 'glider', 'balloon', 'drone'] as const;

export interface AircraftType extends Required<TypeTraits> {
  code: string;
  name: string;
  airframe: 'plane' | (typeof OTHER_AIRFRAMES)[number];
  tanker: boolean;
  surveillance: boolean;
}

const TANKERS = 'K35R K35E C135 KC46 IL78'.split(' ');
const SURVEILLANCE = 'E3TF E3CF E737 E767 E2 E6 A50 R135 W135 P8 P3 P1 ATLA U2 Q4 Q9 Q1 HRON BTB2'.split(' ');

/** Civil designators that also cover a military conversion. Not King Airs, which as often circle as trainers. */
const TANKERS_IF_MILITARY = 'A332 A310 B762 B703 DC10'.split(' ');
const SURVEILLANCE_IF_MILITARY = 'GLEX GL5T GLF4 GLF5 CL60 SF34 SB20'.split(' ');

const WORKHORSES = new Set(
  `A319 A320 A321 A20N A21N BCS3 A332 A333 A359 B737 B738 B739 B38M B39M B752 B763 B772 B77L B77W B788 B789
  CRJ2 CRJ7 CRJ9 E145 E170 E75L E75S E190 E195 AT75 AT76 DH8D`.split(/\s+/),
);

/** One of the airliner types that fly many hundreds of legs every day. */
export const isWorkhorse = (code: string) => WORKHORSES.has(code);

function indexTypes(military: boolean): Map<string, AircraftType> {
  const groups = [
    ...AIRLINER_TYPES,
    ...BUSINESS_TYPES,
    ...LIGHT_TYPES,
    ...HELICOPTER_TYPES,
    ...MILITARY_TYPES,
  ];
  const types = groups.flatMap(({ traits, types: table }) =>
    rowsOf(table).map(([code = '', name = '']): AircraftType => ({
      code,
      name,
      engine: traits.engine,
      airframe: OTHER_AIRFRAMES.find((airframe) => airframe === traits.silhouette) ?? 'plane',
      light: traits.light ?? false,
      widebody: traits.widebody ?? false,
      tanker: TANKERS.includes(code) || (military && TANKERS_IF_MILITARY.includes(code)),
      surveillance: SURVEILLANCE.includes(code) || (military && SURVEILLANCE_IF_MILITARY.includes(code)),
      category: traits.category,
      silhouette: traits.silhouette,
    })),
  );
  return new Map(types.map((type) => [type.code, type]));
}

const civilTypes = once(() => indexTypes(false));
const militaryTypes = once(() => indexTypes(true));

/** An A330-200, say, is a tanker only when the airframe is `military`. */
export function findAircraftType(code: string | null, military = false): AircraftType | undefined {
  return code === null ? undefined : (military ? militaryTypes() : civilTypes()).get(code);
}
