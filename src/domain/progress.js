/* global performance */

const MAX_BLOCKING_TIME_MS = 20;

/**
 * Creates the callback that a long task awaits after each step. Every `MAX_BLOCKING_TIME_MS` it
 * reports the progress and yields to the event loop. It throws once `signal` is aborted.
 *
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 * @returns {(fraction: number) => Promise<void>}
 */
export function createProgressReporter({onProgress, signal} = {}) {
  let lastYieldMs = performance.now();
  return async fraction => {
    if (performance.now() - lastYieldMs >= MAX_BLOCKING_TIME_MS) {
      onProgress?.(fraction);
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldMs = performance.now();
    }
    if (signal?.aborted) {
      throw new Error('The task was cancelled through its signal.');
    }
  };
}

/** Returns a reporter for a subtask that spans the fractions `start` to `end` of its task. */
export function scaleProgress(reportProgress, start, end) {
  return fraction => reportProgress(start + fraction * (end - start));
}
