import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import type { Device } from '../device';
import { backgroundLocation } from './backgroundLocation';
import { billing } from './billing';
import { onConnectionChange } from './connection';
import { DatePicker } from './DatePicker';
import { onForegroundChange } from './foreground';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { links } from './links';
import { location } from './location';
import { map } from './map';
import { photos } from './photos';
import { print } from './print';
import { signInWithProvider } from './providerSignIn';
import { setting } from './settings';
import { share } from './share';
import { hideSplash } from './splash';
import { storage } from './storage';

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  http: { baseURL: setting('API_URL').replace(/\/$/, '') },
  map,
  location,
  backgroundLocation,
  keychain,
  storage,
  billing,
  photos,
  links,
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
  now: Date.now,
  print,
  share,
  keepAwake,
  signInWithProvider,
  onConnectionChange,
  onForegroundChange,
  hideSplash,
};
