import { KM_PER_DEG, RAD_PER_DEG, type LatLon } from '@oddtrack/shared';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext';
import type { ScopeFace } from '../../lib/scopeFace';
import { plotTouched, type Plot } from '../../lib/scopePlots';
import { tint } from '../../theme/colors';
import { MIN_TARGET, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { frameCentredOn } from '../map/framing';
import { ScopeRings } from './ScopeRings';
import { ScopeTraffic } from './ScopeTraffic';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** Meridians meet at the poles, where any distance spans every longitude. */
const MAX_LON_SPAN_DEG = 90;
/** A finger that travels further is scrolling. */
const TAP_SLOP = 10;

interface Props {
  label: string;
  centre: LatLon;
  face: ScopeFace;
  plots: Plot[];
}

/** The map, the rings and the traffic, in that order. It fills a square parent as wide as the face. */
export function Scope({ label, centre: { lat, lon }, face, plots }: Props) {
  const { t } = useTranslation('radar');
  const { MapView } = useServices();
  const styles = useStyles();
  const navigation = useNavigation();
  const [pressed, setPressed] = useState<Plot>();
  const frame = useMemo(() => frameUnder(face, { lat, lon }), [face, lat, lon]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onBegin((touch) => setPressed(plotTouched(plots, touch)))
    .onFinalize((touch, tapped) => {
      setPressed(undefined);
      const plot = tapped && plotTouched(plots, touch);
      if (plot) navigation.navigate('Flight', { flightId: plot.contact.flightId });
    });

  return (
    <>
      <MapView label={t('map')} frame={frame} interactive={false} />
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          testID="scope"
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <ScopeRings face={face} />
          {pressed && <View style={[styles.pressed, { left: pressed.x, top: pressed.y }]} />}
          <ScopeTraffic plots={plots} size={face.size} />
        </View>
      </GestureDetector>
    </>
  );
}

function frameUnder({ size, pointsPerKm }: ScopeFace, centre: LatLon) {
  const lonSpanDeg = size / pointsPerKm / KM_PER_DEG / Math.cos(centre.lat * RAD_PER_DEG);
  return frameCentredOn(
    centre,
    Math.min(lonSpanDeg, MAX_LON_SPAN_DEG),
    { width: size, height: size },
    NO_INSETS,
  );
}

const useStyles = themedStyles((colors) => ({
  pressed: {
    position: 'absolute',
    width: MIN_TARGET,
    height: MIN_TARGET,
    margin: -MIN_TARGET / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: tint(colors.accent),
    pointerEvents: 'none',
  },
}));
