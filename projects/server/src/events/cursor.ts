import { recordId } from '@oddtrack/shared';
import { ApiError } from '../lib/apiError';
import type { ListPosition } from './digestEntry';

// A cursor is not signed, because it grants nothing: the caller's window is applied anew to every page.

export function formatCursor({ listedAt, id }: ListPosition): string {
  return `${listedAt}.${id}`;
}

export function parseCursor(cursor: string): ListPosition {
  const [, listedAt, rest] = /^(\d{1,10})\.(.+)$/.exec(cursor) ?? [];
  const id = recordId.safeParse(rest).data;
  if (!id) throw new ApiError('invalid_request', 'cursor: Pass back the nextCursor of the page before.');
  return { listedAt: Number(listedAt), id };
}
