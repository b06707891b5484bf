import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { BRAND_GRADIENT } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
  /** A tap on the row while the switch is disabled. */
  onLockedPress?: () => void;
}

export function SwitchRow({ value, disabled = false, onChange, onLockedPress, ...row }: Props) {
  const colors = useColors();
  const thumb = { thumbColor: colors.onBrand, activeThumbColor: colors.onBrand };
  const control = (
    <Switch
      aria-label={row.title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ true: BRAND_GRADIENT[0], false: colors.switchOff }}
      {...thumb}
    />
  );

  return (
    <View style={styles.line}>
      <View style={styles.words}>
        {/* The words widen the switch's target; a screen reader meets the switch alone. */}
        <Row
          {...row}
          haptic
          role="none"
          accessible={false}
          tabIndex={-1}
          trailing={false}
          onPress={disabled ? onLockedPress : () => onChange(!value)}
        />
      </View>
      {disabled ? (
        <Pressable accessible={false} tabIndex={-1} onPress={onLockedPress} style={styles.locked}>
          {control}
        </Pressable>
      ) : (
        control
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  locked: { alignSelf: 'stretch', justifyContent: 'center', opacity: 0.5, pointerEvents: 'box-only' },
});
