import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET } from '../../theme/metrics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** For a tap that changes a selection. */
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** What every control is made of: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ onPress, haptic = false, style, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => {
        if (haptic) void selectionAsync();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
