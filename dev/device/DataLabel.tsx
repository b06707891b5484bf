import { Text } from '@oddtrack/app/src/components/ui/Text';
import { themedStyles } from '@oddtrack/app/src/theme/useTheme';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { DevServerInfo } from './devServerInfo';

/** A tab hanging from the top edge, so that no screenshot passes simulated flights off as real. */
export function DataLabel({ info }: { info: DevServerInfo }) {
  const styles = useStyles();
  const label = useSyncExternalStore(info.dataLabel.subscribe, info.dataLabel.get);
  if (label === null) return null;
  return (
    <View style={styles.tab}>
      <Text variant="badge" tone="onAccent" style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
    backgroundColor: colors.muted,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 14 },
}));
