import {createBrowserMapView} from '../../map/createBrowserMapView';
import {createStoredOfflineMaps} from '../../map/createStoredOfflineMaps';
import {BlurView} from './views/BlurView';
import {createCachedImage} from './views/createCachedImage';
import {createCameraView} from './views/createCameraView';
import {Pager} from './views/Pager';

/** Creates the services that only the browser can stand in for: `offlineMaps` and `views`. */
export function createPreviewServices({http}, device) {
  const {getBucket, flush} = device.storage;
  const offlineMaps = createStoredOfflineMaps({
    fetch: http.fetch,
    bucket: getBucket('offlineMaps'),
    flush,
  });
  return {
    offlineMaps,
    views: {
      MapView: createBrowserMapView({offlineMaps, fetch: http.fetch}),
      CameraView: createCameraView(device),
      CachedImage: createCachedImage(http, device),
      Pager,
      BlurView,
    },
  };
}
