import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `enabled`, Android's back button calls `onBack`. The handler enabled last has priority. */
export const useAndroidBack = (enabled: boolean, onBack: () => void): void => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (enabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    }
  }, [enabled]);
};
