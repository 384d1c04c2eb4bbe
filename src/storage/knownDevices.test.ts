import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { createKnownDevices } from './knownDevices';

const PUMP = {
  id: 'AA:01',
  name: 'Well 3 pump',
  type: 'pump_controller',
  serial: 'PC-1001',
  firmware: '2.4.1',
  lastConnectedAt: 1000,
};

test('lists the most recently connected device first', async () => {
  const knownDevices = createKnownDevices(await openMemoryDatabase());
  const laterDevice = { ...PUMP, id: 'AA:02', serial: 'PC-1002', lastConnectedAt: 2000 };

  knownDevices.remember(PUMP);
  knownDevices.remember(laterDevice);

  expect(knownDevices.list()).toEqual([laterDevice, PUMP]);
});

test('replaces the device with the same Bluetooth id', async () => {
  const knownDevices = createKnownDevices(await openMemoryDatabase());
  const updatedPump = { ...PUMP, name: 'Well 4 pump', firmware: '2.5.0', lastConnectedAt: 2000 };

  knownDevices.remember(PUMP);
  knownDevices.remember(updatedPump);

  expect(knownDevices.list()).toEqual([updatedPump]);
});
