import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {View} from 'react-native';
import {usePhotoOutput} from 'react-native-vision-camera';

import {IS_IOS} from '../../../dev/testing/native/describePlatform';
import {BlurView} from './BlurView';
import {CachedImage} from './CachedImage';
import {CameraView} from './CameraView';
import {Pager} from './Pager';

jest.mock('@react-native-community/blur', () => ({BlurView: 'NativeBlurView'}));
jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(props => require('react').createElement('FastImage', props), {
    cacheControl: {immutable: 'immutable'},
    resizeMode: {cover: 'cover'},
  }),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {QHD_4_3: {width: 1944, height: 2592}},
  usePhotoOutput: jest.fn(() => ({capturePhotoToFile: async () => ({filePath: '/tmp/a.jpg'})})),
}));

describe('CameraView', () => {
  it('captures a JPEG and returns its path', async () => {
    const cameraRef = createRef();
    render(<CameraView isActive ref={cameraRef} />);

    expect(await cameraRef.current.capturePhoto()).toBe('/tmp/a.jpg');
    expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
  });

  it('reports a camera error as unavailable', () => {
    const onUnavailable = jest.fn();
    render(<CameraView isActive onUnavailable={onUnavailable} />);
    fireEvent(screen.root, 'error', new Error('No back camera'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

it('reports the index of the selected page', () => {
  const onIndexChange = jest.fn();
  render(
    <Pager onIndexChange={onIndexChange}>
      <View key="valley" />
      <View key="side" />
    </Pager>,
  );
  fireEvent(screen.root, 'pageSelected', {nativeEvent: {position: 1}});

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

it('caches an image by its URI', () => {
  render(<CachedImage uri="https://kufe.test/images/a" />);

  expect(screen.root.props.source).toEqual({uri: 'https://kufe.test/images/a', cache: 'immutable'});
});

it('uses the native blur only on iOS, where it is linked', () => {
  render(<BlurView />);

  expect(screen.root.type).toBe(IS_IOS ? 'NativeBlurView' : 'View');
});
