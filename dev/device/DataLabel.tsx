import { Text } from '@oddtrack/app/src/components/ui/Text';
import { themedStyles } from '@oddtrack/app/src/theme/useTheme';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { DevServerInfo } from './devServerInfo';

const HEIGHT = 15;
/** Where the app begins. The label reaches only into the margin above its first controls. */
const APP_TOP = Math.max(initialWindowMetrics?.insets.top ?? 0, 12);

/** A label at the foot of the status bar, so that no screenshot passes simulated flights off as real. */
export function DataLabel({ info }: { info: DevServerInfo }) {
  const styles = useStyles();
  const label = useSyncExternalStore(info.dataLabel.subscribe, info.dataLabel.get);
  if (label === null) return null;
  return (
    <View style={styles.tab}>
      <Text variant="badge" tone="muted" allowFontScaling={false} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: {
    position: 'absolute',
    top: APP_TOP - Math.ceil(HEIGHT / 2),
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderRadius: HEIGHT / 2,
    backgroundColor: colors.well,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: HEIGHT },
}));
