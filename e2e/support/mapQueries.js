function locateMap(page) {
  return page.getByTestId('map-view').filter({visible: true, has: page.locator('canvas')});
}

/** Returns the properties and the page position of each feature that a layer has rendered. */
export function queryMapFeatures(page, layerId) {
  return locateMap(page).evaluate((container, id) => {
    const map = container.maplibreMap;
    const {left, top} = container.getBoundingClientRect();
    const features = map.getLayer(id) ? map.queryRenderedFeatures({layers: [id]}) : [];
    return features.map(({properties, geometry}) => {
      const point = geometry.type === 'Point' ? map.project(geometry.coordinates) : null;
      return {properties, point: point && {x: left + point.x, y: top + point.y}};
    });
  }, layerId);
}

/** Waits until the camera is at rest and every tile has loaded or failed. */
export function waitForMapIdle(page) {
  return locateMap(page).evaluate(async ({maplibreMap: map}) => {
    const idle = map.once('idle');
    map.triggerRepaint();
    await idle;
  });
}

export function getMapView(page) {
  return locateMap(page).evaluate(({maplibreMap: map}) => {
    const {lat, lng} = map.getCenter();
    return {lat, lon: lng, zoom: map.getZoom()};
  });
}

export async function setMapView(page, view) {
  await locateMap(page).evaluate(({maplibreMap: map}, {lat, lon, zoom}) => {
    map.jumpTo({center: [lon, lat], zoom});
  }, view);
  await waitForMapIdle(page);
}

/** Hillshade has no features, so this asks whether its source gives an elevation at the center. */
export async function hasTerrainAtCenter(page) {
  await locateMap(page).evaluate(({maplibreMap: map}) => {
    map.addSource('probe', map.getStyle().sources.terrain);
    map.setTerrain({source: 'probe'});
  });
  await waitForMapIdle(page);
  return locateMap(page).evaluate(
    ({maplibreMap: map}) => map.queryTerrainElevation(map.getCenter()) > 0,
  );
}
