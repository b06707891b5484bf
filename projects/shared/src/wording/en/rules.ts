import type { RuleId } from '../../models/rules';

interface RuleText {
  name: string;
  headline: string;
  /** Other forms of the headline and the explanation are chosen by `formOf`. */
  [form: `headline_${string}`]: string;
  explanation: string;
  [form: `explanation_${string}`]: string;
  /** The event as a chapter of its flight's story. */
  chapter: string;
  [form: `chapter_${string}`]: string;
  /** The reason on a Highlights card for the day's most extreme event. */
  record: string;
  /** A row for each threshold: what is tested, what the rule needs, and what was measured. */
  evidence: [label: string, needed: string, measured: string][];
}

/** Text can use the event's facts, its `place`, `where` and `spanS`, and the thresholds under `limit`. It never names a cause. */
export const RULE_TEXT: Record<RuleId, RuleText> = {
  squawk: {
    name: 'Emergency squawk',
    headline: 'Squawked {{code}} {{where}}',
    explanation: 'The transponder sent {{code}} for {{heldS, duration}}, in {{reportCount, number}} reports.',
    explanation_scattered: 'The transponder sent {{code}} in {{reportCount, number}} reports.',
    explanation_first_report: 'The transponder has sent {{code}} once so far.',
    chapter: 'Squawked {{code}}',
    record: 'Longest emergency squawk today',
    evidence: [
      ['Code', '7700, 7600 or 7500', '{{code}}'],
      ['Reports', '{{limit.minReports}} or more', '{{reportCount, number}}'],
    ],
  },
  steep_descent: {
    name: 'Steep descent',
    headline: 'Descended {{lossFt, altitude}} in {{durationS, duration}} {{where}}',
    explanation:
      'From {{fromFt, altitude}}, it lost {{lossFt, altitude}} in {{durationS, exactDuration}}, an average of {{averageFpm, verticalRate}}.',
    chapter: 'Descended {{lossFt, altitude}}',
    record: 'Steepest descent today',
    evidence: [
      ['Began at', '{{limit.minStartFt, altitude}} or higher', '{{fromFt, altitude}}'],
      ['Height lost', '{{limit.minLossFt, altitude}} or more', '{{lossFt, altitude}}'],
      ['Time taken', '{{limit.maxDurationS, duration}} or less', '{{durationS, exactDuration}}'],
      ['Average rate', '{{limit.minAverageFpm, verticalRate}} or more', '{{averageFpm, verticalRate}}'],
    ],
  },
  diversion: {
    name: 'Diversion',
    headline: 'Landed at {{landed.shortName}} instead of {{expected.shortName}}',
    explanation:
      '{{usualLegs}} of its last {{knownLegs}} flights from {{origin.shortName}} ended at {{expected.shortName}}. This one landed {{distanceKm, distance}} from there.',
    explanation_always:
      'Its last {{knownLegs}} flights from {{origin.shortName}} ended at {{expected.shortName}}. This one landed {{distanceKm, distance}} from there.',
    chapter: 'Diverted to {{landed.shortName}}',
    record: 'Farthest diversion today',
    evidence: [
      [
        'Distance from {{expected.shortName}}',
        'Over {{limit.minDistanceKm, distance}}',
        '{{distanceKm, distance}}',
      ],
    ],
  },
  return_to_origin: {
    name: 'Return to origin',
    headline: 'Returned to {{place.name}} after {{airborneS, duration}}',
    explanation:
      'Flew as far as {{farthestKm, distance}} from {{place.name}}, and landed there again {{airborneS, duration}} after take-off.',
    explanation_nearby:
      'Flew as far as {{farthestKm, distance}} from {{place.name}}, and landed {{distanceKm, distance}} from it after {{airborneS, duration}} in the air.',
    chapter: 'Returned to {{place.name}}',
    record: 'Longest flight back to its origin today',
    evidence: [
      ['Time airborne', 'Over {{limit.minAirborneS, duration}}', '{{airborneS, exactDuration}}'],
      ['Landing, from the origin', 'Within {{limit.maxDistanceKm, distance}}', '{{distanceKm, distance}}'],
    ],
  },
  turn_back: {
    name: 'Turn-back',
    headline: 'Turned back at {{altFt, altitude}} {{where}}',
    headline_provisional: 'Turned {{turnDeg, number}}° at {{altFt, altitude}} {{where}}',
    explanation:
      'Changed course by {{turnDeg, number}}° at {{altFt, altitude}}, and kept the new course for {{heldS, duration}} or more.',
    explanation_provisional: 'Has changed course by {{turnDeg, number}}° at {{altFt, altitude}}.',
    chapter: 'Turned back',
    record: 'Sharpest turn-back today',
    evidence: [
      ['Change of course', '{{limit.minTurnDeg}}° or more', '{{turnDeg, number}}°'],
      ['Altitude', 'Above {{limit.minAltFt, altitude}}', '{{altFt, altitude}}'],
      ['New course kept', '{{limit.minHeldS, duration}} or more', '{{heldS, exactDuration}}'],
    ],
  },
  go_around: {
    name: 'Go-around',
    headline: 'Went around {{where}}',
    headline_provisional: 'Climbing away from an approach {{where}}',
    explanation:
      'Came down to {{lowestHeightFt, altitude}} above the field, {{thresholdKm, distance}} from the runway threshold, then climbed {{climbFt, altitude}} without landing.',
    explanation_runway:
      'Came down to {{lowestHeightFt, altitude}} above the field, {{thresholdKm, distance}} from the threshold of runway {{runway}}, then climbed {{climbFt, altitude}} without landing.',
    chapter: 'Went around {{where}}',
    record: 'Lowest go-around today',
    evidence: [
      ['Lowest height', 'Below {{limit.maxHeightFt, altitude}}', '{{lowestHeightFt, altitude}}'],
      ['From the threshold', 'Within {{limit.maxThresholdKm, distance}}', '{{thresholdKm, distance}}'],
      ['Climb', '{{limit.minClimbFt, altitude}} or more', '{{climbFt, altitude}}'],
    ],
  },
  hold: {
    name: 'Hold',
    headline: 'Held for {{durationS, duration}} {{where}}',
    headline_circles: 'Circled for {{durationS, duration}} {{where}}',
    headline_provisional: 'Circling {{where}}',
    explanation:
      'Flew {{turnedDeg, laps}} laps in {{durationS, duration}}, within {{radiusKm, distance}} of one point, at an average of {{altFt, altitude}}.',
    explanation_provisional:
      'Has turned through {{turnedDeg, number}}° in {{durationS, duration}}, within {{radiusKm, distance}} of one point.',
    chapter: 'Held for {{durationS, duration}}',
    chapter_circles: 'Circled for {{durationS, duration}}',
    record: 'Longest hold today',
    evidence: [
      ['Turning', '{{limit.minTurns}} turns of {{limit.closedTurnDeg}}°', '{{turnedDeg, number}}°'],
      ['Radius', 'Within {{limit.maxRadiusKm, distance}}', '{{radiusKm, distance}}'],
      ['Altitude', 'Below {{limit.maxAltFt, altitude}}', '{{altFt, altitude}}'],
    ],
  },
  repeated_approaches: {
    name: 'Repeated approaches',
    headline: 'Went around {{goAroundCount}} times {{where}}',
    headline_twice: 'Went around twice {{where}}',
    explanation: 'Flew {{goAroundCount}} approaches {{where}} that ended in a climb, not a landing.',
    chapter: '{{goAroundCount}} approaches without landing',
    record: 'Most go-arounds by one flight today',
    evidence: [['Go-arounds at one airport', '{{limit.minGoArounds}} or more', '{{goAroundCount}}']],
  },
  airport_cluster: {
    name: 'Airport activity',
    headline: '{{aircraftCount}} aircraft held or went around {{where}}',
    headline_holds: '{{aircraftCount}} aircraft held near {{place.name}}',
    headline_go_arounds: '{{aircraftCount}} aircraft went around {{where}}',
    explanation:
      '{{aircraftCount}} different aircraft held or went around {{where}} within {{spanS, duration}}.',
    explanation_holds:
      '{{aircraftCount}} different aircraft held near {{place.name}} within {{spanS, duration}}.',
    explanation_go_arounds:
      '{{aircraftCount}} different aircraft went around {{where}} within {{spanS, duration}}.',
    chapter: 'One of {{aircraftCount}} aircraft',
    record: 'Most aircraft affected at one airport today',
    evidence: [
      ['Aircraft', '{{limit.minAircraft}} within {{limit.windowS, duration}}', '{{aircraftCount}} in all'],
    ],
  },
  low_cruise: {
    name: 'Low cruise',
    headline: 'Cruised at only {{altFt, altitude}} for {{levelS, duration}} {{where}}',
    headline_provisional: 'Cruising at only {{altFt, altitude}} {{where}}',
    explanation:
      'A jet stayed level at {{altFt, altitude}} for {{levelS, duration}}, on a sector of at least {{sectorKm, distance}}.',
    chapter: 'Cruised at {{altFt, altitude}}',
    record: 'Longest low cruise today',
    evidence: [
      ['Altitude', 'Below {{limit.maxAltFt, altitude}}', '{{altFt, altitude}}'],
      ['Time level', '{{limit.minLevelS, duration}} or more', '{{levelS, exactDuration}}'],
      ['Sector', 'Over {{limit.minSectorKm, distance}}', '{{sectorKm, distance}}'],
    ],
  },
  jet_stream: {
    name: 'Jet-stream speed',
    headline: 'Reached {{peakKt, speed}} ground speed {{where}}',
    explanation: 'Ground speed peaked at {{peakKt, speed}}, and the positions bear it out.',
    chapter: 'Reached {{peakKt, speed}}',
    record: 'Fastest ground speed today',
    evidence: [['Ground speed', '{{limit.minSpeedKt, speed}} or more', '{{peakKt, speed}}']],
  },
  widebody_short_hop: {
    name: 'Wide-body short hop',
    headline: 'Wide-body flew just {{sectorKm, distance}} from {{origin.shortName}} to {{landed.shortName}}',
    explanation:
      'Took off from {{origin.shortName}} and landed at {{landed.shortName}}, {{sectorKm, distance}} away.',
    chapter: 'Flew just {{sectorKm, distance}}',
    record: 'Shortest wide-body flight today',
    evidence: [
      ['Aircraft', 'A wide-body', '{{typeName}}'],
      ['Sector', 'Under {{limit.maxSectorKm, distance}}', '{{sectorKm, distance}}'],
    ],
  },
  on_station: {
    name: 'On station',
    headline: 'Surveillance aircraft on station for {{durationS, duration}} {{where}}',
    headline_tanker: 'Tanker on station for {{durationS, duration}} {{where}}',
    headline_provisional: 'Surveillance aircraft circling {{where}}',
    headline_provisional_tanker: 'Tanker circling {{where}}',
    explanation: 'Flew a racetrack or orbit over one area for {{durationS, duration}}.',
    explanation_provisional: 'Has kept turning back over one area for {{durationS, duration}}.',
    chapter: 'On station for {{durationS, duration}}',
    record: 'Longest time on station today',
    evidence: [
      ['Aircraft', 'Tanker or surveillance', '{{typeName}}'],
      ['Time in the pattern', '{{limit.minDurationS, duration}} or more', '{{durationS, exactDuration}}'],
    ],
  },
  high_flyer: {
    name: 'High flyer',
    headline: 'Flew at {{peakFt, altitude}} {{where}}',
    explanation: 'Reached {{peakFt, altitude}}, above the levels where airliners cruise.',
    chapter: 'Reached {{peakFt, altitude}}',
    record: 'Highest flight today',
    evidence: [['Altitude', 'Above {{limit.minAltFt, altitude}}', '{{peakFt, altitude}}']],
  },
  rare_type: {
    name: 'Rare type',
    headline: 'Rarely seen {{typeName}} {{where}}',
    explanation:
      'We tracked only {{priorLegs}} other flights of this type in the {{limit.windowDays}} days before.',
    explanation_once:
      'We tracked only one other flight of this type in the {{limit.windowDays}} days before.',
    explanation_never: 'We tracked no other flight of this type in the {{limit.windowDays}} days before.',
    chapter: 'Rarely seen type',
    record: 'Rarest type today',
    evidence: [
      ['Flights in {{limit.windowDays}} days', 'Fewer than {{limit.fewerThanLegs}}', '{{priorLegs}}'],
    ],
  },
};
