import { connectToDevice, openApp, runOnSimulator, test } from '../browser/fixtures';
import { captureFrozenState, captureState } from './capture';

test('readings: running and link lost', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  await page.getByText(/of rated$/).waitFor();
  await captureFrozenState(page, 'readings-running');

  await runOnSimulator(page, ({ device }) => device.setInRange(false));
  await page.getByText('Waiting', { exact: true }).waitFor();
  await captureFrozenState(page, 'readings-stale');

  await page.getByText(/^Reconnecting/).waitFor();
  await captureFrozenState(page, 'readings-link-lost');
});

test('readings: largest values and over range', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page, 'Conveyor M2');
  await runOnSimulator(page, ({ devices }) =>
    devices[1].setFixedReadings({ iA: 6553.3, iB: 9999, iC: 12.5, uA: 3600, p: -2147483, q: 1234.5, s: 2147483 }),
  );
  await page.getByText('Over range').waitFor();
  await captureState(page, 'readings-largest');
});

test('readings: channels not measured', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page, 'Heater bank');
  await captureState(page, 'readings-not-measured');
});

test('readings: a long name and a status without alarms', async ({ page }) => {
  const name = 'Booster station 12, north basement, standby pump';
  await openApp(page);
  await runOnSimulator(
    page,
    ({ device }, name) => void Object.assign(device.config, { name, hasShortStatus: true }),
    name,
  );
  await connectToDevice(page, name);
  await captureState(page, 'readings-long-name');
});
