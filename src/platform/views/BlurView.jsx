import {BlurView as NativeBlurView} from '@react-native-community/blur';
import {Platform, View} from 'react-native';

/**
 * On Android, the library redraws the whole screen in software for every frame and cannot capture
 * the map's surface, so it is not linked there and the caller's tint shows without a blur.
 */
export function BlurView({style}) {
  if (Platform.OS === 'android') {
    return <View style={style} />;
  }
  return <NativeBlurView blurAmount={20} blurType="dark" style={style} />;
}
