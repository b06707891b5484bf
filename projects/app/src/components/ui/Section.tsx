import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  /** A few words beside the title. */
  note?: string;
  /** A badge beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, note, accessory, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
