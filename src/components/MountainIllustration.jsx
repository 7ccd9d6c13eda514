import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../theme';

const TREE_POSITIONS = [
  [34, 128],
  [48, 122],
  [61, 130],
  [176, 126],
  [190, 130],
];

/** A mountain with a sledding run, and a Lucide `icon` that names the state. */
export function MountainIllustration({icon: Icon}) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const scale = useIsNarrowWindow() ? 0.65 : 1;

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={220 * scale} height={140 * scale} viewBox="0 0 220 140">
        <Circle cx={110} cy={70} r={68} fill={colors.accentSoft} />
        <Path d="M4 138 56 62l20 22 62 54Zm110 0 52-82 50 82Z" fill={colors.shade} />
        <Path
          d="M30 138 108 22l22 34 10-6 56 88Z"
          fill={isDark ? colors.inset : colors.card}
          stroke={colors.shade}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d="m108 22 22 34 10-6 56 88h-44l-22-60-12-14Z" fill={colors.shade} opacity={0.5} />
        <Path
          d="M106 56c22 14-24 18-14 30s44 6 30 22-42 8-30 24"
          fill="none"
          stroke={colors.runLine}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle
          cx={106}
          cy={56}
          r={5}
          fill={colors.runLine}
          stroke={colors.white}
          strokeWidth={2}
        />
        {TREE_POSITIONS.map(([x, y]) => (
          <Path key={x} d={`M${x} ${y - 16}l8 ${154 - y}h-16Z`} fill={colors.accent} />
        ))}
      </Svg>
      {Icon ? (
        <View style={styles.badge}>
          <Icon size={22} color={colors.white} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  container: {marginBottom: spacing.md},
  badge: {
    position: 'absolute',
    top: 0,
    right: '8%',
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
}));
