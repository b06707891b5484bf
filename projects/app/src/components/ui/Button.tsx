import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { FONT } from '../../theme/typography';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = { main: 'onBrand', outline: 'text', plain: 'accent' } as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof TONES;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({ label, kind = 'main', icon: Icon, busy = false, disabled, style, ...props }: Props) {
  const styles = useStyles();
  const color = useColors()[TONES[kind]];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {kind === 'main' && (
        <LinearGradient colors={BRAND_GRADIENT} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.content}>
        {busy ? <ActivityIndicator color={color} aria-hidden /> : Icon && <Icon size={18} color={color} />}
        <Text color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  main: { minHeight: 52, backgroundColor: BRAND_GRADIENT[0] },
  outline: { minHeight: 48, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  plain: { paddingHorizontal: 10 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { fontFamily: FONT.bold, textAlign: 'center', flexShrink: 1 },
}));
