import type { Page } from '@playwright/test';

import { connectToDevice, expect, getButton, openApp, openTab, pressButton, test } from './fixtures';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'textbox', 'searchbox'] as const;

test.use({ viewport: { width: 320, height: 568 } });

/** Checks that each control that a screen reader finds has a name and a touch target of at least 48 × 48. */
async function expectAccessibleControls(page: Page, screenName: string) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
  const measureControls = () =>
    controls.evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  const appControls = (await measureControls()).filter(
    ({ name }) => !['Open simulator panel', 'Dismiss'].includes(name),
  );

  expect(appControls, screenName).not.toEqual([]);
  expect
    .soft(
      appControls.filter(({ name, size }) => name === '' || size < MIN_TARGET_SIZE),
      screenName,
    )
    .toEqual([]);
}

test('the controls of the device list and the dashboard have a name and a full touch target', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Scan');
  await getButton(page, 'Well 3 pump').waitFor();
  await expectAccessibleControls(page, 'Devices');
  await pressButton(page, 'Well 3 pump');

  const loadedControlsByTab = {
    Readings: 'Save status',
    Control: 'Block',
    Settings: 'Protection',
    Logging: 'Start recording',
    Logs: 'Save to file',
    Graphs: /^Phase loss, /,
  };
  for (const [tabName, controlName] of Object.entries(loadedControlsByTab)) {
    await openTab(page, tabName);
    await getButton(page, controlName).first().waitFor({ timeout: 60_000 });
    await expectAccessibleControls(page, tabName);
  }
});

test('the controls of a confirmation have a name and a full touch target', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page, 'Well 4 pump');
  await openTab(page, 'Control');

  await pressButton(page, 'Start with delay');
  await page.getByLabel('Device password').waitFor();

  await expectAccessibleControls(page, 'Start with delay');
});

test('the screen is hidden from a screen reader in the same update that shows a sheet', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await page.getByRole('tab', { name: 'Control' }).evaluate((tab) => {
    window.isHiddenWithSheet = new Promise((resolve) => {
      new MutationObserver(() => {
        if (document.querySelector('[role=dialog]')) resolve(tab.closest('[aria-hidden=true]') !== null);
      }).observe(document.body, { childList: true, subtree: true });
    });
  });

  await pressButton(page, 'Stop Well 3 pump');

  expect(await page.evaluate(() => window.isHiddenWithSheet)).toBe(true);
});

test('the controls of Saved files have a name and a full touch target', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await pressButton(page, 'Save status');
  await page.getByText('Saved to files').waitFor();
  await pressButton(page, 'Saved files');
  await getButton(page, /^Status \d/).waitFor();
  await expectAccessibleControls(page, 'list');

  await pressButton(page, 'Select files');
  await expectAccessibleControls(page, 'selection');
  await pressButton(page, 'Back');

  await pressButton(page, /^Status \d/);
  await page.getByText(/^As saved on/).waitFor();
  await expectAccessibleControls(page, 'viewer');

  await pressButton(page, 'File actions');
  await getButton(page, 'Rename').waitFor();
  await expectAccessibleControls(page, 'menu');

  await pressButton(page, 'Rename');
  await page.getByLabel('File name').waitFor();
  await expectAccessibleControls(page, 'rename');
});
