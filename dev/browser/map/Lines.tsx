import { DASH_PATTERN, lineWidthOf, type MapLine } from '@oddtrack/app/src/components/map/scene';
import { latLng, layerGroup, polyline, type Map as Leaflet } from 'leaflet';
import { useEffect } from 'react';

/** Leaflet does not wrap lines round the world, so each is also drawn one turn to either side. */
const TURNS_DEG = [-360, 0, 360];

function layerOf(line: MapLine) {
  const copies = TURNS_DEG.map((turnDeg) => line.points.map(({ lat, lon }) => latLng(lat, lon + turnDeg)));
  return polyline(copies, {
    color: line.color,
    weight: lineWidthOf(line),
    smoothFactor: 0.8,
    interactive: false,
    ...(line.dashed && { dashArray: DASH_PATTERN, lineCap: 'butt' }),
  });
}

export function Lines({ map, lines }: { map: Leaflet; lines: MapLine[] }) {
  useEffect(() => {
    const drawn = layerGroup(lines.map(layerOf)).addTo(map);
    return () => void drawn.remove();
  }, [map, lines]);
  return null;
}
