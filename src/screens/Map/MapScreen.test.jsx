import {act, screen, waitFor} from '@testing-library/react-native';
import {
  getMapCamera,
  getMapFeatures,
  getMapProps,
  pressMapFeatures,
} from '../../../dev/map/mapQueries';
import {renderApp} from '../../../dev/testing/renderApp';
import {getRunRowNames, openRunDetail} from '../../../dev/testing/runListQueries';
import {isInsideBounds} from '../../domain/geo/bounds';
import {toPosition} from '../../map/coordinates';
import {changeFilters} from '../../store/runListSlice';

async function openMap(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', {name: 'Map'}));
  return app;
}

function getMarkerNames() {
  return getMapFeatures('run-start').map(feature => feature.properties.name);
}

async function pressMarker(name) {
  await pressMapFeatures('run-starts', feature => feature.properties.name === name);
  await waitFor(() => expect(getMapFeatures('route-line')).toHaveLength(1));
}

it('marks the start of every run', async () => {
  await openMap();
  expect(getMarkerNames()).toEqual(['Älplbahn', 'Gamsleiten', 'Mühlbachweg', 'Zirbenweg']);
});

it('fits every start after Show all runs', async () => {
  const {user} = await openMap();

  await user.press(screen.getByRole('button', {name: 'Show all runs'}));

  const starts = getMapFeatures('run-start').map(({geometry}) => toPosition(geometry.coordinates));
  expect(starts.filter(start => isInsideBounds(start, getMapCamera().bounds))).toHaveLength(4);
});

it('shows the callout and the line of a pressed run', async () => {
  await openMap();
  await pressMarker('Gamsleiten');
  expect(getRunRowNames()).toEqual(['Gamsleiten']);
  expect(getMapFeatures('route-line')[0].geometry.coordinates.at(-1)).toEqual([11.1, 47.2]);
});

it('opens Run detail from the callout', async () => {
  const {user} = await openMap();
  await pressMarker('Gamsleiten');
  await openRunDetail(user, 'Gamsleiten');
  expect(screen.getByRole('heading', {name: 'Gamsleiten'})).toBeOnTheScreen();
});

it('closes the callout on a press beside the markers', async () => {
  await openMap();
  await pressMarker('Gamsleiten');
  await act(async () => getMapProps().onPress());
  expect(getRunRowNames()).toEqual([]);
});

it('opens on the run after Show on map', async () => {
  const {user} = await renderApp();
  await openRunDetail(user, 'Gamsleiten');

  await user.press(screen.getByRole('button', {name: 'Show on map'}));

  await waitFor(() => expect(getMapCamera().bounds[2]).toBeCloseTo(11.1, 1));
  expect(getRunRowNames()).toEqual(['Gamsleiten']);
});

it('applies the filters', async () => {
  const {runtime} = await openMap();
  await act(async () => runtime.store.dispatch(changeFilters({difficulties: ['hard']})));
  expect(getMarkerNames()).toEqual(['Gamsleiten']);
  expect(screen.getByText('1 of 4 runs')).toBeOnTheScreen();
});

it('offers to clear filters that match nothing', async () => {
  const {runtime, user} = await openMap();
  await act(async () => runtime.store.dispatch(changeFilters({isFavorite: true})));
  await user.press(screen.getByRole('button', {name: 'Clear filters'}));
  expect(getMarkerNames()).toHaveLength(4);
});

it('centers on the user once the permission is granted', async () => {
  const {user} = await openMap({position: {lat: 47.3, lon: 11.2}});
  await user.press(screen.getByRole('button', {name: 'Center on me'}));
  await user.press(screen.getByRole('button', {name: 'Allow location'}));
  await waitFor(() => expect(getMapCamera().center).toEqual({lat: 47.3, lon: 11.2}));
});

it('shows the attribution', async () => {
  await openMap();
  expect(screen.getByText('Fixture data')).toBeOnTheScreen();
});

it('offers Retry without a catalog', async () => {
  await openMap({isConnected: false});
  expect(screen.getByText('No runs to show yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
