import { MINUTE_S } from '../lib/time';
import type { AircraftCategory } from '../models/aircraft';
import type { Flight } from '../models/flight';
import type { Highlight } from '../models/highlight';
import type { Continent } from '../models/primitives';
import type { Family, RuleId } from '../models/rules';
import { AVIATION_UNITS, type Units } from '../models/settings';
import { THRESHOLDS } from '../models/thresholds';
import { countryName } from '../reference/countries';
import { RULE_TEXT } from './en/rules';
import { formOf, type UnwordedEvent } from './forms';
import { createQuantities } from './quantities';
import { translator } from './translator';

/** Puts events and measurements into words, for the app, for alerts and for stored headlines alike. */
export function englishWording(units: Units = AVIATION_UNITS) {
  const t = translator();
  const quantities = createQuantities(t, units);

  function ruleText(event: UnwordedEvent, part: string): string {
    const key = `rule.${event.ruleId}.${part}`;
    const aircraft = event.flight?.aircraft;
    // A partial match may have words of its own, which claim less.
    return t(event.state === 'confirmed' ? key : [`${key}_provisional`, key], {
      ...event.facts,
      context: formOf(event),
      limit: THRESHOLDS[event.ruleId],
      place: event.place,
      where: t(`where.${event.place.relation}`, event.place),
      typeName: aircraft?.typeName ?? aircraft?.typeCode ?? t('unknownType'),
      quantities,
    });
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
