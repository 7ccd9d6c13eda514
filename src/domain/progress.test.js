import {createProgressReporter, scaleProgress} from './progress';

afterEach(() => jest.restoreAllMocks());

it('reports only after the thread has been busy for 20 ms', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter({onProgress});

  clock.mockReturnValue(19);
  await reportProgress(0.1);
  clock.mockReturnValue(20);
  await reportProgress(0.2);

  expect(onProgress.mock.calls).toEqual([[0.2]]);
});

it('throws once its signal is aborted', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter({signal: controller.signal});

  controller.abort();

  await expect(reportProgress(0.5)).rejects.toThrow('cancelled');
});

it('maps the progress of a subtask into its span', () => {
  const reportProgress = jest.fn();

  scaleProgress(reportProgress, 0.5, 1)(0.5);

  expect(reportProgress).toHaveBeenCalledWith(0.75);
});
