import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Line, Path, Text as SvgText} from 'react-native-svg';
import {listTicks} from '../../domain/geo/profile';
import {SLOPE_BANDS} from '../../domain/instruments/slope';
import {useAnimatedAngle} from '../../hooks/useAnimatedAngle';
import {createStyleHook, useTheme} from '../../theme';
import {buildArcPath, buildTickPath, computeDialPoint} from './dialGeometry';
import {getSlopeBandColor} from './slopeBandColors';

const MAX_SCALE_DEG = 60;
const BAND_GAP_DEG = 0.25;
const HEIGHT_RATIO = 0.55;

/** Converts a slope to its angle on the dial. Steeper slopes than the scale rest at its end. */
function toDialDeg(slopeDeg) {
  'worklet';
  return (Math.min(slopeDeg, MAX_SCALE_DEG) / MAX_SCALE_DEG) * 180 - 90;
}

// A band ends half a degree above its largest displayed value, where the display changes.
const BAND_ARCS = SLOPE_BANDS.map((band, index) => {
  const fromDeg = index === 0 ? 0 : SLOPE_BANDS[index - 1].maxDeg + 0.5 + BAND_GAP_DEG;
  const toDeg = band.maxDeg + 0.5 - BAND_GAP_DEG;
  return {name: band.name, path: buildArcPath(toDialDeg(fromDeg), toDialDeg(toDeg), 93)};
});
const TICK_PATH = buildTickPath(listTicks(0, MAX_SCALE_DEG, 5).map(toDialDeg), 79, 83);
const NUMBERED_SLOPES_DEG = listTicks(0, MAX_SCALE_DEG, 10);

/** A half dial, `width` points wide. With `activeBand`, it has a scale and dims the other bands. */
export function SlopeGauge({width, slopeDeg, activeBand}) {
  const {colors, fonts} = useTheme();
  const styles = useStyles();
  const animatedDeg = useAnimatedAngle(slopeDeg);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${toDialDeg(animatedDeg.value)}deg`}],
  }));
  const height = width * HEIGHT_RATIO;

  return (
    <View aria-hidden style={[styles.gauge, {width, height}]}>
      <Svg width={width} height={height} viewBox={`-100 -100 200 ${200 * HEIGHT_RATIO}`}>
        {BAND_ARCS.map(({name, path}) => (
          <Path
            key={name}
            d={path}
            fill="none"
            stroke={getSlopeBandColor(colors, name)}
            strokeWidth={12}
            opacity={activeBand && name !== activeBand ? 0.35 : 1}
          />
        ))}
        <Path d={TICK_PATH} stroke={colors.textSecondary} strokeWidth={0.8} />
        {(activeBand ? NUMBERED_SLOPES_DEG : []).map(numberedDeg => (
          <SvgText
            key={numberedDeg}
            {...computeDialPoint(toDialDeg(numberedDeg), 70)}
            dy={2.6}
            fill={colors.textSecondary}
            fontFamily={fonts.semiBold}
            fontSize={7.5}
            textAnchor="middle"
          >
            {numberedDeg}
          </SvgText>
        ))}
      </Svg>
      <Animated.View style={[styles.needle, needleStyle]}>
        <Svg width={width} height={width} viewBox="-100 -100 200 200">
          <Line y2={-60} stroke={colors.text} strokeWidth={3.5} strokeLinecap="round" />
          <Circle r={6.5} fill={colors.text} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  gauge: {overflow: 'hidden'},
  needle: {position: 'absolute', top: 0, left: 0},
}));
