import { requireInstall } from '../middleware/caller';
import { checkEntitlement } from '../pro/entitlement';
import type { ServerServices } from '../services/types';
import { route } from './route';

export function entitlementRoute(services: ServerServices) {
  return route(services, 'entitlement', ({ receipt }, caller) =>
    checkEntitlement(services, { install: requireInstall(caller), receipt, nowS: caller.nowS }),
  );
}
