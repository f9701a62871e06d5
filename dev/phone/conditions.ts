import type { Point } from '@saturhaul/domain';

/** `unasked` turns into `granted` when the app asks. */
export type Permission = 'granted' | 'unasked' | 'denied';

/** The world around the simulated phone. The side panel and the browser tests change it. */
export interface Conditions {
  /** Null while the phone can get no fix. */
  position: Point | null;
  location: Permission;
  backgroundLocation: Permission;
  online: boolean;
  inForeground: boolean;
  /** Whether another app takes the links that this one opens. */
  opensLinks: boolean;
  /** The heights of the status bar and the home bar. */
  insets: { top: number; bottom: number };
  /** Read at launch. */
  platform: 'ios' | 'android';
  /** Read at launch. The phone's account at the local store. */
  storeAccount: string;
  /** Read at launch. The plain map needs neither WebGL nor tiles. */
  map: 'streets' | 'plain';
}

/** What the app handed to the rest of the phone, oldest first. */
export interface HandOffs {
  opened: string[];
  shared: { message: string; url: string }[];
  printed: { name: string; html: string }[];
}

export const STORAGE_KEYS = {
  conditions: 'phone:conditions',
  handOffs: 'phone:handOffs',
  keychain: 'keychain:',
  storage: 'storage:',
} as const;

/** Stands for the system's settings among the opened links. */
export const SYSTEM_SETTINGS_URL = 'app-settings:';

export const STORE_PATH = '/dev/store';

export const TOWN_TIME_ZONE = 'America/Chicago';
export const HOME: Point = { lat: 41.9, lng: -87.7 };

export const DEFAULT_CONDITIONS: Conditions = {
  position: HOME,
  location: 'granted',
  backgroundLocation: 'unasked',
  online: true,
  inForeground: true,
  opensLinks: true,
  insets: { top: 0, bottom: 0 },
  platform: 'ios',
  storeAccount: 'guest',
  map: 'streets',
};

/** What the phone's window offers to the side panel and the browser tests. */
export interface PhoneControls {
  change(conditions: Partial<Conditions>): void;
  openLink(url: string): void;
  handOffs(): HandOffs;
  isKeptAwake(): boolean;
}

declare global {
  interface Window {
    phone: PhoneControls;
  }
}
