import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** How far large text may grow before a label would be cut. */
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
  maxTextScale = 1.4,
  style,
}: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.well, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            haptic
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                variant="label"
                tone={selected ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxTextScale}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { flexDirection: 'row', borderRadius: RADIUS.button, backgroundColor: colors.well },
  target: { flex: 1, padding: 4 },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(8, 11, 18, 0.14)' },
}));
