import { MINUTE_S, photoSchema, type Photo } from '@oddtrack/shared';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { ApiError } from '../lib/apiError';
import { download, HttpStatusError } from './download';

const REPLY_LIMITS = { timeoutMs: 4_000, maxMb: 0.1 };
/** After a 429 that names no longer wait. */
const PAUSE_S = MINUTE_S;

const imageSchema = z.object({ src: photoSchema.shape.thumbUrl });
const replySchema = z.object({
  photos: z.array(
    z.object({
      thumbnail: imageSchema,
      thumbnail_large: imageSchema.nullish(),
      link: photoSchema.shape.linkUrl,
      photographer: z.string().trim().min(1),
    }),
  ),
});

const unavailable = () => new ApiError('upstream_unavailable', 'The photo site is not answering.');

/** A client of a Planespotters-style API. Only an empty list means "no photo": every fault is thrown. */
export function createPhotoSite(siteUrl: string, userAgent: string) {
  const root = siteUrl.replace(/\/+$/, '');
  let pausedUntilS = 0;

  async function findPhoto(icao24: string, nowS: number): Promise<Photo | null> {
    if (nowS < pausedUntilS) throw unavailable();
    try {
      const text = await download(`${root}/pub/photos/hex/${icao24.toUpperCase()}`, {
        userAgent,
        ...REPLY_LIMITS,
      });
      const [photo] = replySchema.parse(JSON.parse(text)).photos;
      if (!photo) return null;
      const thumbUrl = (photo.thumbnail_large ?? photo.thumbnail).src;
      return { icao24, thumbUrl, photographer: photo.photographer, linkUrl: photo.link };
    } catch (error) {
      if (error instanceof HttpStatusError && error.status === 429) {
        pausedUntilS = nowS + Math.max(PAUSE_S, error.retryAfterS);
      }
      logger.warn('The photo site failed', { cause: String(error) });
      throw unavailable();
    }
  }

  return { findPhoto };
}
