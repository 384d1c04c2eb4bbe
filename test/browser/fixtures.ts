import { test as baseTest, expect, type FileChooser, type Page } from '@playwright/test';

import type { Simulator } from '../../dev/simulator/simulator';

export { expect };

const BUNDLE_TIMEOUT_MS = 150_000;
const PAUSE_DELAY_MS = 500;
/** Set the variable to about 300 to expose a test, or a screen, that depends on the timing of React's renders. */
const MAX_RENDER_DELAY_MS = Number(process.env.MAX_RENDER_DELAY_MS ?? 0);

/** Runs in the page. Delays half of the tasks of React's scheduler, which posts them through a `MessageChannel`. */
function delayRenders(maxDelayMs: number) {
  const { postMessage } = MessagePort.prototype;
  // `page.clock` replaces the global function later.
  const realSetTimeout = window.setTimeout.bind(window);
  MessagePort.prototype.postMessage = function (...args) {
    // The scheduler posts `null`. Delaying the messages of `page.clock` would stall the simulator's timers.
    if (args[0] !== null || Math.random() < 0.5) postMessage.apply(this, args);
    else realSetTimeout(() => postMessage.apply(this, args), Math.random() * maxDelayMs);
  };
}

function isExternalUrl({ protocol, hostname }: URL) {
  return /^(http|ws)s?:$/.test(protocol) && hostname !== 'localhost';
}

/** Playwright's `test`. It also fails on an uncaught error, and on a request to any host but localhost. */
export const test = baseTest.extend<{ guardPage: void }>({
  guardPage: [
    async ({ context }, runTest) => {
      const problems = new Set<string>();
      context.on('weberror', (webError) => problems.add(`uncaught error: ${webError.error().stack}`));
      await context.route(isExternalUrl, (route) => {
        problems.add(`external request: ${route.request().url()}`);
        return route.abort();
      });
      // No socket is connected to its server, so Fast Refresh cannot change the page during a test.
      await context.routeWebSocket(/./, (socket) => {
        if (isExternalUrl(new URL(socket.url()))) problems.add(`external socket: ${socket.url()}`);
      });
      if (MAX_RENDER_DELAY_MS > 0) await context.addInitScript(delayRenders, MAX_RENDER_DELAY_MS);

      await runTest();

      expect([...problems]).toEqual([]);
    },
    { auto: true },
  ],
});

/** Loads the dev entry, with a new simulator and empty storage, and waits for the first screen. */
export async function openApp(page: Page) {
  await page.goto('/', { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor({ timeout: BUNDLE_TIMEOUT_MS });
}

/** Runs `action` inside the page. It cannot use variables of the test: pass them as `argument`. */
export async function runOnSimulator<Result, Argument>(
  page: Page,
  action: (simulator: Simulator, argument: Argument) => Result,
  argument?: Argument,
): Promise<Result> {
  const simulatorHandle = await page.evaluateHandle(() => window.devHandle.simulator);
  return simulatorHandle.evaluate(action, argument);
}

/** Pauses the page's timers. Call `page.clock.install()` before `openApp`. */
export async function pauseClock(page: Page) {
  // `pauseAt` rejects a time that has passed during the round trip, which a slow machine can take longer than any margin.
  await expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS)).toPass();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

/**
 * Finds a button of the top sheet. A sheet opens a render after the press, and until then `getButton` would resolve to
 * a button of the same name on the screen.
 */
export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export async function pressSheetButton(page: Page, name: string) {
  await getSheetButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Scans from the device list and connects. It returns on Readings, with the first status displayed. */
export async function connectToDevice(page: Page, name = 'Well 3 pump') {
  await pressButton(page, 'Scan');
  await page.getByText(/^Nearby/).waitFor();
  await pressButton(page, name);
  await expect(getButton(page, 'Save status')).toBeEnabled();
}

export async function expectDeviceState(page: Page, label: string) {
  await expect(page.getByLabel(`Device state: ${label}`).filter({ visible: true }).last()).toBeVisible();
}

/** Presses a button that shares a file, which the preview downloads. Returns the path of the download. */
export async function saveDownload(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

/** Presses Import on Saved files, and picks `files` in the file chooser. */
export async function importFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import')]);
  await chooser.setFiles(files);
}
