import type { Page } from '@playwright/test';

const RENDER_TIME_MS = 150;

/**
 * Emulates the system's text size, which react-native-web lacks: it scales the text that is in the page now, up to each
 * text's `maxFontSizeMultiplier`, and reports the scale through `useWindowDimensions`. Resizing the viewport resets
 * only the latter, so call this after a resize.
 */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    const subscription = window.devHandle.Dimensions.addEventListener('change', ({ window: metrics }) => {
      metrics.fontScale = scale;
    });
    // The components that subscribed earlier render after this event, when the scale is set.
    window.visualViewport.dispatchEvent(new Event('resize'));
    subscription.remove();
  }, fontScale);
  await page.waitForTimeout(RENDER_TIME_MS);

  await page.evaluate((scale) => {
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = [...document.querySelectorAll<HTMLElement>('#root [dir], #root [dir] span, input, textarea')];
    elements.forEach(({ style }) => Object.assign(style, { fontSize: '', lineHeight: '' }));
    if (scale === 1) return;
    const scaledStyles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaxScale(element));
      return {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * factor}px`,
      };
    });
    elements.forEach(({ style }, index) => Object.assign(style, scaledStyles[index]));
  }, fontScale);
}
