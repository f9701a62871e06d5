import { Platform, Share } from 'react-native';
import type { Device } from '../device';

export const share: Device['share'] = async ({ message, url }) => {
  // Android shares the message alone.
  await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` });
};
