import type { LatLon } from '@oddtrack/shared';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type LatLng, type MapMarkerProps } from 'react-native-maps';
import { AIRCRAFT_BOX, AircraftGlyph } from '../components/map/AircraftGlyph';
import { pinBox, PinGlyph } from '../components/map/PinGlyph';
import type { MapAircraft, MapPin, MarkerBox } from '../components/map/scene';

/** Time enough for a marker's view to be laid out and drawn. */
const DRAWING_MS = 600;

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

/** Google Maps shows a picture of the view, and would keep taking new ones. To change a marker's look, change its key. */
function ViewMarker({ box, children, ...props }: MapMarkerProps & { box: MarkerBox }) {
  const { width, height, anchorY, layer } = box;
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={layer}
      tracksViewChanges={!isDrawn}
      {...props}
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}

export function PinMarker({ pin }: { pin: MapPin }) {
  return (
    <ViewMarker
      box={pinBox(pin)}
      coordinate={toLatLng(pin)}
      accessibilityLabel={pin.label}
      onPress={pin.onPress}
    >
      <PinGlyph pin={pin} />
    </ViewMarker>
  );
}

export function AircraftMarker({ aircraft }: { aircraft: MapAircraft }) {
  const pose = useSyncExternalStore(aircraft.subscribe, aircraft.getPose);
  // Apple Maps ignores `rotation`, so there the view itself is turned.
  const turned = Platform.OS === 'ios' && { transform: [{ rotate: `${pose.headingDeg}deg` }] };
  return (
    <ViewMarker box={AIRCRAFT_BOX} coordinate={toLatLng(pose)} rotation={pose.headingDeg} flat>
      <View collapsable={false} style={turned}>
        <AircraftGlyph silhouette={aircraft.silhouette} />
      </View>
    </ViewMarker>
  );
}
