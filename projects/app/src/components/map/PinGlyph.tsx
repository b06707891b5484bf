import { View } from 'react-native';
import { MIN_TARGET, RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import type { MapPin, MarkerBox } from './scene';

/** The stem lifts the head clear of an aircraft on the same point. */
export const FEATURED_PIN_HEIGHT = 56;

export function pinBox({ featured }: MapPin): MarkerBox {
  return featured
    ? { width: MIN_TARGET, height: FEATURED_PIN_HEIGHT, anchorY: 1, layer: 2 }
    : { width: MIN_TARGET, height: MIN_TARGET, anchorY: 0.5, layer: 1 };
}

export function PinGlyph({ pin: { color, icon: Icon, code, featured } }: { pin: MapPin }) {
  const styles = useStyles();
  const colors = useColors();
  const fill = { backgroundColor: color };

  if (featured) {
    return (
      <View testID="event-pin" collapsable={false} style={styles.standing}>
        <View style={[styles.disc, styles.head, fill]}>
          {Icon && <Icon size={17} strokeWidth={2.4} color={colors.card} />}
        </View>
        <View style={[styles.stem, fill]} />
      </View>
    );
  }
  return (
    <View testID="map-pin" collapsable={false} style={styles.sitting}>
      {code === undefined ? (
        <View style={[styles.disc, Icon ? styles.badge : styles.dot, fill]}>
          {Icon && <Icon size={13} strokeWidth={2.4} color={colors.card} />}
        </View>
      ) : (
        <View style={[styles.disc, styles.tag, fill]}>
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
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  standing: { width: MIN_TARGET, height: FEATURED_PIN_HEIGHT, alignItems: 'center' },
  sitting: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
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
  dot: { width: 16, height: 16 },
  tag: { width: MIN_TARGET, height: 22 },
  code: { fontSize: 10 },
}));
