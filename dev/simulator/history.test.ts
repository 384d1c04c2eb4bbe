import fc from 'fast-check';

import { SimulatedDevice } from './simulatedDevice';

jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 30) });

const LAST_NIGHT_S = new Date(2027, 0, 10, 2, 14, 36).getTime() / 1000;
const SECONDS_PER_WEEK = 7 * 86_400;

const anyDevice = fc.record({
  type: fc.constantFrom('pump_controller', 'protection', 'current_controller'),
  initialState: fc.constantFrom('stopped', 'running', 'blocked', 'tripped'),
  eventCount: fc.nat(300),
});

test('holds the requested number of events, in time order and all in the past', () => {
  fc.assert(
    fc.property(anyDevice, (options) => {
      const timesS = [...new SimulatedDevice(options).getEvents().map(({ atS }) => atS), Date.now() / 1000];

      expect(timesS).toHaveLength(options.eventCount + 1);
      expect(timesS).toEqual([...timesS].sort((first, second) => first - second));
    }),
    { numRuns: 25 },
  );
});

test('fits 10,000 events into about a year', () => {
  const events = new SimulatedDevice({ eventCount: 10_000 }).getEvents();

  expect((LAST_NIGHT_S - events[0].atS) / SECONDS_PER_WEEK).toBeCloseTo(52, 0);
});

test('has events of every kind', () => {
  const kinds = new Set(new SimulatedDevice().getEvents().map(({ kind }) => kind));

  expect(kinds).toEqual(new Set(['trip', 'command', 'setting', 'power']));
});

test('has trip events whose record is overwritten', () => {
  const device = new SimulatedDevice();

  const eventTripIds = device.getEvents().flatMap(({ tripId }) => tripId ?? []);

  expect(eventTripIds).toEqual([8, 9, 10, 11, 12, 13, 14, 15, 16, 17]);
  expect(device.getTrips().map(({ id }) => id)).toEqual([12, 13, 14, 15, 16, 17]);
});

test('chains the changes of a setting up to its present value', () => {
  const changes = new SimulatedDevice().getEvents().filter(({ settingCode }) => settingCode === 1);

  expect(changes.map(({ newValue }) => newValue)).toEqual([...changes.slice(1).map(({ oldValue }) => oldValue), 140]);
});

test('ends with the loss of phase B after tripOvernight', () => {
  const device = new SimulatedDevice();

  device.tripOvernight();

  expect(device.getStatus()).toMatchObject({ deviceState: 'tripped', alarms: ['phase_loss'], iA: 0 });
  expect(device.getEvents().at(-1)).toMatchObject({ atS: LAST_NIGHT_S, cause: 'phase_loss', values: { iB: 0 } });
});

test('never reuses an event index after tripOvernight', () => {
  const device = new SimulatedDevice();

  device.tripOvernight();

  expect(device.getEvents()[0].index).toBe(120);
});

test('logs a power cycle', () => {
  const device = new SimulatedDevice({ eventCount: 0 });

  device.setPowered(false);
  device.setPowered(true);

  expect(device.getEvents().map(({ change }) => change)).toEqual(['lost', 'restored']);
});

test('overwrites the oldest events when the log is full', () => {
  const device = new SimulatedDevice();

  for (let count = 0; count < 2001; count++) device.executeControl('stop');

  expect(device.getEvents()[0].index).toBe(121);
});

test('has a logger recording that covers the latest trip', () => {
  const records = new SimulatedDevice().getLoggerRecords();

  const isRunningAt = (atS) => records.find((record) => record.atS === atS).values.iA > 0;

  expect([isRunningAt(LAST_NIGHT_S - 60), isRunningAt(LAST_NIGHT_S + 60)]).toEqual([true, false]);
});
