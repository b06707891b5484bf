import type { AirportActivity } from '@oddtrack/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { eventGroups, unlistedCount } from '../../lib/activitySummary';
import { airportClock } from '../../lib/airportClock';
import { GUTTER } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { ActivityOverview } from './ActivityOverview';
import { ActivityRow } from './ActivityRow';

interface Props {
  activity: AirportActivity;
  episodeWanted: boolean;
  outdated: boolean;
}

export function ActivityList({ activity, episodeWanted, outdated }: Props) {
  const { t } = useTranslation('airport');
  const { timeZone } = activity.airport;
  const clock = useMemo(() => airportClock(timeZone), [timeZone]);
  const unlisted = unlistedCount(activity);

  return (
    <SectionList
      sections={eventGroups(activity)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <ActivityOverview activity={activity} clock={clock} episodeWanted={episodeWanted} />
      }
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="headline" style={styles.group}>
          {t(section.title)}
        </Text>
      )}
      renderItem={({ item, section }) => (
        <ActivityRow
          event={item}
          outdated={outdated}
          clock={section.title === 'lastHour.list' ? undefined : clock}
        />
      )}
      ListFooterComponent={
        unlisted === 0 ? null : (
          <Text variant="caption" tone="muted">
            {t('episode.unlisted', { count: unlisted })}
          </Text>
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  group: { marginTop: 22, marginBottom: 10 },
});
