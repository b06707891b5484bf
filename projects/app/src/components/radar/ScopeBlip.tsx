import { wrapDeg } from '@oddtrack/shared';
import { memo, useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Plot } from '../../lib/scopePlots';
import { altitudeColor } from '../../theme/altitudeBands';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { AircraftSilhouette } from '../aircraft/AircraftSilhouette';

const TURN_MS = 700;
/** A smaller change of course cannot be seen at this size, and is not worth an animation. */
const MIN_TURN_DEG = 2;
const EMERGENCY_INSET = 6;

const Silhouette = memo(AircraftSilhouette);

export function ScopeBlip({ plot: { x, y, size, contact } }: { plot: Plot }) {
  const styles = useStyles();
  const colors = useColors();
  const { emergency, silhouette } = contact;
  const rotation = useRotation(contact.noseDeg);
  const place = { left: x - size / 2, top: y - size / 2, width: size, height: size };

  return (
    <Animated.View
      testID={`blip-${contact.name}`}
      style={[styles.blip, emergency && styles.emergency, place, rotation]}
    >
      <Silhouette
        silhouette={silhouette}
        size={emergency ? size - EMERGENCY_INSET : size}
        color={emergency ? colors.onAccent : altitudeColor(colors, contact.altFt)}
        haloColor={emergency ? undefined : colors.card}
      />
    </Animated.View>
  );
}

/** Turns the short way to each new course, and holds the last one while there is none. */
function useRotation(courseDeg: number | null) {
  const shownDeg = useSharedValue(courseDeg ?? 0);
  const aimedDeg = useRef(courseDeg ?? 0);
  useEffect(() => {
    if (courseDeg === null) return;
    const turnDeg = wrapDeg(courseDeg - aimedDeg.current);
    if (Math.abs(turnDeg) < MIN_TURN_DEG) return;
    aimedDeg.current += turnDeg;
    shownDeg.set(withTiming(aimedDeg.current, { duration: TURN_MS }));
  }, [courseDeg, shownDeg]);
  return useAnimatedStyle(() => ({ transform: [{ rotate: `${shownDeg.get()}deg` }] }));
}

const useStyles = themedStyles((colors) => ({
  blip: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  emergency: { zIndex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.danger },
}));
