import { distanceKm } from '@oddtrack/shared';
import { Ledger } from '../events/ledger';
import type { Outbox } from '../events/outbox';
import { LIGHT_AIRCRAFT_KT } from '../events/routine';
import { learnHabits } from '../history/habits';
import type { History } from '../history/history';
import { learnRoute } from '../history/routes';
import type { Profile } from '../profile';
import type { Report } from '../report';
import { runOnConfirmed, runOnFix, runOnLanding, runOnSample, startRuleStates } from '../rules/run';
import type { Fix } from '../track/fix';
import { findLineUp, findThresholdAhead } from '../track/lineUp';
import { nextSample } from '../track/resampler';
import { blankSample, type Sample } from '../track/sample';
import type { DetectorOptions } from '../types';
import { followFinal, followTouchdown } from './arrival';
import { followClimbOut } from './departure';
import { startLiveTrack, type Landing, type Leg, type LiveTrack } from './leg';
import { vanishingOf } from './resume';

/** The peak speed rises by no more than this with each sample, so that one scattered position cannot set it. */
const PEAK_STEP_KT = 10;

/** Takes a leg through its life: feeds its fixes to the resampler and the rules, and ends it. */
export class LegKeeper {
  private readonly sample = blankSample();
  private ledger: Ledger | undefined;

  constructor(
    private readonly history: History,
    private readonly outbox: Outbox,
    private readonly onPoint: DetectorOptions['onPoint'],
  ) {}

  /** One ledger serves every leg in turn. */
  ledgerFor(leg: Leg, atS: number): Ledger {
    const ledger = (this.ledger ??= new Ledger(leg, atS, this.history, this.outbox, runOnConfirmed));
    ledger.leg = leg;
    ledger.nowS = Math.floor(atS);
    return ledger;
  }

  /** Starts to follow a leg that is new, or was lost. */
  open(leg: Leg, atS: number): LiveTrack {
    leg.status = 'airborne';
    leg.vanished = null;
    leg.live = startLiveTrack(startRuleStates());
    this.announce(leg, atS);
    return leg.live;
  }

  rename(leg: Leg, profile: Profile, atS: number): void {
    leg.profile = profile;
    this.announce(leg, atS);
  }

  follow(leg: Leg, live: LiveTrack, fix: Fix, report: Report): void {
    const t = Math.floor(fix.t);
    if (fix.position !== 'missing') leg.lastSeen = Math.max(leg.lastSeen, t);
    leg.lastAltFt = fix.altFt ?? leg.lastAltFt;
    if (fix.mlat) live.mlatAt = t;
    if (fix.altFt !== null && report.altIsGeometric) live.geometricAt = t;

    const ledger = this.ledgerFor(leg, report.heardAt);
    const landing = followTouchdown(live, fix);
    while (nextSample(live.resampler, fix, this.sample)) this.followSample(leg, live, this.sample, ledger);
    if (leg.profile.isAirframe) runOnFix(live.ruleStates, fix, ledger);
    if (landing) this.land(leg, landing, report.heardAt);
  }

  land(leg: Leg, landing: Landing, atS: number): void {
    leg.status = 'landed';
    leg.landing = landing;
    const ledger = this.ledgerFor(leg, atS);
    if (leg.profile.isAirframe) runOnLanding(leg.live?.ruleStates ?? startRuleStates(), landing, ledger);
    ledger.runDue(Infinity);
    this.close(leg, atS);
  }

  lose(leg: Leg, live: LiveTrack, atS: number): void {
    leg.status = 'lost';
    leg.vanished = vanishingOf(leg, live);
    this.close(leg, atS);
  }

  private close(leg: Leg, atS: number): void {
    leg.live = null;
    this.announce(leg, atS);
    if (!leg.profile.isAirframe) return;
    learnRoute(this.history, leg);
    learnHabits(this.history, leg);
  }

  private announce(leg: Leg, atS: number): void {
    this.outbox.addFlight(leg);
    this.ledgerFor(leg, atS).review();
  }

  private followSample(leg: Leg, live: LiveTrack, sample: Sample, ledger: Ledger): void {
    // A leg first seen under spoofing still needs one point, for its pin.
    if (this.onPoint && (sample.located || sample.t === leg.firstSeen)) {
      const { t, lat, lon, altFt, gsKt, trackDeg, vsFpm, onGround } = sample;
      this.onPoint(leg.id, { t, lat, lon, altFt, gsKt, trackDeg, vsFpm, onGround });
    }
    if (sample.reliable) measure(leg, sample, ledger);
    else live.unreliableAt = sample.t;

    sample.approach = approachOf(sample, leg.profile);
    if (followClimbOut(leg, live, sample)) this.announce(leg, ledger.nowS);
    followFinal(leg, live, sample);
    if (leg.profile.isAirframe) runOnSample(live.ruleStates, sample, ledger);
  }
}

function approachOf(sample: Sample, profile: Profile): Sample['approach'] {
  if (!sample.reliable || (sample.climbFt ?? 0) > 0) return null;
  return findLineUp(sample, 'in', profile) ?? findThresholdAhead(sample);
}

function measure(leg: Leg, sample: Sample, ledger: Ledger): void {
  leg.farthestKm = Math.max(leg.farthestKm, Math.round(distanceKm(leg.start, sample)));
  const beforeKt = leg.peakKt ?? 0;
  const { gsKt } = sample;
  if (gsKt === null || gsKt <= beforeKt) return;
  // Positions never prove the speed of tight circles, so a low first one is taken at its word.
  if (!sample.speedProven && (leg.peakKt !== null || gsKt >= LIGHT_AIRCRAFT_KT)) return;
  leg.peakKt = Math.min(gsKt, (leg.peakKt ?? gsKt) + PEAK_STEP_KT);
  if (leg.profile.isLight === null && beforeKt < LIGHT_AIRCRAFT_KT && leg.peakKt >= LIGHT_AIRCRAFT_KT)
    ledger.review();
}
