import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../device';

// Left on, the library polls a Google address. The app's own calls show if the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onConnectionChange: Device['onConnectionChange'] = listener => {
  let reported: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    // Null means not yet known.
    const online = isConnected !== false;
    if (online !== reported) {
      reported = online;
      listener(online);
    }
  });
};
