import type { LucideIcon } from 'lucide-react-native';
import Plane from 'lucide-react-native/icons/plane';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { Chapter } from '../../lib/replay/chapters';
import type { Palette } from '../../theme/colors';
import { FAMILY_ICONS } from '../../theme/familyIcons';

const ICONS: Partial<Record<Chapter['kind'], LucideIcon>> = {
  departed: PlaneTakeoff,
  landed: PlaneLanding,
  airborne: Plane,
};

/** A chapter looks the same in the story, on the scrubber and on the map. */
export function chapterLook({ kind, event }: Chapter, colors: Palette): { icon: LucideIcon; color: string } {
  if (!event) return { icon: ICONS[kind] ?? RadioTower, color: colors.muted };
  const color = event.routineReason === null ? colors.family[event.family] : colors.muted;
  return { icon: FAMILY_ICONS[event.family], color };
}
