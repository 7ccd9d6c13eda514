import {View} from 'react-native';
import {useSimulatedCamera} from '../../../device/useSimulatedCamera';
import {FillImage} from './FillImage';

const SCENE_URL = '/static/scenes/mountain-scene.jpg';

async function captureScene() {
  const response = await fetch(SCENE_URL);
  return new Uint8Array(await response.arrayBuffer());
}

/** Creates a `CameraView` that shows and photographs a mountain scene. */
export function createCameraView(device) {
  return function CameraView(props) {
    useSimulatedCamera(device, props, captureScene);
    return (
      <View testID="camera-view" style={props.style}>
        {props.isActive ? <FillImage src={SCENE_URL} /> : null}
      </View>
    );
  };
}
