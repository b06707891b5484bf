import type { AirportActivity } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_KINDS, againstUsual } from '../../lib/activitySummary';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** This hour's counts, beside what the same hour usually brings. */
export function LastHour({ lastHour, usual }: Pick<AirportActivity, 'lastHour' | 'usual'>) {
  const { t } = useTranslation('airport');
  const verdict = usual && againstUsual(lastHour, usual);
  return (
    <Section
      title={t('lastHour.title')}
      accessory={
        verdict && (
          <Badge tone={verdict === 'busier' ? 'warning' : 'muted'} label={t(`lastHour.${verdict}`)} />
        )
      }
    >
      <View style={styles.tiles}>
        {ACTIVITY_KINDS.map((kind) => (
          <Card key={kind} testID={`last-hour-${kind}`} accessible style={styles.tile}>
            <Text variant="title">
              {lastHour[kind]}
              <Text variant="label" style={styles.kind}>{` ${t(`lastHour.${kind}`)}`}</Text>
            </Text>
            {usual && (
              <Text variant="caption" tone="muted">
                {t('lastHour.usual', { count: usual[kind] })}
              </Text>
            )}
          </Card>
        ))}
      </View>
      {!usual && (
        <Text variant="caption" tone="muted">
          {t('lastHour.noBaseline')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, paddingHorizontal: 14, paddingVertical: 12 },
  kind: { letterSpacing: 0 },
});
