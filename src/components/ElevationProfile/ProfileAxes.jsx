import {G, Line, Text as SvgText} from 'react-native-svg';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../theme';

const LAST_LABEL_WIDTH = 20;

export function ProfileAxes({layout}) {
  const {colors, fonts} = useTheme();
  const {formatNumber, formatKilometers} = useFormatters();
  const {plot, altitudeTicksM, distanceTicksM, getX, getY} = layout;
  const labelProps = {fill: colors.textSecondary, fontFamily: fonts.regular, fontSize: 11};
  const digitCount = distanceTicksM.every(tickM => tickM % 1000 === 0) ? 0 : 1;

  return (
    <G>
      {altitudeTicksM.map(altM => (
        <G key={altM} transform={`translate(0 ${getY(altM)})`}>
          <Line x1={plot.left} x2={plot.right} stroke={colors.inset} />
          <SvgText x={0} y={4} {...labelProps}>
            {formatNumber(altM)}
          </SvgText>
        </G>
      ))}
      {distanceTicksM.map((distanceM, index) => {
        const isLast = index === distanceTicksM.length - 1;
        const label = formatKilometers(distanceM, distanceM === 0 ? 0 : digitCount);
        return (
          <SvgText
            key={distanceM}
            x={Math.min(getX(distanceM), plot.right - LAST_LABEL_WIDTH / 2)}
            y={plot.bottom + 18}
            textAnchor="middle"
            {...labelProps}
          >
            {isLast ? `${label} km` : label}
          </SvgText>
        );
      })}
    </G>
  );
}
