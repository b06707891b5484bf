import { creditsOf } from '../services/credits';
import { route, type RouteFactory } from './route';

export const sourcesRoute: RouteFactory = (services) =>
  route(services, 'sources', () => ({ sources: creditsOf(services.feeds) }));
