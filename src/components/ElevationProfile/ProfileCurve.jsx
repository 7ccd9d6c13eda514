import {memo, useId} from 'react';
import {ClipPath, Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

/** Draws the profile once per color, clipped to that color's sections. */
export const ProfileCurve = memo(function ProfileCurveContent({layout, color, sections}) {
  const id = useId().replace(/\W/g, '');
  const {plot, linePath, areaPath, lengthM, getX} = layout;
  const drawnSections = sections?.length > 0 ? sections : [{fromM: 0, toM: lengthM, color}];
  const colors = [...new Set(drawnSections.map(section => section.color))];

  return colors.map((sectionColor, colorIndex) => (
    <G key={sectionColor}>
      <Defs>
        <LinearGradient id={`fill${id}${colorIndex}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sectionColor} stopOpacity={0.32} />
          <Stop offset="1" stopColor={sectionColor} stopOpacity={0.02} />
        </LinearGradient>
        <ClipPath id={`clip${id}${colorIndex}`}>
          {drawnSections
            .filter(section => section.color === sectionColor)
            .map(({fromM, toM}, index) => (
              <Rect
                key={index}
                x={getX(fromM)}
                y={0}
                width={getX(toM) - getX(fromM)}
                height={plot.bottom + 4}
              />
            ))}
        </ClipPath>
      </Defs>
      <G clipPath={`url(#clip${id}${colorIndex})`}>
        <Path d={areaPath} fill={`url(#fill${id}${colorIndex})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={sectionColor}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </G>
    </G>
  ));
});
