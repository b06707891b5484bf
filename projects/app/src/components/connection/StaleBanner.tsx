import type { Freshness } from '@oddtrack/shared';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNowS } from '../../hooks/useNowS';
import { timeAgo } from '../../lib/timeAgo';
import { Banner } from '../ui/Banner';

/** Shows when the server answers but its positions have stopped coming. */
export function StaleBanner({
  freshness,
  style,
}: {
  freshness: Freshness | undefined;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const nowS = useNowS();
  if (!freshness?.stale) return null;
  const { lastDataAt } = freshness;
  const message =
    lastDataAt === null ? t('stale.never') : t('stale.since', { ago: timeAgo(lastDataAt, nowS) });
  return <Banner icon={ClockAlert} message={message} style={style} />;
}
