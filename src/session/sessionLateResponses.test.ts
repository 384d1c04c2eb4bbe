import { SETTING_CODES } from '@/domain/settings/catalogue';

import { DEFAULT_PASSWORD } from '../../dev/simulator/deviceConfig';
import { advanceUntilSettled, connectSession } from '../../test/helpers/connectSession';
import { captureOutcome } from '../../test/helpers/scriptedLink';

/** From the return of `connectSession` until the device has received the next status request. */
const NEXT_POLL_MS = 800;
/** Longer than the response timeout, and shorter than the link's silence timeout. */
const RESPONSE_DELAY_MS = 3500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function recordDeviceStates(session) {
  const deviceStates = [];
  session.store.subscribe(({ status }, previousState) => {
    if (status !== null && status !== previousState.status) deviceStates.push(status.deviceState);
  });
  return deviceStates;
}

describe('a late status', () => {
  test('is not taken for the response to a later request', async () => {
    const { session, device, faults } = await connectSession();
    const deviceStates = recordDeviceStates(session);
    faults.delayResponses(RESPONSE_DELAY_MS);
    await advanceTime(NEXT_POLL_MS);

    device.executeControl('stop');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(new Set(deviceStates)).toEqual(new Set(['stopped']));
  });

  test('is not taken for the outcome of a later command', async () => {
    const { session, faults, getState } = await connectSession();
    faults.delayResponses(RESPONSE_DELAY_MS);
    await advanceTime(NEXT_POLL_MS);

    captureOutcome(session.sendControlCommand({ action: 'stop' }));
    await advanceTime(RESPONSE_DELAY_MS);

    expect(getState().unknownOutcome).toMatchObject({ action: 'stop', nextStatus: { deviceState: 'stopped' } });
  });

  test('is not taken for the first status after a return from the background', async () => {
    const { session, manager, device, faults } = await connectSession();
    const deviceStates = recordDeviceStates(session);
    faults.delayResponses(RESPONSE_DELAY_MS);
    await advanceTime(NEXT_POLL_MS);
    manager.setForeground(false);
    device.executeControl('stop');

    manager.setForeground(true);
    await advanceTime(RESPONSE_DELAY_MS);

    expect(new Set(deviceStates)).toEqual(new Set(['stopped']));
  });

  test('is discarded when the JavaScript thread was blocked for more than 3 s', async () => {
    const { session, device, faults } = await connectSession();
    const deviceStates = recordDeviceStates(session);
    faults.delayResponses(NEXT_POLL_MS + 100);
    await advanceTime(NEXT_POLL_MS);
    device.executeControl('stop');

    const getNowMs = performance.now.bind(performance);
    jest.spyOn(performance, 'now').mockImplementation(() => getNowMs() + 3001);
    await advanceTime(2000);

    expect(new Set(deviceStates)).toEqual(new Set(['stopped']));
  });
});

test('a late acceptance of a command is not taken for the response to the next command', async () => {
  const { session, device, faults } = await connectSession();
  faults.delayResponses(RESPONSE_DELAY_MS);
  await advanceUntilSettled(captureOutcome(session.sendControlCommand({ action: 'stop' })));
  device.refuseNextRequest('control', 'invalid_value');

  const outcome = captureOutcome(session.sendControlCommand({ action: 'block' }));

  expect(await advanceUntilSettled(outcome)).toMatchObject({ code: 'refused' });
});

test('a late acceptance of a settings write is not taken for the response to the next write', async () => {
  const { session, device, faults } = await connectSession();
  const writeSetting = (value) => session.client.writeSettings([{ code: SETTING_CODES.ratedCurrent, value }]);
  await advanceUntilSettled(session.authenticate(DEFAULT_PASSWORD));
  faults.delayResponses(RESPONSE_DELAY_MS);
  await advanceUntilSettled(captureOutcome(writeSetting(150)));
  device.refuseNextRequest('writeSettings', 'invalid_value');

  expect(await advanceUntilSettled(captureOutcome(writeSetting(160)))).toMatchObject({ code: 'refused' });
});

test('a late settings table is not taken for the response to the next read', async () => {
  const { session, device, faults } = await connectSession();
  faults.delayResponses(RESPONSE_DELAY_MS);
  const outcome = session.client.readSettings();
  await advanceTime(NEXT_POLL_MS);

  device.setSetting('ratedCurrent', 160);

  expect(await advanceUntilSettled(outcome)).toEqual(device.getSettings());
});
