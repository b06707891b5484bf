import { z } from 'zod';

export const ERROR_STATUS = {
  invalid_request: 400,
  /** The install's id and secret are missing or do not match. */
  unknown_install: 401,
  /** The entitlement token is forged, expired or another install's. */
  invalid_token: 401,
  not_owner: 403,
  pro_required: 403,
  not_found: 404,
  /** Older than 30 days, or withdrawn. */
  expired: 410,
  too_large: 413,
  receipt_refused: 422,
  too_many_requests: 429,
  internal: 500,
  /** A store or the photo site did not answer. */
  upstream_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});
