import { INSTALL_HEADERS } from '@oddtrack/shared';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../lib/apiError';

const WINDOW_S = 10;
const MAX_REQUESTS_PER_INSTALL = 200;
/** A carrier can put a thousand active phones behind one address, each making two or three requests a window. */
const MAX_REQUESTS_PER_ADDRESS = 3_000;
const UUID_LENGTH = 36;

const addressOf = (request: Request) => ipKeyGenerator(request.ip ?? 'unknown');

/** The address is part of the key, so that nobody elsewhere can use up an install's allowance by naming it. */
const installOf = (request: Request) =>
  `${addressOf(request)} ${request.get(INSTALL_HEADERS.id)?.slice(0, UUID_LENGTH)}`;

function limitRequests(
  limit: number,
  sender: string,
  keyGenerator: (request: Request) => string,
): RequestHandler {
  const message = `One ${sender} may make ${limit} requests in ${WINDOW_S} seconds. Wait, then try again.`;
  return rateLimit({
    windowMs: WINDOW_S * 1000,
    limit,
    keyGenerator,
    standardHeaders: 'draft-8',
    legacyHeaders: false,
    identifier: sender,
    handler: (_request, _response, next) => next(new ApiError('too_many_requests', message)),
    // The app is built once, but inside the first request, which the library takes for once per request.
    validate: { creationStack: false },
  });
}

/** The install's limit comes first, so that one runaway phone does not lock out its neighbours. */
export function refuseFloods(): RequestHandler[] {
  return [
    limitRequests(MAX_REQUESTS_PER_INSTALL, 'install', installOf),
    limitRequests(MAX_REQUESTS_PER_ADDRESS, 'address', addressOf),
  ];
}
