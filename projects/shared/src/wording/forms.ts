import type { EventOf } from '../models/event';
import type { RuleId } from '../models/rules';

/** An event before it has been put into words. */
export type UnwordedEvent = { [R in RuleId]: Omit<EventOf<R>, 'headline' | 'contextLine'> }[RuleId];

/** Fire bombers and camera aircraft circle near airports without waiting for them. */
function mayBeAtWork(flight: UnwordedEvent['flight']): boolean {
  const category = flight?.aircraft.category;
  return category === 'general' || (category === 'other' && flight?.aircraft.typeCode !== null);
}

/** Picks between a rule's forms of words. A rule without the form uses its plain text. */
export function formOf(event: UnwordedEvent): string | undefined {
  switch (event.ruleId) {
    case 'squawk':
      if (event.facts.reportCount === 1) return 'first_report';
      return event.facts.heldS === 0 ? 'scattered' : undefined;
    case 'return_to_origin':
      return event.facts.distanceKm > 0 ? 'nearby' : undefined;
    case 'diversion':
      return event.facts.usualLegs === event.facts.knownLegs ? 'always' : undefined;
    case 'go_around':
      return event.facts.runway === null ? undefined : 'runway';
    case 'hold':
      return event.airportIcao === null || mayBeAtWork(event.flight) ? 'circles' : undefined;
    case 'repeated_approaches':
      return event.facts.goAroundCount === 2 ? 'twice' : undefined;
    case 'airport_cluster':
      if (event.facts.goAroundCount === 0) return 'holds';
      return event.facts.holdCount === 0 ? 'go_arounds' : undefined;
    case 'on_station':
      return event.facts.role;
    case 'rare_type':
      return ['never', 'once'][event.facts.priorLegs];
    default:
      return undefined;
  }
}
