import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { washOf, type Tone } from '../../theme/colors';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** It stands between a screen's header and its list, and brings its own margins. */
  pinned?: boolean;
}

export function Banner({ icon: Icon, message, tone = 'warning', pinned = false }: Props) {
  const colors = useColors();
  const color = colors[tone];
  // A live region would be silent on iOS.
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: washOf(colors, tone) }, pinned && styles.pinned]}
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
  pinned: { marginHorizontal: GUTTER, marginBottom: 8 },
  message: { flex: 1, fontSize: 13 },
});
