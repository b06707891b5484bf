import { ERROR_STATUS } from '@oddtrack/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';
import { ApiError } from '../lib/apiError';

export const refuseUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `There is no ${request.method} ${request.path}.`);
};

export const answerWithError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  const { code, message } = refusalOf(error);
  response.status(ERROR_STATUS[code]).json({ error: { code, message } });
};

function refusalOf(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid_request', 'The path has a malformed % escape.');
  logger.error('A request failed', error);
  return new ApiError('internal', 'The server failed. Try again.');
}
