import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import type { Point } from '@saturhaul/domain';
import type { Conditions } from '../../../dev/phone/conditions';
import type { MapRegion } from '../../../src/device/map';
import type { StoreAccount } from '../../store/storeAccount';
import { expectAccessible, screenshot, settle } from './pages';
import { photoFiles } from './photos';

const LETTER_PAGE = { width: 816, height: 1056 };

/** One installation of the app, with its own storage and keychain. */
export class Phone {
  /** The map in sight. It carries `data-base` and `data-traffic`, and holds the markers. */
  readonly map: Locator;

  constructor(readonly page: Page, readonly store: StoreAccount) {
    this.map = page.locator('[data-base]:not([aria-hidden=true] *):visible').last();
  }

  /** A cold start, optionally from a link. Storage, keychain and conditions are kept. */
  async restart(link?: string) {
    await this.page.goto(link ? `/app/?${new URLSearchParams({ link })}` : '/app/');
    await expect(this.page.locator('#splash')).toHaveCount(0, { timeout: 60_000 });
  }

  /** Opens a link while the app runs. */
  openLink = (url: string) => this.page.evaluate(link => window.phone.openLink(link), url);

  set = (conditions: Partial<Conditions>) =>
    this.page.evaluate(changes => window.phone.change(changes), conditions);

  moveTo = ({ lat, lng }: Point) => this.set({ position: { lat, lng } });

  /** Leaves the app and comes back to it. */
  async returnToApp() {
    await this.set({ inForeground: false });
    await this.set({ inForeground: true });
  }

  /** Sets this phone's clock alone, forward or back, without firing timers. */
  setClock = (instant: number) => this.page.clock.setSystemTime(instant);

  handOffs = () => this.page.evaluate(() => window.phone.handOffs());
  opened = async () => (await this.handOffs()).opened;
  shared = async () => (await this.handOffs()).shared;
  printed = async () => (await this.handOffs()).printed;
  isKeptAwake = () => this.page.evaluate(() => window.phone.isKeptAwake());

  /** Shows the latest printout on a Letter-sized page of its own. */
  async viewPrintout() {
    await expect.poll(this.printed).not.toEqual([]);
    const paper = await this.page.context().newPage();
    await paper.setViewportSize(LETTER_PAGE);
    await paper.emulateMedia({ media: 'print', colorScheme: 'light' });
    await paper.setContent((await this.printed()).at(-1)!.html);
    return paper;
  }

  marker = (name?: string | RegExp) => this.map.getByRole('button', { name });

  async camera(): Promise<MapRegion & { zoom: number }> {
    await expect(this.map).toHaveAttribute('data-camera');
    return JSON.parse((await this.map.getAttribute('data-camera'))!);
  }

  /** Drags with the mouse, which moves pins and maps and, after a hold, reorders lists. */
  async drag(target: Locator, by: { x: number; y: number }, holdMs = 0) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.waitForTimeout(holdMs);
    await this.page.mouse.move(x + width / 2 + by.x, y + height / 2 + by.y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Taps the control that opens the photo picker, and picks the files, or so many pictures. */
  async choosePhotos(opener: Locator, files: number | Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), opener.click()]);
    await chooser.setFiles(typeof files === 'number' ? await photoFiles(files) : files);
  }

  /** Answers the open date picker (`yyyy-MM-dd`), time picker (`HH:mm`) or provider sign-in. */
  async answerPrompt(value: string) {
    await this.page.locator('dialog input').fill(value);
    await this.page.locator('dialog [type=submit]').click();
  }

  settle = () => settle(this.page);
  screenshot = (name: string) => screenshot(this.page, name);
  expectAccessible = () => expectAccessible(this.page);
}
