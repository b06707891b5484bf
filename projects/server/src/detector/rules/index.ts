import { diversion } from './diversion';
import { goAround } from './goAround';
import { highFlyer } from './highFlyer';
import { hold } from './hold';
import { jetStream } from './jetStream';
import { lowCruise } from './lowCruise';
import { onStation } from './onStation';
import { rareType } from './rareType';
import { repeatedApproaches } from './repeatedApproaches';
import { returnToOrigin } from './returnToOrigin';
import type { Rule } from './rule';
import { squawk } from './squawk';
import { steepDescent } from './steepDescent';
import { turnBack } from './turnBack';
import { widebodyShortHop } from './widebodyShortHop';

/** Every rule that watches one flight. The airport cluster spans flights, and works on these rules' events. */
export const RULES: Rule[] = [
  squawk,
  steepDescent,
  diversion,
  returnToOrigin,
  turnBack,
  goAround,
  hold,
  repeatedApproaches,
  lowCruise,
  jetStream,
  widebodyShortHop,
  onStation,
  highFlyer,
  rareType,
];
