import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  /** Sits beside the title: a badge or a short summary. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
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
