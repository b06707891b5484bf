import type { ErrorCode } from '@oddtrack/shared';
import { Refusal } from '../services/api/transport';

/** Why a flight or an event cannot be shown. */
export type LinkRefusal = 'pro' | 'expired' | 'withdrawn' | 'unknown';

const BY_CODE: Partial<Record<ErrorCode, LinkRefusal>> = {
  pro_required: 'pro',
  expired: 'expired',
  not_found: 'unknown',
  invalid_request: 'unknown',
};

/** Null for any error that says nothing about the record itself. */
export function refusalOf(error: Error | null): LinkRefusal | null {
  return (error instanceof Refusal && BY_CODE[error.code]) || null;
}
