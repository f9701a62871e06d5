import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { NavigationAppSheet } from '../components/directions/NavigationAppSheet';
import { SheetHost } from '../components/Sheet/SheetHost';
import { useDevice } from '../device/DeviceContext';
import { usePalette, useThemeName } from '../libs/theme';
import { PurchaseSheet } from '../screens/Purchase/PurchaseSheet';
import { useAppSelector } from '../store/hooks';
import type { StackParams } from '../types/navigation.types';
import { actionForLink } from './links';
import { RootStack } from './RootStack';

export const Navigation = (): ReactElement => {
  const device = useDevice();
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const signInWanted = useAppSelector(state => state.signInPrompt.open);
  const dark = useThemeName() === 'dark';
  const { page } = usePalette();

  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [dark, page]);

  useEffect(() => {
    if (ready) {
      const follow = (url: string | null): void => {
        const action = url && actionForLink(url);
        if (action) {
          navigation.dispatch(action);
        }
      };
      void device.links
        .initial()
        .then(follow)
        .finally(() => device.hideSplash());
      return device.links.onOpened(follow);
    }
  }, [ready, device, navigation]);

  useEffect(() => {
    if (ready && signInWanted && navigation.getCurrentRoute()?.name !== 'SignIn') {
      navigation.navigate('SignIn');
    }
  }, [ready, signInWanted, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SheetHost>
        <RootStack />
        <PurchaseSheet />
        <NavigationAppSheet />
      </SheetHost>
    </NavigationContainer>
  );
};
