/** What a feed said about one aircraft at one moment. Nothing in it is trusted yet. */
export interface Report {
  /** Six lower-case hex digits, after a `~` when the address names no airframe. */
  icao24: string;
  /** When the position was fixed or, without a position, when the aircraft was last heard. Epoch seconds, to a tenth. */
  t: number;
  /** When any message was last heard. Never before `t`. */
  heardAt: number;
  lat: number | null;
  lon: number | null;
  /** Pressure altitude unless `altIsGeometric`. Null on the ground. */
  altFt: number | null;
  altIsGeometric: boolean;
  onGround: boolean;
  gsKt: number | null;
  trackDeg: number | null;
  vsFpm: number | null;
  qnhHpa: number | null;
  squawk: string | null;
  /** Trimmed, and null when it is junk. */
  callsign: string | null;
  /** ADS-B emitter category, `A0` to `D7`. */
  emitter: string | null;
  positionSource: 'adsb' | 'mlat' | 'tisb' | 'other';
  /** The feed says that the aircraft lost GPS within the last 15 min. */
  gpsLost: boolean;
  registration: string | null;
  typeCode: string | null;
  /** The feed's database lists the airframe as military. */
  flaggedMilitary: boolean;
  /** The id of the feed that served it. */
  sourceId: string;
}

/** Everything heard up to `nowS` since the batch before, each aircraft's reports in time order. */
export interface ReportBatch {
  nowS: number;
  reports: Report[];
}
