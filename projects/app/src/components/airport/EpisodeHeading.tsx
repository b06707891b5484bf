import type { FlightEvent } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import type { AirportClock } from '../../lib/airportClock';
import { FamilyIcon } from '../event/FamilyIcon';
import { Text } from '../ui/Text';

export function EpisodeHeading({ cluster, clock }: { cluster: FlightEvent; clock: AirportClock }) {
  const { t } = useTranslation('airport');
  const { family, windowStart, windowEnd } = cluster;
  return (
    <View style={styles.heading}>
      <FamilyIcon family={family} />
      <View style={styles.words}>
        <Text testID="episode-headline" role="heading" variant="headline">
          {useWording().headline(cluster)}
        </Text>
        <Text variant="caption" tone="muted">
          {t('episode.span', {
            day: clock.day(windowStart),
            from: clock.time(windowStart),
            to: clock.time(windowEnd),
            zone: t(`zone.${clock.zone}`),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexDirection: 'row', gap: 12 }, words: { flex: 1 } });
