import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const chromiumOptions = (): LaunchOptions => {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium isn't on PATH. Install it, or set CHROMIUM_PATH to its program.");
  }
  return {
    executablePath,
    // The street map needs WebGL, also where there is no graphics card.
    args: ['--disable-gpu', '--enable-unsafe-swiftshader', '--disable-quic'],
  };
};
