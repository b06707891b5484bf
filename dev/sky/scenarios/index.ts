import { AIRPORT_EVENTS } from './airports';
import { EMERGENCIES } from './emergencies';
import { MILITARY_ACTIVITY } from './military';
import { PLAN_CHANGES } from './planChanges';
import type { Scenario } from './scenario';
import { UNUSUAL_FLIGHTS } from './unusual';

const BY_NAME = {
  ...EMERGENCIES,
  ...PLAN_CHANGES,
  ...AIRPORT_EVENTS,
  ...UNUSUAL_FLIGHTS,
  ...MILITARY_ACTIVITY,
};

export type ScenarioName = keyof typeof BY_NAME;
export const SCENARIOS: Record<ScenarioName, Scenario> = BY_NAME;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
