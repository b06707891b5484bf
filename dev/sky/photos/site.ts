import { Router } from 'express';
import type { Hangar } from '../airframes';
import type { Build } from '../fleets';
import { drawAircraft, PICTURE_SIZE } from './drawing';

/** The rest have no picture, as many real aircraft have none. */
const DRAWN_BUILDS: Build[] = ['narrowbody', 'widebody', 'bizjet'];

/** Speaks the Planespotters API, with drawings for photographs. `siteUrl` is where it is mounted. */
export function createPhotoSite(hangar: Hangar, siteUrl: string): Router {
  return Router()
    .get('/pub/photos/hex/:hex', (request, response) => {
      const airframe = hangar.find(request.params.hex.toLowerCase());
      if (!airframe || !DRAWN_BUILDS.includes(airframe.fleet.build))
        return void response.json({ photos: [] });
      const link = `${siteUrl}/pictures/${airframe.icao24}.svg`;
      const thumbnail = { src: link, size: PICTURE_SIZE };
      const photographer = 'Oddtrack simulator';
      response.json({
        photos: [{ id: airframe.icao24, thumbnail, thumbnail_large: thumbnail, link, photographer }],
      });
    })
    .get('/pictures/:hex.svg', (request, response) => {
      const airframe = hangar.find(request.params.hex);
      if (airframe) response.type('svg').send(drawAircraft(airframe));
      else response.sendStatus(404);
    });
}
