import { createSimulator } from '../../dev/simulator/simulator';
import { advanceUntilSettled, connectSession } from '../../test/helpers/connectSession';
import { captureOutcome } from '../../test/helpers/scriptedLink';
import { Session } from './session';
import { SessionManager } from './sessionManager';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const countRequests = (device, command) => device.requests.filter((request) => request.command === command).length;

function startConnecting(simulator, signal = new AbortController().signal) {
  return captureOutcome(new SessionManager(simulator.link, new Map()).connect(simulator.device.id, signal));
}

describe('connecting', () => {
  test('repeats GET_INFO until the device responds', async () => {
    const simulator = createSimulator();
    simulator.faults.loseNextResponse('getInfo');

    const session = await advanceUntilSettled(startConnecting(simulator));

    expect(session.store.getState().link).toBe('connected');
  });

  test('fails after 10 s when the device is off', async () => {
    const simulator = createSimulator();
    simulator.device.setPowered(false);
    const startMs = Date.now();

    expect(await advanceUntilSettled(startConnecting(simulator))).toMatchObject({ code: 'timeout' });
    expect(Date.now() - startMs).toBe(10_000);
  });

  test('excludes the time under the permission prompt from the 10 s', async () => {
    const simulator = createSimulator();
    const { link } = simulator;
    const promptResult = new Promise((resolve) => setTimeout(() => resolve(true), 15_000));
    const connect = link.connect.bind(link);
    link.requestPermission = () => promptResult;
    link.connect = (...parameters) => promptResult.then(() => connect(...parameters));

    const outcome = await advanceUntilSettled(startConnecting(simulator));

    expect(outcome).toBeInstanceOf(Session);
  });

  test('does not prompt again after the user denies the permission', async () => {
    const simulator = createSimulator();
    simulator.adapter.grantsPermission = false;
    const connect = jest.spyOn(simulator.link, 'connect');

    expect(await advanceUntilSettled(startConnecting(simulator))).toMatchObject({ code: 'permission_denied' });
    expect(connect).not.toHaveBeenCalled();
  });

  test('leaves a later connection open when a cancelled attempt gets its permission', async () => {
    const simulator = createSimulator();
    const controller = new AbortController();
    const promptResult = new Promise((resolve) => setTimeout(() => resolve(true), 2000));
    jest.spyOn(simulator.link, 'requestPermission').mockReturnValueOnce(promptResult);
    startConnecting(simulator, controller.signal);
    controller.abort();
    await advanceUntilSettled(startConnecting(simulator));

    await advanceTime(2000);

    expect(simulator.link.connectedDevice).toBe(simulator.device);
  });

  test('disconnects from a device that never responds', async () => {
    const simulator = createSimulator();
    simulator.faults.lossRate = 1;

    expect(await advanceUntilSettled(startConnecting(simulator))).toMatchObject({ code: 'no_response' });
    expect(simulator.link.connectedDevice).toBeNull();
  });

  test.each([100, 260])('leaves no timer or listener when cancelled after %i ms', async (delayMs) => {
    const simulator = createSimulator();
    const controller = new AbortController();
    const outcome = startConnecting(simulator, controller.signal);
    await advanceTime(delayMs);

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect([jest.getTimerCount(), simulator.link.listenerCount]).toEqual([0, 0]);
  });
});

describe('polling', () => {
  test('requests the status every second', async () => {
    const { device } = await connectSession();
    const initialCount = countRequests(device, 'getStatus');

    await advanceTime(10_000);

    expect(countRequests(device, 'getStatus') - initialCount).toBe(10);
  });

  test('makes the status stale after 3 s, before the link is lost', async () => {
    const { device, getState } = await connectSession();

    device.setInRange(false);
    await advanceTime(2700);
    expect(getState().status).not.toBeNull();
    await advanceTime(300);

    expect(getState()).toMatchObject({ status: null, link: 'connected' });
  });
});

describe('corrupt frames', () => {
  test('warns after 3 dropped frames in a row', async () => {
    const { faults, getState } = await connectSession();

    faults.corruptNextFrames(3);
    await advanceTime(5000);

    expect(getState().hasCommunicationErrors).toBe(true);
  });

  test('does not warn after 2 dropped frames', async () => {
    const { faults, session } = await connectSession();
    const states = [];
    session.store.subscribe((state) => states.push(state.hasCommunicationErrors));

    faults.corruptNextFrames(2);
    await advanceTime(10_000);

    expect(states).not.toContain(true);
  });

  test('clears the warning when valid frames arrive again', async () => {
    const { faults, getState } = await connectSession();

    faults.corruptNextFrames(3);
    await advanceTime(15_000);

    expect(getState().hasCommunicationErrors).toBe(false);
  });
});

describe('link loss', () => {
  test('marks the link lost after 5 s without a frame', async () => {
    const { device, getState } = await connectSession();

    device.setInRange(false);
    await advanceTime(4700);
    expect(getState().link).toBe('connected');
    await advanceTime(300);

    expect(getState().link).toBe('lost');
  });

  test('retries 3 times, 2 s apart, then disconnects', async () => {
    const { link, adapter, getState } = await connectSession();
    const startMs = Date.now();
    const attemptTimesMs = [];
    const connect = link.connect.bind(link);
    link.connect = (...parameters) => {
      attemptTimesMs.push(Date.now() - startMs);
      return connect(...parameters);
    };

    adapter.setState('off');
    await advanceTime(60_000);

    expect(attemptTimesMs).toEqual([2000, 4000, 6000]);
    expect(getState()).toMatchObject({ link: 'disconnected', linkErrorCode: 'bluetooth_off' });
  });

  test('reconnects and polls again', async () => {
    const { link, getState } = await connectSession();

    link.dropConnection();
    await advanceTime(3000);

    expect(getState()).toMatchObject({ link: 'connected', status: { deviceState: 'running' } });
  });

  test('reconnects on request after the retries have failed', async () => {
    const { adapter, session, getState } = await connectSession();
    adapter.setState('off');
    await advanceTime(7000);
    adapter.setState('on');

    session.reconnect();
    await advanceTime(1000);

    expect(getState().link).toBe('connected');
  });

  test('refuses a device with another serial number', async () => {
    const { link, device, getState } = await connectSession();

    device.setSerial('999999');
    link.dropConnection();
    await advanceTime(3000);

    expect(getState()).toMatchObject({ link: 'disconnected', linkErrorCode: 'different_device' });
    expect(link.connectedDevice).toBeNull();
  });

  test.each([0, 2100, 2300])('leaves no timer or listener when closed %i ms after a link loss', async (delayMs) => {
    const { link, manager } = await connectSession();
    link.dropConnection();
    await advanceTime(delayMs);

    manager.closeSession();
    await advanceTime(0);

    expect([jest.getTimerCount(), link.listenerCount]).toEqual([0, 0]);
  });
});

describe('background', () => {
  test('pauses polling', async () => {
    const { device, manager } = await connectSession();
    manager.setForeground(false);
    const initialCount = device.requests.length;

    await advanceTime(60_000);

    expect(device.requests).toHaveLength(initialCount);
  });

  test('returns with the link connected and the status stale', async () => {
    const { manager, getState } = await connectSession();
    manager.setForeground(false);
    await advanceTime(60_000);

    manager.setForeground(true);

    expect(getState()).toMatchObject({ link: 'connected', status: null });
  });

  test('has a current status one round trip after the return', async () => {
    const { manager, getState } = await connectSession();
    manager.setForeground(false);
    await advanceTime(60_000);

    manager.setForeground(true);
    await advanceTime(100);

    expect(getState().status).not.toBeNull();
  });

  test('discards a status that was requested before the background', async () => {
    const { manager, getState } = await connectSession();
    await advanceTime(700);

    manager.setForeground(false);
    await advanceTime(500);

    expect(getState().status).toBeNull();
  });

  test('reconnects after the return when the link dropped meanwhile', async () => {
    const { link, manager, getState } = await connectSession();
    manager.setForeground(false);
    link.dropConnection();
    await advanceTime(60_000);

    manager.setForeground(true);
    await advanceTime(3000);

    expect(getState().link).toBe('connected');
  });
});
