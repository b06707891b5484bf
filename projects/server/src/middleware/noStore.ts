import type { RequestHandler } from 'express';

/** Answers depend on the caller's tier and on the time, so no proxy or HTTP cache may hand one out again. */
export const forbidHttpCaching: RequestHandler = (_request, response, next) => {
  response.set('cache-control', 'no-store');
  next();
};
