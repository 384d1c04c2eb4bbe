import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderConnectedApp } from '../helpers/renderApp';

test('acceptance check 3: IA = 12.34 A and P = 5000 W show as "12.34 A" and "5.00 kW"', async () => {
  await renderConnectedApp({ device: { fixedReadings: { iA: 12.34, iB: 12.5, iC: 12.1, p: 5 } } });

  expect(screen.getByText('12.34 A')).toBeOnTheScreen();
  expect(screen.getByText('5.00 kW')).toBeOnTheScreen();
});

test("shows the device's S, even where it differs from √(P² + Q²)", async () => {
  await renderConnectedApp({ device: { fixedReadings: { p: 3, q: 4, s: 6 } } });

  expect(screen.getByText('6.00 kVA')).toBeOnTheScreen();
});

test('computes the power factor as P / S', async () => {
  await renderConnectedApp({ device: { fixedReadings: { p: 3, q: 4, s: 6 } } });

  expect(screen.getByLabelText('Power factor: 0.50')).toBeOnTheScreen();
});

test('shows "—" for the power factor when S is 0', async () => {
  await renderConnectedApp({ device: { fixedReadings: { p: 0, q: 0, s: 0 } } });

  expect(screen.getByLabelText(/^Power factor/)).toHaveTextContent('Power factor—');
});

test('shows a new value within 1 s', async () => {
  const { device } = await renderConnectedApp();

  device.setFixedReadings({ iA: 7.5 });
  await advanceTime(1200);

  expect(screen.getByText('7.50 A')).toBeOnTheScreen();
});

test('replaces a value with "—" once it is more than 3 s old', async () => {
  const { device } = await renderConnectedApp();
  device.setInRange(false);

  await advanceTime(2900);
  expect(screen.getByLabelText(/^IA:/)).toHaveTextContent(/ A$/);
  await advanceTime(200);

  expect(screen.getByLabelText(/^IA:/)).toHaveTextContent('IA—');
});

test('keeps "Not measured" while the status is stale', async () => {
  const { device } = await renderConnectedApp({ devices: [{ type: 'current_controller' }] });

  device.setInRange(false);
  await advanceTime(3100);

  expect(screen.getAllByText('Not measured')).toHaveLength(3);
  expect(screen.getAllByText('—')).toHaveLength(3);
});

test('Save status writes a file with the displayed values', async () => {
  const { fileStorage } = await renderConnectedApp({ device: { fixedReadings: { iA: 7.77 } } });

  await pressButton('Save status');
  await advanceTime(100);

  expect([...fileStorage.files.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual([
    expect.stringContaining(',7.77,'),
  ]);
});

test('disables Save status, with the reason, while the status is stale', async () => {
  const { device } = await renderConnectedApp();

  device.setInRange(false);
  await advanceTime(3100);

  expect(screen.getByRole('button', { name: 'Save status' })).toBeDisabled();
  expect(screen.getByText('There are no live readings to save.')).toBeOnTheScreen();
});

test('opens Saved files, and stays connected', async () => {
  const { simulator, device } = await renderConnectedApp();

  await pressButton('Saved files');

  expect(screen.getByText('No saved files yet')).toBeOnTheScreen();
  expect(simulator.link.connectedDevice).toBe(device);
});
