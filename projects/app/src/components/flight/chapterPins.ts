import { distanceKm } from '@oddtrack/shared';
import type { Replay } from '../../hooks/useReplay';
import { airportCode } from '../../lib/flightNames';
import type { Chapter } from '../../lib/replay/chapters';
import type { Palette } from '../../theme/colors';
import type { MapPin } from '../map/scene';
import { chapterLook } from './chapterLook';

/** In the view of one event, other pins this close would bury it and its runway. */
const CLEARING_KM = 6;

export function chapterPins({ flight, chapters, event, scope, jumpTo }: Replay, colors: Palette): MapPin[] {
  const crowdsEvent = (chapter: Chapter) =>
    scope === 'event' && event && chapter.id !== event.id && distanceKm(chapter, event) < CLEARING_KM;

  function pinOf(chapter: Chapter): MapPin {
    const { id, lat, lon, title, kind, airport } = chapter;
    const { icon, color } = chapterLook(chapter, colors);
    const dot = { id, lat, lon, color, label: title, onPress: () => jumpTo(chapter) };
    if (id === event?.id) return { ...dot, icon, featured: true };
    if (!airport) return chapter.event?.routineReason ? dot : { ...dot, icon };
    // A flight that came back names its airport once.
    const isNamedAtLanding = kind === 'departed' && airport.icao === flight.destination?.icao;
    return isNamedAtLanding ? dot : { ...dot, code: airportCode(airport) };
  }

  // A flight that is still going has no ending to pin.
  return chapters.filter((chapter) => chapter.kind !== 'airborne' && !crowdsEvent(chapter)).map(pinOf);
}
