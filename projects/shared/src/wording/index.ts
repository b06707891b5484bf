import { MINUTE_S } from '../lib/time';
import type { AircraftCategory } from '../models/aircraft';
import type { Place } from '../models/event';
import type { Flight } from '../models/flight';
import type { Highlight } from '../models/highlight';
import type { Continent } from '../models/primitives';
import type { Family, RuleId } from '../models/rules';
import { AVIATION_UNITS, type Units } from '../models/settings';
import { THRESHOLDS } from '../models/thresholds';
import { countryName } from '../reference/countries';
import { RULE_TEXT } from './en/rules';
import { TERMS } from './en/terms';
import { formOf, type UnwordedEvent } from './forms';
import { createQuantities } from './quantities';
import { translator } from './translator';

/** Two figures in a row need a comma: "at 38,000 ft, 140 km west of Dubbo". */
const FIGURES_MEET = /(\d(?: (?:ft|m|min|h|s))?) (?=\d+ km )/;

/** Puts events and measurements into words, for the app, for alerts and for stored headlines alike. */
export function englishWording(units: Units = AVIATION_UNITS) {
  const t = translator();
  const quantities = createQuantities(t, units);

  function where({ relation, name, from }: Place): string {
    if (!from) return t(`where.${relation}`, { name });
    const points = TERMS.compass.length;
    const direction = t(`compass.${Math.round((from.bearingDeg * points) / 360) % points}`);
    return t('where.from', { ...from, direction, quantities });
  }

  function ruleText(event: UnwordedEvent, part: string): string {
    const key = `rule.${event.ruleId}.${part}`;
    const aircraft = event.flight?.aircraft;
    // A partial match may have words of its own, which claim less.
    const text = t(event.state === 'confirmed' ? key : [`${key}_provisional`, key], {
      ...event.facts,
      context: formOf(event),
      limit: THRESHOLDS[event.ruleId],
      place: event.place,
      where: where(event.place),
      spanS: event.windowEnd - event.windowStart,
      typeName: aircraft?.typeName ?? aircraft?.typeCode ?? t('unknownType'),
      quantities,
    });
    return event.place.from ? text.replace(FIGURES_MEET, '$1, ') : text;
  }

  return {
    ...quantities,
    ruleName: (ruleId: RuleId) => t(`rule.${ruleId}.name`),
    familyName: (family: Family) => t(`family.${family}`),
    categoryName: (category: AircraftCategory) => t(`category.${category}`),
    continentName: (continent: Continent) => t(`continent.${continent}`),

    headline: (event: UnwordedEvent) => ruleText(event, 'headline'),
    explanation: (event: UnwordedEvent) => ruleText(event, 'explanation'),
    chapter: (event: UnwordedEvent) => ruleText(event, event.state === 'confirmed' ? 'chapter' : 'headline'),

    contextLine: ({ countryCode, flight }: UnwordedEvent) => {
      const country = countryCode === null ? t('openSea') : countryName(countryCode);
      const aircraft = flight?.aircraft;
      return [country, aircraft?.operator, aircraft?.typeName ?? aircraft?.typeCode]
        .filter(Boolean)
        .join(' · ');
    },

    /** Each threshold beside what was measured. */
    evidence: (event: UnwordedEvent) =>
      RULE_TEXT[event.ruleId].evidence.map((_row, index) => {
        const cell = (column: number) => ruleText(event, `evidence.${index}.${column}`);
        return { label: cell(0), needed: cell(1), measured: cell(2) };
      }),

    /** Why the event is routine, and where its data is weak. */
    notes: ({ routineReason, caveats, flight }: UnwordedEvent) => [
      ...(routineReason ? [t(`routine.${routineReason}`)] : []),
      ...(flight?.landingInferred ? [t('caveat.landing_inferred')] : []),
      ...caveats.map((caveat) => t(`caveat.${caveat}`)),
    ],

    /** How a flight ended, counted from `sinceS` if given. Null while it flies. */
    outcome: (flight: Flight, sinceS = flight.lastSeen) => {
      if (flight.status === 'airborne') return null;
      const afterS = flight.lastSeen - sinceS;
      const key =
        flight.status === 'lost'
          ? `lost${flight.lastAltFt === null ? '' : 'At'}`
          : `landed${flight.destination ? 'At' : ''}${afterS >= MINUTE_S ? 'Later' : ''}`;
      return t(`outcome.${key}`, {
        airport: flight.destination?.shortName,
        altFt: flight.lastAltFt,
        afterS,
        quantities,
      });
    },

    highlightReason: ({ event, reason }: Highlight) => {
      if (reason.kind === 'record') return ruleText(event, 'record');
      return t(
        `highlight.${reason.kind}`,
        reason.kind === 'rare_rule' ? { count: reason.eventCount } : { ...reason, quantities },
      );
    },
  };
}
export type Wording = ReturnType<typeof englishWording>;
