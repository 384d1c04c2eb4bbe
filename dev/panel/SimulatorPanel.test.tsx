import { fireEvent, render, screen } from '@testing-library/react-native';

import { createSimulator } from '../simulator/simulator';
import { SimulatorPanel } from './SimulatorPanel';

jest.useFakeTimers();

function openPanel() {
  const simulator = createSimulator();
  render(<SimulatorPanel simulator={simulator} />);
  fireEvent.press(screen.getByLabelText('Open simulator panel'));
  return simulator;
}

test('shows the password', () => {
  openPanel();

  expect(screen.getByText('0042')).toBeOnTheScreen();
});

test.each([
  ['Bluetooth off', { adapter: { state: 'off' } }],
  ['Permission denied', { adapter: { state: 'unauthorized' } }],
  ['Location off', { adapter: { isLocationOn: false } }],
  ['No devices', { adapter: { findsDevices: false } }],
  ['Device off', { device: { isPowered: false } }],
  ['Out of range', { device: { isInRange: false } }],
  ['Corrupt frames', { faults: { isCorruptingFrames: true } }],
  ['Lose a response', { faults: { isLosingResponse: true } }],
  ['Noisy link', { faults: { lossRate: 0.05, corruptionRate: 0.05 } }],
  ['Fast', { link: { preset: 'fast' } }],
  ['Dry run', { device: { fault: 'dry_run' } }],
])('applies "%s" and shows it as on', (label, expected) => {
  const simulator = openPanel();

  fireEvent.press(screen.getByLabelText(label));

  expect(simulator).toMatchObject(expected);
  expect(screen.getByLabelText(label)).toBeChecked();
});

test('trips the selected device overnight', () => {
  const { devices } = openPanel();

  fireEvent.press(screen.getByLabelText('Conveyor M2'));
  fireEvent.press(screen.getByLabelText('Trip overnight'));

  expect(devices.map((device) => device.getStatus().deviceState)).toEqual(['running', 'tripped', 'running']);
});
