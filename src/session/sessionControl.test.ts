import { advanceUntilSettled, connectSession } from '../../test/helpers/connectSession';
import { captureOutcome } from '../../test/helpers/scriptedLink';
import { getControlDisabledReason } from './controlAvailability';

const ACTIONS = ['start', 'start_with_delay', 'stop', 'block', 'unblock', 'reset_trip'];
const STOPPED_DEVICE = { device: { initialState: 'stopped', commandsRequirePassword: false } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getReceivedActions = (device) => device.controlRequests.map(({ action }) => action);
const getEnabledActions = (state) => ACTIONS.filter((action) => getControlDisabledReason(state, action) === null);
const sendCommand = (session, action, delayS) => captureOutcome(session.sendControlCommand({ action, delayS }));
const authenticate = (session, password) => advanceUntilSettled(captureOutcome(session.authenticate(password)));

/** Leaves a status request in flight for 2 s, so that the next command stays unsent. */
async function blockQueue(faults) {
  faults.loseNextResponse('getStatus');
  await advanceTime(750);
}

describe('availability', () => {
  test.each([
    ['stopped', ['start', 'start_with_delay', 'block']],
    ['running', ['stop', 'block']],
    ['blocked', ['unblock']],
    ['tripped', ['block', 'reset_trip']],
  ])('enables the commands that fit the %s state', async (initialState, expectedActions) => {
    const { getState } = await connectSession({ device: { initialState } });

    expect(getEnabledActions(getState())).toEqual(expectedActions);
  });

  test('enables only Stop and Block while the status is stale', async () => {
    const { device, getState } = await connectSession(STOPPED_DEVICE);

    device.setInRange(false);
    await advanceTime(3500);

    expect(getEnabledActions(getState())).toEqual(['stop', 'block']);
  });

  test('enables only Stop and Block while a start is unconfirmed', async () => {
    const { session, getState } = await connectSession(STOPPED_DEVICE);

    sendCommand(session, 'start');

    expect(getEnabledActions(getState())).toEqual(['stop', 'block']);
  });

  test('enables Stop on a tripped device that reports no countdown', async () => {
    const { getState } = await connectSession({ device: { initialState: 'tripped', hasShortStatus: true } });

    expect(getEnabledActions(getState())).toContain('stop');
  });

  test('enables nothing while the link is lost', async () => {
    const { link, getState } = await connectSession();

    link.dropConnection();

    expect(getEnabledActions(getState())).toEqual([]);
  });

  test('enables nothing for an unknown protocol version', async () => {
    const { getState } = await connectSession({ device: { protocolVersion: 2 } });

    expect(getEnabledActions(getState())).toEqual([]);
  });

  test('refuses Start when the status is old and the stale timer has not fired', async () => {
    const { session } = await connectSession(STOPPED_DEVICE);
    jest.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + 3001);

    expect(await sendCommand(session, 'start')).toMatchObject({ code: 'not_sent' });
  });
});

describe('unsent commands', () => {
  test.each([
    ['Stop', ({ session }) => sendCommand(session, 'stop'), ['stop']],
    ['Block', ({ session }) => sendCommand(session, 'block'), ['block']],
    ['backgrounding', ({ manager }) => manager.setForeground(false), []],
    ['a link loss', ({ link }) => link.dropConnection(), []],
    ['a wait of 1 s', () => {}, []],
  ])('%s discards an unsent Start', async (_, interrupt, expectedActions) => {
    const context = await connectSession(STOPPED_DEVICE);
    await blockQueue(context.faults);
    const outcome = sendCommand(context.session, 'start');

    interrupt(context);
    await advanceTime(10_000);

    expect(await outcome).toMatchObject({ code: 'not_sent' });
    expect(getReceivedActions(context.device)).toEqual(expectedActions);
  });

  test('delivers a Start that is being written before a later Stop', async () => {
    const { session, device, faults } = await connectSession(STOPPED_DEVICE);
    faults.writeDelayMs = 400;
    sendCommand(session, 'start');
    faults.writeDelayMs = 0;

    await advanceUntilSettled(sendCommand(session, 'stop'));

    expect(getReceivedActions(device)).toEqual(['start', 'stop']);
  });

  test.each(['running', 'stopped'])('rejects an authentication that a Stop overtook while %s', async (initialState) => {
    const { session } = await connectSession({ device: { initialState } });
    const outcome = captureOutcome(session.authenticate('0042'));

    sendCommand(session, 'stop');

    expect(await advanceUntilSettled(outcome)).toMatchObject({ code: 'not_sent' });
  });
});

describe('a command with no response', () => {
  test('is sent once, and the next status gives the outcome', async () => {
    const { session, device, faults, getState } = await connectSession(STOPPED_DEVICE);
    faults.loseNextResponse('control');

    sendCommand(session, 'start');
    await advanceTime(10_000);

    expect(getReceivedActions(device)).toEqual(['start']);
    expect(getState().unknownOutcome).toMatchObject({ action: 'start', nextStatus: { deviceState: 'running' } });
  });

  test('keeps a delayed start pending when a later Stop has no response either', async () => {
    const { session, link, getState } = await connectSession(STOPPED_DEVICE);
    sendCommand(session, 'start_with_delay', 60);
    sendCommand(session, 'stop');

    link.dropConnection();
    await advanceTime(0);

    expect(getState().pendingStart).toMatchObject({ kind: 'delayed_start' });
  });

  test('keeps a delayed start pending when the link drops first', async () => {
    const { session, link, getState } = await connectSession(STOPPED_DEVICE);
    const expectedAtMs = Date.now() + 60_000;
    sendCommand(session, 'start_with_delay', 60);
    await advanceTime(50);

    link.dropConnection();
    await advanceTime(0);

    expect(getState().pendingStart).toMatchObject({ kind: 'delayed_start', expectedAtMs });
  });

  test('counts the delay from the request, not from the response timeout', async () => {
    const { session, device, faults, getState } = await connectSession(STOPPED_DEVICE);
    faults.loseNextResponse('control');
    const expectedAtMs = Date.now() + 10_000;
    sendCommand(session, 'start_with_delay', 10);
    await advanceTime(200);

    device.setInRange(false);
    await advanceTime(3000);

    expect(getState().pendingStart).toMatchObject({ expectedAtMs });
  });

  test('records no pending start after the device has accepted a later Stop', async () => {
    const { session, link, faults, getState } = await connectSession(STOPPED_DEVICE);
    faults.loseNextResponse('control');
    sendCommand(session, 'start_with_delay', 60);
    await advanceUntilSettled(sendCommand(session, 'stop'));

    link.dropConnection();
    await advanceTime(0);

    expect(getState().pendingStart).toBeNull();
  });
});

describe('password', () => {
  async function enterWrongPasswords(session, count) {
    for (let attempt = 0; attempt < count; attempt++) await authenticate(session, '1111');
  }

  test('stays accepted until the link drops', async () => {
    const { session, link, getState } = await connectSession();
    await authenticate(session, '0042');
    expect(getState().passwordAccepted).toBe(true);

    link.dropConnection();
    await advanceTime(3000);

    expect(getState().passwordAccepted).toBe(false);
  });

  test('is cleared when the device asks for it again', async () => {
    const { session, device, getState } = await connectSession({ device: { initialState: 'stopped' } });
    await authenticate(session, '0042');
    device.refuseNextRequest('control', 'password_required');

    await advanceUntilSettled(sendCommand(session, 'start'));

    expect(getState().passwordAccepted).toBe(false);
  });

  test('is not sent during the lock that follows 3 failures', async () => {
    const { session } = await connectSession();
    await enterWrongPasswords(session, 3);
    await advanceTime(29_000);

    expect(await authenticate(session, '0042')).toMatchObject({ code: 'not_sent' });
  });

  test('is sent again 30 s after the third failure', async () => {
    const { session, getState } = await connectSession();
    await enterWrongPasswords(session, 3);
    await advanceTime(30_000);

    await authenticate(session, '0042');

    expect(getState().passwordAccepted).toBe(true);
  });

  test('stays locked in a new session with the same device', async () => {
    const { session, manager, device } = await connectSession();
    await enterWrongPasswords(session, 3);

    const nextSession = await advanceUntilSettled(manager.connect(device.id, new AbortController().signal));

    expect(nextSession.passwordLock.getRemainingLockS()).toBe(30);
  });

  test('does not hold up Stop while locked', async () => {
    const { session, device } = await connectSession();
    await enterWrongPasswords(session, 3);

    await advanceUntilSettled(sendCommand(session, 'stop'));

    expect(device.getStatus().deviceState).toBe('stopped');
  });
});
