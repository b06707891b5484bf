import type { Flight, FlightEvent } from '@oddtrack/shared';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { clockTime } from '../../lib/clockTime';
import { tint } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';
import { RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FigureRow } from './FigureRow';

/** Each of the rule's thresholds beside what was measured, and whatever qualifies the measurement. */
export function Evidence({ event, flight }: { event: FlightEvent; flight: Flight }) {
  const { t } = useTranslation('flight');
  const colors = useColors();
  const wording = useWording();
  const color = colors.family[event.family];
  const [from, to] = [clockTime(event.windowStart), clockTime(event.windowEnd)];
  const notes = [
    ...(event.state === 'provisional' ? [t('evidence.provisional')] : []),
    ...wording.notes({ ...event, flight }),
  ];

  return (
    <Section title={t('evidence.title')} note={wording.ruleName(event.ruleId)}>
      <RowGroup>
        {wording.evidence(event).map(({ label, needed, measured }) => (
          <FigureRow
            key={label}
            testID="evidence-row"
            label={label}
            detail={t('evidence.needed', { needed })}
            value={measured}
            valueColor={color}
          />
        ))}
      </RowGroup>
      <View style={styles.note}>
        <View style={[styles.sign, styles.swatch, { backgroundColor: tint(color), borderColor: color }]} />
        <Text variant="caption" tone="muted" style={styles.words}>
          {t(from === to ? 'evidence.shadedMoment' : 'evidence.shaded', { from, to })}
        </Text>
      </View>
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <View style={styles.sign}>
            <Info size={14} color={colors.muted} />
          </View>
          <Text variant="caption" tone="muted" style={styles.words}>
            {note}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 8 },
  sign: { width: 14, height: 14, marginTop: 2 },
  swatch: { borderRadius: 3, borderWidth: 1 },
  words: { flex: 1 },
});
