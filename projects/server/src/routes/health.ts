import { freshnessOf } from '../lib/freshness';
import { route, type RouteFactory } from './route';

export const healthRoute: RouteFactory = (services, readers) =>
  route(services, 'health', async (_input, { nowS }) => {
    const status = await readers.ingestStatus(nowS);
    const lastTickAgeS = status ? Math.max(0, nowS - Math.floor(status.lastTickAt)) : null;
    return { ...freshnessOf(status, nowS), lastTickAgeS };
  });
