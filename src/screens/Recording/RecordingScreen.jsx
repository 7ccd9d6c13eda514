import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {RecordingBanner} from '../../components/RecordingBanner';
import {useLiveTrackPoints} from '../../hooks/useLiveTrackPoints';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import {useTrackPhotos} from '../../hooks/useTrackPhotos';
import {selectOpenTrack} from '../../store/recordingSlice';
import {createStyleHook, useTheme} from '../../theme';
import {GpsIndicator} from './GpsIndicator';
import {RecordingMap} from './RecordingMap';
import {RecordingPanel} from './RecordingPanel';
import {StopSheets} from './StopSheets';
import {useGpsSignal} from './useGpsSignal';
import {useStopFlow} from './useStopFlow';

const ESTIMATED_TOP_HEIGHT = 84;
const ESTIMATED_PANEL_HEIGHT = 300;

export function RecordingScreen({navigation}) {
  const openTrack = useSelector(selectOpenTrack);
  const points = useLiveTrackPoints();
  // The track stays on screen after Stop has closed it, behind the name prompt.
  const [shown, setShown] = useState({track: openTrack, points});
  if (openTrack !== null && openTrack !== shown.track) {
    setShown({track: openTrack, points});
  }
  if (shown.track === null) {
    return null;
  }
  const track = openTrack ?? {...shown.track, state: 'finished'};
  return <RecordingView track={track} points={shown.points} onMinimize={navigation.goBack} />;
}

function RecordingView({track, points, onMinimize}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {spacing} = useTheme();
  const safeArea = useSafeAreaInsets();
  const photos = useTrackPhotos(track.id);
  const signal = useGpsSignal();
  const stopFlow = useStopFlow(track);
  const [topHeight, handleTopLayout] = useMeasuredHeight(ESTIMATED_TOP_HEIGHT);
  const [bottomHeight, handleBottomLayout] = useMeasuredHeight(ESTIMATED_PANEL_HEIGHT);

  return (
    <View style={styles.screen}>
      <RecordingMap
        track={track}
        points={points}
        photos={photos}
        signal={signal}
        insets={{top: safeArea.top + topHeight, bottom: bottomHeight}}
      />
      <View style={[styles.top, {marginTop: safeArea.top}]} onLayout={handleTopLayout}>
        <View style={styles.topRow}>
          <IconButton
            icon={ChevronDown}
            label={t('recording.minimize')}
            size="glove"
            onPress={() => onMinimize()}
          />
          <GpsIndicator signal={signal} />
        </View>
        <RecordingBanner signal={signal} />
      </View>
      <View
        style={[styles.bottom, {paddingBottom: Math.max(safeArea.bottom, spacing.sm)}]}
        onLayout={handleBottomLayout}
      >
        <RecordingPanel
          track={track}
          altM={signal.quality === 'none' ? null : signal.fix.altM}
          photoCount={photos?.length ?? 0}
          onStop={stopFlow.stop}
        />
      </View>
      <StopSheets track={track} hasPhotos={photos?.length > 0} stopFlow={stopFlow} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  screen: {flex: 1, justifyContent: 'space-between', backgroundColor: colors.page},
  top: {padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm, pointerEvents: 'box-none'},
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottom: {padding: spacing.sm, paddingTop: 0, pointerEvents: 'box-none'},
}));
