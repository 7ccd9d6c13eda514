import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Heart from 'lucide-react-native/icons/heart';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {computeDistanceM} from '../domain/geo/distance';
import {useFormatters} from '../hooks/useFormatters';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {selectUserLists} from '../store/runListSlice';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';
import {DifficultyBadge} from './DifficultyBadge';
import {RunPicture} from './RunPicture';
import {Touchable} from './Touchable';
import {useRowStyles} from './useRowStyles';

/** A run summary. With a `position` it shows the distance. `onPress` receives the run's id. */
export const RunRow = memo(function RunRowContent({run, position, onPress, style}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const isNarrow = useIsNarrowWindow();
  const {formatNumber, formatDuration} = useFormatters();
  const isFavorite = useSelector(state => selectUserLists(state).favoriteRunIds.has(run.id));
  const isSaved = useSelector(state => selectUserLists(state).savedRunIds.has(run.id));

  const distanceKm = position ? computeDistanceM(position, run.start) / 1000 : null;
  const distanceLabel = position
    ? t('runs.distanceAway', {distance: formatNumber(distanceKm, distanceKm < 9.95 ? 1 : 0)})
    : null;
  const lengthLabel = t('runs.kilometers', {distance: formatNumber(run.lengthKm, 1)});
  const durationLabel = run.durationMin === null ? null : formatDuration(run.durationMin);
  const labelParts = [
    run.name,
    run.place,
    distanceLabel,
    lengthLabel,
    durationLabel ?? t('runs.durationUnknown'),
    t(`common.difficulty.${run.difficulty}`),
    isFavorite && t('runs.favorite'),
    isSaved && t('runs.savedOffline'),
  ];

  return (
    <Touchable
      testID="run-row"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[rowStyles.row, style]}
      onPress={() => onPress(run.id)}
    >
      <RunPicture
        imageUrl={run.thumbnailUrl}
        style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
      />
      <View style={rowStyles.texts}>
        <View style={styles.titleLine}>
          <AppText variant={isNarrow ? 'bodyStrong' : 'rowTitle'} style={styles.name}>
            {run.name}
          </AppText>
          {isSaved ? <CircleArrowDown size={16} color={colors.success} /> : null}
          {isFavorite ? <Heart size={16} color={colors.runLine} fill={colors.runLine} /> : null}
        </View>
        <AppText variant="caption" color="textSecondary">
          {[run.place, distanceLabel].filter(Boolean).join(' · ')}
        </AppText>
        <View style={rowStyles.figures}>
          <AppText variant="bodyStrong">{lengthLabel}</AppText>
          <AppText
            variant={durationLabel ? 'bodyStrong' : 'caption'}
            color={durationLabel ? 'text' : 'textSecondary'}
            style={rowStyles.duration}
          >
            {durationLabel ?? t('runs.noDuration')}
          </AppText>
          <DifficultyBadge difficulty={run.difficulty} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(({radii, spacing}) => ({
  thumbnail: {width: 100, height: 100, borderRadius: radii.thumbnail},
  narrowThumbnail: {width: 76, height: 92},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  name: {flex: 1, minWidth: 0},
}));
