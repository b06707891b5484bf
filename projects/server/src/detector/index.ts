import { MINUTE_S, parseRecordId } from '@oddtrack/shared';
import { blipsOf } from './blips';
import { restoreTargets, saveTargets, seal, unseal } from './checkpoint';
import { noteBatch, type Coverage } from './coverage';
import { Clusters, type SavedClusters } from './events/clusters';
import { Outbox } from './events/outbox';
import { History } from './history/history';
import { flightOf } from './legs/leg';
import { LegKeeper } from './legs/legKeeper';
import { Tracker } from './tracker';
import type { Detector, DetectorOptions } from './types';

const TIDY_EVERY_S = 10 * MINUTE_S;

interface Common {
  nowS: number;
  coverage: Coverage;
  clusters: SavedClusters;
}

/** A report is cleaned (track/), given to its leg (legs/), tested (rules/), and what is found is published (events/). */
export function createDetector({ onPoint }: DetectorOptions = {}): Detector {
  const history = new History();
  const outbox = new Outbox();
  const tracker = new Tracker(new LegKeeper(history, outbox, onPoint));
  const { targets } = tracker;
  let clusters = new Clusters();
  let nowS = 0;

  return {
    step(batch) {
      history.advanceTo(batch.nowS);
      noteBatch(tracker.coverage, batch);
      for (const report of batch.reports) tracker.take(report);
      tracker.runDue(batch.nowS);
      const changes = outbox.empty(clusters);
      if (Math.floor(batch.nowS / TIDY_EVERY_S) > Math.floor(nowS / TIDY_EVERY_S))
        clusters.forgetSettled(batch.nowS);
      nowS = batch.nowS;
      return changes;
    },
    finish() {
      tracker.runDue(Number.MAX_SAFE_INTEGER);
      return outbox.empty(clusters);
    },

    blips: () => blipsOf(targets.values(), nowS),
    flight(flightId) {
      const leg = targets.get(parseRecordId(flightId)?.subject ?? '')?.leg;
      return leg?.id === flightId ? flightOf(leg) : null;
    },

    saveAircraft: (belongs) =>
      seal(saveTargets([...targets.values()].filter(({ profile }) => belongs(profile.icao24)))),
    restoreAircraft(state) {
      for (const target of restoreTargets(unseal(state))) targets.set(target.profile.icao24, target);
    },
    saveCommon: () => seal({ nowS, coverage: tracker.coverage, clusters: clusters.save() } satisfies Common),
    restoreCommon(state) {
      const common = unseal<Common>(state);
      nowS = common.nowS;
      tracker.coverage = common.coverage;
      clusters = new Clusters(common.clusters);
    },
    saveHistory: (belongs) => seal(history.save(belongs)),
    restoreHistory: (state) => history.restore(unseal(state)),
  };
}
