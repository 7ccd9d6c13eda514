import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {computeSunlight} from '../../domain/runs/sunlight';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook, useTheme} from '../../theme';

const BAR_HEIGHT = 14;
const MAX_LISTED_PERIOD_COUNT = 2;

/** Shows when today's sun clears the mountains around the run. */
export function SunlightCard({horizons, nowMs}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatTime} = useFormatters();
  const sunlight = useMemo(() => computeSunlight(nowMs, horizons), [horizons, nowMs]);

  if (!sunlight) {
    return null;
  }

  const {slots, periods} = sunlight;
  const firstMs = slots[0].startMs;
  const lastMs = slots[slots.length - 1].endMs;
  const nowRatio = (nowMs - firstMs) / (lastMs - firstMs);
  const formatPeriod = ({startMs, endMs}) => `${formatTime(startMs)}–${formatTime(endMs)}`;

  function describePeriods() {
    if (periods.length === 0) {
      return t('runs.sunlight.none');
    }
    if (periods.length <= MAX_LISTED_PERIOD_COUNT) {
      return periods.map(formatPeriod).join(', ');
    }
    const span = {startMs: periods[0].startMs, endMs: periods[periods.length - 1].endMs};
    return t('runs.sunlight.intermittent', {period: formatPeriod(span)});
  }

  return (
    <Card title={t('runs.sunlight.title')} detail={describePeriods()}>
      <View aria-hidden style={styles.chart}>
        <View style={styles.bar}>
          <Svg width="100%" height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id="sunlight" x1="0" y1="0" x2="1" y2="0">
                {slots.map(({startMs, sunlitRatio}, index) => (
                  <Stop
                    key={startMs}
                    offset={(index + 0.5) / slots.length}
                    stopColor={colors.sun}
                    stopOpacity={Math.sqrt(sunlitRatio)}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height={BAR_HEIGHT} fill="url(#sunlight)" />
          </Svg>
        </View>
        {nowRatio > 0 && nowRatio < 1 ? (
          <View style={[styles.nowMarker, {left: `${nowRatio * 100}%`}]} />
        ) : null}
        <View style={styles.labels}>
          {[firstMs, (firstMs + lastMs) / 2, lastMs].map(timeMs => (
            <AppText key={timeMs} variant="caption" color="textSecondary">
              {formatTime(timeMs)}
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('runs.sunlight.method')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  chart: {gap: spacing.sm},
  bar: {
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.shade,
    overflow: 'hidden',
  },
  nowMarker: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: BAR_HEIGHT + 8,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
}));
