import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Text } from './Text';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  const color = useColors()[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint(color) }]}>
      {tone === 'live' && <View style={[styles.dot, { backgroundColor: color }]} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
