import { connectToDevice, getButton, openApp, pressButton, test } from '../browser/fixtures';
import { captureState } from './capture';

test('simulator panel', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await pressButton(page, 'Open simulator panel');
  await captureState(page, 'simulator-panel-device', ['phone', 'small']);

  await getButton(page, 'Drop the link').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureState(page, 'simulator-panel-link', ['phone', 'small']);
});
