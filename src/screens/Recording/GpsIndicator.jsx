import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useMapChipStyles} from '../../components/useMapChipStyles';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook, InverseTheme, useTheme} from '../../theme';

const BAR_HEIGHTS = [6, 10, 14];
const QUALITY_STYLES = {
  none: {barCount: 0, color: 'textSecondary'},
  poor: {barCount: 1, color: 'danger'},
  fair: {barCount: 2, color: 'warning'},
  good: {barCount: 3, color: 'success'},
};

/** A pill with signal bars and the accuracy of the latest fix. */
export function GpsIndicator({signal: {fix, quality, isGranted}}) {
  const {t} = useTranslation();
  const styles = useMapChipStyles();
  const {formatMeters} = useFormatters();
  const text =
    quality === 'none'
      ? t(isGranted ? 'recording.gps.searching' : 'recording.gps.off')
      : t('recording.gps.accuracy', {accuracy: formatMeters(fix.accuracyM)});

  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`recording.gps.quality.${quality}`)}, ${text}`}
      style={styles.chip}
    >
      <InverseTheme>
        <SignalBars {...QUALITY_STYLES[quality]} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
      </InverseTheme>
    </View>
  );
}

function SignalBars({barCount, color}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            {height, backgroundColor: colors[index < barCount ? color : 'shade']},
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 2},
}));
