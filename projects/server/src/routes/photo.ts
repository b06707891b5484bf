import { createBriefCache } from '../lib/briefCache';
import { createPhotoSite } from '../services/photoSite';
import { readPhotoAnswer, savePhotoAnswer, type PhotoAnswer } from '../store/photos';
import { route, type RouteFactory } from './route';

/** A route of its own, so that a slow photo site never holds up a flight. */
export const photoRoute: RouteFactory = (services) => {
  const { db, photoSiteUrl, userAgent } = services;
  const site = photoSiteUrl === null ? null : createPhotoSite(photoSiteUrl, userAgent);
  const answers = createBriefCache<PhotoAnswer>({ lifeS: 2, maxKeys: 500 });

  return route(services, 'photo', ({ icao24 }, { nowS }) => {
    if (!site) return { photo: null };
    return answers(icao24, nowS, async () => {
      const stored = await readPhotoAnswer(db, icao24, nowS);
      if (stored) return stored;
      const answer = { photo: await site.findPhoto(icao24, nowS) };
      await savePhotoAnswer(db, icao24, answer, nowS);
      return answer;
    });
  });
};
