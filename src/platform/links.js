import {Linking} from 'react-native';

/** @type {import('../services/contracts').Links} */
export const links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
