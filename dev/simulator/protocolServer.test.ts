import { SETTING_CODES, getSettingDefinition, getSettingDefinitions } from '@/domain/settings/catalogue';
import { PayloadReader } from '@/protocol/payloadReader';
import { ACTION_CODES, COMMANDS, STOP_MODE_CODES, TABLE_CODES } from '@/protocol/wireCodes';

import { getVector, getVectorFrame } from '../../test/helpers/protocolVectors';
import { createPayload, createReadPayload, openServer } from '../../test/helpers/simulatorProbe';

jest.useFakeTimers();

const createControlPayload = (action, delayS = 0) => createPayload().writeU8(ACTION_CODES[action]).writeU16(delayS);

function openAuthenticatedServer(options = {}) {
  const probe = openServer(options);
  probe.authenticate();
  return probe;
}

describe('protocol vectors', () => {
  test.each([
    ['controlRequest', 'controlResponse', { initialState: 'stopped', commandsRequirePassword: false }],
    ['authenticateRequest', 'authenticateRefusal', { password: '9999' }],
    ['readRecordsRequest', 'readRecordsResponse', {}],
  ])('answers %s with %s', (requestName, responseName, options) => {
    const { server } = openServer(options);

    server.handleRequest(getVectorFrame(requestName));

    expect(server.takeFrame().bytes).toEqual(getVector(responseName));
  });

  test('stores the values of writeSettingsRequest', () => {
    const { server, device } = openAuthenticatedServer();

    server.handleRequest(getVectorFrame('writeSettingsRequest'));

    expect([device.getSetting('ratedCurrent'), device.getSetting('bluetoothPower')]).toEqual([145, -5]);
  });
});

describe('refusals', () => {
  test.each(['setClock', 'writeSettings', 'setLogging', 'startLogging', 'stopLogging'])(
    'needs the password for %s',
    (name) => {
      expect(openServer().sendRequest(COMMANDS[name]).outcome).toBe('password_required');
    },
  );

  test.each([
    ['start', 'password_required'],
    ['stop', 'accepted'],
    ['block', 'accepted'],
  ])('answers %s without the password with %s', (action, expected) => {
    const { sendRequest } = openServer({ initialState: 'stopped' });

    expect(sendRequest(COMMANDS.control, createControlPayload(action)).outcome).toBe(expected);
  });

  test.each([
    ['an unknown command', 0x70, createPayload(), 'unknown_command'],
    ['a truncated payload', COMMANDS.control, createPayload(), 'invalid_value'],
    ['an unknown action', COMMANDS.control, createPayload().writeU8(9).writeU16(0), 'invalid_value'],
    ['a delay above 3600 s', COMMANDS.control, createControlPayload('start_with_delay', 3601), 'invalid_value'],
    ['a live interval below 100 ms', COMMANDS.setLive, createPayload().writeU16(99), 'invalid_value'],
    ['an unknown table', COMMANDS.readRecords, createReadPayload(9), 'invalid_value'],
    ['an overwritten trip', COMMANDS.readRecords, createReadPayload(4, { tripId: 8 }), 'no_such_record'],
  ])('refuses %s', (_, command, payload, expected) => {
    expect(openAuthenticatedServer().sendRequest(command, payload).outcome).toBe(expected);
  });

  test('applies a forced refusal once', () => {
    const { device, sendRequest } = openServer();

    device.refuseNextRequest('control', 'cooling_down');

    const outcomes = [1, 2].map(() => sendRequest(COMMANDS.control, createControlPayload('stop')).outcome);
    expect(outcomes).toEqual(['cooling_down', 'accepted']);
  });
});

describe('settings', () => {
  const createWritePayload = (values) =>
    values.reduce((writer, [code, value]) => writer.writeU16(code).writeI32(value), createPayload());

  test.each(['pump_controller', 'protection', 'current_controller'])('gives a %s valid defaults', (type) => {
    const records = openServer({ type }).device.getSettings();

    const validRecords = records.filter(
      ({ code, value, min, max }) =>
        value >= min && value <= max && (value - min) % getSettingDefinition(type, code).step === 0,
    );

    expect(validRecords).toHaveLength(getSettingDefinitions(type).length);
  });

  test('takes none of a write that has an unknown code', () => {
    const { device, sendRequest } = openAuthenticatedServer();
    const payload = createWritePayload([[SETTING_CODES.ratedCurrent, 150]])
      .writeU16(9999)
      .writeI32(1);

    const { outcome } = sendRequest(COMMANDS.writeSettings, payload);

    expect([outcome, device.getSetting('ratedCurrent')]).toEqual(['invalid_value', 140]);
  });

  test('clamps a value to its range', () => {
    const { device, sendRequest } = openAuthenticatedServer();

    sendRequest(COMMANDS.writeSettings, createWritePayload([[SETTING_CODES.ratedCurrent, 5000]]));

    expect(device.getSetting('ratedCurrent')).toBe(1250);
  });

  test('logs the value that a clamped write stored', () => {
    const { device, sendRequest } = openAuthenticatedServer();
    device.clampNextWrite('ratedCurrent', 145);

    sendRequest(COMMANDS.writeSettings, createWritePayload([[SETTING_CODES.ratedCurrent, 150]]));

    expect(device.getEvents().at(-1)).toMatchObject({ settingCode: 1, oldValue: 140, newValue: 145 });
  });
});

test('sets the clock', () => {
  const { sendRequest } = openAuthenticatedServer({ clockOffsetMs: -600_000 });

  sendRequest(COMMANDS.setClock, createPayload().writeU32(1_800_000_000));
  jest.advanceTimersByTime(5000);

  const { reader } = sendRequest(COMMANDS.getInfo);
  reader.readBytes(4);
  expect(reader.readU32()).toBe(1_800_000_005);
});

describe('reads', () => {
  test.each([
    ['settings', 14, 17],
    ['events', 32, 7],
    ['trips', 15, 6],
    ['tripSamples', 24, 10],
    ['logger', 28, 8],
  ])('sends %s as %i-byte records, %i in the first frame', (table, recordSize, recordCount) => {
    const { startRead, takeFrame } = openServer();

    startRead(TABLE_CODES[table], { tripId: 17 });

    expect(takeFrame().payload).toHaveLength(5 + recordSize * recordCount);
  });

  test('reports a higher first index for overwritten events', () => {
    const { startRead } = openServer({ firstEventIndex: 500 });

    expect(startRead(TABLE_CODES.events)).toEqual({ firstIndex: 500, recordCount: 120 });
  });

  test('sends a response before the next pushed frame', () => {
    const { startRead, sendRequest } = openServer();
    startRead(TABLE_CODES.events);

    expect(sendRequest(COMMANDS.control, createControlPayload('stop')).outcome).toBe('accepted');
  });

  test('replaces a running read', () => {
    const { startRead, takeFrame } = openServer();
    startRead(TABLE_CODES.events);

    startRead(TABLE_CODES.trips);
    takeFrame();

    expect(takeFrame()).toBeNull();
  });

  test('sends no records after CANCEL_READ', () => {
    const { startRead, sendRequest, takeFrame } = openServer();
    startRead(TABLE_CODES.events);

    sendRequest(COMMANDS.cancelRead);

    expect(takeFrame()).toBeNull();
  });
});

describe('live samples', () => {
  function measureUptimeStepMs(pauseMs: number) {
    const { sendRequest, takeFrame } = openServer();
    sendRequest(COMMANDS.setLive, createPayload().writeU16(100));
    const [firstUptimeMs, secondUptimeMs] = [400, pauseMs].map((elapsedMs) => {
      jest.advanceTimersByTime(elapsedMs);
      return new PayloadReader(takeFrame().payload).readU32();
    });
    return secondUptimeMs - firstUptimeMs;
  }

  test('sends 5 consecutive samples a frame', () => {
    expect(measureUptimeStepMs(500)).toBe(500);
  });

  test('leaves a gap for samples that the link did not take', () => {
    expect(measureUptimeStepMs(10_000)).toBe(10_000);
  });
});

describe('logger', () => {
  function startLogger({ stopMode = 'manual', channelMask = 0b111 } = {}) {
    const probe = openAuthenticatedServer({ loggerCapacity: 100, loggerRecordCount: 40 });
    const payload = createPayload().writeU16(1).writeU8(channelMask).writeU8(STOP_MODE_CODES[stopMode]);
    probe.sendRequest(COMMANDS.setLogging, payload);
    probe.sendRequest(COMMANDS.startLogging);
    return probe;
  }

  test('erases the previous recording and continues its indexes', () => {
    const { startRead } = startLogger();

    jest.advanceTimersByTime(9000);

    expect(startRead(TABLE_CODES.logger)).toEqual({ firstIndex: 40, recordCount: 10 });
  });

  test.each([
    ['manual', 90],
    ['full', 40],
  ])('in stop mode %s, a full memory starts at index %i', (stopMode, firstIndex) => {
    const { startRead } = startLogger({ stopMode });

    jest.advanceTimersByTime(149_000);

    expect(startRead(TABLE_CODES.logger)).toEqual({ firstIndex, recordCount: 100 });
  });

  test('keeps its records after STOP_LOGGING', () => {
    const { device, sendRequest } = startLogger();
    jest.advanceTimersByTime(5000);
    const records = device.getLoggerRecords();

    sendRequest(COMMANDS.stopLogging);
    device.executeControl('stop');
    jest.advanceTimersByTime(3_600_000);

    expect(device.getLoggerRecords()).toEqual(records);
  });

  test('does not measure a channel that is switched off', () => {
    const [record] = startLogger({ channelMask: 0b010 }).device.getLoggerRecords();

    expect(record.values).toMatchObject({ iA: null, uA: expect.any(Number), p: null });
  });

  test.each(['setClock', 'setLogging', 'startLogging'])('refuses %s while recording', (name) => {
    expect(startLogger().sendRequest(COMMANDS[name], createPayload().writeU32(0)).outcome).toBe('recording');
  });
});
