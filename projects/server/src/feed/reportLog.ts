import { MINUTE_S } from '@oddtrack/shared';
import type { Report, ReportBatch } from '../detector/report';

const FIGURES_PER_REPORT = 8;

interface Minute {
  /** The values that change with every report, with NaN for null. */
  figures: number[];
  /** For each report, one that has the same remaining values. */
  likenesses: Report[];
}

/**
 * Takes reports in any order, and gives them back in the order they were heard.
 * It holds them packed, so that a long recording fits in the heap.
 */
export class ReportLog implements Iterable<Report> {
  size = 0;
  private readonly minutes = new Map<number, Minute>();
  private likeness: Report | undefined;

  add(report: Report): void {
    const key = Math.ceil(report.heardAt / MINUTE_S);
    let minute = this.minutes.get(key);
    if (!minute) {
      minute = { figures: [], likenesses: [] };
      this.minutes.set(key, minute);
    }
    if (!this.likeness || !differOnlyInFigures(this.likeness, report)) this.likeness = report;
    const { heardAt, t, lat, lon, altFt, gsKt, trackDeg, vsFpm } = report;
    minute.figures.push(
      heardAt,
      t,
      lat ?? NaN,
      lon ?? NaN,
      altFt ?? NaN,
      gsKt ?? NaN,
      trackDeg ?? NaN,
      vsFpm ?? NaN,
    );
    minute.likenesses.push(this.likeness);
    this.size += 1;
  }

  *[Symbol.iterator](): Iterator<Report> {
    for (const { reports } of this.unpacked()) yield* reports.sort(byTimeHeard);
  }

  /**
   * A batch for each minute, with each aircraft's reports together. The detector finds the same events whatever
   * the batches, and is much faster while an aircraft's state stays in the processor's cache.
   */
  *batchesByAircraft(): Iterable<ReportBatch> {
    for (const { nowS, reports } of this.unpacked()) yield { nowS, reports: reports.sort(byAircraft) };
  }

  private *unpacked(): Iterable<ReportBatch> {
    for (const [key, { figures, likenesses }] of [...this.minutes].sort(([a], [b]) => a - b)) {
      const reports = likenesses.map((likeness, index) =>
        unpack(likeness, figures, index * FIGURES_PER_REPORT),
      );
      yield { nowS: key * MINUTE_S, reports };
    }
  }
}

const byTimeHeard = (a: Report, b: Report) => a.heardAt - b.heardAt;
const byAircraft = (a: Report, b: Report) =>
  a.icao24 === b.icao24 ? byTimeHeard(a, b) : a.icao24 < b.icao24 ? -1 : 1;

function differOnlyInFigures(a: Report, b: Report): boolean {
  return (
    a.icao24 === b.icao24 &&
    a.altIsGeometric === b.altIsGeometric &&
    a.onGround === b.onGround &&
    a.qnhHpa === b.qnhHpa &&
    a.squawk === b.squawk &&
    a.callsign === b.callsign &&
    a.emitter === b.emitter &&
    a.positionSource === b.positionSource &&
    a.gpsLost === b.gpsLost &&
    a.registration === b.registration &&
    a.typeCode === b.typeCode &&
    a.flaggedMilitary === b.flaggedMilitary &&
    a.sourceId === b.sourceId
  );
}

const knownOrNull = (figure = NaN) => (Number.isNaN(figure) ? null : figure);

function unpack(likeness: Report, figures: number[], start: number): Report {
  return {
    icao24: likeness.icao24,
    t: figures[start + 1] ?? NaN,
    heardAt: figures[start] ?? NaN,
    lat: knownOrNull(figures[start + 2]),
    lon: knownOrNull(figures[start + 3]),
    altFt: knownOrNull(figures[start + 4]),
    altIsGeometric: likeness.altIsGeometric,
    onGround: likeness.onGround,
    gsKt: knownOrNull(figures[start + 5]),
    trackDeg: knownOrNull(figures[start + 6]),
    vsFpm: knownOrNull(figures[start + 7]),
    qnhHpa: likeness.qnhHpa,
    squawk: likeness.squawk,
    callsign: likeness.callsign,
    emitter: likeness.emitter,
    positionSource: likeness.positionSource,
    gpsLost: likeness.gpsLost,
    registration: likeness.registration,
    typeCode: likeness.typeCode,
    flaggedMilitary: likeness.flaggedMilitary,
    sourceId: likeness.sourceId,
  };
}
