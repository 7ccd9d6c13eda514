import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Line, Text as SvgText} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {AreaCurve} from '../../components/instruments/AreaCurve';
import {computeTickStep, listTicks} from '../../domain/geo/profile';
import {computeSpanMs} from '../../domain/instruments/timeSeries';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook, useTheme} from '../../theme';

const HEIGHT = 150;
const MARGINS = {left: 42, right: 8, top: 8, bottom: 8};

// GPS noise is drawn as the ripple that it is, not stretched to the chart's height.
const MIN_ALTITUDE_SPAN_M = 30;

function computeChartLayout(history, width) {
  const altitudesM = history.map(point => point.value);
  const minAltM = Math.min(...altitudesM);
  const maxAltM = Math.max(...altitudesM);
  const spanM = Math.max(MIN_ALTITUDE_SPAN_M, maxAltM - minAltM);
  const floorM = (minAltM + maxAltM - spanM) / 2;
  const spanMin = Math.max(1, Math.ceil(computeSpanMs(history) / 60_000));
  const endMs = history[history.length - 1].timestampMs;

  const right = width - MARGINS.right;
  const bottom = HEIGHT - MARGINS.bottom;
  const getX = timestampMs =>
    right - ((endMs - timestampMs) / (spanMin * 60_000)) * (right - MARGINS.left);
  const getY = altM => bottom - ((altM - floorM) / spanM) * (bottom - MARGINS.top);

  return {
    minAltM,
    maxAltM,
    spanMin,
    right,
    points: history.map(point => ({x: getX(point.timestampMs), y: getY(point.value)})),
    ticks: listTicks(floorM, floorM + spanM, computeTickStep(spanM, 4)).map(altM => ({
      altM,
      y: getY(altM),
    })),
  };
}

/** Draws a time series of altitudes with at least one point. Its time axis grows by the minute. */
export function AltitudeChart({history}) {
  const {t} = useTranslation();
  const {colors, fonts} = useTheme();
  const styles = useStyles();
  const {formatMeters, formatNumber} = useFormatters();
  const [width, setWidth] = useState(useWindowDimensions().width);

  const {minAltM, maxAltM, spanMin, right, points, ticks} = computeChartLayout(history, width);
  const lastPoint = points[points.length - 1];
  const changeM = Math.round(history[history.length - 1].value - history[0].value);
  const changeSign = {1: '+', 0: '±', '-1': '−'}[Math.sign(changeM)];
  const range = {min: formatMeters(minAltM), max: formatMeters(maxAltM)};

  return (
    <Card
      title={t('tools.altimeter.chart.title')}
      detail={`${changeSign}${formatMeters(Math.abs(changeM))}`}
    >
      <View
        accessible
        role="img"
        aria-label={t('tools.altimeter.chart.description', range)}
        style={styles.chart}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg width={width} height={HEIGHT} style={styles.drawing}>
          {ticks.map(({altM, y}) => (
            <G key={altM}>
              <Line x1={MARGINS.left} x2={right} y1={y} y2={y} stroke={colors.inset} />
              <SvgText
                y={y + 4}
                fill={colors.textSecondary}
                fontFamily={fonts.regular}
                fontSize={11}
              >
                {formatNumber(altM)}
              </SvgText>
            </G>
          ))}
          <AreaCurve points={points} bottom={HEIGHT} />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={5} fill={colors.white} />
        </Svg>
      </View>
      <View style={styles.timeAxis}>
        <AppText variant="caption" color="textSecondary">
          {t('tools.altimeter.chart.start', {minutes: spanMin})}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('tools.altimeter.chart.end')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  chart: {height: HEIGHT, overflow: 'hidden'},
  drawing: {position: 'absolute'},
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: MARGINS.left,
    marginTop: -spacing.sm,
  },
}));
