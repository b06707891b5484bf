import { Fragment, memo, useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  DASH_PATTERN,
  lineWidthOf,
  REFRAME_MS,
  type MapFrame,
  type MapLine,
  type MapViewProps,
} from '../components/map/scene';
import { useScheme } from '../theme/useTheme';
import { AircraftMarker, PinMarker, toLatLng } from './NativeMarkers';

/** The platforms centre a tall region differently. Both fit a thin strip through the frame's centre exactly. */
const STRIP_SHARE = 0.01;

function regionOf({ centre, latSpanDeg, lonSpanDeg }: MapFrame): Region {
  return { ...toLatLng(centre), latitudeDelta: latSpanDeg * STRIP_SHARE, longitudeDelta: lonSpanDeg };
}

function frameOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapFrame {
  // Google Maps reports a view across 180° as a negative width.
  const lonSpanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { centre: { lat: latitude, lon: longitude }, latSpanDeg: latitudeDelta, lonSpanDeg };
}

export function NativeMap({
  label,
  frame,
  coveredHeight = 0,
  lines = [],
  pins = [],
  aircraft,
  interactive,
  onSettled,
}: MapViewProps) {
  const scheme = useScheme();
  // Whatever is laid over a backdrop changes at once, so the backdrop does too.
  const glides = !useReducedMotion() && interactive;
  const map = useRef<MapView>(null);
  const hasFramed = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isLaidOut, setIsLaidOut] = useState(false);
  // Google Maps throws if it is padded or moved any sooner.
  const isReady = isLoaded && isLaidOut;

  useEffect(() => {
    if (!isReady) return;
    // A command can overtake the props of its own render, and the padding has to arrive first.
    const request = requestAnimationFrame(() => {
      map.current?.animateToRegion(regionOf(frame), glides && hasFramed.current ? REFRAME_MS : 0);
      hasFramed.current = true;
    });
    return () => cancelAnimationFrame(request);
  }, [isReady, frame, glides]);

  // On Android the library loses track of its children when one is inserted between others, so they are replaced together.
  const contents = [
    scheme,
    aircraft?.silhouette,
    ...lines.map(({ id, dashed }) => `${id} ${dashed}`),
    ...pins.map(({ id, color, code, featured }) => `${id} ${color} ${code} ${featured}`),
  ].join();

  return (
    <View
      style={[StyleSheet.absoluteFill, !interactive && styles.backdrop]}
      onLayout={() => setIsLaidOut(true)}
    >
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(frame)}
        mapPadding={isReady ? { top: 0, right: 0, bottom: coveredHeight, left: 0 } : undefined}
        // North stays up, so that a turned marker points true.
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsLoaded(true)}
        onRegionChangeComplete={(region) => onSettled?.(frameOf(region))}
      >
        <Fragment key={contents}>
          {lines.map((line) => (
            <Line key={line.id} line={line} />
          ))}
          {pins.map((pin) => (
            <PinMarker key={pin.id} pin={pin} />
          ))}
          {aircraft && <AircraftMarker aircraft={aircraft} />}
        </Fragment>
      </MapView>
    </View>
  );
}

const Line = memo(function Line({ line }: { line: MapLine }) {
  const shape = {
    coordinates: line.points.map(toLatLng),
    strokeColor: line.color,
    strokeWidth: lineWidthOf(line),
  };
  if (!line.dashed) return <Polyline {...shape} />;
  // Google Maps counts dashes in raw pixels, and draws dots unless the cap is square.
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const pattern = DASH_PATTERN.map((length) => length * scale);
  return <Polyline {...shape} lineCap="butt" lineDashPattern={pattern} />;
});

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });
