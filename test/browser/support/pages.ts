import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { fromRoot } from '../../../dev/paths';

const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR ?? fromRoot('test-results/screens');
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const QUIET_MS = 150;
const MOST_LOOKS = 20;

/** Waits for maps, pictures and animations. Something that never stops moving is let be. */
export const settle = async (page: Page) => {
  const unfinishedMaps = page.locator('[data-base]:not([data-drawn=true]):visible');
  let before;
  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    await expect(unfinishedMaps).toHaveCount(0, { timeout: 90_000 });
    const markup = await page.evaluate(
      () => [...document.images].every(image => image.complete) && document.body.innerHTML,
    );
    if (markup && markup === before) {
      return;
    }
    before = markup;
    await page.waitForTimeout(QUIET_MS);
  }
};

export const screenshot = async (page: Page, name: string) => {
  await settle(page);
  return page.screenshot({ path: join(SCREENSHOT_DIR, `${name}.png`), fullPage: true });
};

export const expectAccessible = async (page: Page) => {
  await settle(page);
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
  expect(findings).toEqual([]);
};
