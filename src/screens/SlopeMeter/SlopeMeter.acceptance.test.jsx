import {screen} from '@testing-library/react-native';
import {renderTool} from '../../../dev/testing/renderTool';

it('acceptance check 12: a phone at 32° reads 32° in orange', async () => {
  const {device} = await renderTool('Slope meter');

  await device.holdPose({pitchDeg: 32});

  expect(screen.getByText('32°')).toHaveStyle({color: '#FB923C'});
  expect(screen.getByText('Steep · 62% gradient')).toBeOnTheScreen();
});
