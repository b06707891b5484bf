import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  detail?: string;
  value: string;
  valueColor?: string;
  testID?: string;
}

/** A line of a table: what it is on the left, and its value on the right. */
export function FigureRow({ label, detail, value, valueColor, testID }: Props) {
  return (
    <View accessible testID={testID} style={styles.row}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="item" color={valueColor} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  words: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
