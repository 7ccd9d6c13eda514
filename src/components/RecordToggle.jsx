import CircleDot from 'lucide-react-native/icons/circle-dot';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {selectOpenTrack} from '../store/recordingSlice';
import {createStyleHook} from '../theme';
import {Button} from './Button';
import {PauseButton} from './PauseButton';
import {RecordingSummary} from './RecordingSummary';
import {useStartRecording} from './useStartRecording';

/** Starts a track that is linked to `runId`. While a track is open, it shows and pauses that one. */
export function RecordToggle({runId}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const track = useSelector(selectOpenTrack);
  const {startRecording, permissionSheet} = useStartRecording();

  if (track) {
    return (
      <View style={styles.row}>
        <RecordingSummary track={track} isCompact={isNarrow} style={styles.summary} />
        <PauseButton isRecording={track.state === 'recording'} />
      </View>
    );
  }
  return (
    <>
      <Button
        icon={CircleDot}
        label={t('recording.record')}
        size="glove"
        onPress={() => startRecording({runId})}
      />
      {permissionSheet}
    </>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {flex: 1, gap: spacing.sm, backgroundColor: colors.inset},
}));
