import type { Chapter } from '../../lib/replay/chapters';
import type { Palette } from '../../theme/colors';
import type { MapPin } from '../map/scene';
import { chapterLook } from './chapterLook';

export function chapterPins(
  chapters: Chapter[],
  featuredId: string | undefined,
  colors: Palette,
  onPress: (chapter: Chapter) => void,
): MapPin[] {
  // A flight that is still going has no ending to pin.
  return chapters
    .filter(({ kind }) => kind !== 'airborne')
    .map((chapter) => ({
      id: chapter.id,
      lat: chapter.lat,
      lon: chapter.lon,
      label: chapter.title,
      code: chapter.airport?.iata ?? chapter.airport?.icao,
      featured: chapter.id === featuredId,
      onPress: () => onPress(chapter),
      ...chapterLook(chapter, colors),
    }));
}
