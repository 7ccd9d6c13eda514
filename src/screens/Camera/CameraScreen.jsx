import CameraOff from 'lucide-react-native/icons/camera-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {DarkPage} from '../../components/DarkPage';
import {EmptyState} from '../../components/EmptyState';
import {usePermission} from '../../hooks/usePermission';
import {selectOpenTrack} from '../../store/recordingSlice';
import {Viewfinder} from './Viewfinder';

export function CameraScreen({navigation}) {
  const {t} = useTranslation();
  const trackId = useSelector(state => selectOpenTrack(state)?.id);
  const {isGranted, request, openSettings} = usePermission('camera');
  const [hasAsked, setHasAsked] = useState(isGranted);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const closeCamera = () => navigation.goBack();

  useEffect(() => {
    if (!hasAsked) {
      request().finally(() => setHasAsked(true));
    }
  }, [hasAsked, request]);

  if (isGranted && !isUnavailable) {
    return (
      <DarkPage>
        <Viewfinder
          trackId={trackId}
          onUnavailable={() => setIsUnavailable(true)}
          onDone={closeCamera}
        />
      </DarkPage>
    );
  }
  const problem = isGranted ? 'unavailable' : 'denied';
  return (
    <DarkPage>
      {hasAsked ? (
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon={CameraOff}
            title={t(`recording.camera.${problem}Title`)}
            message={t(`recording.camera.${problem}Message`)}
          >
            <Button
              label={t(isGranted ? 'common.retry' : 'common.openSettings')}
              size="glove"
              style={[styles.button, styles.firstButton]}
              onPress={isGranted ? () => setIsUnavailable(false) : openSettings}
            />
            <Button
              label={t('common.back')}
              variant="secondary"
              size="glove"
              style={styles.button}
              onPress={closeCamera}
            />
          </EmptyState>
        </ScrollView>
      ) : null}
    </DarkPage>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  button: {alignSelf: 'stretch'},
  firstButton: {marginTop: 16},
});
