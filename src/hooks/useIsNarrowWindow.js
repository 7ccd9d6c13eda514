import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.2;

/** Returns whether text has little room: on a small phone, or with a large system font. */
export function useIsNarrowWindow() {
  const {width, fontScale} = useWindowDimensions();
  return width < NARROW_WIDTH || fontScale > LARGE_FONT_SCALE;
}
