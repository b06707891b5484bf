import { fromTrackRow, type AirportActivity } from '@oddtrack/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSize } from '../../hooks/useSize';
import { airportCode } from '../../lib/flightNames';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { AltitudeLegend } from '../map/AltitudeLegend';
import { frameAround } from '../map/framing';
import { trackLines } from '../map/trackLines';
import { Text } from '../ui/Text';

const HEIGHT = 300;
/** Aircraft in one stack fly the same pattern, and heavier lines would merge. */
const FINE_LINE = 2;
const INSETS = { top: 50, right: 18, bottom: 22, left: 18 };

/** The tracks of an airport's holds and go-arounds, together. */
export function TracksMap({
  airport,
  events,
  tracks,
}: Pick<AirportActivity, 'airport' | 'events' | 'tracks'>) {
  const { t } = useTranslation('airport');
  const { MapView } = useServices();
  const styles = useStyles();
  const colors = useColors();
  const [{ width }, onLayout] = useSize();
  const scene = useMemo(() => {
    const flown = tracks.map(({ eventId, track }) => ({ eventId, points: track.map(fromTrackRow) }));
    const { icao, name, lat, lon } = airport;
    return {
      frame: frameAround(
        [airport, ...flown.flatMap(({ points }) => points)],
        { width, height: HEIGHT },
        INSETS,
      ),
      lines: flown
        .flatMap(({ eventId, points }) => trackLines(eventId, points, colors))
        .map((line) => ({ ...line, width: FINE_LINE })),
      pins: [{ id: icao, code: airportCode(airport), label: name, lat, lon, color: colors.family.airport }],
    };
  }, [airport, tracks, width, colors]);

  return (
    <View style={styles.figure}>
      <View testID="tracks-map" onLayout={onLayout} style={styles.map}>
        {width > 0 && (
          <MapView label={t('map.label', { name: airport.shortName })} interactive={false} {...scene} />
        )}
        <AltitudeLegend style={styles.legend} />
      </View>
      {tracks.length < events.length && (
        <Text variant="caption" tone="muted">
          {t('map.some', { shown: tracks.length, total: events.length })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: { gap: 6 },
  map: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  legend: { margin: 8 },
}));
