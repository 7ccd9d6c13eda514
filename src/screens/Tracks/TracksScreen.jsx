import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {DeleteTrackSheet} from '../../components/DeleteTrackSheet';
import {EmptyState} from '../../components/EmptyState';
import {GpxImportSheet} from '../../components/GpxImportSheet';
import {IconButton} from '../../components/IconButton';
import {ScreenTitle} from '../../components/ScreenTitle';
import {Sheet} from '../../components/Sheet';
import {useStartRecording} from '../../components/useStartRecording';
import {useGpxImport} from '../../hooks/useGpxImport';
import {ROUTES} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {selectOpenTrack} from '../../store/recordingSlice';
import {loadTracks, selectHasTracksLoadFailed, selectTracks} from '../../store/tracksSlice';
import {createStyleHook, useTheme} from '../../theme';
import {AddTrackButtons} from './AddTrackButtons';
import {TrackList} from './TrackList';

export function TracksScreen({navigation}) {
  const {t} = useTranslation();
  const {spacing, touchTargets} = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {documentPicker} = useServices();
  const tabBarHeight = useBottomTabBarHeight();
  const tracks = useSelector(selectTracks);
  const hasLoadFailed = useSelector(selectHasTracksLoadFailed);
  const hasOpenTrack = useSelector(state => selectOpenTrack(state) !== null);
  const gpxImport = useGpxImport();
  const {startRecording, permissionSheet} = useStartRecording();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const [trackToDelete, setTrackToDelete] = useState(null);

  const buttonBottom = tabBarHeight + spacing.lg;
  const bottomInset = buttonBottom + touchTargets.glove;
  const messageStyle = [styles.message, {paddingBottom: bottomInset}];

  const openTrack = useCallback(
    track => navigation.navigate(ROUTES.trackDetail, {trackId: track.id}),
    [navigation],
  );

  async function handleRecord() {
    setIsAddSheetVisible(false);
    if (await startRecording({})) {
      navigation.navigate(ROUTES.recording);
    }
  }

  function handleImport() {
    setIsAddSheetVisible(false);
    gpxImport.importFile(documentPicker.pickFile());
  }

  function renderContent() {
    if (hasLoadFailed) {
      return (
        <ScrollView contentContainerStyle={messageStyle}>
          <EmptyState
            icon={TriangleAlert}
            title={t('tracks.loadFailed')}
            message={t('common.failure.message')}
            actionLabel={t('common.retry')}
            onAction={() => dispatch(loadTracks())}
          />
        </ScrollView>
      );
    }
    if (tracks.length === 0) {
      return (
        <ScrollView contentContainerStyle={messageStyle}>
          <EmptyState
            icon={Route}
            title={t('tracks.empty')}
            actionLabel={hasOpenTrack ? null : t('tracks.emptyAction')}
            onAction={handleRecord}
          />
        </ScrollView>
      );
    }
    return (
      <TrackList
        tracks={tracks}
        bottomInset={bottomInset}
        onOpen={openTrack}
        onDelete={setTrackToDelete}
      />
    );
  }

  return (
    <View style={styles.page}>
      <ScreenTitle title={t('tracks.title')} />
      {renderContent()}
      <IconButton
        icon={Plus}
        label={t('tracks.add.title')}
        variant="primary"
        size="glove"
        style={[styles.addButton, {bottom: buttonBottom}]}
        onPress={() => setIsAddSheetVisible(true)}
      />
      <Sheet
        isVisible={isAddSheetVisible}
        title={t('tracks.add.title')}
        footer={
          <AddTrackButtons
            hasOpenTrack={hasOpenTrack}
            onRecord={handleRecord}
            onImport={handleImport}
          />
        }
        onClose={() => setIsAddSheetVisible(false)}
      >
        <AppText color="textSecondary">{t('tracks.add.message')}</AppText>
      </Sheet>
      {trackToDelete ? (
        <DeleteTrackSheet
          track={trackToDelete}
          onConfirm={() => setTrackToDelete(null)}
          onClose={() => setTrackToDelete(null)}
        />
      ) : null}
      <GpxImportSheet gpxImport={gpxImport} />
      {permissionSheet}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  message: {flexGrow: 1},
  addButton: {position: 'absolute', right: spacing.page},
}));
