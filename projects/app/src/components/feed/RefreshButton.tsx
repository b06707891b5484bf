import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useIsAwaited } from '../../hooks/queries/useRefresh';
import { IconButton } from '../ui/IconButton';

/** It spins while a list waits for its first answer or for a refresh, but not for a routine poll. */
export function RefreshButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('feed');
  return (
    <IconButton
      icon={RefreshCw}
      label={t('refresh')}
      busy={useIsAwaited(['feed', 'highlights'])}
      onPress={onPress}
    />
  );
}
