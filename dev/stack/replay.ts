import type { Report, ReportBatch } from '@oddtrack/server/detector/report';
import { batchesOf } from '@oddtrack/server/feed/recordings';
import { HOUR_S, MINUTE_S } from '@oddtrack/shared';

/** A little under the free tier's window. */
const MAX_SPAN_S = 46 * HOUR_S;
/** A flight can come back after a silence up to this long, as it does from an ocean. */
const LONGEST_GAP_IN_A_FLIGHT_S = 14 * HOUR_S;
/** Long enough for whatever was flying to be lost. */
const CLOSED_SILENCE_S = 30 * MINUTE_S;
const LIVE_S = 10 * MINUTE_S;
/** How long readsb goes on serving an aircraft that it no longer hears. */
const LINGER_S = MINUTE_S;

/** The seconds to cut from the silence before each report, by its index. The longest silences go first. */
function silenceCuts(reports: Report[]): Map<number, number> {
  const silences = reports.flatMap(({ heardAt }, index) => {
    const lengthS = heardAt - (reports[index - 1]?.heardAt ?? heardAt);
    return lengthS > CLOSED_SILENCE_S ? { index, lengthS } : [];
  });
  const cuts = new Map<number, number>();
  let spanS = reports.at(-1)!.heardAt - reports[0]!.heardAt;
  for (const { index, lengthS } of silences.sort((one, other) => other.lengthS - one.lengthS)) {
    if (spanS <= MAX_SPAN_S && lengthS <= LONGEST_GAP_IN_A_FLIGHT_S) break;
    const cutS = Math.floor(lengthS - CLOSED_SILENCE_S);
    cuts.set(index, cutS);
    spanS -= cutS;
  }
  return cuts;
}

function shiftedToEndAt(reports: Report[], endS: number): Report[] {
  const cuts = silenceCuts(reports);
  const totalCutS = [...cuts.values()].reduce((sum, cutS) => sum + cutS, 0);
  let shiftS = Math.round(endS - reports.at(-1)!.heardAt) + totalCutS;
  return reports.map((report, index) => {
    shiftS -= cuts.get(index) ?? 0;
    return { ...report, t: report.t + shiftS, heardAt: report.heardAt + shiftS };
  });
}

/** Plays reports, which are in time order, as if they had just happened. The last minutes lie after `startS`. */
export function replayOf(recorded: Report[], startS: number) {
  if (recorded.length === 0) throw new Error('The recordings hold no reports.');
  const spanS = recorded.at(-1)!.heardAt - recorded[0]!.heardAt;
  const reports = shiftedToEndAt(recorded, startS + Math.min(LIVE_S, spanS / 2));
  const recent = reports.filter(({ heardAt }) => heardAt > startS - LINGER_S);
  return {
    history: () => batchesOf(reports.filter(({ heardAt }) => heardAt <= startS)),
    batchAt(nowS: number): ReportBatch {
      const served = recent.filter(({ heardAt }) => heardAt <= nowS && heardAt > nowS - LINGER_S);
      return { nowS, reports: [...new Map(served.map((report) => [report.icao24, report])).values()] };
    },
  };
}
