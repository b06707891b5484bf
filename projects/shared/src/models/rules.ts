export const FAMILIES = ['emergency', 'plan_change', 'airport', 'unusual', 'military'] as const;
export type Family = (typeof FAMILIES)[number];

export const RULE_FAMILY = {
  squawk: 'emergency',
  steep_descent: 'emergency',
  diversion: 'plan_change',
  return_to_origin: 'plan_change',
  turn_back: 'plan_change',
  go_around: 'airport',
  hold: 'airport',
  repeated_approaches: 'airport',
  airport_cluster: 'airport',
  low_cruise: 'unusual',
  jet_stream: 'unusual',
  widebody_short_hop: 'unusual',
  on_station: 'military',
  high_flyer: 'military',
  rare_type: 'military',
} as const satisfies Record<string, Family>;

export type RuleId = keyof typeof RULE_FAMILY;
export const RULE_IDS = Object.keys(RULE_FAMILY) as RuleId[];
