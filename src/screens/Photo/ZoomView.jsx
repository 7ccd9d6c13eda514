import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;
/** `x` and `y` offset the content's center from the view's. */
const UNZOOMED = {scale: 1, x: 0, y: 0};

function limitOffset({scale, x, y}, {width, height}) {
  'worklet';
  const maxX = ((scale - 1) * width) / 2;
  const maxY = ((scale - 1) * height) / 2;
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` in place. */
function applyScale(zoom, factor, focalPoint, size) {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const focalX = focalPoint.x - size.width / 2;
  const focalY = focalPoint.y - size.height / 2;
  const x = focalX - ((focalX - zoom.x) * scale) / zoom.scale;
  const y = focalY - ((focalY - zoom.y) * scale) / zoom.scale;
  return limitOffset({scale, x, y}, size);
}

/** Zooms `children` by a pinch or a double tap, and pans them while `isZoomed`. */
export function ZoomView({isZoomed, onZoomChange, children}) {
  const size = useSharedValue({width: 0, height: 0});
  const zoom = useSharedValue(UNZOOMED);

  const pinch = usePinchGesture({
    testID: 'pinch',
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      zoom.set(applyScale(zoom.get(), scaleChange, {x: focalX, y: focalY}, size.get()));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = zoom.get();
      zoom.set(limitOffset({scale, x: x + changeX, y: y + changeY}, size.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      const target = isZoomed
        ? UNZOOMED
        : applyScale(UNZOOMED, DOUBLE_TAP_SCALE, {x, y}, size.get());
      zoom.set(withTiming(target));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({nativeEvent: {layout}}) => size.set(layout)}
      >
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  content: {flex: 1},
});
