import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  cancelDownload,
  removeSavedRun,
  saveRun,
  selectDownload,
  selectIsUpdateAvailable,
  selectSavedRun,
} from '../store/offlineSlice';
import {showToast} from './showToast';

/** Returns a run's offline state, and actions that report their outcome in a toast. */
export function useRunDownload(runId, name) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const savedRun = useSelector(state => selectSavedRun(state, runId));
  const download = useSelector(state => selectDownload(state, runId));
  const isUpdateAvailable = useSelector(state => selectIsUpdateAvailable(state, runId));

  async function save() {
    const outcome = await dispatch(saveRun(runId));
    if (outcome === 'saved') {
      showToast(t('map.offline.saved', {name}), 'success');
    } else if (outcome === 'offline') {
      showToast(t('map.offline.needsConnection'), 'error');
    } else if (outcome === 'failed') {
      showToast(t('map.offline.failed'), 'error');
    }
  }

  return {
    savedRun,
    isRunning: download?.status === 'running',
    hasFailed: download?.status === 'failed',
    percent: download?.percent ?? 0,
    isUpdateAvailable,
    save,
    cancel: () => dispatch(cancelDownload(runId)),
    remove: () =>
      dispatch(removeSavedRun(runId)).catch(() =>
        showToast(t('map.offline.removeFailed'), 'error'),
      ),
  };
}
