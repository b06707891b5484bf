import { View } from 'react-native';
import { MIN_TARGET, RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import type { MapPin, MarkerBox } from './scene';

const FEATURED_HEIGHT = 56;
const DOT_SIZE = 14;

/** An event's head stands above its point and an airport's code hangs below, both clear of an aircraft on it. */
export function pinBox({ featured, code }: MapPin): MarkerBox {
  if (featured) return { width: MIN_TARGET, height: FEATURED_HEIGHT, anchorY: 1, layer: 2 };
  const anchorY = code === undefined ? 0.5 : DOT_SIZE / 2 / MIN_TARGET;
  return { width: MIN_TARGET, height: MIN_TARGET, anchorY, layer: 1 };
}

export function PinGlyph({ pin: { color, icon: Icon, code, featured } }: { pin: MapPin }) {
  const styles = useStyles();
  const colors = useColors();
  const disc = [styles.disc, { backgroundColor: color }];

  if (featured) {
    return (
      <View testID="event-pin" style={styles.standing}>
        <View style={[disc, styles.head]}>
          {Icon && <Icon size={17} strokeWidth={2.4} color={colors.card} />}
        </View>
        <View style={[styles.stem, { backgroundColor: color }]} />
      </View>
    );
  }
  if (code !== undefined) {
    return (
      <View testID="map-pin" style={[styles.target, styles.hanging]}>
        <View style={[disc, styles.dot]} />
        <View style={[disc, styles.tag]}>
          <Text
            variant="badge"
            color={colors.card}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.code}
          >
            {code}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View testID="map-pin" style={styles.target}>
      <View style={[disc, Icon ? styles.badge : styles.dot]}>
        {Icon && <Icon size={13} strokeWidth={2.4} color={colors.card} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  standing: { width: MIN_TARGET, height: FEATURED_HEIGHT, alignItems: 'center' },
  target: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  hanging: { justifyContent: 'space-between' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  head: { width: 34, height: 34 },
  stem: { flex: 1, width: 2.5, marginTop: -2.5 },
  badge: { width: 26, height: 26 },
  dot: { width: DOT_SIZE, height: DOT_SIZE },
  tag: { width: MIN_TARGET, height: 21 },
  code: { fontSize: 10 },
}));
