import 'leaflet/dist/leaflet.css';
import './map.css';
import type { MapViewProps } from '@oddtrack/app/src/components/map/scene';
import { map as createLeaflet, svg, type Map as Leaflet } from 'leaflet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { BaseMap } from './BaseMap';
import { glideTo, jumpTo, shownFrame } from './camera';
import { Lines } from './Lines';
import { AircraftMarker, PinMarker } from './markers';

/** Draws the app's scene in a browser, where react-native-maps cannot run. It needs no network. */
export function LeafletMap({
  label,
  frame,
  coveredHeight = 0,
  lines,
  pins,
  aircraft,
  interactive,
  onSettled,
}: MapViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const appliedFrame = useRef(frame);
  const [map, setMap] = useState<Leaflet | null>(null);

  const fit = useEffectEvent((target: Leaflet) => jumpTo(target, frame, coveredHeight));
  const reportSettled = useEffectEvent((target: Leaflet) => onSettled?.(shownFrame(target, coveredHeight)));

  useLayoutEffect(() => {
    const element = container.current;
    if (!element) return;
    const created = createLeaflet(element, {
      renderer: svg({ padding: 1 }),
      zoomSnap: 0,
      maxZoom: 15,
      // The base map is painted on each move, which a zoom animated by CSS does not report.
      zoomAnimation: false,
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
    });
    fit(created);
    created.on('moveend', () => reportSettled(created));
    const resizes = new ResizeObserver(() => {
      // A screen that is merely hidden keeps its view.
      if (element.clientWidth === 0 || created.getSize().equals([element.clientWidth, element.clientHeight]))
        return;
      fit(created.invalidateSize());
    });
    resizes.observe(element);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.off('move moveend').remove();
    };
  }, []);

  useEffect(() => {
    if (!map || appliedFrame.current === frame) return;
    appliedFrame.current = frame;
    // Whatever is laid over a backdrop changes at once, so the backdrop does too.
    (interactive ? glideTo : jumpTo)(map, frame, coveredHeight);
  }, [map, frame, coveredHeight, interactive]);

  return (
    <div role={interactive ? 'group' : 'img'} aria-label={label} className="map-layer">
      {map && <BaseMap map={map} />}
      <div ref={container} inert={!interactive} className="map-layer" />
      {map && lines && <Lines map={map} lines={lines} />}
      {map && pins?.map((pin) => <PinMarker key={pin.id} map={map} pin={pin} />)}
      {map && aircraft && <AircraftMarker map={map} aircraft={aircraft} />}
    </div>
  );
}
