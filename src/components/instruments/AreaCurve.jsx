import {useId} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useTheme} from '../../theme';

/** Draws a line through `{x, y}` points inside an Svg, with a fill that fades towards `bottom`. */
export function AreaCurve({points, bottom}) {
  const {colors} = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const linePath = `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accentText} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accentText} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${bottom}H${points[0].x}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
