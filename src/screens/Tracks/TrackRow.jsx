import Camera from 'lucide-react-native/icons/camera';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {AppText} from '../../components/AppText';
import {SledMark} from '../../components/SledMark';
import {useRowStyles} from '../../components/useRowStyles';
import {getTrackDateMs} from '../../domain/tracks/trackList';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../../theme';
import {SwipeToDelete} from './SwipeToDelete';
import {TrackShape} from './TrackShape';

/** A track's summary. `onPress` and `onDelete` receive the track. */
export const TrackRow = memo(function TrackRowContent({track, onPress, onDelete}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const isNarrow = useIsNarrowWindow();
  const {formatDate, formatDuration, formatKilometers} = useFormatters();
  const {name, source, durationS, rideCount, photoCount} = track;

  const origin = [formatDate(getTrackDateMs(track)), t(`tracks.source.${source}`)];
  const distance = t('tracks.kilometers', {distance: formatKilometers(track.distanceM)});
  const duration =
    durationS === null ? t('tracks.durationUnknown') : formatDuration(durationS / 60);
  const labelParts = [
    name,
    ...origin,
    distance,
    duration,
    rideCount > 0 && t('tracks.descentCount', {count: rideCount}),
    photoCount > 0 && t('tracks.photoCount', {count: photoCount}),
  ];

  return (
    <SwipeToDelete itemId={track.id} onDelete={() => onDelete(track)}>
      {/* React Native's own Pressable would also fire at the end of a swipe. */}
      <Pressable
        testID="track-row"
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'delete' && onDelete(track)
        }
        style={({pressed}) => [rowStyles.row, pressed && styles.pressed]}
        onPress={() => onPress(track)}
      >
        <TrackShape shape={track.shape} size={isNarrow ? 68 : 84} isPoint={track.distanceM === 0} />
        <View style={rowStyles.texts}>
          <AppText variant={isNarrow ? 'bodyStrong' : 'rowTitle'} numberOfLines={4}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {origin.join(isNarrow ? '\n' : ' · ')}
          </AppText>
          <View style={rowStyles.figures}>
            <AppText variant="bodyStrong">{distance}</AppText>
            <AppText
              variant={durationS === null ? 'caption' : 'bodyStrong'}
              color={durationS === null ? 'textSecondary' : 'text'}
              style={rowStyles.duration}
            >
              {duration}
            </AppText>
            <View style={styles.counts}>
              <Count icon={SledMark} count={rideCount} />
              <Count icon={Camera} count={photoCount} />
            </View>
          </View>
        </View>
      </Pressable>
    </SwipeToDelete>
  );
});

function Count({icon: Icon, count}) {
  const {colors} = useTheme();
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.count}>
      <Icon size={16} color={colors.textSecondary} />
      <AppText variant="captionStrong" color="textSecondary">
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  pressed: {backgroundColor: colors.inset},
  counts: {flexDirection: 'row', gap: spacing.md},
  count: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
}));
