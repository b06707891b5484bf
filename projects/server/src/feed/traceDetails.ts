import { DAY_S, EMERGENCY_SQUAWKS, MINUTE_S } from '@oddtrack/shared';
import type { Report } from '../detector/report';
import { isRecord, readCallsign, readEmitter, readQnhHpa, readSquawk } from './fields';

/** What a trace states on some rows only. */
type Details = Pick<Report, 'callsign' | 'squawk' | 'emitter' | 'qnhHpa'>;

const NO_DETAILS: Details = { callsign: null, squawk: null, emitter: null, qnhHpa: null };

/** A live feed forgets a callsign after this much silence. */
const GAP_S = 3 * MINUTE_S;
/** Details stated this soon after a gap held from its end. */
const RESTATED_WITHIN_S = 5 * MINUTE_S;
/** Some archives state only changes, so a callsign outlasts a night on the ground, but not a season. */
const CALLSIGN_LIFE_S = 30 * DAY_S;
/** After a longer silence the crew has probably set another code and pressure. */
const SETTINGS_LIFE_S = 30 * MINUTE_S;

const EMERGENCY_CODES: ReadonlySet<string | null> = new Set(EMERGENCY_SQUAWKS);

export function readDetails(value: unknown): Details {
  if (!isRecord(value)) return NO_DETAILS;
  return {
    callsign: readCallsign(value.flight),
    squawk: readSquawk(value.squawk),
    emitter: readEmitter(value.category),
    qnhHpa: readQnhHpa(value.nav_qnh),
  };
}

/** Fills in, in place, what one aircraft's reports leave unsaid. They must be in time order. */
export function carryDetailsForward(reports: Report[]): void {
  reports.forEach((report, index) => {
    const previous = index > 0 ? reports[index - 1] : undefined;
    if (!previous) return;
    report.emitter ??= previous.emitter;
    const silenceS = report.t - previous.t;
    if (silenceS > GAP_S) {
      // The next flight must not open under the last one's callsign, or the two pass for one leg.
      report.callsign ??=
        callsignStatedBy(report.t + RESTATED_WITHIN_S, reports, index) ??
        (silenceS <= CALLSIGN_LIFE_S ? previous.callsign : null);
    } else {
      report.callsign ??= previous.callsign;
    }
    if (silenceS > SETTINGS_LIFE_S) return;
    report.qnhHpa ??= previous.qnhHpa;
    // Carried forward, one garbled emergency code would count as many reports of it.
    if (!EMERGENCY_CODES.has(previous.squawk)) report.squawk ??= previous.squawk;
  });
}

function callsignStatedBy(untilS: number, reports: Report[], fromIndex: number): string | null {
  for (let index = fromIndex; ; index++) {
    const report = reports[index];
    if (!report || report.t > untilS) return null;
    if (report.callsign !== null) return report.callsign;
  }
}
