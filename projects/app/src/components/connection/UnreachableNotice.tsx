import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** For a screen that has nothing saved to fall back on. */
export function UnreachableNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice icon={CloudOff} title={t('unreachable.title')} body={t('unreachable.body')}>
      <Button kind="outline" label={t('retry')} onPress={onRetry} />
    </Notice>
  );
}
