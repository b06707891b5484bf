import Scan from 'lucide-react-native/icons/scan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import type { Replay } from '../../hooks/useReplay';
import { useReplayCamera, type MapRoom } from '../../hooks/useReplayCamera';
import { GUTTER } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { AltitudeLegend } from '../map/AltitudeLegend';
import { trackLines } from '../map/trackLines';
import { IconButton } from '../ui/IconButton';
import { chapterPins } from './chapterPins';
import { replayedAircraft } from './replayedAircraft';

/** The legend rides on the sheet, so the track and the map's logo keep this far above it. */
const LEGEND_ROOM = 38;

interface Props {
  replay: Replay;
  room: MapRoom;
  sheetTop: SharedValue<number>;
}

export function FlightMap({ replay, room, sheetTop }: Props) {
  const { t } = useTranslation('flight');
  const { MapView } = useServices();
  const colors = useColors();
  const { flight, track, playback } = replay;
  const { reframe, ...camera } = useReplayCamera(replay, {
    ...room,
    coveredHeight: room.coveredHeight + LEGEND_ROOM,
  });

  const { silhouette } = flight.aircraft;
  const lines = useMemo(() => trackLines('track', track, colors), [track, colors]);
  const aircraft = useMemo(
    () => (track.length > 0 ? replayedAircraft(silhouette, track, playback) : undefined),
    [silhouette, track, playback],
  );

  const screenHeight = room.screen.height;
  const restingLift = room.coveredHeight;
  const riding = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(restingLift, screenHeight - sheetTop.get()) }],
  }));

  return (
    <>
      <MapView
        label={t('map')}
        interactive
        lines={lines}
        pins={chapterPins(replay, colors)}
        aircraft={aircraft}
        {...camera}
      />
      <Animated.View style={[styles.legend, riding]}>
        <AltitudeLegend />
      </Animated.View>
      <Animated.View style={[styles.reframe, riding]}>
        <IconButton icon={Scan} label={t('reframe')} onPress={reframe} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: GUTTER, bottom: 8 },
  reframe: { position: 'absolute', right: GUTTER, bottom: 8 },
});
