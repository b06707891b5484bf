import { AIRCRAFT_BOX, AircraftGlyph } from '@oddtrack/app/src/components/map/AircraftGlyph';
import { pinBox, PinGlyph } from '@oddtrack/app/src/components/map/PinGlyph';
import type { MapAircraft, MapPin, MarkerBox } from '@oddtrack/app/src/components/map/scene';
import { wrapDeg, type LatLon } from '@oddtrack/shared';
import { divIcon, marker, type Map as Leaflet } from 'leaflet';
import { useLayoutEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Leaflet stacks markers by their height on screen, and a layer has to outweigh that. */
const LAYER_STEP = 10_000;

interface MarkerProps extends MarkerBox {
  map: Leaflet;
  at: LatLon;
  className?: string;
  children: ReactNode;
}

function Marker({
  map,
  at: { lat, lon },
  width,
  height,
  anchorY,
  layer,
  className = '',
  children,
}: MarkerProps) {
  const { html, placed } = useMemo(() => {
    const html = document.createElement('div');
    const icon = divIcon({
      html,
      className,
      iconSize: [width, height],
      iconAnchor: [width / 2, height * anchorY],
    });
    const options = { icon, zIndexOffset: layer * LAYER_STEP, interactive: false, keyboard: false };
    return { html, placed: marker([0, 0], options) };
  }, [width, height, anchorY, layer, className]);

  useLayoutEffect(() => {
    placed.addTo(map);
    return () => void placed.remove();
  }, [map, placed]);

  useLayoutEffect(() => {
    const placeInNearestWorld = () => {
      const centreLon = map.getCenter().lng;
      placed.setLatLng([lat, centreLon + wrapDeg(lon - centreLon)]);
    };
    placeInNearestWorld();
    map.on('moveend', placeInNearestWorld);
    return () => void map.off('moveend', placeInNearestWorld);
  }, [map, placed, lat, lon]);

  return createPortal(children, html);
}

export function PinMarker({ map, pin }: { map: Leaflet; pin: MapPin }) {
  const glyph = <PinGlyph pin={pin} />;
  return (
    <Marker map={map} at={pin} {...pinBox(pin)}>
      {pin.onPress ? (
        <button type="button" className="map-pin" aria-label={pin.label} onClick={pin.onPress}>
          {glyph}
        </button>
      ) : (
        <div role="img" aria-label={pin.label}>
          {glyph}
        </div>
      )}
    </Marker>
  );
}

export function AircraftMarker({ map, aircraft }: { map: Leaflet; aircraft: MapAircraft }) {
  const pose = useSyncExternalStore(aircraft.subscribe, aircraft.getPose);
  return (
    <Marker map={map} at={pose} className="map-aircraft" {...AIRCRAFT_BOX}>
      <div className="map-aircraft" style={{ transform: `rotate(${pose.headingDeg}deg)` }}>
        <AircraftGlyph silhouette={aircraft.silhouette} />
      </div>
    </Marker>
  );
}
