import {useNavigation} from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useElapsedTime} from '../hooks/useElapsedTime';
import {useFormatters} from '../hooks/useFormatters';
import {ROUTES} from '../navigation/routes';
import {selectRecording} from '../store/recordingSlice';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';
import {RecordingDot} from './RecordingDot';
import {Touchable} from './Touchable';

/** The open track's state, time and distance, as a button that opens the Recording screen. */
export function RecordingSummary({track, isCompact = false, style}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatKilometers} = useFormatters();
  const elapsedTime = useElapsedTime(track);
  const isStorageFailing = useSelector(state => selectRecording(state).isStorageFailing);
  const status = t(isStorageFailing ? 'recording.storageFull' : `recording.state.${track.state}`);
  const distance = formatKilometers(track.distanceM);
  const figures = t('recording.timeAndDistance', {elapsedTime, distance});

  return (
    <Touchable
      aria-label={`${t('recording.open')}: ${status}, ${figures}`}
      style={[styles.summary, style]}
      onPress={() => navigation.navigate(ROUTES.recording)}
    >
      <RecordingDot isRecording={track.state === 'recording'} />
      <View style={styles.texts}>
        <AppText
          variant="caption"
          color={isStorageFailing ? 'danger' : 'textSecondary'}
          numberOfLines={1}
        >
          {status}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.figures}>
          {isCompact ? elapsedTime : figures}
        </AppText>
      </View>
      {isCompact ? null : <ChevronUp size={20} color={colors.textSecondary} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({radii, spacing, touchTargets}) => ({
  summary: {
    minHeight: touchTargets.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  texts: {flex: 1},
  figures: {fontVariant: ['tabular-nums']},
}));
