import type { AirportActivity } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSize } from '../../hooks/useSize';
import { ACTIVITY_KINDS, totalOf } from '../../lib/activitySummary';
import type { AirportClock } from '../../lib/airportClock';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CHART_HEIGHT, HourBars } from './HourBars';
import { useKindColors } from './useKindColors';

export function DayChart({ hours, clock }: { hours: AirportActivity['hours']; clock: AirportClock }) {
  const { t } = useTranslation('airport');
  const fills = useKindColors();
  const [{ width }, onLayout] = useSize();
  const count = Math.max(0, ...hours.map(totalOf));
  const peak = hours.find((hour) => count > 0 && totalOf(hour) === count);
  if (!peak) {
    return (
      <Section title={t('chart.title')}>
        <Card>
          <Text tone="muted">{t('chart.none')}</Text>
        </Card>
      </Section>
    );
  }

  const time = clock.time(peak.startsAt);
  return (
    <Section title={t('chart.title')} note={t('chart.unit', { zone: t(`zone.${clock.zone}`) })}>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={t('chart.label', { count, time })}
          onLayout={onLayout}
          style={styles.chart}
        >
          {width > 0 && <HourBars hours={hours} clock={clock} width={width} />}
        </View>
        <View style={styles.key}>
          {ACTIVITY_KINDS.map((kind) => (
            <View key={kind} style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: fills[kind] }]} />
              <Text variant="caption">{t(`chart.${kind}`)}</Text>
            </View>
          ))}
          <Text variant="caption" tone="muted" style={styles.peak}>
            {t('chart.peak', { count, time })}
          </Text>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  chart: { height: CHART_HEIGHT },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  peak: { marginLeft: 'auto' },
});
