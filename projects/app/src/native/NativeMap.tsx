import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { REFRAME_MS, type MapFrame, type MapViewProps } from '../components/map/scene';
import { useScheme } from '../theme/useTheme';
import { MapContents } from './MapContents';
import { toLatLng } from './NativeMarkers';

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

export function NativeMap(props: MapViewProps) {
  return Platform.OS === 'android' ? <AndroidMap {...props} /> : <FramedMap {...props} />;
}

/** The library gives Google Maps its colour scheme only once, and restores a covered map with outdated lines. Each calls for a new map. */
function AndroidMap(props: MapViewProps) {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState({ isFocused, returns: 0 });
  if (seen.isFocused !== isFocused) setSeen({ isFocused, returns: seen.returns + Number(isFocused) });
  return <FramedMap key={`${useScheme()} ${seen.returns}`} {...props} />;
}

function FramedMap({ label, frame, coveredHeight = 0, interactive, onSettled, ...contents }: MapViewProps) {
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
        <MapContents {...contents} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });
