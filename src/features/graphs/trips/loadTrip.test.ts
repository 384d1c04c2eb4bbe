import { advanceUntilSettled, connectSession } from '../../../../test/helpers/connectSession';
import { DeviceTrips } from './deviceTrips';
import { loadTrip, type TripReference } from './loadTrip';

const LATEST_TRIP_ID = 17;

beforeEach(() => jest.useFakeTimers());

async function connectTrips(deviceOptions = {}) {
  const { session, device } = await connectSession({ devices: [{ tripSampleCount: 100, ...deviceOptions }] });
  const trips = new DeviceTrips(session);
  trips.start();
  await jest.advanceTimersByTimeAsync(1500);
  const openTrip = (reference: TripReference, options?) => advanceUntilSettled(loadTrip(trips, reference, options));
  return { session, device, trips, openTrip };
}

function countReads(device) {
  return device.requests.filter(({ command }) => command === 'readRecords').length;
}

test('lists the newest trip first', async () => {
  const { trips } = await connectTrips({ tripRecordCount: 3 });

  const headers = await advanceUntilSettled(trips.readHeaders());

  expect(headers.map(({ id }) => id)).toEqual([17, 16, 15]);
});

test('gives a recording whose time is 0 at the trip', async () => {
  const { device, openTrip } = await connectTrips();

  const { recording } = await openTrip(LATEST_TRIP_ID);

  expect([recording.timesS[0], recording.timesS[50]]).toEqual([-1, 0]);
  expect(recording).toMatchObject({
    timeOrigin: { epochMs: 1000 * device.getTrips().at(-1).atS },
    trip: { timeS: 0, cause: 'phase_loss' },
    device: { serial: '240117' },
    ratedCurrentA: 14,
  });
});

test('downloads a trip once', async () => {
  const { device, openTrip } = await connectTrips();
  await openTrip(LATEST_TRIP_ID);
  const readCount = countReads(device);

  await openTrip(LATEST_TRIP_ID);

  expect(countReads(device)).toBe(readCount);
});

test('downloads the whole trip after a cancelled download', async () => {
  const { openTrip } = await connectTrips();
  const controller = new AbortController();
  const onProgress = ({ receivedCount }) => receivedCount > 0 && controller.abort();
  await expect(openTrip(LATEST_TRIP_ID, { signal: controller.signal, onProgress })).rejects.toThrow('cancelled');

  const { recording } = await openTrip(LATEST_TRIP_ID);

  expect(recording.timesS).toHaveLength(100);
});

test('reports a trip that is no longer listed as overwritten', async () => {
  const { openTrip } = await connectTrips();

  expect(await openTrip(3)).toEqual({ status: 'overwritten' });
});

test('reports a trip that was overwritten after the list was read', async () => {
  const { device, trips, openTrip } = await connectTrips({ tripRecordCount: 8 });
  const oldestHeader = (await advanceUntilSettled(trips.readHeaders())).at(-1);
  device.setFault('jam');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await openTrip(oldestHeader.id)).toEqual({ status: 'overwritten' });
});

describe('the current trip', () => {
  test('is the newest record of a device that was tripped before the connection', async () => {
    const { openTrip } = await connectTrips({ initialState: 'tripped' });

    expect((await openTrip('current')).recording.trip.cause).toBe('phase_loss');
  });

  test.each([0, -3_600_000, 3_600_000])(
    'follows an earlier list, with a clock offset of %d ms',
    async (clockOffsetMs) => {
      const { device, trips, openTrip } = await connectTrips({ clockOffsetMs });
      await advanceUntilSettled(trips.readHeaders());
      device.setFault('jam');
      await jest.advanceTimersByTimeAsync(10_000);

      expect((await openTrip('current')).recording.trip.cause).toBe('jam');
    },
  );

  test('is not a record from before the motor was last seen running', async () => {
    const { device, openTrip } = await connectTrips();
    device.tripOvernight();
    await jest.advanceTimersByTimeAsync(2000);

    expect(await openTrip('current')).toMatchObject({ status: 'not_recorded', newestHeader: { id: LATEST_TRIP_ID } });
  });

  test('is not a record whose cause differs from the alarms', async () => {
    const { trips } = await connectTrips({ initialState: 'tripped' });

    const [, previousHeader] = await advanceUntilSettled(trips.readHeaders());

    expect(trips.isCurrentTrip(previousHeader)).toBe(false);
  });

  test('has no record on a device with an empty table', async () => {
    const { openTrip } = await connectTrips({ initialState: 'tripped', tripRecordCount: 0 });

    expect(await openTrip('current')).toEqual({ status: 'not_recorded', newestHeader: null });
  });
});
