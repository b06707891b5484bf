import type { Airport } from '@oddtrack/shared';
import { countryName } from '@oddtrack/shared/reference/countries';
import { View } from 'react-native';
import { airportCode } from '../../lib/flightNames';
import { tint } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { FONT } from '../../theme/typography';
import { themedStyles } from '../../theme/useTheme';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

export function AirportOption({ airport, onPress }: { airport: Airport; onPress: () => void }) {
  const styles = useStyles();
  const { icao, iata, name, city, countryCode } = airport;
  const place = [...new Set([city, countryName(countryCode)])].filter(Boolean).join(', ');
  return (
    <Tappable testID="airport-option" haptic onPress={onPress} style={styles.option}>
      <View style={styles.tile}>
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1.4} style={styles.code}>
          {airportCode(airport)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="item">{name}</Text>
        <Text variant="caption" tone="muted">
          {iata ? `${place} · ${icao}` : place}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  tile: {
    minWidth: 56,
    minHeight: 40,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    backgroundColor: tint(colors.accent),
  },
  code: { fontFamily: FONT.extraBold },
  words: { flex: 1, gap: 1 },
}));
