import { Card } from '@oddtrack/app/src/components/ui/Card';
import { IconButton } from '@oddtrack/app/src/components/ui/IconButton';
import { Tappable } from '@oddtrack/app/src/components/ui/Tappable';
import { Text } from '@oddtrack/app/src/components/ui/Text';
import { themedStyles } from '@oddtrack/app/src/theme/useTheme';
import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { FakePush } from './fakePush';

const MOST_SHOWN = 3;

/** Stands where the phone's own notification banners would be. */
export function NotificationTray({ push }: { push: FakePush }) {
  const styles = useStyles();
  const messages = useSyncExternalStore(push.tray.subscribe, push.tray.get);
  return (
    <View style={styles.tray}>
      {messages.slice(0, MOST_SHOWN).map(({ eventId, title, body }) => (
        <Card key={eventId} style={styles.notification}>
          <Tappable
            testID={`notification-${eventId}`}
            onPress={() => push.open(eventId)}
            style={styles.words}
          >
            <Text variant="badge">ODDTRACK · now</Text>
            <Text variant="item">{title}</Text>
            <Text variant="caption">{body}</Text>
          </Tappable>
          <IconButton icon={X} label="Dismiss notification" onPress={() => push.dismiss(eventId)} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tray: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 24,
    left: 8,
    right: 8,
    gap: 6,
  },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  words: { flex: 1, gap: 1 },
}));
