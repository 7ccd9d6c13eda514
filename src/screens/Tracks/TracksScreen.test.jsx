import {act, screen, waitFor} from '@testing-library/react-native';
import {createTrackDocument} from '../../../dev/testing/gpxDocuments';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderTracks} from '../../../dev/testing/renderTracks';
import {loadTracks, selectTracks} from '../../store/tracksSlice';

const PLAN = {name: 'plan.gpx', content: createTrackDocument({nameXml: 'Plan'})};
const UNNAMED_DOCUMENT = createTrackDocument({nameXml: ''});

const findHeading = name => screen.findByRole('heading', {name});
const countTracks = ({runtime}) => selectTracks(runtime.store.getState()).length;

describe('list', () => {
  it('shows the name, date, source, distance and duration of a track', async () => {
    await renderTracks({tracks: [{name: 'Alm', photoCount: 1}]});

    const name = /^Alm, Sat 9 Jan, Recorded, 1\.0\skm, 3\smin, 1 descent, 1 photo$/;
    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  });

  it('totals the descents of the winter', async () => {
    await renderTracks({tracks: [{}, {}]});

    expect(await screen.findByLabelText('Descents: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sledded, km: 2.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Drop, m: 240')).toBeOnTheScreen();
  });

  it('offers a retry when the tracks cannot be read', async () => {
    const {runtime, pressButton} = await renderTracks({tracks: [{name: 'Alm'}]});
    jest.spyOn(runtime.services.database, 'executeQuery').mockRejectedValueOnce(new Error('I/O'));
    await act(() => runtime.store.dispatch(loadTracks()));

    await pressButton('Retry');

    expect(await screen.findByRole('button', {name: /^Alm/})).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('names a track after a file with an upper-case extension', async () => {
    const {importFile} = await renderTracks();

    await importFile({name: 'TOUR.GPX', content: UNNAMED_DOCUMENT});

    expect(await findHeading('TOUR')).toBeOnTheScreen();
  });

  it('imports a nameless file that a messenger opens', async () => {
    const {device} = await renderApp();

    await device.openFileFromOtherApp({name: null, sizeBytes: null, content: UNNAMED_DOCUMENT});

    expect(await findHeading('Imported track')).toBeOnTheScreen();
  });

  it('imports the file with which the app is launched', async () => {
    await renderApp({
      prepare: ({device}) => device.setState({initialUrl: device.provideFile(PLAN)}),
    });

    expect(await findHeading('Plan')).toBeOnTheScreen();
  });

  it('reports a file that the other app no longer provides', async () => {
    const {device} = await renderApp();

    await device.openLink('content://messenger/expired');

    expect(await screen.findByText('This file could not be opened or saved.')).toBeOnTheScreen();
  });

  it('names the size limit', async () => {
    const {importFile} = await renderTracks();

    await importFile({...PLAN, sizeBytes: 11_000_000});

    expect(await screen.findByText('This file is larger than 10 MB.')).toBeOnTheScreen();
  });

  it('says how many points had no position', async () => {
    const {importFile} = await renderTracks();
    const pointsXml = '<trkpt lat="47" lon="11"/><trkpt/><trkpt/>';

    await importFile({name: 'a.gpx', content: createTrackDocument({pointsXml})});

    expect(
      await screen.findByText(/^2 points of the file had no valid position/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Open track', 1],
    ['Import again', 2],
  ])('offers "%s" for a file that it already has', async (label, expectedTrackCount) => {
    const app = await renderTracks();
    await app.importFile(PLAN);
    await app.pressButton('Back');
    await app.importFile(PLAN);

    await app.pressButton(label);

    expect(await findHeading('Plan')).toBeOnTheScreen();
    expect(countTracks(app)).toBe(expectedTrackCount);
  });

  it('stores nothing after Cancel', async () => {
    const app = await renderTracks();
    const {files} = app.runtime.services;
    let finishRead;
    jest
      .spyOn(files, 'readBytes')
      .mockReturnValueOnce(new Promise(resolve => (finishRead = resolve)));
    await app.importFile(PLAN);

    await app.pressButton('Cancel');
    finishRead(new Uint8Array(Buffer.from(PLAN.content)));

    await waitFor(() => expect(app.device.listFiles()).toEqual([]));
    expect(screen.queryByText('Not imported')).toBeNull();
    expect(countTracks(app)).toBe(0);
  });
});
