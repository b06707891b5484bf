import type { Report, ReportBatch } from '@oddtrack/server/detector/report';
import { MINUTE_S } from '@oddtrack/shared';
import { Dispatcher, type Showing } from './dispatcher';
import { durationS, fixAt } from './flight/path';
import { pastScenarios, pastServices } from './past';
import type { ScenarioName } from './scenarios';
import { reportOf, type Sortie } from './sortie';
import { ordinarySeries, scenarioSeries, type Series } from './timetable';

interface SkyOptions {
  /** Everything is timed from here, so the sky looks the same whenever it is started. */
  startS: number;
  seed?: number;
  /** False leaves only ordinary flights, and what is injected. */
  withScenarios?: boolean;
}

/** Simulated traffic: a past up to `startS`, and from then on a present that can only move forward. */
export class Sky {
  readonly dispatcher: Dispatcher;
  private readonly startS: number;
  private readonly series: Series[];
  private readonly past: Sortie[];
  private sorties: Sortie[];

  constructor({ startS, seed = 1, withScenarios = true }: SkyOptions) {
    const dispatcher = new Dispatcher(seed);
    this.dispatcher = dispatcher;
    this.startS = startS;
    this.sorties = [
      ...(withScenarios ? pastScenarios(dispatcher, startS) : []),
      ...pastServices(dispatcher, startS),
    ];
    this.series = [
      ...ordinarySeries(dispatcher, startS),
      ...(withScenarios ? scenarioSeries(dispatcher, startS) : []),
    ];
    this.departUpTo(startS);
    this.past = [...this.sorties];
  }

  /** Everything heard before the start, a minute to a batch. */
  history(): ReportBatch[] {
    const byMinute = new Map<number, Report[]>();
    for (const sortie of this.past) {
      for (const fix of sortie.path) {
        const ageS = this.startS - sortie.startS - fix.atS;
        if (ageS < 0 || fix.reception === 'none') continue;
        const nowS = this.startS - MINUTE_S * Math.floor(ageS / MINUTE_S);
        if (!byMinute.has(nowS)) byMinute.set(nowS, []);
        byMinute.get(nowS)!.push(reportOf(sortie, fix));
      }
    }
    return Array.from(byMinute, ([nowS, reports]) => ({ nowS, reports })).sort(
      (one, other) => one.nowS - other.nowS,
    );
  }

  batchAt(nowS: number): ReportBatch {
    this.departUpTo(nowS);
    this.sorties = this.sorties.filter(({ startS, path }) => startS + durationS(path) > nowS);
    const reports = this.sorties.flatMap((sortie) => {
      if (sortie.heardFromS > nowS) return [];
      const fix = fixAt(sortie.path, nowS - sortie.startS);
      return fix.reception === 'none' ? [] : reportOf(sortie, fix);
    });
    return { nowS, reports };
  }

  /** Brings a scenario's aircraft into coverage now, as close to meeting their rule as it allows. */
  inject(name: ScenarioName, nowS: number): Showing {
    const showing = this.dispatcher.stage(name, 'cue', Math.floor(nowS));
    this.sorties.push(...showing.sorties);
    return showing;
  }

  private departUpTo(nowS: number): void {
    for (const series of this.series) {
      for (; series.nextS <= nowS; series.nextS += series.everyS) {
        if (series.nextS + series.spanS > nowS) this.sorties.push(...series.depart(series.nextS));
      }
    }
  }
}
