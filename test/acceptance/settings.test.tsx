import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DEFAULT_PASSWORD } from '../../dev/simulator/deviceConfig';
import {
  advanceTime,
  connectToDevice,
  openTab,
  pressButton,
  pressHardwareBack,
  renderConnectedApp,
  typeText,
  waitUntil,
} from '../helpers/renderApp';
import { createStorageWithFiles, renderFiles } from '../helpers/renderFiles';
import { createSettingsContent } from '../helpers/settingsSamples';

const READ_TIME_MS = 1000;

const mockOnSettingsRender = jest.fn();
jest.mock('@/features/settings/SettingsLayout', () => {
  const { Profiler } = jest.requireActual('react');
  const { SettingsLayout } = jest.requireActual('@/features/settings/SettingsLayout');
  return {
    SettingsLayout: () => (
      <Profiler id="settings" onRender={mockOnSettingsRender}>
        <SettingsLayout />
      </Profiler>
    ),
  };
});

async function renderSettings(options = {}) {
  const app = await renderConnectedApp(options);
  await openTab('Settings');
  await advanceTime(READ_TIME_MS);
  return app;
}

async function renderGroup(group: string, options = {}) {
  const app = await renderSettings(options);
  await pressButton(group);
  return app;
}

async function renderComparison(deviceOptions) {
  const { database, fileStorage } = await createStorageWithFiles({
    'Panel 1.csv': createSettingsContent(deviceOptions),
  });
  const app = await renderSettings({ database, fileStorage });
  await pressButton('Compare or apply a file');
  await pressButton('Panel 1');
  await advanceTime(READ_TIME_MS);
  return app;
}

async function editNumber(name: string, text: string) {
  await pressButton(new RegExp(`^${name},`));
  await typeText('New value', text);
  await pressButton('Set');
}

async function submitPassword(password: string) {
  await typeText('Device password', password);
  await pressButton('Write');
  await advanceTime(2 * READ_TIME_MS);
}

async function openReview() {
  await pressButton('Write to device');
  await advanceTime(READ_TIME_MS);
}

async function writeChanges() {
  await openReview();
  await submitPassword(DEFAULT_PASSWORD);
}

function getWriteButton() {
  return screen.getByRole('button', { name: 'Write to device' });
}

describe('editing', () => {
  test('acceptance check 6: a value above max shows the range hint, and Write stays disabled', async () => {
    await renderGroup('Current');

    await editNumber('Rated current', '125.1');

    expect(screen.getByText('Not allowed. Enter 1.0–125.0 A.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set' })).toBeDisabled();
    await pressButton('Cancel');
    expect(getWriteButton()).toBeDisabled();
  });

  test.each(['Protection', 'Voltage', 'Current', 'Timers', 'Communication'])('lists the group %s', async (name) => {
    await renderSettings();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('refuses a value between two steps, and shows the range', async () => {
    await renderSettings();
    await typeText('Search settings', 'jam delay');

    await editNumber('Jam delay', '1.2');

    expect(screen.getByText('Not allowed. Enter 0.5–10.0 s in steps of 0.5.')).toBeOnTheScreen();
  });

  test('lists a setting with its value, unit and range', async () => {
    await renderGroup('Current');

    expect(screen.getByRole('button', { name: 'Rated current, 14.0 A' })).toHaveTextContent(/1\.0–125\.0 A/);
  });

  test.each([
    ['an enum', 'Overload trip class', 'Class 20'],
    ['a bool', 'Tank low protection', 'Off'],
  ])('edits %s by choosing an option', async (_title, name, option) => {
    await renderSettings();
    await typeText('Search settings', name);
    await pressButton(new RegExp(`^${name},`));

    fireEvent.press(screen.getByRole('radio', { name: option }));

    expect(screen.getByRole('button', { name: `${name}, ${option}, pending` })).toBeOnTheScreen();
  });

  test('asks before the back button discards a typed value', async () => {
    await renderGroup('Current');
    await pressButton(/^Rated current,/);
    await typeText('New value', '15');

    await pressHardwareBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('New value')).toHaveDisplayValue('15');
  });

  test('edits a search result to a negative value with no minus key', async () => {
    await renderSettings();
    await typeText('Search settings', 'bluetooth power');
    await pressButton(/^Bluetooth power,/);
    await typeText('New value', '8');

    await pressButton('Change sign');
    await pressButton('Set');

    expect(screen.getByRole('button', { name: 'Bluetooth power, −8 dBm, pending' })).toBeOnTheScreen();
  });

  test('blocks Write for values that contradict each other, and says why', async () => {
    await renderGroup('Voltage', { device: { settings: { overvoltageLimit: 230 } } });

    await editNumber('Undervoltage limit', '235');

    expect(screen.getByText('Undervoltage limit (235 V) must be below Overvoltage limit (230 V).')).toBeOnTheScreen();
    expect(getWriteButton()).toBeDisabled();
  });

  test('discards the pending edits and reloads after Read from device is confirmed', async () => {
    const { device } = await renderGroup('Current');
    await editNumber('Rated current', '15');
    device.setSetting('ratedCurrent', 160);

    await pressButton('Read from device');
    await pressButton('Discard and read');
    await advanceTime(READ_TIME_MS);

    expect(screen.getByRole('button', { name: 'Rated current, 16.0 A' })).toBeOnTheScreen();
  });

  test('asks before leaving with pending edits, which never reach the next device', async () => {
    await renderGroup('Current');
    await editNumber('Rated current', '15');
    await pressButton('Back');

    await pressButton('Back');
    await pressButton('Leave');
    await connectToDevice('Heater bank');
    await openTab('Settings');
    await advanceTime(READ_TIME_MS);
    await pressButton('Current');

    expect(screen.getByText('No changes')).toBeOnTheScreen();
  });

  test.each([
    [
      'a code outside the catalogue',
      { extraSettings: [{ code: 9000, value: 3, min: 0, max: 9 }] },
      'Other',
      'Setting 9000',
    ],
    ['a setting of an unknown protocol version', { protocolVersion: 2 }, 'Current', 'Rated current'],
  ])('shows %s read-only', async (_title, device, group, name) => {
    await renderGroup(group, { device });

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: new RegExp(`^${name},`) })).toBeNull();
  });

  test('re-renders nothing on a status update', async () => {
    await renderGroup('Current');
    await advanceTime(READ_TIME_MS);
    const renderCount = mockOnSettingsRender.mock.calls.length;

    await advanceTime(3000);

    expect(renderCount).toBeGreaterThan(0);
    expect(mockOnSettingsRender).toHaveBeenCalledTimes(renderCount);
  });
});

describe('writing', () => {
  test('acceptance check 7: three wrong passwords show "Wrong password" and lock for 30 s', async () => {
    await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    await openReview();

    for (const password of ['1111', '2222', '3333']) await submitPassword(password);
    await typeText('Device password', DEFAULT_PASSWORD);

    expect(screen.getByText(/^Wrong password\. Try again in 2\d s\.$/)).toBeOnTheScreen();
    await advanceTime(27_000);
    expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Write' })).toBeEnabled();
    expect(screen.getByLabelText('Rated current: 14.0 A to 14.5 A')).toBeOnTheScreen();
  });

  test('keeps the edit pending after a wrong password', async () => {
    await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    await openReview();

    await submitPassword('1111');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Rated current, 14.5 A, pending' })).toBeOnTheScreen();
  });

  test('disables Write while the link is lost', async () => {
    const { device } = await renderGroup('Current');
    await editNumber('Rated current', '14.5');

    device.setInRange(false);
    await advanceTime(5000);

    expect(getWriteButton()).toBeDisabled();
  });

  test('acceptance check 8: a written value is read back and its pending mark clears', async () => {
    const { device } = await renderGroup('Current');
    await editNumber('Rated current', '14,5');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await writeChanges();

    expect(device.getSetting('ratedCurrent')).toBe(145);
    expect(screen.getByRole('button', { name: 'Rated current, 14.5 A' })).toBeOnTheScreen();
    expect(screen.queryByText('Pending')).toBeNull();
  });

  test('reviews against a value that has changed at the panel', async () => {
    const { device } = await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    device.setSetting('ratedCurrent', 160);

    await openReview();

    expect(screen.getByLabelText('Rated current: 16.0 A to 14.5 A')).toBeOnTheScreen();
  });

  test('writes nothing before the review has read the old values again', async () => {
    const { device } = await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    device.setSetting('ratedCurrent', 160);
    await pressButton('Write to device');

    await submitPassword(DEFAULT_PASSWORD);

    expect(device.getSetting('ratedCurrent')).toBe(160);
  });

  test('disables Write, and says why, when the review cannot read the old values', async () => {
    const { device } = await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    device.refuseNextRequest('readRecords', 'not_in_this_state');

    await openReview();
    await typeText('Device password', DEFAULT_PASSWORD);

    expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
    expect(screen.getByText('The device’s values could not be read')).toBeOnTheScreen();
  });

  test('keeps the password lock after a restart of the app', async () => {
    const { database, unmount } = await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    await openReview();
    for (const password of ['1111', '2222', '3333']) await submitPassword(password);
    unmount();

    await renderGroup('Current', { database });
    await editNumber('Rated current', '14.5');
    await openReview();
    await typeText('Device password', DEFAULT_PASSWORD);

    expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
    expect(screen.getByText(/^Wrong password\. Try again in 2\d s\.$/)).toBeOnTheScreen();
  });

  test('reports a wrong password when the count of attempts cannot be stored', async () => {
    const { database } = await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    await openReview();
    database.run('PRAGMA query_only = ON');

    await submitPassword('1111');

    expect(screen.getByText('Wrong password. 2 tries left.')).toBeOnTheScreen();
  });

  test('reviews a revert without asking for the password again', async () => {
    await renderGroup('Current');
    await editNumber('Rated current', '14.5');
    await writeChanges();

    await pressButton('Revert');
    await pressButton('Write to device');

    expect(screen.getByLabelText('Rated current: 14.5 A to 14.0 A')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Device password')).toBeNull();
  });

  test('says what Revert does after a write that was applied in part', async () => {
    const { device } = await renderGroup('Current');
    device.clampNextWrite('currentUnbalanceLimit', 15);
    await editNumber('Rated current', '14.5');
    await editNumber('Current unbalance limit', '25');

    await writeChanges();

    expect(screen.getByText('Revert undoes what changed')).toBeOnTheScreen();
  });

  test('flags a value that the device did not take', async () => {
    const { device } = await renderGroup('Current');
    device.clampNextWrite('currentUnbalanceLimit', 15);
    await editNumber('Current unbalance limit', '25');

    await writeChanges();

    expect(screen.getByText('Not applied')).toBeOnTheScreen();
    expect(screen.getByText('Sent 25%, the device has 15%')).toBeOnTheScreen();
  });

  test.each([
    ['Protection', /^Dry run protection,/, 'Off', 'This switches a protection off'],
    ['Communication', /^Bluetooth long range,/, 'On', 'This can drop the link'],
  ])('warns of a risky change in %s', async (group, rowName, option, warning) => {
    await renderGroup(group);
    await pressButton(rowName);
    fireEvent.press(screen.getByRole('radio', { name: option }));

    await pressButton('Write to device');

    expect(screen.getByText('Write 1 change to Well 3 pump?')).toBeOnTheScreen();
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('shows an unknown outcome and refuses to save when the link drops during a write', async () => {
    const { device } = await renderGroup('Current');
    device.requestReceived.subscribe(({ command }) => command === 'writeSettings' && device.setInRange(false));
    await editNumber('Rated current', '14.5');

    await writeChanges();
    await advanceTime(5000);

    expect(screen.getByText('Outcome unknown')).toBeOnTheScreen();
    expect(screen.getByText('Sent 14.5 A, was 14.0 A')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Save to file' })).toBeDisabled();
  });
});

describe('settings files', () => {
  test('saves a file that matches the device, and compares it from the viewer', async () => {
    await renderSettings();
    await pressButton('Save to file');
    act(() => router.navigate('/files'));
    await advanceTime(0);
    await pressButton('Settings 10 Jan 09:41');
    await waitUntil(() => screen.getByText('14.0 A'));

    await pressButton('Compare with device');
    await advanceTime(READ_TIME_MS);

    expect(screen.getByText('No differences')).toBeOnTheScreen();
  });

  test('applies a file without its Communication values and its values out of range', async () => {
    const { device } = await renderComparison({ settings: { ratedCurrent: 145, modbusAddress: 7, dryRunDelay: 90 } });

    await pressButton('Apply 1 difference');
    await writeChanges();

    expect(['ratedCurrent', 'modbusAddress', 'dryRunDelay'].map((name) => device.getSetting(name))).toEqual([
      145, 1, 20,
    ]);
    expect(screen.getByText('This device allows 1–60 s')).toBeOnTheScreen();
  });

  test('says that Apply skips the values out of range', async () => {
    await renderComparison({ settings: { ratedCurrent: 145, dryRunDelay: 90 } });

    expect(screen.getByText(/^Skips the 1 that cannot be applied/)).toBeOnTheScreen();
  });

  test('applies Communication values when they are chosen', async () => {
    const { device } = await renderComparison({ settings: { modbusAddress: 7 } });

    fireEvent.press(screen.getByRole('switch', { name: 'Include Communication' }));
    await pressButton('Apply 1 difference');
    await writeChanges();

    expect(device.getSetting('modbusAddress')).toBe(7);
  });

  test('refuses a file for another device type', async () => {
    await renderComparison({ type: 'protection' });

    expect(screen.getByText('“Panel 1” is for a protection device, not a pump controller.')).toBeOnTheScreen();
  });

  test('compares two files with no device', async () => {
    await renderFiles({
      'Before.csv': createSettingsContent(),
      'After.csv': createSettingsContent({ settings: { tripClass: 20 } }),
    });
    await pressButton('Before');

    await pressButton('Compare with a file');
    await pressButton('After');
    await advanceTime(0);

    expect(screen.getByText('1 difference')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overload trip class: Class 10 to Class 20')).toBeOnTheScreen();
  });
});

test('shows the load as a percentage of the rated current on Readings', async () => {
  await renderConnectedApp({ device: { fixedReadings: { iA: 7, iB: 7, iC: 7 } } });

  await advanceTime(READ_TIME_MS);

  expect(screen.getByText('50% of rated')).toBeOnTheScreen();
});
