import {screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';
import {getMapFeatures} from '../../../dev/map/mapQueries';
import {renderTracks} from '../../../dev/testing/renderTracks';
import {LIFT_LEG, RIDE_LEG, WALK_LEG, createTrackPoints} from '../../../dev/testing/trackPoints';
import {lightColors} from '../../theme/colors';

const LIFT_DAY = {points: createTrackPoints({legs: [WALK_LEG, RIDE_LEG, LIFT_LEG, RIDE_LEG]})};

async function openTrack(track, options) {
  const app = await renderTracks({...options, tracks: [{name: 'Alm', ...track}]});
  await app.pressButton(/^Alm/);
  await screen.findByText('Elevation profile');
  return app;
}

const listAttachmentNames = ({attachments}) => attachments.map(file => file.name);

it('shows the figures of a route without times or altitudes as unknown', async () => {
  const points = createTrackPoints().map(point => ({...point, altM: null, timeMs: null}));

  await openTrack({points, source: 'imported'});

  const labels = ['Distance, km: 1.0', 'Moving, h: –', 'Ascent, m: –', 'Duration: Unknown'];
  labels.forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

it('lists each descent with its length, drop, time and top speed', async () => {
  await openTrack(LIFT_DAY);

  const name = /^Descent \d, Length 1\.0\skm, Drop 120\sm, Time 3:20\smin, Top speed 18\skm\/h$/;
  expect(screen.getAllByRole('button', {name})).toHaveLength(2);
});

it('colors the line by activity, with the descents on top', async () => {
  await openTrack(LIFT_DAY);

  const {success: lift, accentText: walk, runLine: ride} = lightColors;
  const lineColors = getMapFeatures('track-line').map(feature => feature.properties.color);
  expect(lineColors).toEqual([lift, walk, ride, ride]);
});

it('opens a photo from its pin after the documents directory has moved', async () => {
  const {device, user, relaunch, pressButton} = await openTrack({photoCount: 1});
  await relaunch();
  await user.press(await screen.findByRole('tab', {name: 'My Tracks'}));
  await pressButton(/^Alm/);

  await pressButton('Photo 1');

  await screen.findByRole('button', {name: 'Delete photo'});
  const shownUris = screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
  expect(new Set(shownUris)).toContain(`file://${device.listFiles()[0]}`);
});

it('loads the points again after a failure', async () => {
  const {pressButton, runtime} = await renderTracks({tracks: [{name: 'Alm'}]});
  const executeQuery = jest.spyOn(runtime.services.database, 'executeQuery');
  executeQuery.mockRejectedValue(new Error('disk I/O error'));
  await pressButton(/^Alm/);
  await screen.findByText('The line of this track could not be loaded.');
  executeQuery.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Elevation profile')).toBeOnTheScreen();
});

it('shows a new name in the list', async () => {
  const {user, pressButton} = await openTrack();
  await pressButton('Rename');
  await user.clear(screen.getByLabelText('Track name'));
  await user.paste(screen.getByLabelText('Track name'), 'Max & Mia');

  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', {name: /^Max & Mia/})).toBeOnTheScreen();
});

it('keeps the track when its deletion is cancelled', async () => {
  const {device, pressButton} = await openTrack({photoCount: 1});

  await pressButton('Delete track');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', {name: 'Alm'})).toBeOnTheScreen();
  expect(device.listFiles()).toHaveLength(1);
});

it('returns to the list after a deletion', async () => {
  const {pressButton} = await openTrack();

  await pressButton('Delete track');
  await pressButton('Delete');

  expect(await screen.findByText(/^No tracks yet/)).toBeOnTheScreen();
});

describe('e-mail', () => {
  it('shows a note and attaches only the GPX file above 20 MB of photos', async () => {
    const {device, pressButton} = await openTrack({photoCount: 3, photoSizeBytes: 7_500_000});

    await pressButton('Send by e-mail');
    await screen.findByText(/more than 20 MB, so only the GPX file is attached/);
    await pressButton('Send without photos');

    expect(device.getEffects().mails.map(listAttachmentNames)).toEqual([['Alm.gpx']]);
  });

  it('offers the share sheet without a mail account', async () => {
    const {device, pressButton} = await openTrack({photoCount: 1}, {hasMailAccount: false});

    await pressButton('Send by e-mail');
    await pressButton('Share another way');

    expect(device.getEffects().shares.map(listAttachmentNames)).toEqual([['Alm.gpx', 'Alm-1.jpg']]);
  });

  it('reports a full storage and sends nothing', async () => {
    const {device, pressButton} = await openTrack();
    await device.setState({isStorageFull: true});

    await pressButton('Send by e-mail');

    await waitFor(() =>
      expect(screen.getByText(/^The e-mail could not be prepared/)).toBeOnTheScreen(),
    );
    expect(device.getEffects().mails).toEqual([]);
  });
});
