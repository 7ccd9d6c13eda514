import {useCallback, useEffect, useRef, useState} from 'react';
import {createProgressReporter} from '../domain/progress';

/**
 * Runs one long task at a time. `runTask(task, onError)` passes `task` its progress reporter, and
 * calls `onError` if it fails without having been cancelled. `progress` is null while none runs.
 */
export function useCancellableTask() {
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  }, []);

  const runTask = useCallback(async (task, onError) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const onProgress = fraction => !signal.aborted && setProgress(fraction);

    onProgress(0);
    try {
      await task(createProgressReporter({signal, onProgress}));
    } catch (error) {
      if (!signal.aborted) {
        onError(error);
      }
    }
    onProgress(null);
  }, []);

  useEffect(() => cancelTask, [cancelTask]);

  return {progress, runTask, cancelTask};
}
