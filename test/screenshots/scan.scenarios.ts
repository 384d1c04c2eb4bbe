import { connectToDevice, openApp, pressButton, runOnSimulator, test } from '../browser/fixtures';
import { captureFrozenState, captureState } from './capture';

test('scan: idle and nearby devices', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'scan-idle');

  await runOnSimulator(page, ({ devices }) => devices[1].setPowered(false));
  await pressButton(page, 'Scan');
  await page.getByText('Nearby · 3').waitFor();
  await runOnSimulator(page, ({ devices }) => {
    Object.assign(devices[1].config, { name: 'Booster station 12, north basement, standby pump', rssiDbm: -99 });
    devices[1].setPowered(true);
  });
  await page.getByText('Nearby · 4').waitFor();
  await captureState(page, 'scan-nearby');
});

test('scan: recent device, searching and no devices', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  await pressButton(page, 'Back');
  await runOnSimulator(page, ({ adapter }) => void (adapter.findsDevices = false));
  await pressButton(page, 'Scan');
  await captureFrozenState(page, 'scan-searching');

  await page.clock.fastForward(15_000);
  await page.getByText('No devices found').waitFor();
  await captureState(page, 'scan-no-devices');
});

test('scan: adapter problems', async ({ page }) => {
  await openApp(page);
  for (const adapterState of ['off', 'unauthorized', 'unsupported']) {
    await runOnSimulator(page, ({ adapter }, state) => adapter.setState(state), adapterState);
    await captureState(page, `scan-bluetooth-${adapterState}`);
  }

  await runOnSimulator(page, ({ adapter }) => {
    adapter.setState('on');
    adapter.isLocationOn = false;
  });
  await pressButton(page, 'Scan');
  await page.getByText('Location services are off').waitFor();
  await captureState(page, 'scan-location-off');
});

test('scan: connecting and failure', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await pressButton(page, 'Scan');
  await page.getByText(/^Nearby/).waitFor();
  await runOnSimulator(page, ({ device }) => device.setPowered(false));
  await pressButton(page, 'Well 3 pump');
  await captureFrozenState(page, 'scan-connecting');

  await page.clock.fastForward(10_000);
  await page.getByText(/^Could not connect/).waitFor();
  await captureFrozenState(page, 'scan-connection-failed');
});
