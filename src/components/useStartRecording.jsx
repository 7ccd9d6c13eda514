import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useStore} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {requestPermission, selectPermissionStatus} from '../store/permissionsSlice';
import {
  backgroundExplained,
  resumeRecording,
  selectOpenTrack,
  selectRecording,
  startRecording,
} from '../store/recordingSlice';
import {BackgroundLocationSheet} from './BackgroundLocationSheet';
import {LocationPermissionSheet} from './LocationPermissionSheet';
import {showToast} from './showToast';

/**
 * Starts and resumes recordings, after the permission prompts that they need. The caller renders
 * `permissionSheet`. `startRecording({runId})` resolves with whether a track is now open.
 */
export function useStartRecording() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const {haptics, permissions} = useServices();
  // `resolve` continues the flow that opened the sheet.
  const [prompt, setPrompt] = useState(null);

  const getStatus = name => selectPermissionStatus(store.getState(), name);
  const showPrompt = name => new Promise(resolve => setPrompt({name, resolve}));

  function closePrompt(answer) {
    setPrompt(null);
    prompt.resolve(answer);
  }

  async function obtainLocation() {
    if (getStatus('location') !== 'granted') {
      await dispatch(requestPermission('location'));
    }
    if (getStatus('location') !== 'granted') {
      await showPrompt('location');
    }
    return getStatus('location') === 'granted';
  }

  /** Resolves with false if the user closes the explanation without choosing. */
  async function offerBackgroundLocation() {
    const {hasExplainedBackground} = selectRecording(store.getState());
    if (getStatus('backgroundLocation') === 'denied' && !hasExplainedBackground) {
      const answer = await showPrompt('backgroundLocation');
      if (answer === 'closed') {
        return false;
      }
      dispatch(backgroundExplained());
      if (answer === 'accepted') {
        await dispatch(requestPermission('backgroundLocation'));
      }
    }
    if (getStatus('backgroundLocation') === 'granted') {
      // Without it, Android hides the recording's notification but still records.
      await permissions.request('notifications');
    }
    return true;
  }

  async function start(options) {
    if (selectOpenTrack(store.getState())) {
      return true;
    }
    if (!(await obtainLocation()) || !(await offerBackgroundLocation())) {
      return false;
    }
    try {
      await dispatch(startRecording(options));
    } catch {
      showToast(t('common.saveFailed'), 'error');
      return false;
    }
    haptics.trigger('success');
    return true;
  }

  async function resume() {
    if (await obtainLocation()) {
      await dispatch(resumeRecording());
    }
  }

  const permissionSheet = (
    <>
      <LocationPermissionSheet
        isVisible={prompt?.name === 'location'}
        onClose={() => closePrompt('closed')}
      />
      <BackgroundLocationSheet
        isVisible={prompt?.name === 'backgroundLocation'}
        onAnswer={closePrompt}
      />
    </>
  );

  return {startRecording: start, resumeRecording: resume, permissionSheet};
}
