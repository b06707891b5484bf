import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks/queries/useRefresh';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';

const UNANSWERED = { type: 'active', stale: true } as const;

/** Fills a screen that has no answer yet, and nothing saved to fall back on. */
export function Awaiting({ unreachable }: { unreachable: boolean }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { refreshing, refresh } = useRefresh(async () => {
    // A request that hangs would otherwise be waited for.
    await queryClient.cancelQueries(UNANSWERED);
    await queryClient.refetchQueries(UNANSWERED);
  });
  if (!unreachable) return <Spinner />;

  return (
    <Notice icon={CloudOff} title={t('unreachable.title')} body={t('unreachable.body')}>
      <Button kind="outline" label={t('retry')} busy={refreshing} onPress={refresh} />
    </Notice>
  );
}
