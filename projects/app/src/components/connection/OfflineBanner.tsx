import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../ui/Banner';

/** `paused` is for a screen that would otherwise be updating live. */
export function OfflineBanner({ paused = false, style }: { paused?: boolean; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return <Banner icon={WifiOff} message={t(paused ? 'offline.paused' : 'offline.saved')} style={style} />;
}
