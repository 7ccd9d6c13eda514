import {Linking} from 'react-native';

import {links} from './links';

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));

  await expect(links.openUrl('tel:112')).rejects.toThrow('tel:112');
});

it('returns null for a launch without a URL', async () => {
  expect(await links.getInitialUrl()).toBeNull();
});

it('passes an opened URL to a subscriber', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({url: 'file:///Inbox/tour.gpx'});

  expect(listener).toHaveBeenCalledWith('file:///Inbox/tour.gpx');
});
