import {useSelector} from 'react-redux';
import {selectOpenTrack} from '../store/recordingSlice';
import {createStyleHook, InverseTheme} from '../theme';
import {RecordingSummary} from './RecordingSummary';

/** Shows an open track above the tab bar. */
export function RecordingBar() {
  const styles = useStyles();
  const track = useSelector(selectOpenTrack);

  return track ? (
    <InverseTheme>
      <RecordingSummary track={track} style={styles.bar} />
    </InverseTheme>
  ) : null;
}

const useStyles = createStyleHook(({colors, isDark, shadows, spacing}) => ({
  bar: {
    margin: spacing.sm,
    marginTop: 0,
    paddingHorizontal: spacing.xl,
    backgroundColor: isDark ? colors.inset : colors.ink,
    ...shadows.floating,
  },
}));
