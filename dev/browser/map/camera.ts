import { REFRAME_MS, type MapFrame } from '@oddtrack/app/src/components/map/scene';
import { wrapDeg } from '@oddtrack/shared';
import type { Map as Leaflet } from 'leaflet';
import { WORLD_PX } from './chart';

function cameraFor(map: Leaflet, { centre, lonSpanDeg }: MapFrame, coveredHeight: number, nearLon: number) {
  const zoom = Math.log2((Math.max(1, map.getSize().x) * 360) / (WORLD_PX * lonSpanDeg));
  const framed = map.project([centre.lat, nearLon + wrapDeg(centre.lon - nearLon)], zoom);
  return [map.unproject(framed.add([0, coveredHeight / 2]), zoom), zoom] as const;
}

export function jumpTo(map: Leaflet, frame: MapFrame, coveredHeight: number): void {
  map.setView(...cameraFor(map, frame, coveredHeight, 0), { animate: false });
}

export function glideTo(map: Leaflet, frame: MapFrame, coveredHeight: number): void {
  // A hidden map has no size, and Leaflet cannot plan a flight without one.
  const animate = map.getSize().x > 0 && !matchMedia('(prefers-reduced-motion)').matches;
  map.flyTo(...cameraFor(map, frame, coveredHeight, map.getCenter().lng), {
    animate,
    duration: REFRAME_MS / 1000,
  });
}

export function shownFrame(map: Leaflet, coveredHeight: number): MapFrame {
  const { x: width, y: fullHeight } = map.getSize();
  const height = fullHeight - coveredHeight;
  const northWest = map.containerPointToLatLng([0, 0]);
  const southEast = map.containerPointToLatLng([width, height]);
  const centre = map.containerPointToLatLng([width / 2, height / 2]);
  return {
    centre: { lat: centre.lat, lon: wrapDeg(centre.lng) },
    latSpanDeg: northWest.lat - southEast.lat,
    lonSpanDeg: southEast.lng - northWest.lng,
  };
}
