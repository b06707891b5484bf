import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

const DOT = ' · ';
const DOT_ROOM = 12;

/** A quiet line of parts with dots between. It wraps at the dots, and the dot at each break is clipped away. */
export function DottedLine({ text }: { text: string }) {
  return (
    <View style={styles.clip}>
      <View style={styles.parts}>
        {text.split(DOT).map((part, index) => (
          <View key={index} style={styles.part}>
            {index > 0 && (
              <Text aria-hidden variant="caption" tone="muted" style={styles.dot}>
                {DOT}
              </Text>
            )}
            <Text variant="caption" tone="muted">
              {part}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -DOT_ROOM },
  part: { maxWidth: '100%', paddingLeft: DOT_ROOM },
  // Wider than its room, so that its spaces fit at any text size.
  dot: { position: 'absolute', left: -DOT_ROOM, width: 3 * DOT_ROOM, textAlign: 'center' },
});
