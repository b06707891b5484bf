import type { EventFilter } from '@oddtrack/shared';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHighlights } from '../../hooks/queries/useHighlights';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { EventCard } from '../event/EventCard';
import { Text } from '../ui/Text';
import { CardList, type CardListHandle } from './CardList';
import { FeedPlaceholder } from './FeedPlaceholder';

export function HighlightsList({ filter, ref }: { filter: EventFilter | null; ref: Ref<CardListHandle> }) {
  const { t } = useTranslation('feed');
  const { highlights, freshness, unreachable, refresh } = useHighlights(filter);
  return (
    <>
      {highlights && <ConnectionBanner pinned unreachable={unreachable} freshness={freshness} />}
      <CardList
        ref={ref}
        data={highlights}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => (
          <EventCard event={item.event} reason={item.reason} outdated={unreachable || freshness?.stale} />
        )}
        ListHeaderComponent={
          highlights?.length ? (
            <Text variant="caption" tone="muted" style={styles.intro}>
              {t('highlights.intro')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <FeedPlaceholder filter={filter} answered={highlights !== undefined} unreachable={unreachable} />
        }
        onRefresh={refresh}
      />
    </>
  );
}

const styles = StyleSheet.create({ intro: { paddingTop: 2, paddingBottom: 10 } });
