import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, Line} from 'react-native-svg';
import {interpolateAltitudeM} from '../../domain/geo/profile';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook, useTheme} from '../../theme';
import {AppText} from '../AppText';
import {ProfileAxes} from './ProfileAxes';
import {ProfileCurve} from './ProfileCurve';
import {computeProfileLayout} from './profileLayout';
import {useScrubGesture} from './useScrubGesture';

/**
 * A chart of altitude against distance. With axes, a finger can scrub it.
 *
 * @param {object} props
 * @param {import('../../domain/geo/profile').ProfilePoint[]} props.points At least one; memoized.
 * @param {string} props.color
 * @param {{fromM: number, toM: number, color: string}[]} [props.sections] Replace `color`.
 * @param {number|null} [props.markerDistanceM] Draws the position marker there.
 */
export function ElevationProfile({
  points,
  color,
  sections,
  height = 150,
  hasAxes = true,
  markerDistanceM = null,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatDistance, formatKilometers, formatMeters} = useFormatters();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [scrubbedDistanceM, setScrubbedDistanceM] = useState(null);
  const layout = useMemo(
    () => computeProfileLayout({points, width, height, hasAxes}),
    [points, width, height, hasAxes],
  );
  const scrubGesture = useScrubGesture(hasAxes, ({x}) =>
    setScrubbedDistanceM(layout.getDistanceM(x)),
  );

  const distanceM = scrubbedDistanceM ?? markerDistanceM;
  const altM = distanceM === null ? null : interpolateAltitudeM(layout.drawnPoints, distanceM);
  const isScrubbed = scrubbedDistanceM !== null;
  const description = t('common.profile.description', {
    distance: formatDistance(layout.lengthM),
    min: formatMeters(layout.minAltM),
    max: formatMeters(layout.maxAltM),
  });

  const handleLayout = ({nativeEvent}) => setWidth(nativeEvent.layout.width || width);

  return (
    <View accessible role="img" aria-label={description} style={{height}} onLayout={handleLayout}>
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View collapsable={false} style={[styles.drawing, {height}]}>
          <Svg width={width} height={height} style={styles.chart}>
            {hasAxes ? <ProfileAxes layout={layout} /> : null}
            <ProfileCurve layout={layout} color={color} sections={sections} />
            {isScrubbed ? (
              <Line
                x1={layout.getX(distanceM)}
                x2={layout.getX(distanceM)}
                y1={layout.getY(altM)}
                y2={layout.plot.bottom}
                stroke={colors.accentText}
                strokeDasharray="3 3"
              />
            ) : null}
            {distanceM === null ? null : (
              <Circle
                cx={layout.getX(distanceM)}
                cy={layout.getY(altM)}
                r={6}
                fill={colors.accent}
                stroke={colors.white}
                strokeWidth={2.5}
              />
            )}
          </Svg>
          {isScrubbed ? (
            <AppText variant="captionStrong" color="page" style={styles.readout}>
              {`${formatKilometers(distanceM)} km · ${formatMeters(altM)}`}
            </AppText>
          ) : null}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  drawing: {overflow: 'hidden', pointerEvents: 'box-only'},
  chart: {position: 'absolute'},
  readout: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: colors.text,
    overflow: 'hidden',
  },
}));
