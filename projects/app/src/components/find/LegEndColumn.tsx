import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockTime } from '../../lib/clockTime';
import { airportCode } from '../../lib/flightNames';
import type { LegEnd } from '../../lib/legEnds';
import { Text } from '../ui/Text';

const NO_CODE = '– – –';
const NO_TIME = '– – : – –';

export function LegEndColumn({ end, side }: { end: LegEnd; side: 'left' | 'right' }) {
  const { t } = useTranslation('find');
  const { moment, airport, epochS, daysLater } = end;
  const aligned = side === 'right' && styles.rightText;
  return (
    <View style={[styles.column, side === 'right' && styles.rightColumn]}>
      <Text
        aria-hidden={!airport}
        variant="title"
        tone={airport ? 'text' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {airport ? airportCode(airport) : NO_CODE}
      </Text>
      <Text variant="caption" tone="muted" style={[styles.place, aligned]}>
        {airport?.shortName ?? t('leg.noAirport', { context: moment })}
      </Text>
      <View style={styles.time}>
        <Text aria-hidden={!epochS} variant="headline" tone={epochS ? 'text' : 'muted'}>
          {epochS ? clockTime(epochS) : NO_TIME}
        </Text>
        {daysLater > 0 && (
          <Text variant="badge" tone="accent">
            {t('leg.daysLater', { days: daysLater })}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="muted" style={aligned}>
        {t(`leg.moment.${moment}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'flex-start' },
  rightColumn: { alignItems: 'flex-end' },
  rightText: { textAlign: 'right' },
  place: { flexGrow: 1, marginBottom: 10 },
  time: { flexDirection: 'row', gap: 2 },
});
