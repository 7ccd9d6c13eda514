/** Returns a function that runs asynchronous tasks one at a time and returns each task's promise. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles a rejection, which must not cancel the tasks behind it.
    lastTask = result.catch(() => {});
    return result;
  };
}
