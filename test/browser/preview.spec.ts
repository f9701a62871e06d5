// Runs the entry point of `npm run dev` as a process, and drives the page that it serves.
import { expect, test as base, type Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fromRoot } from '../../dev/paths';
import { STORAGE_KEYS } from '../../dev/phone/conditions';
import { createTestDatabase } from '../support/database';

const STARTUP_TIMEOUT_MS = 240_000;

const readPrintedUrl = async (stdout: Readable) => {
  for await (const line of createInterface(stdout)) {
    if (line.startsWith('Open ')) {
      return line.replace('Open ', '');
    }
  }
  throw new Error('dev/main.ts exited without printing a URL.');
};

const test = base.extend<{}, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      const photoDir = await mkdtemp(join(tmpdir(), 'saturhaul-preview-'));
      const child = spawn(process.execPath, ['--import', 'tsx', fromRoot('dev/main.ts')], {
        env: { ...process.env, DATABASE_URL: database.url, PHOTO_DIR: photoDir, PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exited = once(child, 'exit');
      try {
        await provide(await readPrintedUrl(child.stdout));
      } finally {
        child.kill();
        await exited;
        await Promise.all([database.drop(), rm(photoDir, { recursive: true })]);
      }
    },
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],
});

test.describe.configure({ mode: 'default' });
test.use({ viewport: { width: 1280, height: 900 } });

const getApp = (page: Page) => page.frameLocator('iframe');

const clickPanelButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

test('shows the sample town on the street map', async ({ page, previewUrl }) => {
  await page.goto(previewUrl);
  const map = getApp(page).getByRole('group', { name: 'Map of nearby sales' });
  await expect(map).toHaveAttribute('data-drawn', 'true', { timeout: 90_000 });
  await expect(map.getByRole('button', { name: / marker$/ })).not.toHaveCount(0);
});

test.describe('the side panel', () => {
  test.beforeEach(async ({ page, previewUrl }) => {
    await page.addInitScript(key => {
      localStorage[key] ??= JSON.stringify({ map: 'plain' });
    }, STORAGE_KEYS.conditions);
    await page.goto(previewUrl);
  });

  test("opens a sign-in mail's link in the app", async ({ page }) => {
    const app = getApp(page);
    await app.getByRole('tab', { name: 'You' }).click();
    await app.getByRole('button', { name: 'Sign in', exact: true }).click();
    await app.getByRole('textbox', { name: 'E-mail address' }).fill('new@example.com');
    await app.getByRole('button', { name: 'Send sign-in link' }).click();
    await clickPanelButton(page, 'Open in the app');
    await expect(app.getByText('new@example.com', { exact: true })).toBeVisible();
  });

  test("expires, renews and refunds the premium login's subscription", async ({ page }) => {
    const app = getApp(page);
    const map = app.locator('[data-base]');
    await clickPanelButton(page, 'Premium');
    await expect(page.getByRole('button', { name: 'Expire' })).toBeEnabled();
    await app.getByRole('button', { name: 'Map layers' }).click();
    await app.getByRole('radio', { name: 'Satellite', exact: true }).click();
    await expect(map).toHaveAttribute('data-base', 'satellite');

    await clickPanelButton(page, 'Expire');
    await expect(map).toHaveAttribute('data-base', 'day');
    await clickPanelButton(page, 'Renew');
    await expect(map).toHaveAttribute('data-base', 'satellite');
    await clickPanelButton(page, 'Refund');
    await expect(map).toHaveAttribute('data-base', 'day');
  });

  test('takes the app offline', async ({ page }) => {
    const app = getApp(page);
    await expect(app.getByRole('button', { name: / marker$/ })).not.toHaveCount(0);
    await page.getByRole('switch', { name: 'Offline' }).check();
    await expect(app.getByText('Offline – showing saved sales.')).toBeVisible();
  });
});
