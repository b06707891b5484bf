import type { Freshness } from '@oddtrack/shared';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFromClock } from '../../hooks/useFromClock';
import { timeAgo } from '../../lib/timeAgo';
import { Banner } from '../ui/Banner';

interface Props {
  unreachable: boolean;
  freshness?: Freshness;
  /** The screen would otherwise be updating every few seconds. */
  live?: boolean;
  pinned?: boolean;
}

/** Says why a screen is out of date, if it is: the server is out of reach, or its positions have stopped coming. */
export function ConnectionBanner({ unreachable, freshness, live = false, pinned }: Props) {
  const { t } = useTranslation();
  const lastDataAt = freshness?.stale && freshness.lastDataAt;
  const ago = useFromClock((nowS) => (lastDataAt ? timeAgo(lastDataAt, nowS) : false));

  if (unreachable)
    return <Banner icon={WifiOff} message={t(live ? 'offline.paused' : 'offline.saved')} pinned={pinned} />;
  if (!freshness?.stale) return null;
  return (
    <Banner icon={ClockAlert} message={ago ? t('stale.since', { ago }) : t('stale.never')} pinned={pinned} />
  );
}
