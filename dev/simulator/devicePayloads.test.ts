import { getVectorFrame } from '../../test/helpers/protocolVectors';
import { createDeviceConfig } from './deviceConfig';
import {
  encodeEvent,
  encodeInfo,
  encodeLiveSamples,
  encodeLoggerStatus,
  encodeSample,
  encodeSetting,
  encodeStatus,
  encodeTripHeader,
} from './devicePayloads';
import { RecordStream } from './recordStream';

const TRIP_AT_S = Date.parse('2027-01-10T02:14:36Z') / 1000;
const SAMPLE = { iA: 21.3, iB: 0, iC: 21.21, uA: 228, uB: 229, uC: 228.7, p: 7.1, q: 4.5, s: 8.406 };
const FULL_STATUS = { currentMultiplier: 1, hasShortStatus: false };
const RUNNING_STATUS = {
  ...{ iA: 12.34, iB: 12.51, iC: 12.1, uA: 230.4, uB: 229.1, uC: 231.2, uAB: 397.9, uBC: 398.6, uCA: 399.8 },
  ...{ p: 7.23, q: 4.48, s: 8.51, energyActive: 18402.6, energyReactive: 11377 },
  ...{ deviceState: 'running', installationState: 'tank_filling', alarms: [], startCountdownS: 0 },
};

function encodeRecords(requestId: number, firstIndex: number, records: Uint8Array[]) {
  const table = {
    firstIndex,
    endIndex: firstIndex + records.length,
    getRecord: (index) => records[index - firstIndex],
  };
  return new RecordStream(requestId, table, 0).takeFrame().slice(3, -2);
}

test('encodes a full status', () => {
  expect(encodeStatus(RUNNING_STATUS, FULL_STATUS)).toEqual(getVectorFrame('fullStatus').payload);
});

test('encodes a 12-byte status', () => {
  const status = { ...RUNNING_STATUS, iB: 12.32, iC: 12.3, p: 5, installationState: 'on_load' };

  expect(encodeStatus(status, { ...FULL_STATUS, hasShortStatus: true })).toEqual(getVectorFrame('shortStatus').payload);
});

test('encodes alarms, a countdown and unmeasured line voltages', () => {
  const status = {
    ...RUNNING_STATUS,
    ...{ iA: 0, iB: 0, iC: 0, uA: 233, uB: 232.5, uC: 234.1, uAB: null, uBC: null, uCA: null, p: 0, q: 0, s: 0 },
    ...{ deviceState: 'tripped', installationState: 'waiting_for_water' },
    ...{ alarms: ['dry_run', 'tank_low'], startCountdownS: 840 },
  };

  expect(encodeStatus(status, FULL_STATUS)).toEqual(getVectorFrame('trippedStatus').payload);
});

test('encodes negative and unmeasured powers', () => {
  const status = {
    ...RUNNING_STATUS,
    ...{ iA: 424.05, iB: 424, iC: 424.1, uA: 236, uB: 236, uC: 236, uAB: null, uBC: null, uCA: null },
    ...{ p: -240, q: -180, s: null, energyActive: null, energyReactive: null, installationState: 'on_load' },
  };

  expect(encodeStatus(status, FULL_STATUS)).toEqual(getVectorFrame('reversePowerStatus').payload);
});

test('encodes the device info', () => {
  const payload = encodeInfo(createDeviceConfig({ name: 'Насос 3' }), TRIP_AT_S);

  expect(payload).toEqual(getVectorFrame('infoResponse').payload.slice(1));
});

test('encodes the logger status', () => {
  const parameters = { intervalS: 10, channelMask: 3, stopMode: 1 };

  const payload = encodeLoggerStatus({
    ...parameters,
    isRecording: false,
    memoryUsedPct: 37,
    remainingRecordCount: 36720,
  });

  expect(payload).toEqual(getVectorFrame('loggingResponse').payload.slice(1));
});

test('encodes live samples', () => {
  expect(encodeLiveSamples(86_400_000, [SAMPLE], 1)).toEqual(getVectorFrame('liveSamples').payload);
});

test('encodes trip sample records', () => {
  const record = encodeSample(SAMPLE, 1);

  expect(encodeRecords(6, 120, [record, record])).toEqual(getVectorFrame('tripSampleRecords').payload);
});

test('encodes a setting record', () => {
  const record = encodeSetting({ code: 1, value: 140, min: 10, max: 1250 });

  expect(encodeRecords(7, 0, [record])).toEqual(getVectorFrame('settingRecords').payload);
});

test('encodes event records', () => {
  const records = [
    encodeEvent({ atS: TRIP_AT_S, kind: 'trip', cause: 'phase_loss', tripId: 17, values: SAMPLE }, 1),
    encodeEvent({ atS: TRIP_AT_S + 60, kind: 'setting', settingCode: 1, oldValue: 135, newValue: 140 }, 1),
  ];

  expect(encodeRecords(8, 1283, records)).toEqual(getVectorFrame('eventRecords').payload);
});

test('encodes a trip header', () => {
  const trip = {
    id: 17,
    atS: TRIP_AT_S,
    cause: 'phase_loss',
    sampleRateHz: 50,
    tripSampleIndex: 2950,
    ratedCurrentA: 14,
  };

  const record = encodeTripHeader({ ...trip, samples: { endIndex: 3000 } }, 1);

  expect(encodeRecords(9, 0, [record])).toEqual(getVectorFrame('tripRecords').payload);
});

test.each([
  [1234.5, 10, 12345],
  [700, 1, 0xfffe],
])('encodes %f A with multiplier %i as %i', (iA, multiplier, expected) => {
  expect(new DataView(encodeSample({ ...SAMPLE, iA }, multiplier).buffer).getUint16(0, true)).toBe(expected);
});
