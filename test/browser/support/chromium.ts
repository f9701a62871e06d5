import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const DISABLED_FEATURES = [
  // Each browser context would start a second renderer for a toolbar that is never displayed.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // This flag overrides Playwright's own, so its entries for navigation and background requests
  // are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const chromiumOptions = (): LaunchOptions => {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium isn't on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return {
    executablePath,
    args: [
      // The street map needs WebGL, also on a machine without a GPU.
      '--disable-gpu',
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
};
