import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {pauseRecording} from '../store/recordingSlice';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {useStartRecording} from './useStartRecording';

/** Pauses or resumes the open track. */
export function PauseButton({isRecording, hasLabel = false, variant = 'primary', style}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const {resumeRecording, permissionSheet} = useStartRecording();
  const Control = hasLabel ? Button : IconButton;

  function handlePress() {
    haptics.trigger('impact');
    return isRecording ? dispatch(pauseRecording()) : resumeRecording();
  }

  return (
    <>
      <Control
        icon={isRecording ? Pause : Play}
        label={t(isRecording ? 'recording.pause' : 'recording.resume')}
        variant={variant}
        size="glove"
        style={style}
        onPress={handlePress}
      />
      {permissionSheet}
    </>
  );
}
