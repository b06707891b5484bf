import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { tint } from '../../theme/colors';
import { FADE_MS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty or could not be had. */
export function Notice({ icon: Icon, title, body, children }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.duration(FADE_MS)} style={styles.notice}>
      <View style={styles.disc}>
        <Icon size={28} color={colors.accent} />
      </View>
      <Text role="heading" variant="heading" style={styles.centred}>
        {title}
      </Text>
      {body ? (
        <Text tone="muted" style={styles.centred}>
          {body}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  disc: {
    width: 64,
    height: 64,
    borderRadius: 32,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tint(colors.accent),
  },
  centred: { textAlign: 'center', maxWidth: 320 },
  actions: { marginTop: 12, minWidth: 180, gap: 8 },
}));
