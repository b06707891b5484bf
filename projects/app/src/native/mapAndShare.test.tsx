import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance, AppState, PixelRatio, Platform, Share } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { replayedAircraft } from '../components/flight/replayedAircraft';
import { trackLines } from '../components/map/trackLines';
import { createPlayback } from '../lib/replay/playback';
import { straightTrack } from '../test-utils/tracks';
import { PALETTES } from '../theme/colors';
import { NativeMap } from './NativeMap';
import { nativeShare } from './nativeShare';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/Appearance', () => {
  const listeners = [];
  return {
    getColorScheme: () => 'light',
    addChangeListener: (listener) => listeners.push(listener),
    setColorScheme: (colorScheme) => listeners.forEach((listener) => listener({ colorScheme })),
  };
});

const FRAME = { centre: { lat: 51, lon: -1 }, latSpanDeg: 2, lonSpanDeg: 3 };
const TRACK = straightTrack({ courseDeg: 180 }).filter(({ t }) => t <= 100 || t >= 400);
const LINES = trackLines('track', TRACK, PALETTES.light);

const mapOf = (scene) => <NativeMap label="Map" frame={FRAME} interactive {...scene} />;
const propsOf = (type) => screen.UNSAFE_getAllByType(type).map(({ props }) => props);
const settle = () => act(() => jest.runOnlyPendingTimers());

function becomeReady() {
  act(() => screen.UNSAFE_getByType(MapView).instance._onMapReady());
  fireEvent(screen.root, 'layout');
  settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockReturnValue({ remove() {} });
});
afterEach(() => jest.restoreAllMocks().useRealTimers());

describe('NativeMap', () => {
  it('moves once it is ready, and then only for a new frame', () => {
    const move = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(() => {});
    render(mapOf({ coveredHeight: 300 }));
    settle();
    expect(move).not.toHaveBeenCalled();
    expect(propsOf(MapView)[0].mapPadding).toBeUndefined();

    becomeReady();
    expect(propsOf(MapView)[0]).toMatchObject({ mapPadding: { bottom: 300 }, rotateEnabled: false });
    screen.rerender(mapOf({ coveredHeight: 300, lines: LINES }));
    settle();
    expect(move.mock.calls).toEqual([
      [expect.objectContaining({ latitude: 51, longitude: -1, longitudeDelta: 3 }), 0],
    ]);

    screen.rerender(mapOf({ frame: { ...FRAME, lonSpanDeg: 9 } }));
    settle();
    expect(move).toHaveBeenLastCalledWith(expect.objectContaining({ longitudeDelta: 9 }), 450);
  });

  it.each([
    ['ios', 1],
    ['android', PixelRatio.get()],
  ])('draws bands in their colour and gaps dashed on %s', (system, scale) => {
    jest.replaceProperty(Platform, 'OS', system);
    render(mapOf({ lines: LINES }));
    becomeReady();
    const [before, gap] = propsOf(Polyline);
    expect(before.strokeColor).toBe(PALETTES.light.altitude[4]);
    expect(before.coordinates[0]).toEqual({ latitude: expect.closeTo(51), longitude: -1 });
    expect(before.lineDashPattern).toBeUndefined();
    expect(gap).toMatchObject({ lineCap: 'butt', lineDashPattern: [7 * scale, 6 * scale] });
  });

  it('stands the event’s pin on its point, stops picturing it, and reports a tap', () => {
    const onPress = jest.fn();
    render(
      mapOf({
        pins: [{ id: 'a', lat: 51, lon: -1, label: 'Went around', color: 'teal', featured: true, onPress }],
      }),
    );
    becomeReady();
    expect(propsOf(Marker)[0]).toMatchObject({
      coordinate: { latitude: 51, longitude: -1 },
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -28 },
      tracksViewChanges: false,
    });
    fireEvent.press(screen.getByTestId('event-pin'));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['ios', true],
    ['android', false],
  ])('moves and turns the aircraft on %s without rendering the track again', (system, turnsItsView) => {
    jest.replaceProperty(Platform, 'OS', system);
    const playback = createPlayback(0);
    render(mapOf({ lines: LINES, aircraft: replayedAircraft('widebody', TRACK, playback) }));
    becomeReady();
    const [line] = propsOf(Polyline);

    act(() => playback.seek(50));
    expect(propsOf(Marker)[0]).toMatchObject({
      coordinate: { latitude: expect.closeTo(TRACK[5].lat, 5) },
      rotation: 180,
    });
    expect(JSON.stringify(screen.toJSON()).includes('180deg')).toBe(turnsItsView);
    expect(propsOf(Polyline)[0]).toBe(line);
  });

  it('reports the true width of a view across 180°', () => {
    const onSettled = jest.fn();
    render(mapOf({ onSettled }));
    propsOf(MapView)[0].onRegionChangeComplete({
      latitude: 40,
      longitude: 179,
      latitudeDelta: 8,
      longitudeDelta: -350,
    });
    expect(onSettled).toHaveBeenCalledWith({ centre: { lat: 40, lon: 179 }, latSpanDeg: 8, lonSpanDeg: 10 });
  });

  it.each([
    ['ios', 1],
    ['android', 3],
  ])('on %s, takes %i native maps for a return to its screen and a change to dark', (system, count) => {
    jest.replaceProperty(Platform, 'OS', system);
    render(mapOf());
    const maps = [
      [true, 'light'],
      [false, 'light'],
      [true, 'light'],
      [true, 'dark'],
    ].map(([isFocused, scheme]) => {
      useIsFocused.mockReturnValue(isFocused);
      act(() => Appearance.setColorScheme(scheme));
      screen.rerender(mapOf());
      return screen.UNSAFE_getByType(MapView).instance;
    });
    expect(new Set(maps).size).toBe(count);
  });

  it('draws what arrived in the background only once the app is back', () => {
    const enter = (state) => {
      AppState.currentState = state;
      act(() => AppState.addEventListener.mock.lastCall[1](state));
    };
    render(mapOf({ lines: LINES.slice(0, 1) }));
    becomeReady();
    enter('background');
    screen.rerender(mapOf({ lines: LINES }));
    expect(propsOf(Polyline)).toHaveLength(1);
    enter('active');
    expect(propsOf(Polyline)).toHaveLength(3);
  });

  it('takes no gestures as a backdrop', () => {
    render(mapOf({ interactive: false }));
    expect(propsOf(MapView)[0]).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

describe('nativeShare', () => {
  it('hands the text to the share sheet, and takes a dismissal calmly', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await nativeShare('Went around at Denver');
    expect(share).toHaveBeenCalledWith({ message: 'Went around at Denver' });
  });

  it('passes a failure on', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
    await expect(nativeShare('text')).rejects.toThrow('No activity');
  });
});
