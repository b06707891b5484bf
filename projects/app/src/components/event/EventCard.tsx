import type { FlightEvent, Highlight } from '@oddtrack/shared';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenEvent } from '../../hooks/useOpenEvent';
import { useWording } from '../../hooks/useWording';
import { listingTime } from '../../lib/cardStory';
import { identityLine } from '../../lib/flightNames';
import { routeInCodes } from '../../lib/routeLine';
import { FONT } from '../../theme/typography';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DottedLine } from '../ui/DottedLine';
import { Text } from '../ui/Text';
import { CardStory } from './CardStory';
import { EventBadges } from './EventBadges';
import { FamilyIcon } from './FamilyIcon';
import { TimeAgo } from './TimeAgo';

interface Props {
  event: FlightEvent;
  /** The data is saved or delayed, so the card cannot claim that the flight is still in the air. */
  outdated?: boolean;
  /** Why the card is among the Highlights. */
  reason?: Highlight['reason'];
}

export const EventCard = memo(function EventCard({ event, outdated = false, reason }: Props) {
  const { t } = useTranslation(['feed', 'common']);

  const wording = useWording();
  const openEvent = useOpenEvent();
  const { flight } = event;
  const isConfirmed = event.state === 'confirmed';

  return (
    <Card
      testID={isConfirmed ? 'event-card' : 'provisional-card'}
      onPress={() => openEvent(event)}
      style={styles.card}
    >
      <View style={styles.topLine}>
        <FamilyIcon family={event.family} size={28} />
        <View style={styles.badges}>
          {isConfirmed ? (
            <EventBadges event={event} live={flight?.status === 'airborne' && !outdated} />
          ) : (
            <Badge tone="warning" label={t('common:badge.provisional')} />
          )}
        </View>
        <TimeAgo epochS={listingTime(event)} />
      </View>
      <Text variant="headline">{wording.headline(event)}</Text>
      <DottedLine text={wording.contextLine(event)} />
      <View style={styles.names}>
        <Text variant="caption" style={styles.name}>
          {flight ? identityLine(flight) : t('card.airportActivity', { icao: event.airportIcao })}
        </Text>
        {flight && (
          <Text variant="caption" tone="muted" style={styles.name}>
            {routeInCodes(flight)}
          </Text>
        )}
      </View>
      {isConfirmed && <CardStory event={event} reason={reason} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 3, paddingVertical: 13 },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 5 },
  badges: { flex: 1, flexDirection: 'row' },
  names: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  name: { fontFamily: FONT.semiBold, letterSpacing: 0.2 },
});
