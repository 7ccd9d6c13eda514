import {useEffect, useState} from 'react';
import {isInsideBounds} from '../../../src/domain/geo/bounds';
import {DEFAULT_POSITION} from '../../device/deviceState';

/** A phone that is still at its default position starts at a run of whichever region is served. */
function moveIntoRegion(device, {region, runs}) {
  const {position} = device.getState();
  const isAtDefault = position?.lat === DEFAULT_POSITION.lat;
  if (isAtDefault && runs.length > 0 && !isInsideBounds(position, region.bounds)) {
    device.setPosition({...runs[0].start, altM: runs[0].minAltM});
  }
}

/** Fetches the catalog for the panel, regardless of the simulated network. */
export function useCatalog(simulator) {
  const [catalog, setCatalog] = useState(null);

  useEffect(() => {
    async function loadCatalog() {
      const response = await fetch(`${simulator.services.config.serverUrl}/catalog`);
      if (response.ok) {
        const loadedCatalog = await response.json();
        moveIntoRegion(simulator.device, loadedCatalog);
        setCatalog(loadedCatalog);
      }
    }
    if (simulator) {
      // The route section says when there is no catalog.
      loadCatalog().catch(() => setCatalog(null));
    }
  }, [simulator]);

  return catalog;
}
