import {createElement} from 'react';
import {useSimulatedCamera} from '../device/useSimulatedCamera';
import {PLACEHOLDER_JPEG} from '../fixtureServer/placeholderJpeg';

/** Returns a component that renders a host element with its props, for tests to inspect. */
function createHostView(testID) {
  return props => createElement('View', {testID, ...props});
}

/** Creates the native views, other than the map, for Jest. */
export function createTestViews(device) {
  function CameraView(props) {
    useSimulatedCamera(device, props, async () => PLACEHOLDER_JPEG);
    return createElement('View', {testID: 'camera-view', isActive: props.isActive});
  }

  return {
    CameraView,
    Pager: createHostView('pager'),
    CachedImage: createHostView('cached-image'),
    BlurView: createHostView('blur-view'),
  };
}
