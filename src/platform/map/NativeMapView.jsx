import {
  Camera,
  Images,
  Map as MapLibreMap,
  Marker,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {toCoordinates} from '../../map/coordinates';
import {NativeOverlay} from './NativeOverlay';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

// On iOS every new map starts to load MapLibre's hosted demo style before it receives the app's.
if (Platform.OS === 'ios') {
  TransformRequestManager.addUrlTransform({
    id: 'block-demo-style',
    find: '^https://demotiles\\.maplibre\\.org/.*',
    replace: 'about:blank',
  });
}

// Android tests for a key's presence, so an absent value must not be passed as undefined.
function toViewState({bounds, center, zoom, padding}) {
  if (bounds) {
    return {bounds, padding};
  }
  return {center: toCoordinates(center), padding, ...(zoom === undefined ? {} : {zoom})};
}

function toCameraStop(camera) {
  const easing = camera.durationMs > 0 ? {easing: 'ease'} : {};
  return {...toViewState(camera), duration: camera.durationMs, ...easing};
}

function isGesture({userInteraction, animated}) {
  // Android reports the app's own animations as user interaction. iOS animates a double tap's zoom.
  return userInteraction && (Platform.OS === 'ios' || !animated);
}

function StyledMap({
  styleJson,
  icons,
  camera,
  zoomRange,
  overlays,
  markers,
  isInteractive,
  onPan,
  onPress,
}) {
  const cameraRef = useRef(null);
  const appliedCameraRef = useRef(camera);
  const [initialViewState] = useState(() => toViewState(camera));
  const [isLoaded, setIsLoaded] = useState(false);

  // The native camera drops a stop that arrives before the style has loaded.
  useEffect(() => {
    if (isLoaded && camera !== appliedCameraRef.current) {
      appliedCameraRef.current = camera;
      // It rejects only if the native view is gone, and then there is nothing to move.
      cameraRef.current.setStop(toCameraStop(camera)).catch(() => {});
    }
  }, [camera, isLoaded]);

  const handleRegionWillChange = ({nativeEvent}) => {
    if (isGesture(nativeEvent)) {
      onPan?.();
    }
  };

  return (
    <MapLibreMap
      style={StyleSheet.absoluteFill}
      mapStyle={styleJson}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionWillChange={handleRegionWillChange}
      onPress={() => onPress?.()}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={zoomRange.min}
        maxZoom={zoomRange.max}
      />
      <Images images={icons} />
      {overlays.map(overlay => (
        <NativeOverlay key={overlay.id} overlay={overlay} />
      ))}
      {markers.map(marker => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={toCoordinates(marker.position)}
          anchor="bottom"
          onPress={event => {
            event.stopPropagation();
            marker.onPress();
          }}
        >
          <View
            accessible
            role="button"
            aria-label={marker.label}
            accessibilityActions={ACTIVATE_ACTIONS}
            onAccessibilityAction={() => marker.onPress()}
          >
            {marker.content}
          </View>
        </Marker>
      ))}
    </MapLibreMap>
  );
}

/** @type {import('../../services/mapContracts').MapView} */
export function NativeMapView({mapStyle, ...mapProps}) {
  // The library would serialize an object again on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  // A new style gets a new map. When its style changes, Android adds the sources back in hash
  // order, and drops their layers if the previous style was still loading.
  return <StyledMap key={styleJson} styleJson={styleJson} {...mapProps} />;
}
