import type { Flight, FlightEvent } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { listingTime } from '../../lib/cardStory';
import { identityLine } from '../../lib/flightNames';
import { routeLine } from '../../lib/routeLine';
import { FONT } from '../../theme/typography';
import { EventBadges } from '../event/EventBadges';
import { TimeAgo } from '../event/TimeAgo';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

/** A longer headline is set smaller, which leaves the map its room. */
const LONG_FROM_CHARACTERS = 48;

interface Props {
  flight: Flight;
  event: FlightEvent | undefined;
  live: boolean;
}

/** The part of the sheet that never leaves the screen. */
export function Headline({ flight, event, live }: Props) {
  const { t } = useTranslation(['common', 'flight']);
  const wording = useWording();
  const headline = event ? wording.headline(event) : identityLine(flight);

  return (
    <View style={styles.headline}>
      {event ? (
        <View style={styles.topLine}>
          <EventBadges event={event} live={live}>
            {!live && <TimeAgo epochS={listingTime(event)} />}
          </EventBadges>
          <Text variant="caption" tone="muted" style={styles.names}>
            {identityLine(flight)}
          </Text>
        </View>
      ) : (
        <View style={styles.topLine}>
          <Text variant="caption" tone="muted" style={styles.names}>
            {routeLine(flight) ?? t('flight:route.unknown')}
          </Text>
          {live ? <Badge tone="live" label={t('badge.live')} /> : <TimeAgo epochS={flight.lastSeen} />}
        </View>
      )}
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        style={headline.length > LONG_FROM_CHARACTERS && styles.long}
      >
        {headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 1, paddingBottom: 8 },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: 21,
  },
  long: { fontSize: 18, lineHeight: 23 },
  names: { fontFamily: FONT.semiBold, flexShrink: 1 },
});
