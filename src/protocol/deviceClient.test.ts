import { OVER_RANGE } from '@/domain/measurement';

import { getVector, getVectorFrame } from '../../test/helpers/protocolVectors';
import { captureOutcome, createScriptedLink } from '../../test/helpers/scriptedLink';
import { decodeAdvertisedType } from './advertisement';
import { DeviceClient } from './deviceClient';
import { encodeFrame } from './frame';
import { PayloadWriter } from './payloadWriter';
import { COMMANDS } from './wireCodes';

const TRIP_TIME_MS = Date.parse('2027-01-10T02:14:36Z');
const TRIP_VALUES = { iA: 21.3, iB: 0, iC: 21.21, uA: 228, uB: 229, uC: 228.7, p: 7.1, q: 4.5, s: 8.406 };

let link;
let client;

beforeEach(() => {
  jest.useFakeTimers({ now: TRIP_TIME_MS });
  link = createScriptedLink();
  client = new DeviceClient(link);
  client.goOnline({ info: { isReadOnly: false }, currentMultiplier: 1 });
  client.resumeTransfers();
});

/** Uses up request ids, so that the next request has the id of a vector. */
async function skipToRequestId(requestId) {
  for (let id = 1; id < requestId; id++) {
    client.stopLogging();
    await link.receive(encodeFrame(COMMANDS.stopLogging, Uint8Array.of(id)));
  }
}

async function getStatusFrom(frameBytes) {
  const outcome = captureOutcome(client.getStatus());
  await link.receive(frameBytes);
  return outcome;
}

function editStatus(editPayload) {
  const { command, payload } = getVectorFrame('fullStatus');
  editPayload(payload);
  return encodeFrame(command, payload);
}

function encodeReadResponse(requestId, firstIndex, recordCount) {
  const payload = new PayloadWriter().writeU8(requestId).writeU32(firstIndex).writeU32(recordCount).toBytes();
  return encodeFrame(COMMANDS.readRecords, payload);
}

describe('requests', () => {
  test.each([
    ['statusRequest', 1, () => client.getStatus()],
    ['infoRequest', 1, () => client.getInfo()],
    ['authenticateRequest', 2, () => client.authenticate('0042')],
    ['controlRequest', 3, () => client.sendControlCommand({ action: 'start_with_delay', delayS: 3600 })],
    [
      'writeSettingsRequest',
      4,
      () =>
        client.writeSettings([
          { code: 1, value: 145 },
          { code: 300, value: -5 },
        ]),
    ],
  ])('writes the %s vector', async (name, requestId, sendRequest) => {
    await skipToRequestId(requestId);

    sendRequest();

    expect(link.writtenFrames.at(-1)).toEqual(getVector(name));
  });

  test('asks again from the first missing trip sample', async () => {
    await skipToRequestId(5);
    client.readTripRecord({ id: 17, sampleRateHz: 50, sampleCount: 3000 });
    const recordFrames = Array.from({ length: 12 }, (_, frameIndex) =>
      encodeFrame(
        COMMANDS.records,
        new PayloadWriter()
          .writeU8(5)
          .writeU32(10 * frameIndex)
          .writeBytes(new Uint8Array(240))
          .toBytes(),
      ),
    );
    await link.receive(encodeReadResponse(5, 0, 3000), ...recordFrames);

    await jest.advanceTimersByTimeAsync(3000);

    expect(link.writtenFrames.at(-1)).toEqual(getVector('readRecordsRequest'));
  });

  test('retries a read that has no response', async () => {
    captureOutcome(client.getLogging());

    await jest.advanceTimersByTimeAsync(60_000);

    expect(link.writtenFrames).toHaveLength(3);
  });

  test.each([
    ['CONTROL', () => client.sendControlCommand({ action: 'stop' })],
    ['AUTHENTICATE', () => client.authenticate('0042')],
    ['WRITE_SETTINGS', () => client.writeSettings([{ code: 1, value: 145 }])],
    ['START_LOGGING', () => client.startLogging()],
  ])('never resends %s', async (_, sendRequest) => {
    captureOutcome(sendRequest());

    await jest.advanceTimersByTimeAsync(60_000);

    expect(link.writtenFrames).toHaveLength(1);
  });

  test('sends no command to a device with an unknown protocol version', async () => {
    client.goOnline({ info: { isReadOnly: true }, currentMultiplier: 1 });

    await expect(client.sendControlCommand({ action: 'start' })).rejects.toMatchObject({ code: 'not_sent' });
  });

  test('sends no command while offline', async () => {
    client.goOffline();

    await expect(client.writeSettings([{ code: 1, value: 145 }])).rejects.toMatchObject({ code: 'not_sent' });
  });
});

describe('status', () => {
  test('decodes the full vector', async () => {
    expect(await getStatusFrom(getVector('fullStatus'))).toMatchObject({
      iA: 12.34,
      iB: 12.51,
      iC: 12.1,
      uA: 230.4,
      uB: 229.1,
      uC: 231.2,
      uAB: 397.9,
      uBC: 398.6,
      uCA: 399.8,
      p: 7.23,
      q: 4.48,
      s: 8.51,
      energyActive: 18402.6,
      energyReactive: 11377,
      deviceState: 'running',
      installationState: 'tank_filling',
      alarms: [],
      startCountdownS: 0,
    });
  });

  test('leaves the fields that a 12-byte status lacks unknown', async () => {
    expect(await getStatusFrom(getVector('shortStatus'))).toMatchObject({
      iA: 12.34,
      iB: 12.32,
      iC: 12.3,
      p: 5,
      deviceState: 'running',
      installationState: 'on_load',
      uA: null,
      q: null,
      s: null,
      pf: null,
      energyActive: null,
      alarms: null,
      startCountdownS: null,
    });
  });

  test('decodes alarms and a pending restart', async () => {
    expect(await getStatusFrom(getVector('trippedStatus'))).toMatchObject({
      deviceState: 'tripped',
      installationState: 'waiting_for_water',
      uA: 233,
      uAB: null,
      s: 0,
      pf: null,
      alarms: ['dry_run', 'tank_low'],
      startCountdownS: 840,
    });
  });

  test('derives S from P and Q when it is not measured', async () => {
    expect(await getStatusFrom(getVector('reversePowerStatus'))).toMatchObject({
      iA: 424.05,
      p: -240,
      q: -180,
      s: 300,
      pf: -0.8,
      energyActive: null,
    });
  });

  test('applies the current multiplier', async () => {
    client.goOnline({ info: { isReadOnly: false }, currentMultiplier: 10 });

    expect(await getStatusFrom(getVector('fullStatus'))).toMatchObject({ iA: 123.4 });
  });

  test('reports a saturated current as over range', async () => {
    expect(await getStatusFrom(editStatus((payload) => payload.set([0xfe, 0xff])))).toMatchObject({ iA: OVER_RANGE });
  });

  test('keeps an unknown device state', async () => {
    expect(await getStatusFrom(editStatus((payload) => payload.set([9], 10)))).toMatchObject({
      deviceState: 'unknown:9',
    });
  });

  test('ignores trailing bytes', async () => {
    const { command, payload } = getVectorFrame('fullStatus');

    expect(await getStatusFrom(encodeFrame(command, Uint8Array.of(...payload, 1, 2)))).toMatchObject({ iA: 12.34 });
  });

  test('rejects a status below 12 bytes', async () => {
    expect(await getStatusFrom(encodeFrame(COMMANDS.getStatus, new Uint8Array(9)))).toMatchObject({
      code: 'invalid_response',
    });
  });
});

describe('responses', () => {
  test('decodes the info vector', async () => {
    const outcome = client.getInfo();

    await link.receive(getVector('infoResponse'));

    expect(await outcome).toEqual({
      info: {
        name: 'Насос 3',
        type: 'pump_controller',
        serial: '240117',
        firmware: '2.4.1',
        isReadOnly: false,
        commandsRequirePassword: true,
        clockOffsetMs: 0,
      },
      currentMultiplier: 1,
    });
  });

  test('decodes the refusal vector', async () => {
    await skipToRequestId(2);
    const outcome = captureOutcome(client.authenticate('0042'));

    await link.receive(getVector('authenticateRefusal'));

    expect(await outcome).toMatchObject({ code: 'refused', reason: 'wrong_password' });
  });

  test('accepts the control response vector', async () => {
    await skipToRequestId(3);
    const outcome = client.sendControlCommand({ action: 'start' });

    await link.receive(getVector('controlResponse'));

    await expect(outcome).resolves.toBeUndefined();
  });

  test('decodes the logging vector', async () => {
    await skipToRequestId(5);
    const outcome = client.getLogging();

    await link.receive(getVector('loggingResponse'));

    expect(await outcome).toEqual({
      intervalS: 10,
      channels: ['currents', 'voltages'],
      stopMode: 'full',
      state: 'idle',
      memoryUsedPct: 37,
      remainingRecordCount: 36720,
    });
  });

  test('counts the trip sample vectors as progress', async () => {
    await skipToRequestId(6);
    const onProgress = jest.fn();
    client.readTripRecord({ id: 17, sampleRateHz: 50, sampleCount: 3000 }, { onProgress });

    await link.receive(getVector('readRecordsResponse'), getVector('tripSampleRecords'));

    expect(onProgress).toHaveBeenLastCalledWith({ receivedCount: 2, totalCount: 2880 });
  });

  test('decodes the settings vector', async () => {
    await skipToRequestId(7);
    const outcome = client.readSettings();

    await link.receive(encodeReadResponse(7, 0, 1), getVector('settingRecords'));

    expect(await outcome).toEqual([{ code: 1, value: 140, min: 10, max: 1250 }]);
  });

  test('decodes the events vector', async () => {
    await skipToRequestId(8);
    const outcome = client.readEvents({ firstIndex: 1283 });

    await link.receive(encodeReadResponse(8, 1283, 2), getVector('eventRecords'));

    expect((await outcome).records).toMatchObject([
      {
        index: 1283,
        at: { epochMs: TRIP_TIME_MS },
        kind: 'trip',
        cause: 'phase_loss',
        tripId: 17,
        values: TRIP_VALUES,
      },
      {
        index: 1284,
        at: { epochMs: TRIP_TIME_MS + 60_000 },
        kind: 'setting',
        settingCode: 1,
        oldValue: 135,
        newValue: 140,
      },
    ]);
  });

  test('decodes the trips vector', async () => {
    await skipToRequestId(9);
    const outcome = client.readTripHeaders();

    await link.receive(encodeReadResponse(9, 0, 1), getVector('tripRecords'));

    expect(await outcome).toMatchObject([
      {
        id: 17,
        at: { epochMs: TRIP_TIME_MS },
        cause: 'phase_loss',
        sampleRateHz: 50,
        sampleCount: 3000,
        tripSampleIndex: 2950,
        ratedCurrentA: 14,
      },
    ]);
  });

  test('decodes the live samples vector', async () => {
    const onSamples = jest.fn();
    client.liveSamples.subscribe(onSamples);
    client.setLiveInterval(100);

    await link.receive(getVector('liveSamples'));

    expect(onSamples).toHaveBeenCalledWith([{ t: 86_400_000, ...TRIP_VALUES }]);
  });
});

test.each([
  [Uint8Array.of(0xff, 0xff, 0xa5, 2), 'pump_controller'],
  [Uint8Array.of(0xff, 0xff, 0xa5, 9), 'unknown:9'],
  [Uint8Array.of(0x4c, 0x00, 0xa5, 2), null],
  [null, null],
])('decodes the manufacturer data %p as %p', (manufacturerData, expectedType) => {
  expect(decodeAdvertisedType(manufacturerData)).toBe(expectedType);
});
