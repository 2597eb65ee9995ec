import { expect, test as baseTest, type Page } from '@playwright/test';

import type { FakePosition } from '../fakes/FakeLocation';
import type { PreviewOptions } from '../preview/previewOptions';
import { TestServer, type SampleKind } from './TestServer';
import type { TestUser } from './TestUser';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** Sheets and toasts animate without an event to wait for. Only screenshots depend on this delay. */
const ANIMATION_DURATION_MS = 1000;

interface OpenOptions extends Omit<PreviewOptions, 'apiUrl' | 'session'> {
  path?: string;
  user?: TestUser;
}

/** The app in the browser preview, on a fake phone. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly server: TestServer,
  ) {}

  /** Opens a fresh install at `path`, signed in as `user` if there is one. */
  async open({ path = '/', user, ...deviceOptions }: OpenOptions = {}): Promise<void> {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const previewOptions = { ...deviceOptions, apiUrl: this.server.proxy.url, session: user?.session };
    await this.page.addInitScript((options) => (window.previewOptions = options), previewOptions);
    this.server.proxy.setOnline(deviceOptions.isOnline ?? true);
    await this.page.goto(`${process.env.PREVIEW_URL}${path}`);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.server.proxy.setOnline(isOnline);
    await this.page.evaluate((value) => window.fakeServices.connectivity.setOnline(value), isOnline);
  }

  async setPosition(position: FakePosition | null): Promise<void> {
    await this.page.evaluate((value) => window.fakeServices.location.setPosition(value), position);
  }

  /** Writes `screenshots/<name>.png`. `SCREEN_WIDTH` and `UNITS`, when set, are appended to the name. */
  async captureScreenshot(name: string): Promise<void> {
    const fileName = [name, process.env.SCREEN_WIDTH, process.env.UNITS].filter(Boolean).join('-');
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await expect(this.page.locator('[data-testid=preview-map][aria-busy=true]:visible')).toHaveCount(0);
    await this.page.screenshot({ path: `screenshots/${fileName}.png` });
  }
}

/** Playwright's `test`, with a server and a database for each test. */
export const test = baseTest.extend<{ omittedSamples: SampleKind[]; server: TestServer; app: PreviewApp }>({
  omittedSamples: [[], { option: true }],

  server: async ({ omittedSamples }, runTest) => {
    const server = new TestServer();
    await server.start(omittedSamples);
    await runTest(server);
    await server.stop();
  },

  app: async ({ page, server }, runTest) => {
    page.on('pageerror', (error) => console.error(error));
    await runTest(new PreviewApp(page, server));
  },
});

export { expect };
