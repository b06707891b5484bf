import type { SourceCredit } from '@oddtrack/shared';
import { openBrowserAsync } from 'expo-web-browser';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet, View } from 'react-native';
import { creditLine, sourceName } from '../../lib/sourceCredit';
import { useColors } from '../../theme/useTheme';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** Names the networks that supplied the positions, each with its link. */
export function SourceCredits({ sources }: { sources: SourceCredit[] }) {
  const colors = useColors();
  return (
    <View testID="source-credit" style={styles.credits}>
      {sources.map(({ url, ...source }, index) => {
        const words = (
          <Text
            key={source.name}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.4}
            style={styles.words}
          >
            {index === 0 ? creditLine([source]) : sourceName(source)}
          </Text>
        );
        if (!url) return words;
        return (
          <Tappable
            key={source.name}
            role="link"
            onPress={() => void openBrowserAsync(url)}
            style={styles.link}
          >
            {words}
            <ArrowUpRight size={13} color={colors.muted} />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  words: { flexShrink: 1, fontSize: 12, lineHeight: 15 },
});
