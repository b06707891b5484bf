import { DAY_S, HIGHLIGHT_COUNT, once, type Highlight } from '@oddtrack/shared';
import { groupBy } from '../lib/groupBy';
import { isOrdinaryHolding } from './airportLog';
import { comparePositions, type DigestEntry } from './digestEntry';
import type { Selection } from './selection';
import { storyIdOf } from './storyId';

/** Below 1, so that the best of a rare rule beats the best of a common one. */
const MARGIN_WEIGHT = 0.8;
const POINTS_PER_FURTHER_RULE = 2;
/** A rule met no more often than this in a day is worded as rare. */
const RARE_RULE_MAX_EVENTS = 5;

interface RankedEvent {
  entry: DigestEntry;
  score: number;
  reason: Highlight['reason'];
  /** Costly, and needed for only the few events near the top. */
  isOrdinary: () => boolean;
}

/**
 * The notable events of the last 24 hours, most unusual first. docs/highlights.md explains the score.
 * `entries` reach back `AIRPORT_LOG_SPAN_S`, for the airports' baselines.
 */
export function rankEvents(entries: DigestEntry[], nowS: number, firstDataAt: number | null): RankedEvent[] {
  const byAirport = groupBy(entries, ({ traits }) => traits.airportIcao);
  byAirport.delete(null);
  const isOrdinary = (entry: DigestEntry) =>
    isOrdinaryHolding({ entries: byAirport.get(entry.traits.airportIcao) ?? [], firstDataAt }, entry);

  const today = entries.filter(({ listedAt }) => listedAt >= nowS - DAY_S);
  const events = [...groupBy(today, ({ traits }) => traits.ruleId).values()]
    .flatMap((ofRule) => scoreWithinRule(ofRule, today.length))
    .map((event) => ({ ...event, isOrdinary: once(() => isOrdinary(event.entry)) }));

  return [...groupBy(events, ({ entry }) => storyIdOf(entry.id)).values()]
    .flatMap(addStoryPoints)
    .sort((a, b) => b.score - a.score || comparePositions(b.entry, a.entry));
}

/** The best stories under a filter, each led by its best event that the filter lets through. */
export function pickHighlights(ranking: RankedEvent[], selection: Selection): RankedEvent[] {
  const leads = new Map<string, RankedEvent>();
  for (const event of ranking) {
    const { id, traits, lat, lon } = event.entry;
    if (!selection.acceptsTraits(traits) || !selection.acceptsPlace(lat, lon)) continue;
    if (!leads.has(storyIdOf(id)) && !event.isOrdinary()) leads.set(storyIdOf(id), event);
    if (leads.size === HIGHLIGHT_COUNT) break;
  }
  return [...leads.values()];
}

function scoreWithinRule(entries: DigestEntry[], worldCount: number): Omit<RankedEvent, 'isOrdinary'>[] {
  const eventCount = entries.length;
  const furthestFirst = entries.toSorted((a, b) => b.margin - a.margin);
  let atLeastAsFar = 0;
  return [...groupBy(furthestFirst, ({ margin }) => margin).values()].flatMap((equals) => {
    const reason = reasonOf(atLeastAsFar + 1, equals.length, eventCount);
    atLeastAsFar += equals.length;
    const score = Math.log2(worldCount / eventCount) + MARGIN_WEIGHT * Math.log2(eventCount / atLeastAsFar);
    return equals.map((entry) => ({ entry, score, reason }));
  });
}

function reasonOf(rank: number, equalCount: number, eventCount: number): Highlight['reason'] {
  if (rank === 1 && equalCount === 1 && eventCount > 1) return { kind: 'record' };
  return eventCount <= RARE_RULE_MAX_EVENTS
    ? { kind: 'rare_rule', eventCount }
    : { kind: 'rank', rank, eventCount };
}

function addStoryPoints(story: RankedEvent[]): RankedEvent[] {
  if (story.length === 1) return story;
  const ruleIdsOf = (events: RankedEvent[]) => new Set(events.map(({ entry }) => entry.traits.ruleId));
  const scoring = ruleIdsOf(story.filter(({ isOrdinary }) => !isOrdinary()));
  // Repeated approaches are made of go-arounds, so the pair is one finding.
  if (scoring.has('repeated_approaches')) scoring.delete('go_around');
  if (scoring.size < 2) return story;

  const points = POINTS_PER_FURTHER_RULE * (scoring.size - 1);
  const reason = { kind: 'several_rules', ruleCount: ruleIdsOf(story).size } as const;
  return story.map((event) => ({ ...event, score: event.score + points, reason }));
}
