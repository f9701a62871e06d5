import { AppState } from 'react-native';
import type { Device } from '../device';

/** iOS is `inactive` under a system dialog, such as the store's. The app is still open then. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

export const onForegroundChange: Device['onForegroundChange'] = listener => {
  let inForeground = isInForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (inForeground !== isInForeground()) {
      inForeground = !inForeground;
      listener(inForeground);
    }
  });
  return () => subscription.remove();
};
