import { finished } from 'node:stream/promises';
import type { RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import ky from 'ky';
import pLimit from 'p-limit';

/** The emulator starts a process for each concurrent request, which takes far longer than waiting in line. */
const API_WORKERS = 3;

/** Answers once the `api` function's workers have started. */
export async function createApiProxy(functionsUrl: string): Promise<RequestHandler> {
  const target = `${functionsUrl}/api`;
  const warmUp = () => ky.get(`${target}/sources`, { timeout: false }).json();
  await Promise.all(Array.from({ length: API_WORKERS }, warmUp));

  const proxy = createProxyMiddleware({ target, xfwd: true });
  const inTurn = pLimit(API_WORKERS);
  return (request, response, next) =>
    inTurn(async () => {
      if (response.closed) return;
      await proxy(request, response, next);
      await Promise.allSettled([finished(response)]);
    });
}
