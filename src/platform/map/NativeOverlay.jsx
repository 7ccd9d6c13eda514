import {GeoJSONSource, Layer} from '@maplibre/maplibre-react-native';
import {memo, useMemo, useRef} from 'react';

import {toPosition} from '../../map/coordinates';

function OverlaySource({overlay}) {
  const {id, data, layers, cluster, onPress, onClusterPress} = overlay;
  const sourceRef = useRef(null);
  // The library would serialize an object again on every render.
  const serializedData = useMemo(() => JSON.stringify(data), [data]);
  const layerElements = useMemo(
    () => layers.map(layer => <Layer key={layer.id} {...layer} />),
    [layers],
  );

  const handlePress = async event => {
    // Otherwise the event bubbles up to the map's `onPress`.
    event.stopPropagation();
    const {features, lngLat} = event.nativeEvent;
    const clusterFeature = features.find(feature => feature.properties.cluster);
    if (!clusterFeature) {
      onPress(features, toPosition(lngLat));
      return;
    }
    const zoom = await sourceRef.current.getClusterExpansionZoom(
      clusterFeature.properties.cluster_id,
    );
    onClusterPress({center: toPosition(clusterFeature.geometry.coordinates), zoom});
  };

  const clusterProps = cluster
    ? {cluster: true, clusterRadius: cluster.radius, clusterMaxZoom: cluster.maxZoom}
    : {};

  return (
    <GeoJSONSource
      ref={sourceRef}
      id={id}
      data={serializedData}
      onPress={onPress ? handlePress : undefined}
      {...clusterProps}
    >
      {layerElements}
    </GeoJSONSource>
  );
}

/** Draws one overlay, and renders again only when the overlay's identity changes. */
export const NativeOverlay = memo(OverlaySource);
