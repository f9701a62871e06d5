import type { Fix } from '@saturhaul/domain';
import type { Unsubscribe } from '../types/listener.types';

export interface Locator {
  /** Prompts if the system still allows it. Resolves to whether location is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Rejects when no fix can be had. */
  current(): Promise<Fix>;
  /** Gives a fix every few seconds while the app is open, also when the phone lies still. */
  watch(onFix: (fix: Fix) => void): Unsubscribe;
}

export interface BackgroundLocator {
  /** Resolves to whether location is granted "always". */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** `notice` is the text of the notification that Android shows meanwhile. */
  watch(onFix: (fix: Fix) => void, notice: { title: string; text: string }): Unsubscribe;
}
