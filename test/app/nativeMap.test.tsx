// Runs the real react-native-maps JavaScript, and reads the props that reach its native views.
import { resolveLayers } from '@saturhaul/domain';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Circle, Polygon, Polyline } from 'react-native-maps';
import { map } from '../../src/device/native/map';
import { GOOGLE_STYLES } from '../../src/device/native/map/googleStyles';

jest.mock('react-native-maps', () => {
  require('react-native').NativeModules.RNMapsAirModule = {};
  return jest.requireActual('react-native-maps');
});

const NOW = Date.parse('2030-06-01T15:00:00Z');
const PREMIUM_UNTIL = { premium: '2031-01-01T00:00:00Z', free: null };
const HOME = { lat: 41.9, lng: -87.7 };
const NATIVE_HOME = { latitude: 41.9, longitude: -87.7 };
const REGION = { ...HOME, latSpan: 0.1, lngSpan: 0.2 };
const NATIVE_REGION = { ...NATIVE_HOME, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const PADDING = { top: 100, right: 0, bottom: 180, left: 8 };
const DAY_STYLE = JSON.stringify(GOOGLE_STYLES.day);
const NIGHT_STYLE = JSON.stringify(GOOGLE_STYLES.night);

const layersFor = (choice, plan = 'premium') =>
  resolveLayers(
    { scheme: 'day', satellite: false, traffic: false, ...choice },
    { premiumUntil: PREMIUM_UNTIL[plan], now: NOW, systemScheme: 'night' },
  );

const surface = (props = {}) => (
  <map.Surface
    label="Sales"
    layers={layersFor({})}
    initialRegion={REGION}
    padding={PADDING}
    interactive
    showsUser
    {...props}
  />
);

const marker = (props = {}) => (
  <map.Marker point={HOME} size={48} label="Garage sale" {...props}>
    <Text>1</Text>
  </map.Marker>
);

const nativeMap = () => screen.UNSAFE_getByType('RNMapsMapView');
const nativeMarker = () => screen.UNSAFE_getByType('RNMapsMarker');
const emit = (view, event, nativeEvent = {}) => act(() => view.props[event]({ nativeEvent }));

const renderReady = props => {
  render(surface(props));
  emit(nativeMap(), 'onMapReady');
};

const drawn = () => {
  const { mapType, customMapStyleString, userInterfaceStyle, showsTraffic } = nativeMap().props;
  return [mapType, customMapStyleString, userInterfaceStyle, showsTraffic];
};

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ios', 'dark'],
  ['android', 'light'],
])('on %s', (os, atNight) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  const DAY = ['standard', DAY_STYLE, 'light', false];
  const NIGHT = ['standard', NIGHT_STYLE, atNight, false];

  describe.each([
    ['day', {}, DAY, DAY],
    ['day with traffic', { traffic: true }, ['standard', DAY_STYLE, 'light', true], DAY],
    ['night', { scheme: 'night' }, NIGHT, NIGHT],
    [
      'night with traffic',
      { scheme: 'night', traffic: true },
      ['standard', NIGHT_STYLE, atNight, true],
      NIGHT,
    ],
    ['satellite', { satellite: true }, ['hybrid', '[]', 'light', false], DAY],
    [
      'satellite with traffic',
      { satellite: true, traffic: true },
      ['hybrid', '[]', 'light', true],
      DAY,
    ],
    [
      'satellite after night',
      { scheme: 'night', satellite: true },
      ['hybrid', '[]', atNight, false],
      NIGHT,
    ],
    ['automatic on a dark phone', { scheme: 'automatic' }, NIGHT, NIGHT],
  ])('%s', (_name, choice, forPremium, forFree) => {
    test('premium', () => {
      render(surface({ layers: layersFor(choice, 'premium') }));
      expect(drawn()).toEqual(forPremium);
    });

    test('free', () => {
      render(surface({ layers: layersFor(choice, 'free') }));
      expect(drawn()).toEqual(forFree);
    });
  });

  test('the map gets these props and no others, so none that would stop the styling', () => {
    render(surface());
    const values = Object.entries(nativeMap().props).filter(
      ([, value]) => value != null && typeof value !== 'function',
    );
    expect(Object.fromEntries(values)).toEqual({
      accessibilityLabel: 'Sales',
      style: { flex: 1 },
      mapType: 'standard',
      customMapStyleString: DAY_STYLE,
      userInterfaceStyle: 'light',
      showsTraffic: false,
      initialRegion: NATIVE_REGION,
      mapPadding: PADDING,
      showsUserLocation: true,
      scrollEnabled: true,
      zoomEnabled: true,
      rotateEnabled: false,
      pitchEnabled: false,
      moveOnMarkerPress: false,
      poiClickEnabled: false,
      showsIndoors: false,
      showsMyLocationButton: false,
      toolbarEnabled: false,
    });
  });

  test('switching layers keeps the map and renders no marker again', () => {
    const markerRendered = jest.fn();
    const children = (
      <Profiler id="marker" onRender={markerRendered}>
        {marker()}
      </Profiler>
    );
    renderReady({ children });
    const mapBefore = screen.UNSAFE_getByType(MapView).instance;
    const markerPropsBefore = nativeMarker().props;

    screen.update(surface({ children, layers: layersFor({ scheme: 'night' }) }));
    screen.update(surface({ children, layers: layersFor({ satellite: true, traffic: true }) }));

    expect(drawn()).toEqual(['hybrid', '[]', 'light', true]);
    expect(screen.UNSAFE_getByType(MapView).instance).toBe(mapBefore);
    expect(nativeMarker().props).toBe(markerPropsBefore);
    expect(markerRendered).toHaveBeenCalledTimes(1);
  });

  test('a press on the map gives its point, and one tagged as a marker press is ignored', () => {
    const onPress = jest.fn();
    renderReady({ onPress });
    emit(nativeMap(), 'onPress', { action: 'marker-press', coordinate: NATIVE_HOME });
    emit(nativeMap(), 'onPress', { action: 'press', coordinate: NATIVE_HOME });
    expect(onPress.mock.calls).toEqual([[HOME]]);
  });
});

test.each([
  ['ios', 'drops the late echo', [350], 0],
  ['ios', 'drops only one echo', [350, 600], 1],
  ['ios', 'takes a later press when no echo came', [1_000], 1],
  ['android', 'takes a press at once', [350], 1],
])('after a marker press, %s %s', (os, _outcome, pressesAfterMs, mapPresses) => {
  jest.replaceProperty(Platform, 'OS', os);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const onPress = jest.fn();
  const onMarkerPress = jest.fn();
  renderReady({ onPress, children: marker({ onPress: onMarkerPress }) });

  emit(nativeMarker(), 'onPress');
  emit(nativeMap(), 'onPress', { action: 'marker-press', coordinate: NATIVE_HOME });
  for (const delay of pressesAfterMs) {
    clock.mockReturnValue(NOW + delay);
    emit(nativeMap(), 'onPress', { action: 'press', coordinate: NATIVE_HOME });
  }

  expect(onMarkerPress).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(mapPresses);
});

test('a marker is one centered, fixed-size view that is tracked only until it is laid out', () => {
  renderReady({ children: marker({ zIndex: 11 }) });
  const child = screen.getByLabelText('Garage sale');
  expect(child.props).toMatchObject({ collapsable: false, style: { width: 48, height: 48 } });
  expect(nativeMarker().props).toMatchObject({
    coordinate: NATIVE_HOME,
    anchor: { x: 0.5, y: 0.5 },
    centerOffset: { x: 0, y: 0 },
    zIndex: 11,
    draggable: false,
    tracksViewChanges: true,
  });

  emit(child, 'onLayout');
  expect(nativeMarker().props.tracksViewChanges).toBe(false);
});

test('a marker that can be dragged reports where it was dropped', () => {
  const onDragEnd = jest.fn();
  renderReady({ children: marker({ onDragEnd }) });
  expect(nativeMarker().props.draggable).toBe(true);
  emit(nativeMarker(), 'onDragEnd', { coordinate: { latitude: 42, longitude: -88 } });
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 42, lng: -88 });
});

test('the padding is sent again each time the map is rebuilt', () => {
  const onReady = jest.fn();
  renderReady({ onReady });
  for (let rebuild = 0; rebuild < 3; rebuild++) {
    const before = nativeMap().props.mapPadding;
    emit(nativeMap(), 'onMapReady');
    expect(nativeMap().props.mapPadding).not.toEqual(before);
    expect(nativeMap().props.mapPadding).toEqual({ ...PADDING, bottom: expect.closeTo(180, 1) });
  }
  expect(onReady).toHaveBeenCalledTimes(4);
});

test('a pan comes from the drag event, and a settled region is reported', () => {
  const onPan = jest.fn();
  const onRegionSettled = jest.fn();
  renderReady({ onPan, onRegionSettled });

  emit(nativeMap(), 'onRegionChangeComplete', { region: NATIVE_REGION, isGesture: false });
  expect(onRegionSettled).toHaveBeenCalledWith(REGION);
  expect(onPan).not.toHaveBeenCalled();

  expect(nativeMap().props.handlePanDrag).toBe(true);
  emit(nativeMap(), 'onPanDrag');
  expect(onPan).toHaveBeenCalledTimes(1);
});

test('the camera shows a region no larger than the globe, and centers without zooming', () => {
  const toRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  const toCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
  const ref = createRef();
  renderReady({ ref });

  ref.current.show(REGION);
  ref.current.show({ ...HOME, latSpan: 200, lngSpan: 400 });
  ref.current.centerOn(HOME);

  expect(toRegion.mock.calls.map(([region]) => region)).toEqual([
    NATIVE_REGION,
    { ...NATIVE_HOME, latitudeDelta: 179, longitudeDelta: 359 },
  ]);
  expect(toCamera).toHaveBeenCalledWith({ center: NATIVE_HOME }, expect.anything());
});

test('a still map leaves touches to the page', () => {
  render(surface({ interactive: false }));
  expect(screen.root.props.pointerEvents).toBe('none');
  expect(nativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test("the map's parent view is never flattened", () => {
  render(surface());
  expect(screen.root.props.collapsable).toBe(false);
});

test('lines, areas and circles get their points and colors', () => {
  const colors = { stroke: '#E4760F', fill: '#FFF5E6' };
  const nativeColors = { strokeColor: '#E4760F', fillColor: '#FFF5E6' };
  renderReady({
    children: (
      <>
        <map.Line points={[HOME]} color="#6D28D9" width={4} zIndex={2} />
        <map.Area points={[HOME]} {...colors} />
        <map.Circle center={HOME} radiusMeters={212} {...colors} />
      </>
    ),
  });
  expect(
    [Polyline, Polygon, Circle].map(type => screen.UNSAFE_getByType(type).props),
  ).toMatchObject([
    { coordinates: [NATIVE_HOME], strokeColor: '#6D28D9', strokeWidth: 4, zIndex: 2 },
    { coordinates: [NATIVE_HOME], ...nativeColors },
    { center: NATIVE_HOME, radius: 212, ...nativeColors },
  ]);
});
