import type { EventFilter } from '@oddtrack/shared';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { isNarrowed } from '../../lib/filterPrefs';
import { filtersChanged, NO_FILTERS } from '../../store/filters';
import { UnreachableNotice } from '../connection/UnreachableNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';

interface Props {
  filter: EventFilter | null;
  answered: boolean;
  unreachable: boolean;
  onRetry: () => Promise<unknown>;
}

/** Stands in for a list without cards, and says why it has none. */
export function FeedPlaceholder({ filter, answered, unreachable, onRetry }: Props) {
  const { t } = useTranslation('feed');
  const dispatch = useDispatch();
  if (!answered || !filter)
    return unreachable ? <UnreachableNotice onRetry={() => void onRetry()} /> : <Spinner />;
  if (!isNarrowed(filter)) return <Notice icon={CloudSun} title={t('quiet.title')} body={t('quiet.body')} />;
  return (
    <Notice icon={FunnelX} title={t('noMatch.title')} body={t('noMatch.body')}>
      <Button label={t('noMatch.reset')} onPress={() => dispatch(filtersChanged(NO_FILTERS))} />
    </Notice>
  );
}
