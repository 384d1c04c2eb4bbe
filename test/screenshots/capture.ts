import type { Page } from '@playwright/test';

import { pauseClock } from '../browser/fixtures';
import { setFontScale } from './fontScale';

const OUTPUT_DIRECTORY = 'screenshots';
/** Covers the layout passes and chart redraws that follow a resize or a theme change. */
const SETTLE_TIME_MS = 250;
const LAYOUT_PASS_COUNT = 3;
const HIDE_SIMULATOR_HANDLE_CSS = '[aria-label="Open simulator panel"] { display: none !important; }';

/** Safe-area insets, as on an iPhone. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_INSETS = { ...NO_INSETS, top: 47, bottom: 34 };

const LAYOUTS = {
  small: { width: 320, height: 568, fontScale: 1, insets: { ...NO_INSETS, top: 20 } },
  phone: { width: 390, height: 844, fontScale: 1, insets: PHONE_INSETS },
  'large-text': { width: 390, height: 844, fontScale: 1.5, insets: PHONE_INSETS },
  tablet: { width: 820, height: 1180, fontScale: 1, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  // What a keyboard leaves of the small and the phone layout.
  'small-keyboard': { width: 320, height: 315, fontScale: 1, insets: { ...NO_INSETS, top: 20 } },
  'phone-keyboard': { width: 390, height: 508, fontScale: 1, insets: { ...NO_INSETS, top: 47 } },
  landscape: { width: 844, height: 390, fontScale: 1, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
};

type LayoutName = keyof typeof LAYOUTS;

const DEFAULT_LAYOUT_NAMES: LayoutName[] = ['phone', 'small', 'large-text', 'tablet'];

/** For a state with a focused input. */
export const INPUT_LAYOUT_NAMES: LayoutName[] = [...DEFAULT_LAYOUT_NAMES, 'small-keyboard', 'phone-keyboard'];

async function captureLayouts(page: Page, name: string, layoutNames: LayoutName[], waitForLayout: () => Promise<void>) {
  const initialViewport = page.viewportSize();
  const devTools = await page.context().newCDPSession(page);
  await page.mouse.move(0, 0);
  for (const layoutName of layoutNames) {
    const { fontScale, insets, ...viewport } = LAYOUTS[layoutName];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    // With paused timers, a virtualized list measures its scaled rows only in the render for the next theme.
    if (fontScale !== 1) await setFontScale(page, fontScale);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout();
      if (fontScale !== 1) await setFontScale(page, fontScale);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${layoutName}.${colorScheme}.png`,
        style: HIDE_SIMULATOR_HANDLE_CSS,
      });
    }
    if (fontScale !== 1) await setFontScale(page, 1);
  }
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: NO_INSETS });
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}

/**
 * Saves the current state as `screenshots/<name>.<layout>.<scheme>.png`, for each layout in light and dark.
 * The page's timers keep running: see `captureFrozenState` for a state that ends by itself.
 */
export async function captureState(page: Page, name: string, layoutNames = DEFAULT_LAYOUT_NAMES) {
  await captureLayouts(page, name, layoutNames, () => page.waitForTimeout(SETTLE_TIME_MS));
}

/** Like `captureState`, with the page's timers paused. Call `page.clock.install()` before `openApp`. */
export async function captureFrozenState(page: Page, name: string, layoutNames = DEFAULT_LAYOUT_NAMES) {
  await pauseClock(page);
  await captureLayouts(page, name, layoutNames, async () => {
    // react-native-web calls onLayout from a timer, and each call can cause another layout pass.
    for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex++) {
      await page.waitForTimeout(SETTLE_TIME_MS / LAYOUT_PASS_COUNT);
      await page.clock.runFor(1);
    }
  });
  await page.clock.resume();
}
