import { act, screen } from '@testing-library/react-native';

import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { advanceTime, pressButton, renderApp, renderConnectedApp } from '../helpers/renderApp';

const getScanButton = () => screen.getByRole('button', { name: 'Scan' });

test('shows the error when the database cannot be opened', async () => {
  await renderApp({ services: { openDatabase: () => Promise.reject(new Error('disk I/O error')) } });

  expect(screen.getByText('The app could not start')).toBeOnTheScreen();
  expect(screen.getByText('Error: disk I/O error')).toBeOnTheScreen();
});

test('Retry opens the storage again', async () => {
  const database = await openMemoryDatabase();
  const openDatabase = jest.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue(database);
  await renderApp({ services: { openDatabase } });

  await pressButton('Retry');

  expect(getScanButton()).toBeOnTheScreen();
});

test('recovers from a rendering error with Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const database = await openMemoryDatabase();
  database.run('ALTER TABLE known_devices RENAME TO renamed_table');
  await renderApp({ database });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  database.run('ALTER TABLE renamed_table RENAME TO known_devices');
  await pressButton('Retry');

  expect(getScanButton()).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an unknown link leads back to the device list', async () => {
  await renderApp({ initialUrl: '/no-such-route' });

  await pressButton('Go back');

  expect(getScanButton()).toBeOnTheScreen();
});

test.each(['/', '/connecting?deviceId=simulated-heater', '/device/control', '/no-such-route'])(
  'a link to %s leaves the open device and its Stop on screen',
  async (path) => {
    const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    const { getPathname } = await renderConnectedApp();
    const [, handleUrl] = addEventListener.mock.lastCall;

    await act(() => handleUrl({ url: `deviceservicetool://${path}` }));
    await advanceTime(2000);

    expect(getPathname()).toBe('/device/readings');
    expect(screen.getByRole('button', { name: 'Stop Well 3 pump' })).toBeEnabled();
  },
);
