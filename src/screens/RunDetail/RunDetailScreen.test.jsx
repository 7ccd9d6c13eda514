import {act, fireEvent, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createCatalog, createRun} from '../../../dev/testing/factories';
import {renderApp} from '../../../dev/testing/renderApp';
import {getRunRowLabels, openRunDetail} from '../../../dev/testing/runListQueries';

async function renderRunDetail(runOverrides, options) {
  const catalog = createCatalog({runs: [createRun({name: 'Alm', ...runOverrides})]});
  const app = await renderApp({catalog, ...options});
  await openRunDetail(app.user, 'Alm');
  return app;
}

function setTime(time) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`2027-01-10T${time}:00+01:00`));
}

afterEach(() => jest.restoreAllMocks());

describe('facts', () => {
  it('are all shown', async () => {
    await renderRunDetail({sleds: ['sled', 'bob'], ascentType: 'both', isFloodlit: false});

    [
      'Length, km: 2.0',
      'Duration, h: 1:00',
      'Descent, m: 200',
      'Way up: Lift or on foot',
      'Ascent: 200 m',
      'Highest point: 1,200 m',
      'Lowest point: 1,000 m',
      'Difficulty: Easy',
      'Suitable for: Sled, Bob',
      'Floodlit: No',
    ].forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

  it('are unknown, not "no", where the source is silent', async () => {
    await renderRunDetail({sleds: [], isFloodlit: null});

    expect(screen.getByLabelText('Suitable for: Unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Floodlit: Unknown')).toBeOnTheScreen();
  });

  it('are marked where they are estimates', async () => {
    await renderRunDetail({isDifficultyDerived: true});

    expect(screen.getByLabelText('Difficulty: Easy (estimated)')).toBeOnTheScreen();
  });

  it('say that an estimated duration is for the walk where a lift also exists', async () => {
    await renderRunDetail({ascentType: 'both', durationMin: 50, isDurationEstimated: true});

    expect(screen.getByLabelText('Up and down: 50 min (estimated, on foot)')).toBeOnTheScreen();
  });
});

describe('the description', () => {
  it('is composed from the facts when none is curated', async () => {
    await renderRunDetail();

    expect(screen.getByText(/^An easy run of 2.0 km near Oberdorf/)).toBeOnTheScreen();
  });

  it('is the curator’s text in the device’s language', async () => {
    const texts = {description: 'Wide.', descriptionTranslations: {de: 'Breit.'}};
    await renderRunDetail(texts, {languageTags: ['de-AT']});

    expect(screen.getByText('Breit.')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?daddr=47.28,11.4&dirflg=d'],
    ['android', 'https://www.google.com/maps/dir/?api=1&destination=47.28,11.4&travelmode=driving'],
  ])('open a driving route on %s', async (platform, expectedUrl) => {
    const {user, device} = await renderRunDetail({}, {platform});

    await user.press(screen.getByRole('button', {name: 'Directions'}));

    expect((await device.getEffects()).openedUrls).toEqual([expectedUrl]);
  });

  it('report a missing maps app', async () => {
    const {user} = await renderRunDetail({}, {canOpenUrls: false});

    await user.press(screen.getByRole('button', {name: 'Directions'}));

    expect(await screen.findByText('No maps app could open the route.')).toBeOnTheScreen();
  });
});

describe('daylight', () => {
  it.each([
    ['10:00', {durationMin: 120}, 'Set off by 14:10'],
    ['10:00', {durationMin: null}, /^This run’s duration is unknown/],
    ['15:00', {durationMin: 120}, /^Too late to be down by sunset/],
    ['19:00', {durationMin: 122}, 'Tomorrow, set off by 14:10.'],
    ['19:00', {isFloodlit: true}, /The run is floodlit; check locally/],
  ])('at %s for %j says %s', async (time, runOverrides, expectedText) => {
    setTime(time);

    await renderRunDetail(runOverrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when the sun does not reach the run', async () => {
    await renderRunDetail({horizons: [{lat: 47, lon: 11, anglesDeg: Array(72).fill(80)}]});

    expect(screen.getByText('In shade all day')).toBeOnTheScreen();
  });
});

it('reads the profile under a finger', async () => {
  await renderRunDetail();
  const profile = screen.getByRole('img', {name: /^Elevation profile/});
  fireEvent(profile, 'layout', {nativeEvent: {layout: {width: 250}}});

  act(() => fireGestureHandler(getByGestureTestId('profile-scrub'), [{x: 60}, {x: 142}]));

  expect(screen.getByText('1.0 km · 1,100 m')).toBeOnTheScreen();
});

it('credits a curator’s photo', async () => {
  await renderRunDetail({imageCredits: [null, 'Photo: Archive, CC0']});

  fireEvent(screen.getByTestId('pager'), 'indexChange', 1);

  expect(screen.getByText('Photo: Archive, CC0')).toBeOnTheScreen();
});

it('keeps a favorite across launches', async () => {
  const {user, relaunch} = await renderRunDetail();
  await user.press(screen.getByRole('button', {name: 'Add to favorites'}));
  await screen.findByRole('button', {name: 'Remove from favorites'});

  await relaunch();

  expect(getRunRowLabels()[0]).toMatch(/, Favorite$/);
});
