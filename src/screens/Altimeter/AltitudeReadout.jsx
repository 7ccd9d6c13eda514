import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook} from '../../theme';

const FIGURE_FONT_RATIO = 0.23;

export function AltitudeReadout({fix}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMeters, formatNumber} = useFormatters();
  const fontSize = useWindowDimensions().width * FIGURE_FONT_RATIO;
  const caption = t('tools.altimeter.caption');

  return (
    <View style={styles.stage}>
      <View accessible role="group" aria-label={`${caption}: ${formatNumber(fix.altM)}`}>
        <AppText color="textSecondary" style={styles.text}>
          {caption}
        </AppText>
        <AppText
          variant="display"
          allowFontScaling={false}
          style={[
            styles.text,
            {fontSize, lineHeight: fontSize * 1.2, letterSpacing: -fontSize / 50},
          ]}
        >
          {formatNumber(fix.altM)}
        </AppText>
      </View>
      <AppText variant="captionStrong" style={styles.accuracy}>
        {fix.altAccuracyM === null
          ? t('tools.altimeter.accuracyUnknown')
          : t('tools.altimeter.accuracy', {accuracy: formatMeters(fix.altAccuracyM)})}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  stage: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xs},
  text: {textAlign: 'center'},
  accuracy: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: spacing.lg,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
