import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Device } from '../device';

export const keepAwake: Device['keepAwake'] = () => {
  activateKeepAwake();
  return deactivateKeepAwake;
};
