import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tint, type Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon: Icon, message, tone = 'warning', style }: Props) {
  const color = useColors()[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint(color) }, style]}
    >
      <Icon size={16} color={color} />
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1, fontSize: 13 },
});
