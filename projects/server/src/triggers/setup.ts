import type { defineSecret } from 'firebase-functions/params';
import type { ServerServices } from '../services/types';

export interface FunctionSetup {
  /** Called inside a running function, because settings and secrets have no value at load. */
  services: () => ServerServices;
  secrets: ReturnType<typeof defineSecret>[];
}
