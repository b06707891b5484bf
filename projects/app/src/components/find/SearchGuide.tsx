import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const KINDS = ['number', 'callsign', 'registration'] as const;

export function SearchGuide() {
  const { t } = useTranslation('find');
  return (
    <Section title={t('guide.title')}>
      <Card style={styles.card}>
        <View style={styles.examples}>
          {KINDS.map((kind) => (
            <View key={kind} accessible>
              <Text variant="caption" tone="muted">
                {t(`guide.${kind}.name`)}
              </Text>
              <Text variant="heading">{t(`guide.${kind}.example`)}</Text>
            </View>
          ))}
        </View>
        <Text variant="caption" tone="muted">
          {t('guide.note')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  examples: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 12 },
});
