import type { IdentityProvider } from '@saturhaul/domain';
import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Unsubscribe } from '../types/listener.types';
import type { Billing } from './billing';
import type { BackgroundLocator, Locator } from './location';
import type { MapKit } from './map';
import type { PhotoSource } from './photos';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A modal picker that is open for as long as it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** `yyyy-MM-dd` or `HH:mm`, by mode. */
  value: string;
  earliestDate?: string;
  onPick(value: string): void;
  onCancel(): void;
}

export interface Links {
  /** Rejects when nothing on the phone can open the address. */
  open(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** The link that launched the app. */
  initial(): Promise<string | null>;
  onOpened(listener: (url: string) => void): Unsubscribe;
}

/** All that the app needs from the phone. The entry point hands it to the root component. */
export interface Device {
  platform: 'ios' | 'android';
  /** The backend's address, which is also the website's, and how to reach it. */
  http: CreateAxiosDefaults & { baseURL: string };
  map: MapKit;
  location: Locator;
  backgroundLocation: BackgroundLocator;
  keychain: KeyValueStore;
  storage: KeyValueStore;
  /** Null where this device can't buy. */
  billing: Billing | null;
  photos: PhotoSource;
  links: Links;
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** The phone's clock, in epoch milliseconds. */
  now(): number;
  /** Makes a US Letter PDF of the page and opens the print dialog. Cancelling resolves too. */
  print(page: { name: string; html: string }): Promise<void>;
  share(content: { message: string; url: string }): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Resolves to the provider's ID token, or null if the user backs out. */
  signInWithProvider(provider: IdentityProvider, nonce: string): Promise<string | null>;
  /** Reports the present state soon after subscribing, then each change. */
  onConnectionChange(listener: (online: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  hideSplash(): void;
}
