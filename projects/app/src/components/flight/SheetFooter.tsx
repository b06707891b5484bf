import type { SourceCredit } from '@oddtrack/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useTheme';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { SourceCredits } from './SourceCredits';

interface Props {
  sources: SourceCredit[];
  isExpanded: boolean;
  onToggle: () => void;
}

/** The last line of the sheet at rest: who supplied the positions, and the way to everything below. */
export function SheetFooter({ sources, isExpanded, onToggle }: Props) {
  const { t } = useTranslation('flight');
  const colors = useColors();
  const Chevron = isExpanded ? ChevronDown : ChevronUp;
  return (
    <View style={styles.footer}>
      <SourceCredits sources={sources} />
      <Tappable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1.4}>
          {t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}
        </Text>
        <Chevron size={16} color={colors.accent} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
