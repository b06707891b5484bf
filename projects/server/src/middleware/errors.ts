import { ERROR_STATUS } from '@oddtrack/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';
import { ApiError } from '../lib/apiError';

export const refuseUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `There is no ${request.method} ${request.path}.`);
};

export const answerWithError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (!(error instanceof ApiError)) logger.error('A request failed', error);
  const { code, message } =
    error instanceof ApiError ? error : new ApiError('internal', 'The server failed. Try again.');
  response.status(ERROR_STATUS[code]).json({ error: { code, message } });
};
