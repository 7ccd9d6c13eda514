import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FigureRow} from '../../components/FigureRow';
import {HeroCard} from '../../components/HeroCard';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook} from '../../theme';

const MAX_DISTANCE_WITH_DECIMAL_M = 99_950;

export function WinterTotals({totals, isFirst}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatKilometers, formatNumber} = useFormatters();
  const {year, trackCount, rideCount, rideDistanceM, rideDropM} = totals;
  const digitCount = rideDistanceM < MAX_DISTANCE_WITH_DECIMAL_M ? 1 : 0;

  return (
    <HeroCard style={[styles.card, !isFirst && styles.laterCard]}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t('tracks.winter.title', {start: year, end: String(year + 1).slice(2)})}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('tracks.trackCount', {count: trackCount})}
        </AppText>
      </View>
      <FigureRow
        figures={[
          {label: t('tracks.descents.title'), value: formatNumber(rideCount)},
          {
            label: t('tracks.winter.sledded'),
            unit: 'km',
            value: formatKilometers(rideDistanceM, digitCount),
          },
          {label: t('tracks.figures.drop'), unit: 'm', value: formatNumber(rideDropM)},
        ]}
      />
    </HeroCard>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  card: {marginBottom: spacing.md},
  laterCard: {marginTop: spacing.lg},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
