import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { NoticeToast } from './components/NoticeToast';
import type { Device } from './device/device';
import { DeviceContext } from './device/DeviceContext';
import { i18n } from './libs/i18n';
import { Navigation } from './navigation/Navigation';
import { type AppStore, createAppStore } from './store/createAppStore';

/** Draws nothing until the keychain is read, so that the first frame has the right layers and locks. */
export const App = ({ device }: { device: Device }): ReactNode => {
  const [started, setStarted] = useState<AppStore>();

  useEffect(() => {
    const app = createAppStore(device);
    let mounted = true;
    void app.start().then(() => mounted && setStarted(app));
    return () => {
      mounted = false;
      app.stop();
    };
  }, [device]);

  return (
    started && (
      <DeviceContext value={device}>
        <Provider store={started.store}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <Navigation />
                <NoticeToast board={started.services.notices} />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </Provider>
      </DeviceContext>
    )
  );
};
