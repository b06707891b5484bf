import { LOST_AFTER_S, MINUTE_S } from '@oddtrack/shared';
import { couldHaveHeard, noteSource, type Coverage } from './coverage';
import { landingDueAt, landingOfLost } from './legs/arrival';
import { beginDeparture } from './legs/departure';
import { pinOf, startLeg, type Leg } from './legs/leg';
import type { LegKeeper } from './legs/legKeeper';
import { hasFlownOn, resumableUntil } from './legs/resume';
import { findingsDueAt } from './events/ledger';
import { isVehicleOrBeacon, profileOf, updatedProfile } from './profile';
import type { Report } from './report';
import { forgetExpired, nextDueAt, startTarget, type Target } from './target';
import { clean, hasPosition, startCleaner } from './track/cleaner';
import { blankFix, type Fix } from './track/fix';
import { isFlying } from './track/ground';

/** A callsign is sent less often than a position, so it can come this much later. */
const CALLSIGN_WAIT_S = 30;
/** Crews correct a callsign in flight. A new one after this much silence is a new flight. */
const RENAMED_UNHEARD_S = 5 * MINUTE_S;
/** No airliner lands and leaves again this soon. One that seems to went around out of reception. */
const MIN_TURNAROUND_S = 15 * MINUTE_S;

/** Decides which leg each report belongs to, and what silence means. */
export class Tracker {
  readonly targets = new Map<string, Target>();
  coverage: Coverage = [];
  private readonly fix = blankFix();

  constructor(private readonly keeper: LegKeeper) {}

  take(report: Report): void {
    // Feeds serve a satellite fix for half an hour, long after it could keep a leg alive.
    if (isVehicleOrBeacon(report) || report.heardAt - report.t >= LOST_AFTER_S) return;
    let target = this.targets.get(report.icao24);
    if (target && target.dueAt <= report.heardAt) this.runDueOf(target, report.heardAt);
    if (hasPosition(report)) {
      if (!target) this.targets.set(report.icao24, (target = startTarget(profileOf(report))));
      target.cleaner ??= startCleaner(report);
    }
    if (!target?.cleaner) return;

    if (clean(target.cleaner, report, target.profile, this.fix)) this.takeFix(target, this.fix, report);
    if (target.leg?.live && hasPosition(report)) noteSource(target.leg, target.leg.live, report);
    target.dueAt = nextDueAt(target);
  }

  runDue(nowS: number): void {
    for (const target of this.targets.values()) {
      if (target.dueAt <= nowS) this.runDueOf(target, nowS);
      if (target.dueAt === Infinity) this.targets.delete(target.profile.icao24);
    }
  }

  private takeFix(target: Target, fix: Fix, report: Report): void {
    this.identify(target, fix, report);
    if (!target.leg?.live) {
      if (fix.onGround) this.settleLostLeg(target, fix, report.heardAt);
      else if (fix.position !== 'missing' && isFlying(fix, target.profile)) this.openLeg(target, fix, report);
    }
    const { leg } = target;
    if (leg?.live) this.keeper.follow(leg, leg.live, fix, report);
    if (leg?.status === 'landed') target.leg = null;
    if (fix.onGround && !target.leg) target.stood = pinOf(fix);
  }

  private identify(target: Target, fix: Fix, report: Report): void {
    const known = target.profile;
    target.profile = updatedProfile(known, report);
    const { leg, profile } = target;
    if (!leg || profile === known) return;
    const isRenamed = known.callsign !== null && profile.callsign !== known.callsign;
    const isUnbroken = fix.t - leg.lastSeen < RENAMED_UNHEARD_S && !fix.positionJumped;
    if (isRenamed && !isUnbroken) this.dropLeg(target, report.heardAt);
    else this.keeper.rename(leg, profile, report.heardAt);
  }

  private openLeg(target: Target, fix: Fix, report: Report): void {
    const { leg: lost, stood, presumedLandedAt } = target;
    if (lost?.vanished && hasFlownOn(lost, lost.vanished, fix)) {
      target.reappearedAt ??= fix.t;
      if (report.callsign !== lost.profile.callsign && fix.t - target.reappearedAt < CALLSIGN_WAIT_S) return;
      target.reappearedAt = null;
      this.keeper.open(lost, report.heardAt);
      return;
    }

    this.dropLeg(target, report.heardAt);
    // The last leg's callsign must not stick to this one.
    if (!stood && report.callsign !== target.profile.callsign)
      target.profile = profileOf({ ...target.profile, callsign: null });
    target.leg = startLeg(target.profile, fix);
    const live = this.keeper.open(target.leg, report.heardAt);
    const unheardS = fix.t - (presumedLandedAt ?? lost?.lastSeen ?? 0);
    const neverLanded = !stood && !target.profile.isLight && unheardS < MIN_TURNAROUND_S;
    if (!neverLanded) beginDeparture(target.leg, live, fix, stood);
    target.stood = target.presumedLandedAt = null;
  }

  private settleLostLeg(target: Target, ground: Fix, atS: number): void {
    const landing = target.leg && landingOfLost(target.leg, ground);
    if (target.leg && landing) this.keeper.land(target.leg, landing, atS);
    this.dropLeg(target, atS);
  }

  private dropLeg(target: Target, atS: number): void {
    const { leg } = target;
    if (!leg) return;
    if (leg.live) this.keeper.lose(leg, leg.live, atS);
    this.keeper.ledgerFor(leg, atS).runDue(Infinity);
    target.leg = target.reappearedAt = null;
  }

  /** Each thing happens at the track time when it fell due, however late the batch that reveals it. */
  private runDueOf(target: Target, nowS: number): void {
    const { leg } = target;
    if (leg) {
      this.endIfSilent(leg, nowS);
      const dueAt = findingsDueAt(leg);
      if (dueAt <= nowS) this.keeper.ledgerFor(leg, dueAt).runDue(nowS);
      if (leg.landing) {
        target.leg = null;
        if (leg.landing.inferred) target.presumedLandedAt = leg.landing.t;
        else target.stood = pinOf(leg.landing);
      } else if (!leg.live && resumableUntil(leg) <= nowS) this.dropLeg(target, resumableUntil(leg));
    }
    forgetExpired(target, nowS);
    target.dueAt = nextDueAt(target);
  }

  private endIfSilent(leg: Leg, nowS: number): void {
    const { live } = leg;
    if (!live) return;
    const lostAt = leg.lastSeen + LOST_AFTER_S;
    if (live.arrival && landingDueAt(leg) <= nowS && couldHaveHeard(this.coverage, leg, live)) {
      this.keeper.land(leg, live.arrival, landingDueAt(leg));
    } else if (lostAt <= nowS) this.keeper.lose(leg, live, lostAt);
  }
}
