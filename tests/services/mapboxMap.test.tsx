import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { buildUnitFeatures } from '@/src/lib/geology/mapFeatures';
import type { GeologyMapProps } from '@/src/services/geologyMap';
import { createMapboxMap } from '@/src/services/mapbox/MapboxMap';
import { DAKOTA_GROUP } from '../support/geoUnits';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async (accessToken) => accessToken),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  VectorSource: 'VectorSource',
  FillLayer: 'FillLayer',
  LineLayer: 'LineLayer',
  CircleLayer: 'CircleLayer',
  SymbolLayer: 'SymbolLayer',
}));

const POSITION = { lat: 39.67, lon: -105.2 };
const CAMERA_TARGET = { center: POSITION, zoom: 12, paddingBottom: 500 };

const setCamera = jest.fn();
const defaultProps: GeologyMapProps = {
  unitFeatures: buildUnitFeatures([DAKOTA_GROUP]),
  selectedUnitId: null,
  userPosition: null,
  stopPositions: [],
  selectedStopPosition: null,
  cameraTarget: null,
  bottomInset: 0,
  onViewportChange: jest.fn(),
  onPress: jest.fn(),
};

function mountMap(initialProps: Partial<GeologyMapProps> = {}) {
  const GeologyMap = createMapboxMap('pk.test')!;
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(<GeologyMap {...defaultProps} {...initialProps} />, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
    createNodeMock: () => ({ setCamera }),
  });
  return (props: Partial<GeologyMapProps>) =>
    screen.rerender(<GeologyMap {...defaultProps} {...props} />);
}

async function renderMap(props?: Partial<GeologyMapProps>) {
  const rerenderMap = mountMap(props);
  return { rerenderMap, mapView: await screen.findByTestId('geology-map') };
}

function getPropsById(id: string) {
  return screen.UNSAFE_getByProps({ id }).props;
}

test.each([undefined, ''])('there is no map view when the access token is %p', (accessToken) => {
  expect(createMapboxMap(accessToken)).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('the map view does not mount while the access token is being set', async () => {
  jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => {}));

  mountMap();

  await waitFor(() => expect(setAccessToken).toHaveBeenCalledWith('pk.test'));
  expect(screen.queryByTestId('geology-map')).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry is disabled', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the style is inline and has no source to download', async () => {
  const { mapView } = await renderMap();

  expect(mapView.props.styleURL).toBeUndefined();
  expect(JSON.parse(mapView.props.styleJSON).sources).toEqual({});
});

test('the logo and the attribution are positioned above the bottom inset', async () => {
  const { mapView } = await renderMap({ bottomInset: 400 });

  expect(mapView.props.logoPosition).toEqual({ bottom: 408, left: 16 });
  expect(mapView.props.attributionPosition).toEqual({ bottom: 408, right: 16 });
});

test('the selected unit is outlined and drawn in its full colour', async () => {
  await renderMap({ selectedUnitId: 'dakota-group' });

  const expectedFilter = ['==', ['get', 'unitId'], 'dakota-group'];
  expect(getPropsById('units').shape.features).toMatchObject([
    { properties: { unitId: 'dakota-group', color: '#7db45b' } },
  ]);
  expect(getPropsById('unit-selection').filter).toEqual(expectedFilter);
  expect(getPropsById('unit-fills').style.fillColor).toEqual([
    'case',
    expectedFilter,
    ['get', 'color'],
    ['get', 'dimmedColor'],
  ]);
});

test('the position dot is drawn only while there is a position', async () => {
  const { rerenderMap } = await renderMap({ userPosition: POSITION });
  expect(getPropsById('position').shape.features).toMatchObject([
    { geometry: { coordinates: [-105.2, 39.67] } },
  ]);

  rerenderMap({ userPosition: null });

  expect(getPropsById('position').shape.features).toEqual([]);
});

test('stops are drawn, and the selected one has its own marker', async () => {
  await renderMap({
    stopPositions: [POSITION, { lat: 1, lon: 2 }],
    selectedStopPosition: POSITION,
  });

  expect(getPropsById('stops').shape.features).toHaveLength(2);
  expect(getPropsById('selected-stop').shape.features).toMatchObject([
    { geometry: { coordinates: [-105.2, 39.67] } },
  ]);
});

test('a press is reported as latitude and longitude', async () => {
  const { mapView } = await renderMap();

  fireEvent.press(mapView, { geometry: { type: 'Point', coordinates: [-105.2, 39.67] } });

  expect(defaultProps.onPress).toHaveBeenCalledWith({ lat: 39.67, lon: -105.2 });
});

test('a camera change is reported without waiting for the map to be idle', async () => {
  const { mapView } = await renderMap();

  fireEvent(mapView, 'cameraChanged', { properties: { center: [-115.25, 50.6], zoom: 11 } });

  expect(defaultProps.onViewportChange).toHaveBeenCalledWith({
    center: { lat: 50.6, lon: -115.25 },
    zoom: 11,
  });
});

test('the camera eases to a target, with its padding', async () => {
  const { rerenderMap } = await renderMap();

  rerenderMap({ cameraTarget: CAMERA_TARGET });

  expect(setCamera).toHaveBeenCalledWith({
    centerCoordinate: [-105.2, 39.67],
    zoomLevel: 12,
    padding: { paddingTop: 0, paddingLeft: 0, paddingRight: 0, paddingBottom: 500 },
    animationMode: 'easeTo',
    animationDuration: 400,
  });
});

test('the camera moves once for each target object', async () => {
  const { rerenderMap } = await renderMap({ cameraTarget: CAMERA_TARGET });

  rerenderMap({ cameraTarget: CAMERA_TARGET, bottomInset: 100 });
  expect(setCamera).toHaveBeenCalledTimes(1);

  rerenderMap({ cameraTarget: { ...CAMERA_TARGET } });
  expect(setCamera).toHaveBeenCalledTimes(2);
});
