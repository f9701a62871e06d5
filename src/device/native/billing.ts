import { NativeModules } from 'react-native';
import type { Billing } from '../billing';

/** `ios/` supplies the module. `android/` has none, so buying isn't offered there. */
export const billing: Billing | null = NativeModules.Billing ?? null;
