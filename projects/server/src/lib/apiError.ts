import type { ErrorCode } from '@oddtrack/shared';

/** A refusal that the caller is told about. Any other error is logged and answered as `internal`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
