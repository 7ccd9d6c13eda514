import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {getSlopeBandColor} from '../../components/instruments/slopeBandColors';
import {SlopeGauge} from '../../components/instruments/SlopeGauge';
import {computeGradientPercent, findSlopeBand} from '../../domain/instruments/slope';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook, useTheme} from '../../theme';

const MAX_GAUGE_WIDTH_RATIO = 0.84;
const MAX_GAUGE_HEIGHT_RATIO = 0.38;
const FIGURE_FONT_RATIO = 0.33;

/** The gauge, the angle and its band. `slopeDeg` is null before the first reading. */
export function SlopeReadout({slopeDeg, isHeld}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const {width, height} = useWindowDimensions();

  const gaugeWidth = Math.min(width * MAX_GAUGE_WIDTH_RATIO, height * MAX_GAUGE_HEIGHT_RATIO);
  const fontSize = gaugeWidth * FIGURE_FONT_RATIO;
  const band = slopeDeg === null ? null : findSlopeBand(slopeDeg);
  const color = band ? getSlopeBandColor(colors, band) : colors.textSecondary;

  function describeSlope() {
    const bandLabel = t(`tools.slopeMeter.bands.${band}`);
    const gradientPercent = computeGradientPercent(slopeDeg);
    return gradientPercent === null
      ? bandLabel
      : t('tools.slopeMeter.summary', {band: bandLabel, percent: formatNumber(gradientPercent)});
  }

  return (
    <View style={styles.stage}>
      <View style={band ? null : styles.waiting}>
        <SlopeGauge width={gaugeWidth} slopeDeg={slopeDeg ?? 0} activeBand={band} />
      </View>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{color, fontSize, lineHeight: fontSize * 1.2, letterSpacing: -fontSize / 25}}
      >
        {band ? `${slopeDeg}°` : formatNumber(null)}
      </AppText>
      <AppText variant="rowTitle" style={styles.text}>
        {band ? describeSlope() : t('tools.slopeMeter.waiting')}
      </AppText>
      <AppText
        variant="caption"
        color={isHeld ? 'accentText' : 'textSecondary'}
        style={styles.text}
      >
        {t(isHeld ? 'tools.slopeMeter.held' : 'tools.slopeMeter.instruction')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  stage: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
  waiting: {opacity: 0.25},
  text: {textAlign: 'center'},
}));
