import { freshnessOf } from '../lib/freshness';
import { route, type RouteFactory } from './route';

export const healthRoute: RouteFactory = (services, readers) =>
  route(services, 'health', async (_input, { nowS }) => {
    const manifest = await readers.manifest(nowS);
    const lastTickAgeS = manifest.latest && Math.max(0, nowS - Math.floor(manifest.latest.nowS));
    return { ...freshnessOf(manifest, nowS), lastTickAgeS };
  });
