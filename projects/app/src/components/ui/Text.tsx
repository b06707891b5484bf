import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { keepUnitsWithFigures } from '../../lib/typesetting';
import type { Tone } from '../../theme/colors';
import { TYPE } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** For a colour that depends on data, such as a family's. */
  color?: string;
}

export function Text({ variant = 'body', tone = 'text', color, style, children, ...props }: Props) {
  const colors = useColors();
  // On iOS a fixed line that misses its box by a rounding error never fits, and the text shrinks to 4 points.
  const fitted = props.adjustsFontSizeToFit && { lineHeight: undefined, minHeight: TYPE[variant].lineHeight };
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
      style={[styles[variant], { color: color ?? colors[tone] }, style, fitted]}
      {...props}
    >
      {typeof children === 'string' ? keepUnitsWithFigures(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create(TYPE);
