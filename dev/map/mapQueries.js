import {featureFilter} from '@maplibre/maplibre-gl-style-spec';
import {act, screen} from '@testing-library/react-native';

import {toPosition} from '../../src/map/coordinates';

/** Returns the props of the visible `TestMapView`. */
export function getMapProps() {
  return screen.getByTestId('map-view').props;
}

export function getMapCamera() {
  return getMapProps().camera;
}

/** Returns the features that the matching overlay layers draw. Nothing is clustered. */
export function getMapFeatures(layerId) {
  const isMatchingLayer = ({id}) => (layerId instanceof RegExp ? layerId.test(id) : id === layerId);
  return getMapProps().overlays.flatMap(({data, layers}) =>
    layers.filter(isMatchingLayer).flatMap(layer => {
      const {filter} = featureFilter(layer.filter, `${layer.id}.filter`);
      return (data.features ?? [data]).filter(feature => filter({zoom: 14}, feature));
    }),
  );
}

export async function panMap() {
  await act(async () => getMapProps().onPan());
}

/** Presses the map where the point features that satisfy `isPressed` are. */
export async function pressMapFeatures(overlayId, isPressed) {
  const overlay = getMapProps().overlays.find(({id}) => id === overlayId);
  const features = overlay.data.features.filter(isPressed);
  await act(async () => overlay.onPress(features, toPosition(features[0].geometry.coordinates)));
}
