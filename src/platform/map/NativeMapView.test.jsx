import {
  cameraModule,
  sourceModule,
  urlTransforms,
} from '../../../dev/testing/native/mapLibreModules';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import ReactNative, {Platform, View} from 'react-native';
import {createAllOverlays} from '../../../dev/map/createAllOverlays';
import {createMapStyle} from '../../map/style/createMapStyle';
import {LIGHT_MAP_COLORS} from '../../theme/mapColors';
import {NativeMapView} from './NativeMapView';

const PADDING = {top: 100, right: 28, bottom: 300, left: 28};
const BOUNDS = [11.1, 47.1, 11.2, 47.2];
const POSITION = {lat: 47.15, lon: 11.15};
const POINT = {
  type: 'Feature',
  properties: {},
  geometry: {type: 'Point', coordinates: [11.15, 47.15]},
};
const DEFAULT_PROPS = {
  mapStyle: createMapStyle({
    serverUrl: 'https://catalog.test',
    tilesetVersion: '1',
    colors: LIGHT_MAP_COLORS,
  }),
  icons: {},
  camera: {bounds: BOUNDS, padding: PADDING, durationMs: 700},
  zoomRange: {min: 3, max: 18},
  overlays: [],
  markers: [],
  isInteractive: true,
};

/** Returns the library's native views that have the prop `propName`. */
function findNativeViews(propName) {
  return screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && propName in node.props,
  );
}

function fireNativeEvent(view, propName, nativeEvent) {
  const event = {nativeEvent, stopPropagation: jest.fn()};
  return act(async () => {
    await view.props[propName](event);
    return event;
  });
}

function fireMapEvent(propName, nativeEvent) {
  return fireNativeEvent(findNativeViews('mapStyle')[0], propName, nativeEvent);
}

function renderMap(props) {
  render(<NativeMapView {...DEFAULT_PROPS} {...props} />);
  // The library mounts its native view after the first layout.
  fireEvent(screen.root, 'layout');
  return changes => screen.rerender(<NativeMapView {...DEFAULT_PROPS} {...props} {...changes} />);
}

beforeEach(() => {
  jest.clearAllMocks();
  // The test renderer has no native handles.
  jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 7);
});

it('hands the style over as JSON, so that it needs no request', () => {
  renderMap();
  expect(JSON.parse(findNativeViews('mapStyle')[0].props.mapStyle)).toEqual(DEFAULT_PROPS.mapStyle);
});

it("keeps iOS from requesting MapLibre's hosted demo style", () => {
  const demoUrl = 'https://demotiles.maplibre.org/style.json';
  const urls = urlTransforms.map(({find, replace}) => demoUrl.replace(new RegExp(find), replace));
  expect(urls).toEqual(Platform.select({ios: ['about:blank'], android: []}));
});

it('replaces the native map when the style changes', () => {
  const update = renderMap();
  const camera = {center: POSITION, padding: PADDING, durationMs: 700};

  update({mapStyle: {...DEFAULT_PROPS.mapStyle, name: 'Night'}, camera});
  fireEvent(screen.root, 'layout');

  const [{props}] = findNativeViews('initialViewState');
  expect(props.initialViewState.center).toEqual([11.15, 47.15]);
});

describe('camera', () => {
  const nextCamera = {center: POSITION, padding: PADDING, durationMs: 700};

  it('starts on the first camera without an animation', () => {
    renderMap();
    const [camera] = findNativeViews('initialViewState');
    expect(camera.props.initialViewState).toStrictEqual({bounds: BOUNDS, padding: PADDING});
  });

  it('eases to a center in longitude, latitude order, with no zoom key', async () => {
    const update = renderMap();
    await fireMapEvent('onDidFinishLoadingStyle');
    update({camera: nextCamera});
    expect(cameraModule.setStop.mock.calls[0][1]).toStrictEqual({
      center: [11.15, 47.15],
      padding: PADDING,
      duration: 700,
      easing: 'ease',
    });
  });

  it('holds a move back until the style has loaded', async () => {
    renderMap()({camera: nextCamera});
    expect(cameraModule.setStop).not.toHaveBeenCalled();
    await fireMapEvent('onDidFinishLoadingStyle');
    expect(cameraModule.setStop).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{userInteraction: true, animated: false}, 1],
    [{userInteraction: true, animated: true}, Platform.select({ios: 1, android: 0})],
    [{userInteraction: false, animated: false}, 0],
  ])('reports the move %j as a pan %i times', async (viewState, panCount) => {
    const onPan = jest.fn();
    renderMap({onPan});
    await fireMapEvent('onRegionWillChange', viewState);
    expect(onPan).toHaveBeenCalledTimes(panCount);
  });
});

describe('overlays', () => {
  function renderPressableOverlay() {
    const handlers = {onPress: jest.fn(), onClusterPress: jest.fn()};
    const cluster = {radius: 36, maxZoom: 12};
    renderMap({overlays: [{id: 'starts', data: POINT, layers: [], cluster, ...handlers}]});
    return {source: findNativeViews('hasOnPress')[0], ...handlers};
  }

  it('converts every layer of the app with all of its properties', () => {
    const overlays = createAllOverlays(LIGHT_MAP_COLORS);
    renderMap({overlays});
    const nativeLayers = findNativeViews('layerType').map(({props}) => [
      props.id,
      props.source,
      props.beforeId,
      Object.keys(props.reactStyle).length,
    ]);
    expect(nativeLayers).toEqual(
      overlays.flatMap(({id, layers}) =>
        layers.map(layer => [
          layer.id,
          id,
          layer.beforeId,
          Object.keys({...layer.paint, ...layer.layout}).length,
        ]),
      ),
    );
  });

  it("passes no number as icon padding, which the library's Android code reads as an array", () => {
    const layers = createAllOverlays(LIGHT_MAP_COLORS).flatMap(overlay => overlay.layers);
    expect(layers.filter(layer => typeof layer.layout?.['icon-padding'] === 'number')).toEqual([]);
  });

  it('configures clustering', () => {
    const {source} = renderPressableOverlay();
    expect(source.props).toMatchObject({cluster: true, clusterRadius: 36, clusterMaxZoom: 12});
  });

  it('reports pressed features and keeps the press from the map', async () => {
    const {source, onPress} = renderPressableOverlay();
    const event = await fireNativeEvent(source, 'onPress', {
      features: [POINT],
      lngLat: [11.15, 47.15],
    });
    expect(onPress).toHaveBeenCalledWith([POINT], POSITION);
    expect(event.stopPropagation).toHaveBeenCalled();
  });

  it('reports a pressed cluster with the zoom level at which it splits', async () => {
    const {source, onClusterPress} = renderPressableOverlay();
    sourceModule.getClusterExpansionZoom.mockImplementation(async (handle, id) => ({42: 11})[id]);
    const features = [{...POINT, properties: {cluster: true, cluster_id: 42}}];
    await fireNativeEvent(source, 'onPress', {features, lngLat: [11.1, 47.1]});
    expect(onClusterPress).toHaveBeenCalledWith({center: POSITION, zoom: 11});
  });
});

describe('markers', () => {
  function renderMarker() {
    const onPress = jest.fn();
    renderMap({
      markers: [{id: 'a', position: POSITION, label: 'Photo', content: <View />, onPress}],
    });
    return onPress;
  }

  it('reports a press', async () => {
    const onPress = renderMarker();
    await fireNativeEvent(findNativeViews('lngLat')[0], 'onPress', {id: 'a'});
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('can be activated by a screen reader', () => {
    const onPress = renderMarker();
    fireEvent(screen.getByRole('button', {name: 'Photo'}), 'accessibilityAction');
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
