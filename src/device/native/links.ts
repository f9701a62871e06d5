import { Linking } from 'react-native';
import type { Links } from '../device';

export const links: Links = {
  open: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  initial: async () => (await Linking.getInitialURL()) ?? null,
  onOpened(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
