import type { LucideIcon } from 'lucide-react-native';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  /** Makes the chip a checkbox, unless `role` says radio. */
  selected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, selected, icon: Icon, trailingIcon: TrailingIcon, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const iconColor = selected ? colors.onAccent : colors.muted;
  return (
    <Tappable
      haptic
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon size={15} color={iconColor} />}
        <Text variant="label" tone={selected ? 'onAccent' : 'text'} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={14} color={iconColor} />}
      </View>
    </Tappable>
  );
}

/** Wraps chips into rows. Their targets are taller than they look, which spaces the rows. */
export function ChipGroup({ style, ...props }: ViewProps) {
  return <View style={[useStyles().group, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 13, flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));
