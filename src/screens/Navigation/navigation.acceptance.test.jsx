import {screen} from '@testing-library/react-native';
import {getMapFeatures} from '../../../dev/map/mapQueries';
import {renderApp} from '../../../dev/testing/renderApp';
import {openRunDetail} from '../../../dev/testing/runListQueries';

it('acceptance check 7: shows the route line, the user dot and the heading cone', async () => {
  const {device, user} = await renderApp({position: {lat: 47.285, lon: 11.4}});
  await openRunDetail(user, 'Zirbenweg');

  await user.press(screen.getByRole('button', {name: 'Start run'}));
  await screen.findByRole('button', {name: 'Center on me'});
  await device.holdPose({headingDeg: 90});

  expect(getMapFeatures('route-line')[0].geometry.coordinates).toHaveLength(21);
  expect(getMapFeatures('position-dot')[0].geometry.coordinates).toEqual([11.4, 47.285]);
  expect(getMapFeatures('position-cone')[0].properties.headingDeg).toBe(90);
});
