import { listRecords } from './records';
import { SimulatedDevice } from './simulatedDevice';

jest.useFakeTimers();

const MS_PER_HOUR = 3_600_000;

function createDeviceInState(state: string) {
  const device = new SimulatedDevice({ initialState: state === 'delayed_start' ? 'stopped' : state });
  if (state === 'delayed_start') device.executeControl('start_with_delay', 10);
  return device;
}

/** Returns the state after `action`, or "refused: " and the reason. */
function executeAction(device: SimulatedDevice, action: string) {
  try {
    device.executeControl(action, 10);
    return device.getStatus().deviceState;
  } catch (error) {
    return `refused: ${error.reason}`;
  }
}

/** Returns the cause of the trip that `fault` gives within 10 minutes, and its delay; null with no trip. */
function runFault(fault: string, options = {}) {
  const device = new SimulatedDevice({ tripRecordCount: 0, ...options });
  device.setFault(fault);
  for (let elapsedMs = 0; elapsedMs < 600_000; elapsedMs += 100) {
    const [trip] = device.getTrips();
    if (trip !== undefined) return { device, cause: trip.cause, delayS: elapsedMs / 1000 };
    jest.advanceTimersByTime(100);
  }
  return null;
}

describe('commands by state', () => {
  const ACTIONS = ['start', 'start_with_delay', 'stop', 'block', 'unblock', 'reset_trip'];
  const [WRONG_STATE, BLOCKED, TRIPPED] = ['not_in_this_state', 'blocked', 'tripped'].map((name) => `refused: ${name}`);

  test.each([
    ['stopped', ['running', 'delayed_start', 'stopped', 'blocked', WRONG_STATE, WRONG_STATE]],
    ['running', [WRONG_STATE, WRONG_STATE, 'stopped', 'blocked', WRONG_STATE, WRONG_STATE]],
    ['delayed_start', [WRONG_STATE, WRONG_STATE, 'stopped', 'blocked', WRONG_STATE, WRONG_STATE]],
    ['blocked', [BLOCKED, BLOCKED, 'blocked', 'blocked', 'stopped', BLOCKED]],
    ['tripped', [TRIPPED, TRIPPED, 'tripped', 'blocked', WRONG_STATE, 'stopped']],
  ])('answers each action while %s', (state, expected) => {
    expect(ACTIONS.map((action) => executeAction(createDeviceInState(state), action))).toEqual(expected);
  });

  test('returns to tripped on unblock when the trip was not reset', () => {
    const device = createDeviceInState('tripped');
    device.executeControl('block');

    expect(executeAction(device, 'unblock')).toBe('tripped');
  });

  test.each([
    [9001, { deviceState: 'delayed_start', startCountdownS: 1 }],
    [10_000, { deviceState: 'running', startCountdownS: 0 }],
  ])('counts a 10 s delay down: after %i ms', (elapsedMs, expected) => {
    const device = createDeviceInState('delayed_start');

    jest.advanceTimersByTime(elapsedMs);

    expect(device.getStatus()).toMatchObject(expected);
  });

  test('accepts only stop and block under local control', () => {
    const device = new SimulatedDevice({ settings: { controlSource: 1 } });

    expect(['stop', 'start'].map((action) => executeAction(device, action))).toEqual([
      'stopped',
      'refused: local_control_only',
    ]);
  });
});

describe('protections', () => {
  const FAULTS_ON_LOAD = new SimulatedDevice().detectableFaults.filter((fault) => fault !== 'long_start');

  describe.each(['pump_controller', 'protection', 'current_controller'])('of a %s', (type) => {
    const faults = new SimulatedDevice({ type }).detectableFaults.filter((fault) => FAULTS_ON_LOAD.includes(fault));

    test.each(faults)('trip on %s with that cause', (fault) => {
      expect(runFault(fault, { type, initialState: 'running' })?.cause).toBe(fault);
    });

    test('do not trip on a normal start and 8 hours of running', () => {
      const device = new SimulatedDevice({ type, initialState: 'stopped' });

      device.executeControl('start');
      jest.advanceTimersByTime(8 * MS_PER_HOUR);

      expect(device.getStatus()).toMatchObject({ deviceState: 'running', alarms: [] });
    });
  });

  test.each([
    ['dry_run', { dryRunDelay: 45 }, 45],
    ['jam', { jamDelay: 10 }, 1],
    ['undervoltage', { undervoltageDelay: 25 }, 25],
    ['overvoltage', { overvoltageDelay: 70 }, 7],
    ['current_unbalance', { currentUnbalanceDelay: 30 }, 30],
  ])('wait for the set delay of %s', (fault, settings, expectedDelayS) => {
    const { delayS } = runFault(fault, { settings });

    // The fault needs up to 2 s to reach its threshold.
    expect(delayS).toBeGreaterThanOrEqual(expectedDelayS);
    expect(delayS).toBeLessThanOrEqual(expectedDelayS + 2);
  });

  test.each([
    ['dry_run', { dryRunProtection: 0 }],
    ['dry_run', { dryRunThreshold: 30 }],
    ['overload', { tripClass: 0 }],
    ['overload', { ratedCurrent: 250, dryRunProtection: 0 }],
    ['overvoltage', { overvoltageLimit: 280 }],
    ['undervoltage', { voltageProtection: 0 }],
    ['earth_fault', { earthFaultCurrent: 0 }],
  ])('ignore %s with %j', (fault, settings) => {
    expect(runFault(fault, { settings })).toBeNull();
  });

  test('take twice as long over an overload in class 20 as in class 10', () => {
    const [class10, class20] = [10, 20].map((tripClass) => runFault('overload', { settings: { tripClass } }).delayS);

    expect(class20 / class10).toBeCloseTo(2, 0);
  });

  test('trip a healthy motor whose rated current is set too low', () => {
    const device = new SimulatedDevice();

    device.setSetting('ratedCurrent', 80);
    jest.advanceTimersByTime(120_000);

    expect(device.getStatus()).toMatchObject({ deviceState: 'tripped', alarms: ['overload'] });
  });

  test.each(['pump_controller', 'protection'])('trip a %s on a long start', (type) => {
    const device = new SimulatedDevice({ type, initialState: 'stopped' });

    device.setFault('long_start');
    device.executeControl('start');
    jest.advanceTimersByTime(10_000);

    expect(device.getStatus().alarms).toEqual(['long_start']);
  });

  test('trip on one start too many', () => {
    const device = new SimulatedDevice({ initialState: 'stopped', settings: { maxStartsPerHour: 2 } });

    for (const action of ['start', 'stop', 'start', 'stop', 'start']) device.executeControl(action);

    expect(device.getStatus().alarms).toEqual(['too_many_starts']);
  });

  test('trip at the same time whether or not the device is polled', () => {
    const [polled, idle] = [new SimulatedDevice(), new SimulatedDevice()];
    polled.setFault('overload');
    idle.setFault('overload');

    for (let second = 0; second < 120; second++) {
      jest.advanceTimersByTime(1000);
      polled.getStatus();
    }

    expect(idle.getTrips().at(-1).atS).toBe(polled.getTrips().at(-1).atS);
  });
});

describe('after a trip', () => {
  test('refuses a reset while the fault is present', () => {
    expect(executeAction(runFault('jam').device, 'reset_trip')).toBe('refused: fault_still_present');
  });

  test.each([
    [10, 'refused: cooling_down'],
    [300, 'stopped'],
  ])('answers a reset %i s after an overload with "%s"', (elapsedS, expected) => {
    const { device } = runFault('overload');

    device.setFault(null);
    jest.advanceTimersByTime(elapsedS * 1000);

    expect(executeAction(device, 'reset_trip')).toBe(expected);
  });

  test('counts down to an automatic restart', () => {
    expect(runFault('dry_run').device.getStatus()).toMatchObject({
      deviceState: 'tripped',
      installationState: 'waiting_for_water',
      startCountdownS: 900,
    });
  });

  test('stays tripped after the set number of automatic restarts', () => {
    const { device } = runFault('dry_run', { settings: { restartAttempts: 2 } });

    jest.advanceTimersByTime(8 * MS_PER_HOUR);

    expect(device.getTrips()).toHaveLength(3);
  });

  test.each(['stop', 'block'])('cancels an automatic restart on %s', (action) => {
    const { device } = runFault('dry_run');

    device.executeControl(action);

    expect(device.getStatus()).toMatchObject({ alarms: ['dry_run'], startCountdownS: 0 });
  });

  test('keeps a record of the seconds around the trip', () => {
    const [trip] = runFault('phase_loss').device.getTrips();

    const isPhaseBLive = listRecords(trip.samples).map(({ iB }) => iB > 0);
    const isPhaseALive = listRecords(trip.samples).map(({ iA }) => iA > 0);

    expect([isPhaseBLive.indexOf(false), isPhaseALive.indexOf(false), isPhaseALive.length]).toEqual([2851, 2951, 3000]);
  });
});

describe('motor', () => {
  test('draws 5 to 8 times the rated current in a start', () => {
    const device = createDeviceInState('stopped');

    device.executeControl('start');

    expect(device.getStatus().iA / 14).toBeCloseTo(5.8, 0);
  });

  test('pulls the voltage down in a start', () => {
    const device = createDeviceInState('stopped');
    const { uA } = device.getStatus();

    device.executeControl('start');

    expect(device.getStatus().uA).toBeLessThan(0.95 * uA);
  });

  test('counts energy at the rate of its power', () => {
    const device = new SimulatedDevice();
    const { energyActive, p } = device.getStatus();

    jest.advanceTimersByTime(MS_PER_HOUR);

    expect(device.getStatus().energyActive - energyActive).toBeCloseTo(p, 0);
  });

  test('reports fixed readings', () => {
    const fixedReadings = { iA: 12.34, p: 5, uC: null };

    expect(new SimulatedDevice({ fixedReadings }).getStatus()).toMatchObject(fixedReadings);
  });

  test('reports no voltage, power or energy for the current controller', () => {
    const status = new SimulatedDevice({ type: 'current_controller' }).getStatus();

    expect(status).toMatchObject({ uA: null, uAB: null, p: null, s: null, energyActive: null });
  });
});
