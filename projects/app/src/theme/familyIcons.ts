import type { Family } from '@oddtrack/shared';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const FAMILY_ICONS: Record<Family, LucideIcon> = {
  emergency: Siren,
  plan_change: Undo2,
  airport: TowerControl,
  unusual: Gauge,
  military: Shield,
};
