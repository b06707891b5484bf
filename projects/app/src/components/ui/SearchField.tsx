import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { FONT } from '../../theme/typography';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Tappable } from './Tappable';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Search size={18} color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <Tappable aria-label={t('clearText')} onPress={() => props.onChangeText('')} style={styles.clear}>
          <X size={18} color={colors.muted} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.accent },
  // The field's border shows focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 10,
    fontFamily: FONT.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
