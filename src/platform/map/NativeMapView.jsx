import {Camera, Images, Map as MapLibreMap, Marker} from '@maplibre/maplibre-react-native';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {toCoordinates} from '../../map/coordinates';
import {NativeOverlay} from './NativeOverlay';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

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

/** @type {import('../../services/mapContracts').MapView} */
export function NativeMapView({
  mapStyle,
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
      cameraRef.current.setStop(toCameraStop(camera));
    }
  }, [camera, isLoaded]);

  // Android also reports some of the app's own animations as user interaction.
  const handleRegionWillChange = ({nativeEvent}) => {
    if (nativeEvent.userInteraction && !nativeEvent.animated) {
      onPan?.();
    }
  };

  return (
    <MapLibreMap
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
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
