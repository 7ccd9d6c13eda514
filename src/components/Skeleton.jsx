import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../theme';

const PULSE_DURATION_MS = 800;

/** A pulsing block that reserves the space of content that is loading. */
export function Skeleton({width = '100%', height, radius = 8, style}) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true);
  }, [opacity]);

  const shapeStyle = {width, height, borderRadius: radius, backgroundColor: colors.inset};
  return <Animated.View style={[shapeStyle, style, pulseStyle]} />;
}
