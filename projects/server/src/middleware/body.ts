import express, { type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { ApiError } from '../lib/apiError';

/** Twice the largest honest request, a store receipt. */
const MAX_BODY_BYTES = 32 * 1024;

const tooLarge = () =>
  new ApiError('too_large', `The body is over the limit of ${MAX_BODY_BYTES / 1024} KB.`);
const notJson = () =>
  new ApiError('invalid_request', 'The body must be a JSON object, sent as application/json.');

/** Cloud Functions has read and parsed the body before Express sees it, and left its bytes in `rawBody`. */
function bodyBytesOf(request: Request & { rawBody?: Buffer }): number {
  return request.rawBody?.length ?? Number(request.get('content-length') ?? 0);
}

const refuseLargeBody: RequestHandler = (request, _response, next) => {
  next(bodyBytesOf(request) > MAX_BODY_BYTES ? tooLarge() : undefined);
};

const explainParserError: ErrorRequestHandler = (
  error: Error & { status?: number },
  _request,
  _response,
  next,
) => {
  if (error.status === undefined) next(error);
  else next(error.status === 413 ? tooLarge() : notJson());
};

/** Any other body would pass for an empty one, and its sender would get an answer to another question. */
const requireJsonObject: RequestHandler = (request, _response, next) => {
  const body: unknown = request.body;
  const isObject = request.is('json') && typeof body === 'object' && body !== null && !Array.isArray(body);
  next(isObject || bodyBytesOf(request) === 0 ? undefined : notJson());
};

export const readJsonBody = [
  refuseLargeBody,
  express.json({ limit: MAX_BODY_BYTES }),
  explainParserError,
  requireJsonObject,
];
