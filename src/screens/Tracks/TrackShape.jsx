import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SHAPE_SIZE} from '../../domain/tracks/trackShape';
import {createStyleHook, useTheme} from '../../theme';

const LINE_WIDTH = 4.5;
const POINT_DIAMETER = 22;
const MARGIN = 22;
const VIEW_BOX = [-MARGIN, -MARGIN, SHAPE_SIZE + 2 * MARGIN, SHAPE_SIZE + 2 * MARGIN].join(' ');

/** A track's outline on a square tile of `size` points. */
export function TrackShape({shape, size, isPoint}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={shape}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={isPoint ? POINT_DIAMETER : LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  tile: {borderRadius: radii.thumbnail, backgroundColor: colors.accentSoft},
}));
