import { THRESHOLDS, type EventOf, type Facts, type RuleId } from '@oddtrack/shared';

/** Each is the measure that the rule's "record" wording speaks of. */
const MARGINS: { [R in RuleId]: (facts: Facts<R>) => number } = {
  squawk: ({ heldS }) => heldS,
  steep_descent: ({ averageFpm }) => averageFpm - THRESHOLDS.steep_descent.minAverageFpm,
  diversion: ({ distanceKm }) => distanceKm - THRESHOLDS.diversion.minDistanceKm,
  return_to_origin: ({ airborneS }) => airborneS - THRESHOLDS.return_to_origin.minAirborneS,
  turn_back: ({ turnDeg }) => turnDeg - THRESHOLDS.turn_back.minTurnDeg,
  go_around: ({ lowestHeightFt }) => THRESHOLDS.go_around.maxHeightFt - lowestHeightFt,
  hold: ({ durationS }) => durationS,
  repeated_approaches: ({ goAroundCount }) => goAroundCount - THRESHOLDS.repeated_approaches.minGoArounds,
  airport_cluster: ({ aircraftCount }) => aircraftCount - THRESHOLDS.airport_cluster.minAircraft,
  low_cruise: ({ levelS }) => levelS - THRESHOLDS.low_cruise.minLevelS,
  jet_stream: ({ peakKt }) => peakKt - THRESHOLDS.jet_stream.minSpeedKt,
  widebody_short_hop: ({ sectorKm }) => THRESHOLDS.widebody_short_hop.maxSectorKm - sectorKm,
  on_station: ({ durationS }) => durationS - THRESHOLDS.on_station.minDurationS,
  high_flyer: ({ peakFt }) => peakFt - THRESHOLDS.high_flyer.minAltFt,
  rare_type: ({ priorLegs }) => THRESHOLDS.rare_type.fewerThanLegs - priorLegs,
};

/** How far an event went past its rule's threshold, in that rule's own unit. */
export function marginOf<R extends RuleId>({ ruleId, facts }: EventOf<R>): number {
  return Math.max(0, MARGINS[ruleId](facts));
}
