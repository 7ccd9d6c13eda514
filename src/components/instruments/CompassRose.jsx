import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {listTicks} from '../../domain/geo/profile';
import {useAnimatedAngle} from '../../hooks/useAnimatedAngle';
import {createStyleHook, useTheme} from '../../theme';
import {AppText} from '../AppText';
import {buildTickPath, computeDialPoint} from './dialGeometry';

// The drawing spans -100 to 100 on both axes.
const VIEW_BOX = '-100 -100 200 200';
const MINOR_TICK_PATH = buildTickPath(listTicks(0, 357, 3), 84, 89);
const MAJOR_TICK_PATH = buildTickPath(listTicks(0, 330, 30), 79, 89);
const POINTER_PATH = 'M-5.5-100h11L0-91Z';
const LABEL_RADIUS = 67;
const MARKER_RADIUS = 86;

const CARDINAL_ANGLES_DEG = {n: 0, e: 90, s: 180, w: 270};
const NUMBERED_ANGLES_DEG = listTicks(0, 330, 30).filter(angleDeg => angleDeg % 90 !== 0);
const MIN_DETAILED_SIZE = 200;
const SLOT_SIZE = 44;

/**
 * A rose of `size` points that turns to `headingDeg`, with `children` at its center.
 *
 * @param {object} props
 * @param {{bearingDeg: number, element: React.ReactNode}} [props.marker] Drawn on the rim.
 */
export function CompassRose({size, headingDeg, marker, children}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const animatedDeg = useAnimatedAngle(headingDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${-animatedDeg.value}deg`}],
  }));

  return (
    <View style={[styles.rose, {width: size, height: size}]}>
      <Animated.View
        aria-hidden
        testID="compass-dial"
        style={[StyleSheet.absoluteFill, rotationStyle]}
      >
        <Dial size={size} animatedDeg={animatedDeg} />
        {marker ? (
          <UprightSlot
            size={size}
            angleDeg={marker.bearingDeg}
            radius={MARKER_RADIUS}
            animatedDeg={animatedDeg}
          >
            {marker.element}
          </UprightSlot>
        ) : null}
      </Animated.View>
      <Svg aria-hidden viewBox={VIEW_BOX} width={size} height={size} style={styles.pointer}>
        <Path d={POINTER_PATH} fill={colors.accentText} />
      </Svg>
      {children}
    </View>
  );
}

const Dial = memo(function DialContent({size, animatedDeg}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isDetailed = size >= MIN_DETAILED_SIZE;
  const slotProps = {size, animatedDeg, radius: isDetailed ? LABEL_RADIUS : LABEL_RADIUS - 9};

  return (
    <>
      <Svg viewBox={VIEW_BOX} width={size} height={size}>
        <Path d={MINOR_TICK_PATH} stroke={colors.textSecondary} strokeWidth={0.7} opacity={0.6} />
        <Path d={MAJOR_TICK_PATH} stroke={colors.text} strokeWidth={isDetailed ? 1.5 : 2.5} />
      </Svg>
      {Object.entries(CARDINAL_ANGLES_DEG).map(([point, angleDeg]) => (
        <UprightSlot key={point} angleDeg={angleDeg} {...slotProps}>
          <AppText
            variant={isDetailed ? 'heading' : 'captionStrong'}
            color={point === 'n' ? 'runLine' : 'text'}
            allowFontScaling={false}
          >
            {t(`tools.points.${point}`)}
          </AppText>
        </UprightSlot>
      ))}
      {(isDetailed ? NUMBERED_ANGLES_DEG : []).map(angleDeg => (
        <UprightSlot key={angleDeg} angleDeg={angleDeg} {...slotProps}>
          <AppText variant="tiny" color="textSecondary" allowFontScaling={false}>
            {angleDeg}
          </AppText>
        </UprightSlot>
      ))}
    </>
  );
});

/** Positions `children` on the dial and turns them back, so that they stay readable. */
function UprightSlot({size, angleDeg, radius, animatedDeg, children}) {
  const styles = useStyles();
  const {x, y} = computeDialPoint(angleDeg, (radius * size) / 200);
  const origin = (size - SLOT_SIZE) / 2;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${animatedDeg.value}deg`}],
  }));
  return (
    <Animated.View style={[styles.slot, {left: origin + x, top: origin + y}, rotationStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyleHook(() => ({
  rose: {alignItems: 'center', justifyContent: 'center'},
  pointer: {position: 'absolute'},
  slot: {
    position: 'absolute',
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
