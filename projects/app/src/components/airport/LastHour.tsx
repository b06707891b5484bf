import type { AirportActivity } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_KINDS, againstUsual } from '../../lib/activitySummary';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Row';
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
      <RowGroup>
        {ACTIVITY_KINDS.map((kind) => (
          <View key={kind} testID={`last-hour-${kind}`} accessible style={styles.line}>
            <Text variant="title">{lastHour[kind]}</Text>
            <Text variant="item" style={styles.kind}>
              {t(`lastHour.${kind}`)}
            </Text>
            {usual && (
              <Text variant="caption" tone="muted">
                {t('lastHour.usual', { count: usual[kind] })}
              </Text>
            )}
          </View>
        ))}
      </RowGroup>
      {!usual && (
        <Text variant="caption" tone="muted">
          {t('lastHour.noBaseline')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8, paddingVertical: 9 },
  kind: { flexGrow: 1 },
});
