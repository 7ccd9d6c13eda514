import {toCoordinates, toPosition} from '../../src/map/coordinates';
import {REQUEST_ERROR_PREFIX} from './createMapResources';

const HITBOX_RADIUS = 22;
const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

function moveCamera(map, {bounds, center, zoom, padding}, duration) {
  // An offset centers the target between the paddings without leaving padding set on the map.
  const offset = [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2];
  if (bounds) {
    const {clientHeight} = map.getContainer();
    const hasRoom = padding.top + padding.bottom < clientHeight;
    map.fitBounds(bounds, {padding: hasRoom ? padding : NO_PADDING, duration, linear: true});
  } else {
    map.easeTo({center: toCoordinates(center), zoom: zoom ?? map.getZoom(), offset, duration});
  }
}

function addOverlayLayers(map, {id, layers}) {
  layers.forEach(({beforeId, ...layer}) => map.addLayer({...layer, source: id}, beforeId));
}

function removeOverlayLayers(map, {layers}) {
  layers.forEach(layer => map.removeLayer(layer.id));
}

function updateOverlays(map, previousOverlays, overlays) {
  const findOverlay = (candidates, id) => candidates.find(candidate => candidate.id === id);

  for (const previous of previousOverlays.filter(({id}) => !findOverlay(overlays, id))) {
    removeOverlayLayers(map, previous);
    map.removeSource(previous.id);
  }
  for (const overlay of overlays) {
    const {id, data, layers, cluster} = overlay;
    const previous = findOverlay(previousOverlays, id);
    if (!previous) {
      const clusterOptions = cluster
        ? {cluster: true, clusterRadius: cluster.radius, clusterMaxZoom: cluster.maxZoom}
        : {};
      map.addSource(id, {type: 'geojson', data, ...clusterOptions});
      addOverlayLayers(map, overlay);
      continue;
    }
    if (previous.data !== data) {
      map.getSource(id).setData(data);
    }
    if (previous.layers !== layers && JSON.stringify(previous.layers) !== JSON.stringify(layers)) {
      removeOverlayLayers(map, previous);
      addOverlayLayers(map, overlay);
    }
  }
}

async function dispatchPress(map, {point: {x, y}, lngLat, originalEvent}, {overlays, onPress}) {
  if (originalEvent.target !== map.getCanvas()) {
    return;
  }
  const hitFeatures = map.queryRenderedFeatures([
    [x - HITBOX_RADIUS, y - HITBOX_RADIUS],
    [x + HITBOX_RADIUS, y + HITBOX_RADIUS],
  ]);
  const overlay = overlays.find(
    candidate => candidate.onPress && hitFeatures.some(({source}) => source === candidate.id),
  );
  if (!overlay) {
    onPress?.();
    return;
  }
  const features = hitFeatures.filter(({source}) => source === overlay.id);
  const cluster = features.find(feature => feature.properties.cluster);
  if (cluster) {
    const source = map.getSource(overlay.id);
    const zoom = await source.getClusterExpansionZoom(cluster.properties.cluster_id);
    overlay.onClusterPress({center: toPosition(cluster.geometry.coordinates), zoom});
  } else {
    overlay.onPress(features, toPosition(lngLat.toArray()));
  }
}

/** Creates a maplibre-gl map that `update` keeps in step with the props of a `MapView`. */
export function createBrowserMap(container, initialProps, {maplibre, icons, transformRequest}) {
  let props = initialProps;
  let drawnOverlays = [];
  let isStyleLoaded = false;
  let appliedCamera = null;

  const map = new maplibre.Map({
    container,
    style: props.mapStyle,
    minZoom: props.zoomRange.min,
    maxZoom: props.zoomRange.max,
    interactive: props.isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    transformRequest,
  });
  map.touchZoomRotate.disableRotation();
  // The end-to-end tests query the rendered features through this property.
  container.maplibreMap = map;

  // A hidden screen has no size to fit the camera to, so the move waits for the next resize.
  function applyCamera() {
    const hasSize =
      container.clientHeight === map.getCanvas().clientHeight && container.clientHeight > 0;
    if (props.camera !== appliedCamera && hasSize) {
      const duration = appliedCamera ? props.camera.durationMs : 0;
      appliedCamera = props.camera;
      moveCamera(map, props.camera, duration);
    }
  }

  function drawOverlays() {
    if (isStyleLoaded) {
      updateOverlays(map, drawnOverlays, props.overlays);
      drawnOverlays = props.overlays;
    }
  }

  map.on('style.load', () => {
    icons
      .filter(({name}) => !map.hasImage(name))
      .forEach(({name, image, pixelRatio}) => map.addImage(name, image, {pixelRatio}));
    isStyleLoaded = true;
    drawnOverlays = [];
    drawOverlays();
  });
  applyCamera();
  map.on('resize', applyCamera);
  map.on('movestart', event => event.originalEvent && props.onPan?.());
  map.on('click', event => dispatchPress(map, event, props));
  map.on('error', ({error}) => {
    if (!error.message.includes(REQUEST_ERROR_PREFIX)) {
      console.error(error);
    }
  });

  return {
    update(nextProps) {
      const previousProps = props;
      props = nextProps;
      if (props.mapStyle !== previousProps.mapStyle) {
        isStyleLoaded = false;
        map.setStyle(props.mapStyle, {diff: false});
      }
      applyCamera();
      drawOverlays();
    },
    addMarker(element, coordinates) {
      // The role keeps maplibre-gl from making the wrapper a second button.
      element.setAttribute('role', 'group');
      const marker = new maplibre.Marker({element, anchor: 'bottom'})
        .setLngLat(coordinates)
        .addTo(map);
      return () => {
        marker.remove();
      };
    },
    remove: () => map.remove(),
  };
}
