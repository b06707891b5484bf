import * as logger from 'firebase-functions/logger';
import ky, { HTTPError } from 'ky';
import type { z } from 'zod';
import { ApiError } from '../../lib/apiError';
import { refusal } from './verdict';

const TIMEOUT_MS = 5_000;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

interface StoreCall<T> {
  storeName: string;
  method: 'get' | 'post';
  url: string;
  bearerToken: () => Promise<string>;
  reply: z.ZodType<T>;
}

/** Only the store's word that it knows no such purchase is a refusal. Our own bad credentials end nobody's Pro. */
export async function callStore<T>({ storeName, method, url, bearerToken, reply }: StoreCall<T>): Promise<T> {
  try {
    const headers = { authorization: `Bearer ${await bearerToken()}` };
    return reply.parse(
      await ky(url, { method, headers, retry: 0, signal: AbortSignal.timeout(TIMEOUT_MS) }).json(),
    );
  } catch (error) {
    const status = error instanceof HTTPError ? error.response.status : null;
    if (status && UNKNOWN_PURCHASE_STATUSES.includes(status))
      throw refusal(`${storeName} knows no such purchase.`);
    // An HTTP error's message holds the URL, and with it the purchase token.
    logger.warn(`${storeName} gave no usable answer`, { cause: status ?? String(error) });
    throw new ApiError('upstream_unavailable', `${storeName} did not answer. Try again.`);
  }
}
