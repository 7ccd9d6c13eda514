import {screen} from '@testing-library/react-native';
import {createCatalog, createFix, createRun} from '../../../dev/testing/factories';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderTool} from '../../../dev/testing/renderTool';

// The top of Langbahn is 100 m south of the device, and the trailhead of Kurzbahn 1.2 km north.
const CATALOG = createCatalog({
  runs: [
    createRun({name: 'Kurzbahn', start: {lat: 47.28, lon: 11.4041}}),
    createRun({name: 'Langbahn', lengthKm: 5, start: {lat: 47.223334, lon: 11.4041}}),
  ],
});

it('shows the coordinates with accuracy and altitude', async () => {
  await renderTool('Emergency');

  expect(await screen.findByText('47.26920° N')).toBeOnTheScreen();
  expect(screen.getByText('11.40410° E')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: ±5 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Altitude: 574 m')).toBeOnTheScreen();
});

it('names the run whose line is nearest, not the one whose trailhead is', async () => {
  await renderTool('Emergency', {catalog: CATALOG});

  expect(await screen.findByText('Langbahn, Oberdorf (100 m away)')).toBeOnTheScreen();
});

it('warns about an old fix', async () => {
  const {device} = await renderTool('Emergency', {position: null});

  await device.emitFixes([createFix({timestampMs: Date.now() - 3 * 60 * 60_000})]);

  expect(screen.getByText(/This position was measured 3 hours ago/)).toBeOnTheScreen();
});

it('opens the dialer with 112 without the location permission', async () => {
  const {device, user} = await renderTool('Emergency', {permissions: {location: 'blocked'}});

  await user.press(screen.getByRole('button', {name: 'Call 112'}));

  expect(device.getEffects().openedUrls).toEqual(['tel:112']);
});

it('says so when the device cannot call', async () => {
  const {user} = await renderTool('Emergency', {canOpenUrls: false});

  await user.press(screen.getByRole('button', {name: 'Call 112'}));

  expect(await screen.findByText(/Dial 112 on another phone/)).toBeOnTheScreen();
});

it('shares the position as text', async () => {
  const {device, user} = await renderTool('Emergency', {catalog: CATALOG});
  await screen.findByText('Nearest run');

  await user.press(screen.getByRole('button', {name: 'Share position'}));

  const [{text}] = device.getEffects().shares;
  expect(text.replaceAll('\u00A0', ' ').split('\n')).toEqual([
    expect.stringMatching(/^My position on .+, \d\d:\d\d: 47\.26920° N, 11\.40410° E \(±5 m\)$/),
    'Altitude: 574 m',
    'Nearest run: Langbahn, Oberdorf (100 m away)',
    'geo:47.26920,11.40410',
  ]);
});

it('shares coordinates with a decimal point and E for east in German', async () => {
  const {device, user} = await renderApp({
    languageTags: ['de-AT'],
    permissions: {location: 'granted'},
  });
  await user.press(screen.getByRole('tab', {name: 'Tools'}));
  await user.press(await screen.findByRole('button', {name: /^Notfall/}));

  await user.press(await screen.findByRole('button', {name: 'Standort teilen'}));

  expect(device.getEffects().shares[0].text).toContain(': 47.26920° N, 11.40410° E');
});
