import type { Facts, FlightEvent, RoutineReason, RuleId } from '@oddtrack/shared';
import type { Pin } from '../legs/leg';

export type FlightRuleId = Exclude<RuleId, 'airport_cluster'>;

/** The airport that an event belongs to. Only a `sure` one is named, and a `guess` has a rival nearby. */
export interface EventAirport {
  icao: string;
  certainty: 'sure' | 'likely' | 'guess';
}

/** What a rule measured on a leg. */
export type Match<R extends FlightRuleId = FlightRuleId> = {
  [Id in R]: {
    ruleId: Id;
    /** Tells a rule's events on one leg apart. */
    occurrence: string | number;
    pin: Pin;
    windowStart: number;
    windowEnd: number;
    facts: Facts<Id>;
    airport?: EventAirport | null;
    /** Why the rule itself holds the event to be routine. */
    excuse?: RoutineReason | null;
    /** Its facts hold a height above ground that no QNH has corrected. */
    lacksQnh?: boolean;
  };
}[R];

/** A match with its life story: an event, as its leg keeps it. */
export type Finding<R extends FlightRuleId = FlightRuleId> = Match<R> &
  Pick<FlightEvent, 'state' | 'confirmedAt' | 'routineReason' | 'caveats'> & {
    foundAt: number;
    publishedAt: number;
    /** Its facts have grown since it was published. */
    grown: boolean;
  };
