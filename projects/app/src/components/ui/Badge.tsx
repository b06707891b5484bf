import { StyleSheet, View } from 'react-native';
import { washOf, type Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Text } from './Text';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  const colors = useColors();
  const color = colors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: washOf(colors, tone) }]}>
      {tone === 'live' && <View style={[styles.dot, { backgroundColor: color }]} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
