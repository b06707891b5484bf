import express, { type Express } from 'express';
import { answerWithError, refuseUnknownRoute } from './middleware/errors';
import type { ServerServices } from './services/types';

const ROUTES: ((services: ServerServices) => express.Router)[] = [];

export function createApi(services: ServerServices): Express {
  const api = express().disable('x-powered-by');
  api.use(express.json());
  for (const createRoute of ROUTES) api.use(createRoute(services));
  api.use(refuseUnknownRoute, answerWithError);
  return api;
}
