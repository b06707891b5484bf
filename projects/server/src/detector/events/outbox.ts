import { flightOf, type Leg } from '../legs/leg';
import { memberOf, type Member } from '../rules/airportCluster';
import type { DetectorChanges } from '../types';
import type { Clusters } from './clusters';
import { eventOf } from './describe';
import type { Finding } from './finding';

/** Gathers what a step changes, so that each record is built once, in its latest form. */
export class Outbox {
  private readonly legs = new Set<Leg>();
  private readonly findings = new Map<Finding, Leg>();
  private readonly memberNews: { member: Member; atS: number }[] = [];

  addFlight(leg: Leg): void {
    this.legs.add(leg);
  }

  addEvent(leg: Leg, finding: Finding, atS: number): void {
    this.findings.set(finding, leg);
    const member = memberOf(leg, finding);
    if (member) this.memberNews.push({ member, atS });
  }

  empty(clusters: Clusters): DetectorChanges {
    // In track time, so that a cluster's id does not depend on how reports were dealt into batches.
    const news = this.memberNews.splice(0).sort((a, b) => a.atS - b.atS || a.member.t - b.member.t);
    const changes = {
      events: [
        ...Array.from(this.findings, ([finding, leg]) => eventOf(leg, finding)),
        ...clusters.update(news),
      ],
      flights: Array.from(this.legs, flightOf),
    };
    this.findings.clear();
    this.legs.clear();
    return changes;
  }
}
