/** What each rule demands. The detector tests these figures and the app shows them as evidence. */
export const THRESHOLDS = {
  squawk: { minReports: 2 },
  steep_descent: { minStartFt: 25_000, minLossFt: 8_000, maxDurationS: 240, minAverageFpm: 3_000 },
  diversion: { minDistanceKm: 30 },
  return_to_origin: { maxDistanceKm: 10, minAirborneS: 1_200 },
  turn_back: { minTurnDeg: 150, minAltFt: 20_000, minHeldS: 300 },
  go_around: { maxHeightFt: 1_500, maxThresholdKm: 10, minClimbFt: 800 },
  hold: { minTurns: 2, closedTurnDeg: 330, maxRadiusKm: 15, maxAltFt: 25_000 },
  repeated_approaches: { minGoArounds: 2 },
  airport_cluster: { minAircraft: 3, windowS: 1_800 },
  low_cruise: { minLevelS: 1_200, maxAltFt: 20_000, minSectorKm: 500 },
  jet_stream: { minSpeedKt: 650 },
  widebody_short_hop: { maxSectorKm: 300 },
  on_station: { minDurationS: 2_700 },
  high_flyer: { minAltFt: 51_000 },
  rare_type: { fewerThanLegs: 5, windowDays: 30 },
} as const;
