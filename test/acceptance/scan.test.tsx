import { act, screen } from '@testing-library/react-native';

import { createKnownDevices } from '@/storage/knownDevices';

import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { advanceTime, connectToDevice, pressButton, renderApp, setAppState, waitUntil } from '../helpers/renderApp';

const getScanButton = () => screen.getByRole('button', { name: 'Scan' });
const getDeviceNames = () =>
  screen.getAllByText(/^(Well 3 pump|Conveyor M2|Heater bank)$/).map((row) => row.props.children);

async function scanFor(durationMs) {
  await pressButton('Scan');
  await advanceTime(durationMs);
}

async function renderWithRecentPump(options = {}) {
  const database = await openMemoryDatabase();
  createKnownDevices(database).remember({
    id: 'simulated-pump',
    name: 'Well 3 pump',
    type: 'pump_controller',
    serial: '240117',
    firmware: '2.4.1',
    lastConnectedAt: new Date('2027-01-09T16:05:00').getTime(),
  });
  return renderApp({ database, ...options });
}

describe('adapter states', () => {
  test('acceptance check 1: with Bluetooth off, the banner appears and Scan is disabled', async () => {
    await renderApp({ adapterState: 'off' });

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(getScanButton()).toBeDisabled();
  });

  test.each([
    ['on', 'Bluetooth on'],
    ['off', 'Bluetooth off'],
    ['unauthorized', 'Bluetooth not allowed'],
    ['unsupported', 'No Bluetooth'],
  ])('shows the state %s as "%s"', async (adapterState, expectedLabel) => {
    await renderApp({ adapterState });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('Enable switches Bluetooth on', async () => {
    await renderApp({ adapterState: 'off' });

    await pressButton('Enable');

    expect(screen.getByText('Bluetooth on')).toBeOnTheScreen();
    expect(getScanButton()).toBeEnabled();
  });

  test('Enable gives instructions where only the user can switch Bluetooth on', async () => {
    const { simulator } = await renderApp({ adapterState: 'off' });
    simulator.adapter.enableResult = 'manual';

    await pressButton('Enable');

    expect(screen.getByText(/open Bluetooth and turn it on/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('shows no banner while the adapter state is unknown', async () => {
    await renderApp({ adapterState: 'unknown' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a denied permission is explained, with a link to the system settings', async () => {
    const { simulator } = await renderApp();
    simulator.adapter.grantsPermission = false;

    await pressButton('Scan');
    await pressButton('Open settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/Permission needed.*to find/);
    expect(simulator.adapter.openedSettingsPage).toBe('app');
  });

  test('disables Scan on a phone without Bluetooth', async () => {
    await renderApp({ adapterState: 'unsupported' });

    expect(screen.getByText('Bluetooth is not supported')).toBeOnTheScreen();
    expect(getScanButton()).toBeDisabled();
  });

  test('links to the location settings when location services are off', async () => {
    const { simulator } = await renderApp();
    simulator.adapter.isLocationOn = false;

    await scanFor(200);
    await pressButton('Open settings');

    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
    expect(simulator.adapter.openedSettingsPage).toBe('location');
  });

  test('removes the nearby devices when Bluetooth goes off', async () => {
    const { simulator } = await renderApp();
    await scanFor(1000);

    act(() => simulator.adapter.setState('off'));

    expect(screen.queryByText('Well 3 pump')).toBeNull();
  });

  test('shows no error once Bluetooth is back on after an interrupted scan', async () => {
    const { simulator } = await renderApp();
    await scanFor(1000);

    act(() => simulator.adapter.setState('off'));
    act(() => simulator.adapter.setState('on'));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('scanning', () => {
  test('lists a device with its name, type, signal strength and time last seen', async () => {
    await renderApp();

    await scanFor(1000);

    expect(screen.getByRole('button', { name: 'Well 3 pump' })).toHaveTextContent(
      /^Well 3 pumpPump controller · Just now−5\d dBm$/,
    );
  });

  test('lists a peripheral that advertises no type', async () => {
    await renderApp({ device: { advertisesType: false } });

    await scanFor(1000);

    expect(screen.getByText('Unknown type · Just now')).toBeOnTheScreen();
  });

  test('keeps the row order when the signal changes', async () => {
    const { device } = await renderApp();
    await scanFor(1000);

    device.config.rssiDbm = -99;
    await advanceTime(3000);

    expect(getDeviceNames()).toEqual(['Well 3 pump', 'Conveyor M2', 'Heater bank']);
  });

  test('shows how long ago a silent device was seen', async () => {
    const { device } = await renderApp();
    await scanFor(200);

    device.setPowered(false);
    await advanceTime(7000);

    expect(screen.getByText(/^Pump controller · [67] s ago$/)).toBeOnTheScreen();
  });

  test('shows "No devices found" after 15 s, and not earlier', async () => {
    const { simulator } = await renderApp();
    simulator.adapter.findsDevices = false;

    await scanFor(14_999);
    expect(screen.queryByText('No devices found')).toBeNull();
    await advanceTime(1);

    expect(screen.getByText('No devices found')).toBeOnTheScreen();
  });

  test('Retry scans again', async () => {
    const { simulator } = await renderApp();
    simulator.adapter.findsDevices = false;
    await scanFor(15_000);
    simulator.adapter.findsDevices = true;

    await pressButton('Retry');
    await advanceTime(1000);

    expect(screen.getByText('Nearby · 3')).toBeOnTheScreen();
  });

  test.each([
    ['the user stops it', () => pressButton('Stop scanning')],
    ['the app enters the background', () => setAppState('background')],
    ['the user opens Saved files', () => pressButton('Saved files')],
    ['60 s have passed', () => advanceTime(60_000)],
  ])('ends the scan when %s', async (_description, trigger) => {
    const { simulator } = await renderApp();
    await scanFor(1000);

    await trigger();

    expect(simulator.link.isScanning).toBe(false);
  });
});

describe('connecting', () => {
  test('acceptance check 2: after Scan and a tap on the device, the dashboard shows its state within 10 s', async () => {
    await renderApp();
    await scanFor(1000);

    await pressButton('Well 3 pump');

    expect(await waitUntil(() => screen.getByText('Running'), 10_000)).toBeOnTheScreen();
  });

  test('shows the device name and a progress indicator', async () => {
    await renderWithRecentPump();

    await pressButton('Well 3 pump');

    expect(screen.getByRole('heading', { name: 'Well 3 pump' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Connecting')).toBeOnTheScreen();
  });

  test('Cancel returns to the list with no connection and no error', async () => {
    const { simulator, getPathname } = await renderWithRecentPump();
    await pressButton('Well 3 pump');

    await pressButton('Cancel');
    await advanceTime(2000);

    expect(getPathname()).toBe('/');
    expect(simulator.link.connectedDevice).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('returns to the list after 10 s, and names the likely cause', async () => {
    const { device, getPathname } = await renderWithRecentPump();
    device.setPowered(false);
    await pressButton('Well 3 pump');

    await advanceTime(9900);
    expect(getPathname()).toBe('/connecting');
    await advanceTime(100);

    expect(getPathname()).toBe('/');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not connect to Well 3 pump.*out of range/);
  });

  test('names a device that accepts the link but does not answer', async () => {
    const { simulator } = await renderWithRecentPump();
    simulator.faults.lossRate = 1;

    await pressButton('Well 3 pump');
    await advanceTime(10_000);

    expect(screen.getByText(/did not answer/)).toBeOnTheScreen();
  });

  test('connects when the device cannot be added to the recent devices', async () => {
    const { database, getPathname } = await renderApp();
    database.run('PRAGMA query_only = ON');

    await connectToDevice('Well 3 pump');

    expect(getPathname()).toBe('/device/readings');
    expect(screen.getByText('Not added to recent devices')).toBeOnTheScreen();
  });
});

describe('recent devices', () => {
  test('lists a device from the database with its last connection time', async () => {
    await renderWithRecentPump();

    expect(screen.getByText('Pump controller · Yesterday 16:05')).toBeOnTheScreen();
  });

  test('lists a connected device after a restart', async () => {
    const { database, unmount } = await renderApp();
    await connectToDevice('Conveyor M2');
    unmount();

    await renderApp({ database });

    expect(getDeviceNames()).toEqual(['Conveyor M2']);
  });

  test('lists a device once when it is also nearby', async () => {
    await renderWithRecentPump();

    await scanFor(1000);

    expect(screen.getAllByText('Well 3 pump')).toHaveLength(1);
  });

  test('disables the rows while Bluetooth is off', async () => {
    await renderWithRecentPump({ adapterState: 'off' });

    expect(screen.getByRole('button', { name: 'Well 3 pump' })).toBeDisabled();
  });
});
