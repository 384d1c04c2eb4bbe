import { openApp, test } from '../browser/fixtures';
import { captureState } from './capture';

test('startup: storage failure', async ({ page }) => {
  await page.addInitScript(() => {
    let handle;
    Object.defineProperty(window, 'devHandle', {
      get: () => handle,
      set: (newHandle) => {
        handle = newHandle;
        handle.services.openDatabase = () => Promise.reject(new Error('database or disk is full'));
      },
    });
  });
  await openApp(page);
  await captureState(page, 'startup-failed');
});

test('startup: unknown route', async ({ page }) => {
  await page.goto('/no-such-route');
  await page.getByText('Not found').waitFor();
  await captureState(page, 'startup-not-found');
});
