import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme/metrics';

/** A screen's body of sections. It keeps a focused field clear of the keyboard. */
export function SectionScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.sections}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ sections: { flexGrow: 1, gap: 22, padding: GUTTER, paddingTop: 4 } });
