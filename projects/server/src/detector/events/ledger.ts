import { WITHDRAW_AFTER_S, MINUTE_S } from '@oddtrack/shared';
import type { History } from '../history/history';
import type { Leg } from '../legs/leg';
import type { Finding, FlightRuleId, Match } from './finding';
import type { Outbox } from './outbox';
import { routineReasonOf } from './routine';

/** Facts that merely grow are published at this pace, and more slowly where few people look. */
const GROWTH_EVERY_S = MINUTE_S;
const ROUTINE_GROWTH_EVERY_S = 5 * MINUTE_S;

export function findingOf<R extends FlightRuleId>(leg: Leg, ruleId: R, occurrence: Match['occurrence']) {
  return findingsOf(leg, ruleId).find((finding) => finding.occurrence === occurrence);
}

export function findingsOf<R extends FlightRuleId>(leg: Leg, ruleId: R) {
  return leg.findings.filter(
    (finding): finding is Extract<Finding, { ruleId: R }> => finding.ruleId === ruleId,
  );
}

function withdrawalDueAt({ state, foundAt }: Finding): number {
  return state === 'provisional' ? foundAt + WITHDRAW_AFTER_S : Infinity;
}

function growthDueAt({ grown, publishedAt, routineReason }: Finding): number {
  return grown ? publishedAt + (routineReason ? ROUTINE_GROWTH_EVERY_S : GROWTH_EVERY_S) : Infinity;
}

export function findingsDueAt(leg: Leg): number {
  let dueAt = Infinity;
  for (const finding of leg.findings) dueAt = Math.min(dueAt, withdrawalDueAt(finding), growthDueAt(finding));
  return dueAt;
}

function caveatsOf(
  { live }: Leg,
  { windowStart, lacksQnh }: Match,
  known: Finding['caveats'] = [],
): Finding['caveats'] {
  if (!live) return known;
  const seenAt = {
    mlat: live.mlatAt,
    unreliable_positions: live.unreliableAt,
    geometric_altitude: live.geometricAt,
    uncorrected_height: lacksQnh && live.geometricAt < windowStart ? windowStart : 0,
  };
  const caveats = Object.keys(seenAt) as Finding['caveats'];
  return caveats.filter((caveat) => seenAt[caveat] >= windowStart || known.includes(caveat));
}

/** Takes the rules' matches on one leg at one moment, and moves each event through its states. */
export class Ledger {
  constructor(
    public leg: Leg,
    /** Track time, in whole seconds. */
    public nowS: number,
    readonly history: History,
    private readonly outbox: Outbox,
    private readonly onConfirmed: (finding: Finding, ledger: Ledger) => void,
  ) {}

  /** A partial match is listed once, and only while it would not be routine. */
  suspect(match: Match): void {
    const known = findingOf(this.leg, match.ruleId, match.occurrence);
    if (known && known.state !== 'provisional') return;
    if (routineReasonOf(match, this.leg, this.history) !== null) return known && this.withdraw(known);
    if (known) this.grow(known, match);
    else this.publish(this.add(match));
  }

  confirm(match: Match): void {
    const known = findingOf(this.leg, match.ruleId, match.occurrence);
    if (known) this.grow(known, match);
    if (known?.state === 'confirmed') return this.judge(known);

    const finding = known ?? this.add(match);
    finding.state = 'confirmed';
    finding.confirmedAt = this.nowS;
    finding.routineReason = routineReasonOf(finding, this.leg, this.history);
    this.publish(finding);
    this.onConfirmed(finding, this);
    if (finding.routineReason === null) this.review();
  }

  /** Changes an event in a way that must not wait for the pace of growing facts. */
  revise<R extends FlightRuleId>(finding: Finding<R>, change: Partial<Match<R>> = {}): void {
    const revised = Object.assign(finding, change) as Finding;
    this.judge(revised);
    this.publish(revised);
  }

  withdraw(finding: Finding): void {
    finding.state = 'withdrawn';
    finding.confirmedAt = null;
    this.publish(finding);
  }

  /** Each event embeds its flight and names its siblings, so a change to either goes out with them all. */
  review(): void {
    for (const finding of this.leg.findings) if (finding.state !== 'withdrawn') this.revise(finding);
  }

  /** `byS` is infinite for a leg that has ended, on which nothing is happening any more. */
  runDue(byS: number): void {
    for (const finding of this.leg.findings) {
      if (finding.state === 'provisional' && withdrawalDueAt(finding) <= byS) this.withdraw(finding);
      else if (finding.grown && growthDueAt(finding) <= byS) this.publish(finding);
    }
  }

  private add(match: Match): Finding {
    const finding: Finding = {
      ...match,
      state: 'provisional',
      confirmedAt: null,
      routineReason: null,
      caveats: caveatsOf(this.leg, match),
      foundAt: this.nowS,
      publishedAt: this.nowS,
      grown: false,
    };
    this.leg.findings.push(finding);
    return finding;
  }

  private grow(finding: Finding, match: Match): void {
    Object.assign(finding, match, { caveats: caveatsOf(this.leg, match, finding.caveats), grown: true });
  }

  /** An event that stops being routine surfaces at that moment. */
  private judge(finding: Finding): void {
    const reason = routineReasonOf(finding, this.leg, this.history);
    if (reason === finding.routineReason) return;
    if (finding.state !== 'confirmed') return this.withdraw(finding);
    finding.routineReason = reason;
    if (reason === null) finding.confirmedAt = this.nowS;
    this.review();
  }

  private publish(finding: Finding): void {
    finding.publishedAt = this.nowS;
    finding.grown = false;
    this.outbox.addEvent(this.leg, finding, this.nowS);
  }
}
