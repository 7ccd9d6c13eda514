import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {BackButton} from '../../components/BackButton';
import {FailurePage} from '../../components/FailurePage';
import {TrackMap} from '../../components/TrackMap';
import {useTrackAnalysis} from '../../hooks/useTrackAnalysis';
import {useTrackPhotos} from '../../hooks/useTrackPhotos';
import {selectTrack} from '../../store/tracksSlice';
import {createStyleHook, useTheme} from '../../theme';

/** A track on a full-screen map. With `descentIndex`, it singles out that descent. */
export function TrackMapScreen({route}) {
  const {trackId, descentIndex} = route.params;
  const {t} = useTranslation();
  const {spacing, touchTargets} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const track = useSelector(state => selectTrack(state, trackId));
  const {analysis, hasFailed, retry} = useTrackAnalysis(trackId);
  const photos = useTrackPhotos(trackId);

  const headerTop = insets.top + spacing.md;
  const title =
    descentIndex === undefined
      ? track?.name
      : t('tracks.descents.numbered', {number: descentIndex + 1});

  return (
    <View style={styles.page}>
      {hasFailed ? (
        <FailurePage
          title={t('tracks.map.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={retry}
        />
      ) : null}
      {track && analysis ? (
        <TrackMap
          track={track}
          analysis={analysis}
          photos={photos}
          descent={analysis.descents[descentIndex]}
          insets={{top: headerTop + touchTargets.small, bottom: insets.bottom}}
        />
      ) : null}
      <View style={[styles.header, {top: headerTop}]}>
        <BackButton />
        <View style={styles.title}>
          <AppText role="heading" variant="bodyStrong" color="white" numberOfLines={1}>
            {title}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, isDark, radii, shadows, spacing, touchTargets}) => ({
  page: {flex: 1, backgroundColor: colors.inset},
  header: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    minHeight: touchTargets.small,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: isDark ? colors.border : colors.ink,
    backgroundColor: colors.ink,
    ...shadows.floating,
  },
}));
