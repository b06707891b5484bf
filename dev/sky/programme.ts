import type { ScenarioName } from './scenarios';

/** What is under way or just over when the sky starts: the minute, from then, at which each meets its rule. */
export const OPENING: [ScenarioName, number][] = [
  ['on_station', -40],
  ['on_station', 14],
  ['partial_hold', -1],
  ['go_around', -3],
  ['high_flyer', -7],
  ['emergency_return', -2],
  ['diversion', -11],
  ['widebody_short_hop', -16],
  ['squawk_7600', -21],
  ['heathrow_cluster', -12],
  ['jet_stream', -30],
  ['circuit_training', -33],
  ['rare_type', -47],
  ['repeated_approaches', -55],
  ['longest_flight', -17 * 60],
];

/** The order in which scenarios follow one another, in the past and while the sky runs. */
export const ROTATION: ScenarioName[] = [
  'go_around',
  'low_cruise',
  'hold',
  'return_to_origin',
  'high_flyer',
  'circuit_training',
  'go_around',
  'jet_stream',
  'turn_back',
  'repeated_approaches',
  'on_station',
  'diversion',
  'squawk_7700',
  'widebody_short_hop',
  'steep_descent',
  'hold',
  'rare_type',
  'squawk_7600',
  'go_around',
  'airport_cluster',
  'emergency_return',
  'jet_stream',
  'squawk_7700',
];
