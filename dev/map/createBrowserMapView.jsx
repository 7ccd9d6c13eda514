import {useEffect, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import {Pressable, StyleSheet, View} from 'react-native';

import {toCoordinates} from '../../src/map/coordinates';
import {createBrowserMap} from './createBrowserMap';
import {createMapResources} from './createMapResources';

function BrowserMarker({browserMap, marker}) {
  const [element] = useState(() => document.createElement('div'));
  const [lon, lat] = toCoordinates(marker.position);

  useEffect(() => browserMap.addMarker(element, [lon, lat]), [browserMap, element, lon, lat]);

  return createPortal(
    <Pressable role="button" aria-label={marker.label} onPress={() => marker.onPress()}>
      {marker.content}
    </Pressable>,
    element,
  );
}

/** Creates a `MapView` on maplibre-gl that reads saved packs first and the network second. */
export function createBrowserMapView({offlineMaps, fetch}) {
  const resourcesPromise = createMapResources({offlineMaps, fetch});

  return function BrowserMapView(props) {
    const containerRef = useRef(null);
    const propsRef = useRef(props);
    const [browserMap, setBrowserMap] = useState(null);

    useEffect(() => {
      propsRef.current = props;
      browserMap?.update(props);
    });

    useEffect(() => {
      let createdMap = null;
      let isMounted = true;
      resourcesPromise.then(resources => {
        if (isMounted) {
          createdMap = createBrowserMap(containerRef.current, propsRef.current, resources);
          setBrowserMap(createdMap);
        }
      });
      return () => {
        isMounted = false;
        createdMap?.remove();
      };
    }, []);

    return (
      <View style={StyleSheet.absoluteFill}>
        <View ref={containerRef} testID="map-view" style={styles.container} />
        {browserMap
          ? props.markers.map(marker => (
              <BrowserMarker key={marker.id} browserMap={browserMap} marker={marker} />
            ))
          : null}
      </View>
    );
  };
}

const styles = StyleSheet.create({container: {flex: 1}});
