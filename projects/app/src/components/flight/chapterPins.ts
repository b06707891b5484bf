import { distanceKm } from '@oddtrack/shared';
import type { Replay } from '../../hooks/useReplay';
import type { Chapter } from '../../lib/replay/chapters';
import type { Palette } from '../../theme/colors';
import type { MapPin } from '../map/scene';
import { chapterLook } from './chapterLook';

/** In the view of one event, other pins this close would bury it and its runway. */
const CLEARING_KM = 6;

export function chapterPins({ chapters, event, scope, jumpTo }: Replay, colors: Palette): MapPin[] {
  const crowdsEvent = (chapter: Chapter) =>
    scope === 'event' && event && chapter.id !== event.id && distanceKm(chapter, event) < CLEARING_KM;

  // A flight that is still going has no ending to pin.
  return chapters
    .filter((chapter) => chapter.kind !== 'airborne' && !crowdsEvent(chapter))
    .map((chapter) => ({
      id: chapter.id,
      lat: chapter.lat,
      lon: chapter.lon,
      label: chapter.title,
      code: chapter.airport?.iata ?? chapter.airport?.icao,
      featured: chapter.id === event?.id,
      onPress: () => jumpTo(chapter),
      ...chapterLook(chapter, colors),
    }));
}
