import type { FlightEvent } from '@oddtrack/shared';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenEvent } from '../../hooks/useOpenEvent';
import { useWording } from '../../hooks/useWording';
import type { AirportClock } from '../../lib/airportClock';
import { listingTime } from '../../lib/cardStory';
import { identityLine } from '../../lib/flightNames';
import { useColors } from '../../theme/useTheme';
import { TimeAgo } from '../event/TimeAgo';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DottedLine } from '../ui/DottedLine';
import { Text } from '../ui/Text';

interface Props {
  event: FlightEvent;
  outdated: boolean;
  /** Tells the time of day, for events so old that they would all be equally long ago. */
  clock?: AirportClock;
}

/** A hold or go-around, without the place that the whole screen is about. */
export const ActivityRow = memo(function ActivityRow({ event, outdated, clock }: Props) {
  const { t } = useTranslation(['airport', 'common']);
  const colors = useColors();
  const wording = useWording();
  const openEvent = useOpenEvent();
  const { flight } = event;
  const listedAt = listingTime(event);
  const wentAround = event.ruleId === 'go_around';
  const Icon = wentAround ? PlaneTakeoff : Repeat;
  const runway = wentAround && event.facts.runway;
  const details = flight && [
    flight.callsign ?? identityLine(flight),
    flight.aircraft.operator,
    flight.aircraft.typeCode,
    runway && t('runway', { runway }),
  ];

  return (
    <Card testID="activity-row" onPress={() => openEvent(event)} style={styles.row}>
      <Icon size={20} color={colors.family.airport} />
      <View style={styles.words}>
        <View style={styles.topLine}>
          <Text variant="item" style={styles.title}>
            {wentAround ? t('wentAround') : wording.chapter(event)}
          </Text>
          {flight?.status === 'airborne' && !outdated && <Badge tone="live" label={t('common:badge.live')} />}
          <View style={styles.when}>
            {clock ? (
              <Text variant="caption" tone="muted">
                {clock.time(listedAt)}
              </Text>
            ) : (
              <TimeAgo epochS={listedAt} />
            )}
          </View>
        </View>
        {details && <DottedLine text={details.filter(Boolean).join(' · ')} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  words: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  topLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  when: { marginLeft: 'auto' },
});
