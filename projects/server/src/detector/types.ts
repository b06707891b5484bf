import type { Blip, Flight, FlightEvent, TrackPoint } from '@oddtrack/shared';
import type { ReportBatch } from './report';

export interface DetectorOptions {
  /**
   * Hears each cleaned point of each leg once, in rising time. `point` may be reused, so copy what you keep.
   * Points come rounded: positions to 1e-5°, everything else to whole units.
   */
  onPoint?: (flightId: string, point: TrackPoint) => void;
}

/** What changed in one step, each record once and in its latest form. The caller may keep them. */
export interface DetectorChanges {
  /** New events, and those whose state, verdict, airport or flight status changed. Facts that merely grow come about once a minute. */
  events: FlightEvent[];
  /** Legs that began, landed, were lost or resumed, or learned their callsign, registration or origin. */
  flights: Flight[];
}

/**
 * Plain data that survives MessagePack, and that only the detector reads. Encode it before the next step, and
 * restore a freshly decoded copy, which the detector keeps.
 */
export type SavedState = unknown;

/** Pure and incremental: no Firestore, network or wall clock. The same batches always give the same changes. */
export interface Detector {
  /** Takes in the reports, then runs what falls due by `nowS`. Silence counts only in batches that hold some report, so an outage lands nothing. */
  step(batch: ReportBatch): DetectorChanges;
  /** Ends a recording: everything falls silent for good. */
  finish(): DetectorChanges;

  /** Each airborne leg heard in the last minute, without doubles. */
  blips(): Blip[];
  /** A leg that is still open or may resume, as it stands now. */
  flight(flightId: string): Flight | null;

  /** The state of every address for which `belongs` holds. Restoring replaces whatever was held for the addresses in it. */
  saveAircraft(belongs: (icao24: string) => boolean): SavedState;
  restoreAircraft(state: SavedState): void;
  /** The small state that spans aircraft, such as open clusters. Restoring replaces it. */
  saveCommon(): SavedState;
  restoreCommon(state: SavedState): void;
  /**
   * Learned routes, habits and type counts under the keys for which `belongs` holds. Restoring replaces those keys.
   * Learning a leg twice changes nothing, so replaying batches over restored history is safe.
   */
  saveHistory(belongs: (key: string, changedAt: number) => boolean): SavedState;
  restoreHistory(state: SavedState): void;
}
