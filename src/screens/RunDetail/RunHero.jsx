import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DifficultyBadge} from '../../components/DifficultyBadge';
import {FigureRow} from '../../components/FigureRow';
import {HeroCard} from '../../components/HeroCard';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook} from '../../theme';
import {PictureCarousel} from './PictureCarousel';

export function RunHero({run}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const {formatNumber, formatHours} = useFormatters();

  const figures = [
    {label: t('runs.length'), unit: 'km', value: formatNumber(run.lengthKm, 1)},
    {label: t('runs.duration'), unit: 'h', value: formatHours(run.durationMin)},
    {label: t('runs.descent'), unit: 'm', value: formatNumber(run.descentM)},
  ];

  return (
    <HeroCard media={<PictureCarousel key={run.id} run={run} />}>
      <View>
        <View style={styles.placeLine}>
          <AppText variant="captionStrong" color="textSecondary" style={styles.place}>
            {[...new Set([run.place, run.region])].join(' · ')}
          </AppText>
          <DifficultyBadge difficulty={run.difficulty} isOnHero />
        </View>
        <AppText role="heading" variant={isNarrow ? 'rowTitle' : 'heading'}>
          {run.name}
        </AppText>
      </View>
      <FigureRow figures={figures} />
    </HeroCard>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  placeLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2},
  place: {flex: 1},
}));
