import type { Flight, FlightEvent } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { operatorAndType } from '../../lib/flightNames';
import { DottedLine } from '../ui/DottedLine';
import { Text } from '../ui/Text';
import { AircraftPhoto } from './AircraftPhoto';

/** What was measured, beside the aircraft that did it. */
export function Facts({ flight, event }: { flight: Flight; event: FlightEvent | undefined }) {
  const { t } = useTranslation('flight');
  const wording = useWording();
  return (
    <View style={styles.facts}>
      <View style={styles.words}>
        {event ? (
          <Text testID="event-facts" variant="caption">
            {wording.explanation(event)}
          </Text>
        ) : (
          <View>
            <Text variant="label">{t('ordinary.title')}</Text>
            <Text variant="caption">
              {t(flight.status === 'airborne' ? 'ordinary.airborne' : 'ordinary.ended')}
            </Text>
          </View>
        )}
        <DottedLine text={operatorAndType(flight)} />
      </View>
      <AircraftPhoto aircraft={flight.aircraft} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  words: { flex: 1, gap: 3 },
});
