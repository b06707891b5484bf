import { Fragment, memo, useSyncExternalStore } from 'react';
import { AppState, PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { DASH_PATTERN, lineWidthOf, type MapLine, type MapViewProps } from '../components/map/scene';
import { AircraftMarker, PinMarker, toLatLng } from './NativeMarkers';

type Contents = Pick<MapViewProps, 'lines' | 'pins' | 'aircraft'>;

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Holds still in the background: on Android, whatever is added to a paused map can never be taken off it. */
export function MapContents(contents: Contents) {
  const isPaused = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  return <Drawing {...contents} isPaused={isPaused} />;
}

const Drawing = memo(
  function Drawing({ lines = [], pins = [], aircraft }: Contents & { isPaused: boolean }) {
    // On Android the library loses track of its children when one is inserted between others, so they are replaced together.
    const children = [
      aircraft?.silhouette,
      ...lines.map(({ id, dashed }) => `${id} ${dashed}`),
      ...pins.map(({ id, color, code, featured }) => `${id} ${color} ${code} ${featured}`),
    ].join();

    return (
      <Fragment key={children}>
        {lines.map((line) => (
          <Line key={line.id} line={line} />
        ))}
        {pins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} />
        ))}
        {aircraft && <AircraftMarker aircraft={aircraft} />}
      </Fragment>
    );
  },
  (_shown, next) => next.isPaused,
);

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
