import { DASH_PATTERN, LINE_WIDTH, type MapLine } from '@oddtrack/app/src/components/map/scene';
import { latLng, layerGroup, polyline, type Map as Leaflet } from 'leaflet';
import { useEffect } from 'react';

/** Leaflet does not wrap lines round the world, so each is also drawn one turn to either side. */
const TURNS_DEG = [-360, 0, 360];

export function Lines({ map, lines }: { map: Leaflet; lines: MapLine[] }) {
  useEffect(() => {
    const drawn = layerGroup(
      lines.map(({ points, color, dashed }) =>
        polyline(
          TURNS_DEG.map((turnDeg) => points.map(({ lat, lon }) => latLng(lat, lon + turnDeg))),
          dashed
            ? {
                color,
                weight: LINE_WIDTH.dashed,
                dashArray: DASH_PATTERN,
                lineCap: 'butt',
                interactive: false,
              }
            : { color, weight: LINE_WIDTH.solid, smoothFactor: 0.8, interactive: false },
        ),
      ),
    ).addTo(map);
    return () => void drawn.remove();
  }, [map, lines]);
  return null;
}
