import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {getFailureReason} from '../../domain/RefusedFileError';
import {useCancellableTask} from '../../hooks/useCancellableTask';
import {useServices} from '../../services/ServicesContext';
import {restoreTracks, shareBackup} from '../../store/transferThunks';

/**
 * `operation` is the latest of 'create' and 'restore'. `outcome` is null, `{failureReason}`, or the
 * counts of a finished restore.
 */
export function useBackup() {
  const dispatch = useDispatch();
  const {documentPicker} = useServices();
  const {progress, runTask, cancelTask} = useCancellableTask();
  const [operation, setOperation] = useState('create');
  const [outcome, setOutcome] = useState(null);

  const reportFailure = error => setOutcome({failureReason: getFailureReason(error)});

  function startBackup() {
    setOperation('create');
    runTask(reportProgress => dispatch(shareBackup(reportProgress)), reportFailure);
  }

  async function startRestore() {
    setOperation('restore');
    const file = await documentPicker.pickFile().catch(reportFailure);
    if (file) {
      await runTask(
        reportProgress => dispatch(restoreTracks(file, reportProgress)).then(setOutcome),
        reportFailure,
      );
    }
  }

  function dismiss() {
    cancelTask();
    setOutcome(null);
  }

  return {operation, progress, outcome, startBackup, startRestore, dismiss};
}
