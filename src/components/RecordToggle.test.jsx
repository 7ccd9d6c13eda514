import {screen} from '@testing-library/react-native';
import {renderRecorderApp} from '../../dev/testing/renderRecording';
import {openRunDetail} from '../../dev/testing/runListQueries';

async function startRun({user, press}) {
  await openRunDetail(user, 'Zirbenweg');
  await press('Start run');
}

it('starts a track that is linked to the run and named after it', async () => {
  const app = await renderRecorderApp();
  await startRun(app);

  await app.press('Record');

  await screen.findByRole('button', {name: 'Pause'});
  const rows = await app.services.database.executeQuery(
    'SELECT name FROM tracks WHERE run_id IN (SELECT id FROM runs)',
  );
  expect(rows).toEqual([{name: expect.stringMatching(/^Zirbenweg in the /)}]);
});

it('offers Resume in place of Record while another track is paused', async () => {
  const app = await renderRecorderApp();
  await app.pressRecordNew();
  await app.press('Pause');
  await app.press('Minimize');
  await app.press('Runs', 'tab');

  await startRun(app);

  expect(await screen.findByRole('button', {name: 'Resume'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Record'})).toBeNull();
});
