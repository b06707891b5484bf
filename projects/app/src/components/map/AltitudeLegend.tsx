import { M_PER_FT } from '@oddtrack/shared/wording/quantities';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { ALTITUDE_BAND_FLOORS_FT, altitudeColor } from '../../theme/altitudeBands';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';

/** The altitude ramp, with the height at which each colour begins. */
export function AltitudeLegend({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('flight');
  const styles = useStyles();
  const colors = useColors();
  const wording = useWording();
  const unit = useStored((state) => state.settings.units.altitude);
  const inThousands = (feet: number) => Number(((unit === 'm' ? feet * M_PER_FT : feet) / 1000).toFixed(1));

  return (
    <View
      accessible
      role="img"
      aria-label={t('legend.label', { floors: ALTITUDE_BAND_FLOORS_FT.map(wording.altitude).join(', ') })}
      style={[styles.legend, style]}
    >
      {ALTITUDE_BAND_FLOORS_FT.map((floorFt) => (
        <View key={floorFt} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: altitudeColor(colors, floorFt) }]} />
          <Text variant="badge" tone="muted" maxFontSizeMultiplier={1.3} style={styles.floor}>
            {floorFt === 0 ? wording.altitude(0) : t('legend.thousands', { figure: inThousands(floorFt) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: 2,
    paddingHorizontal: 8,
    paddingTop: 7,
    paddingBottom: 2,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  band: { minWidth: 26, gap: 1 },
  swatch: { height: 4, borderRadius: 2 },
  floor: { fontSize: 10, letterSpacing: 0, paddingRight: 2 },
}));
