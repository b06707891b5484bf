import { useScheme } from '@oddtrack/app/src/theme/useTheme';
import type { Map as Leaflet } from 'leaflet';
import { useEffect, useRef } from 'react';
import { chartOf } from './chart';
import { MAP_COLORS } from './mapColors';
import type { paintBaseMap } from './paintBaseMap';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would unpack the outlines at start-up
const loadPainter = () => require('./paintBaseMap') as { paintBaseMap: typeof paintBaseMap };

/** Takes the place of tiles: a canvas under the map, painted from bundled data whenever the map moves. */
export function BaseMap({ map }: { map: Leaflet }) {
  const colors = MAP_COLORS[useScheme()];
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const pen = canvas.current?.getContext('2d');
    if (!pen) return;
    const paint = () => {
      if (map.getSize().x > 0) loadPainter().paintBaseMap(chartOf(map, pen, colors));
    };
    // The screen shows first, and the ground a moment later.
    const firstPaint = setTimeout(paint);
    map.on('move resize', paint);
    return () => {
      clearTimeout(firstPaint);
      map.off('move resize', paint);
    };
  }, [map, colors]);

  return <canvas ref={canvas} aria-hidden className="map-layer" style={{ background: colors.sea }} />;
}
