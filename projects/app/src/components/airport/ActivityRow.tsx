import type { FlightEvent } from '@oddtrack/shared';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenEvent } from '../../hooks/useOpenEvent';
import { useWording } from '../../hooks/useWording';
import { identityLine } from '../../lib/flightNames';
import { useColors } from '../../theme/useTheme';
import { TimeAgo } from '../event/TimeAgo';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** A hold or go-around, without the place that the whole screen is about. */
export const ActivityRow = memo(function ActivityRow({
  event,
  outdated,
}: {
  event: FlightEvent;
  outdated: boolean;
}) {
  const { t } = useTranslation(['airport', 'common']);
  const colors = useColors();
  const wording = useWording();
  const openEvent = useOpenEvent();
  const { flight } = event;
  const wentAround = event.ruleId === 'go_around';
  const Icon = wentAround ? PlaneTakeoff : Repeat;
  const runway = wentAround && event.facts.runway;
  const aircraft = flight && [flight.aircraft.operator, flight.aircraft.typeCode, identityLine(flight)];

  return (
    <Card testID="activity-row" onPress={() => openEvent(event)} style={styles.row}>
      <Icon size={20} color={colors.family.airport} />
      <View style={styles.words}>
        <Text variant="label" style={styles.title}>
          {runway ? t('wentAroundAt', { runway }) : wording.chapter(event)}
        </Text>
        <Text variant="caption" tone="muted">
          {aircraft?.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.when}>
        <TimeAgo epochS={event.confirmedAt ?? event.eventTime} />
        {flight?.status === 'airborne' && !outdated && <Badge tone="live" label={t('common:badge.live')} />}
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
  words: { flex: 1, gap: 1 },
  title: { fontSize: 15 },
  when: { alignItems: 'flex-end', alignSelf: 'flex-start', gap: 2 },
});
