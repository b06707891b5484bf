import type { EventFilter } from '@oddtrack/shared';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { isNarrowed } from '../../lib/filterPrefs';
import { filtersChanged, NO_FILTERS } from '../../store/filters';
import { Awaiting } from '../connection/Awaiting';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  filter: EventFilter | null;
  answered: boolean;
  unreachable: boolean;
}

/** Stands in for a list without cards, and says why it has none. */
export function FeedPlaceholder({ filter, answered, unreachable }: Props) {
  const { t } = useTranslation('feed');
  const dispatch = useDispatch();
  if (!answered || !filter) return <Awaiting unreachable={unreachable} />;
  if (!isNarrowed(filter)) return <Notice icon={CloudSun} title={t('quiet.title')} body={t('quiet.body')} />;
  return (
    <Notice icon={FunnelX} title={t('noMatch.title')} body={t('noMatch.body')}>
      <Button label={t('noMatch.reset')} onPress={() => dispatch(filtersChanged(NO_FILTERS))} />
    </Notice>
  );
}
