import type { ScenarioName } from '../sky/scenarios';

export interface ScenarioSummary {
  name: ScenarioName;
  title: string;
}

interface InjectedAircraft {
  icao24: string;
  callsign: string;
  registration: string;
}

/** The scenario's first aircraft. Only a cluster has `others`. */
export interface Injected extends InjectedAircraft {
  others: InjectedAircraft[];
  /** About how long the flight needs to meet its rule. */
  dueInS: number;
}
