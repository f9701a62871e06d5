import type { Unsubscribe } from '../types/listener.types';

export interface Notice {
  text: string;
  action?: { label: string; run(): void };
}

/** The one passing message on screen. It lives outside Redux because it can hold a function. */
export interface NoticeBoard {
  current(): Notice | null;
  show(notice: Notice | null): void;
  subscribe(listener: () => void): Unsubscribe;
}

export const createNoticeBoard = (): NoticeBoard => {
  const listeners = new Set<() => void>();
  let shown: Notice | null = null;
  return {
    current: () => shown,
    show: notice => {
      shown = notice;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
