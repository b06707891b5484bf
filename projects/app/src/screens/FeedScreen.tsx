import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CardListHandle } from '../components/feed/CardList';
import { HighlightsList } from '../components/feed/HighlightsList';
import { LatestList } from '../components/feed/LatestList';
import { RefreshButton } from '../components/feed/RefreshButton';
import { ActiveFilters } from '../components/filters/ActiveFilters';
import { Banner } from '../components/ui/Banner';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { useEventFilter } from '../hooks/useEventFilter';
import { useLeftOffAt } from '../hooks/useLeftOffAt';
import { GUTTER } from '../theme/metrics';

const VIEWS = ['latest', 'highlights'] as const;

export function FeedScreen() {
  const { t } = useTranslation(['feed', 'filters']);
  const navigation = useNavigation();
  const filters = useEventFilter();
  const leftOffAt = useLeftOffAt();
  const list = useRef<CardListHandle>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]>('latest');

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <RefreshButton onPress={() => list.current?.refresh()} />
          <IconButton
            icon={SlidersHorizontal}
            label={t('filters:title')}
            onPress={() => navigation.navigate('Filters')}
          />
        </>
      }
    >
      <Segmented
        label={t('view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      <ActiveFilters prefs={filters.prefs} withRoutine={view === 'latest'} />
      {filters.locationProblem && (
        <Banner icon={MapPinOff} message={t(`filters:location.${filters.locationProblem}`)} pinned />
      )}
      {/* The key starts a list at its top when the filters change. */}
      {view === 'latest' ? (
        <LatestList key={filters.key} ref={list} filters={filters} leftOffAt={leftOffAt} />
      ) : (
        <HighlightsList key={filters.key} ref={list} filter={filters.filter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { marginHorizontal: GUTTER } });
