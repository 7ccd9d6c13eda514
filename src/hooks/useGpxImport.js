import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';
import {scaleProgress} from '../domain/progress';
import {getFailureReason} from '../domain/RefusedFileError';
import {ROUTES} from '../navigation/routes';
import {readGpxFile, saveImportedTrack} from '../store/transferThunks';
import {useCancellableTask} from './useCancellableTask';

const READING_PROGRESS_SHARE = 0.85;

/** Imports GPX files and opens the new track. `GpxImportSheet` shows the returned state. */
export function useGpxImport() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {progress, runTask, cancelTask} = useCancellableTask();
  const [fileName, setFileName] = useState(null);
  const [failureReason, setFailureReason] = useState(null);
  const [duplicate, setDuplicate] = useState(null);

  const dismiss = useCallback(() => {
    cancelTask();
    setFailureReason(null);
    setDuplicate(null);
  }, [cancelTask]);

  const reportFailure = useCallback(error => setFailureReason(getFailureReason(error)), []);

  const saveContent = useCallback(
    async (content, reportProgress) => {
      const trackId = await dispatch(saveImportedTrack(content, reportProgress));
      const {skippedPointCount} = content;
      navigation.navigate(ROUTES.trackDetail, {trackId, skippedPointCount});
    },
    [dispatch, navigation],
  );

  /** `filePromise` resolves with an `ExternalFile`, or with null if the user picked none. */
  const importFile = useCallback(
    async filePromise => {
      dismiss();
      setFileName(null);
      const file = await filePromise.catch(reportFailure);
      if (!file) {
        return;
      }
      setFileName(file.name);
      await runTask(async reportProgress => {
        const reportReading = scaleProgress(reportProgress, 0, READING_PROGRESS_SHARE);
        const result = await dispatch(readGpxFile(file, reportReading));
        if (result.existingTrack) {
          setDuplicate(result);
          return;
        }
        await saveContent(result.content, scaleProgress(reportProgress, READING_PROGRESS_SHARE, 1));
      }, reportFailure);
    },
    [dismiss, dispatch, reportFailure, runTask, saveContent],
  );

  function openExistingTrack() {
    dismiss();
    navigation.navigate(ROUTES.trackDetail, {trackId: duplicate.existingTrack.id});
  }

  function importAgain() {
    dismiss();
    runTask(reportProgress => saveContent(duplicate.content, reportProgress), reportFailure);
  }

  return {
    fileName,
    progress,
    failureReason,
    existingTrack: duplicate?.existingTrack ?? null,
    importFile,
    openExistingTrack,
    importAgain,
    dismiss,
  };
}
