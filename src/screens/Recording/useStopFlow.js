import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/showToast';
import {ROUTES} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {
  discardRecording,
  reopenRecording,
  resumeRecording,
  stopRecording,
} from '../../store/recordingSlice';
import {renameTrack} from '../../store/tracksSlice';

/**
 * The steps after Stop. `outcome` is null, or has the `suggestedName` under which the track is
 * already stored; that name is null for a track that is too short to keep.
 */
export function useStopFlow(track) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const [outcome, setOutcome] = useState(null);
  const isBusy = useRef(false);

  /** Ignores a second tap while `step` runs, and reports its failure. */
  const guardStep = step => async () => {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    try {
      await step();
    } catch {
      showToast(t('common.saveFailed'), 'error');
    } finally {
      isBusy.current = false;
    }
  };

  async function stop() {
    haptics.trigger('warning');
    const suggestedName = await dispatch(stopRecording());
    setOutcome({suggestedName, wasRecording: track.state === 'recording'});
  }

  async function undoStop() {
    await dispatch(reopenRecording(track.id));
    if (outcome.wasRecording) {
      await dispatch(resumeRecording());
    }
    setOutcome(null);
  }

  async function discard() {
    await dispatch(discardRecording());
    setOutcome(null);
    navigation.goBack();
  }

  async function saveName(name) {
    if (isBusy.current) {
      return;
    }
    if (name !== outcome.suggestedName) {
      await dispatch(renameTrack(track.id, name));
    }
    haptics.trigger('success');
    setOutcome(null);
    navigation.replace(ROUTES.trackDetail, {trackId: track.id});
  }

  return {
    outcome,
    stop: guardStep(stop),
    undoStop: guardStep(undoStop),
    discard: guardStep(discard),
    saveName,
  };
}
