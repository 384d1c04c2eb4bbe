import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { OVER_RANGE } from '@/domain/measurement';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';

import { readComtrade } from './readComtrade';
import { writeComtradeZip } from './writeComtradeZip';

const TRIP_RECORDING = {
  timesS: Float64Array.of(-0.02, 0),
  channels: [{ name: 'IA', unit: 'A', values: Float64Array.of(12.34, OVER_RANGE) }],
  timeOrigin: { epochMs: Date.parse('2026-03-01T00:00:00+05:30'), utcOffsetMin: 330 },
  device: { name: 'Well 2', type: 'pump_controller', serial: 'P-17', firmware: '1.4.0' },
  trip: { timeS: 0, cause: 'jam' },
  ratedCurrentA: 12.5,
  waveformFrequencyHz: null,
};

async function exportRecording(overrides) {
  const files = unzipSync(await writeComtradeZip({ ...TRIP_RECORDING, ...overrides }, 'Trip'));
  return { cfg: files['Trip.cfg'], dat: files['Trip.dat'] };
}

async function roundTripRecording(overrides) {
  return (await readComtrade(await exportRecording(overrides))).recording;
}

function createSeries(timesS) {
  const values = new Float64Array(timesS.length);
  return { timesS: Float64Array.from(timesS), channels: [{ name: 'IA', unit: 'A', values }] };
}

test('writes a revision 2013 CFG', async () => {
  const { cfg } = await exportRecording();

  expect(strFromU8(cfg).split('\r\n')).toEqual([
    'Well 2,pump_controller; SN=P-17; FW=1.4.0,2013',
    '3,1A,2D',
    '1,IA,,t0=-0.02 s; In=12.5 A,A,1e-8,0,0,-2000000000,2000000000,1,1,P',
    '1,Trip,,jam,0',
    '2,IA over range,,over range of channel 1,0',
    '0',
    '1',
    '50,2',
    '28/02/2026,23:59:59.980000',
    '01/03/2026,00:00:00.000000',
    'BINARY32',
    '1',
    '+5h30,+5h30',
    'F,3',
    '',
  ]);
});

test('writes BINARY32 rows, with an over-range sample as missing and flagged', async () => {
  const { dat } = await exportRecording();

  const expectedRows = ['01000000 00000000 80588d49 0000', '02000000 204e0000 00000080 0300'];
  expect(Buffer.from(dat).toString('hex')).toBe(expectedRows.join('').replaceAll(' ', ''));
});

test('declares no rate for irregular times', async () => {
  const { cfg } = await exportRecording(createSeries([0, 0.1, 0.5]));

  expect(strFromU8(cfg)).toContain('\r\n0\r\n0,3\r\n');
});

test('takes commas and line breaks out of names', async () => {
  const recording = await roundTripRecording({
    device: { ...TRIP_RECORDING.device, name: 'Well, north\r\n2' },
    channels: [{ ...TRIP_RECORDING.channels[0], name: 'IA,\nmotor' }],
  });

  expect([recording.device.name, recording.channels[0].name]).toEqual(['Well north 2', 'IA motor']);
});

test.each([
  ['a 90-day logger recording', [0, 1, 3600, 90 * 86_400]],
  ['an hourly logger recording', [0, 3600, 7200, 10_800]],
  ['a 10 MHz recording', [0, 1e-7, 2e-7]],
  ['a single sample', [-3]],
])('keeps the times of %s', async (_, timesS) => {
  expect(Array.from((await roundTripRecording(createSeries(timesS))).timesS)).toEqual(timesS);
});

test('keeps any value to 8 significant digits of the channel peak', async () => {
  const values = Float64Array.of(Math.PI * 1e11, -Math.E * 1e11);

  const { channels } = await roundTripRecording({ channels: [{ name: 'P', unit: 'W', values }] });

  expect(Array.from(channels[0].values, (value) => value.toPrecision(8))).toEqual(['3.1415927e+11', '-2.7182818e+11']);
});

test('export then import gives the same recording', async () => {
  const labels = fc.string({ unit: fc.constantFrom(...'aZ9 -/=;"Ж泵'), maxLength: 8 }).map((text) => text.trim());
  const values = fc.oneof(
    fc.integer({ min: -9_999_999, max: 9_999_999 }).map((value) => value / 100),
    fc.constantFrom(NaN, OVER_RANGE, 99_999),
  );
  const createChannels = (length) =>
    fc.array(
      fc.record(
        {
          name: labels,
          unit: labels,
          phaseId: fc.constantFrom('A', 'N'),
          values: fc.array(values, { minLength: length, maxLength: length }).map((list) => Float64Array.from(list)),
        },
        { requiredKeys: ['name', 'unit', 'values'] },
      ),
      { minLength: 1, maxLength: 20, size: 'max' },
    );
  const timesMs = fc.oneof(fc.integer({ min: -60_000, max: 60_000 }), fc.integer({ min: 0, max: 20 * 86_400_000 }));
  const recordings = fc.uniqueArray(timesMs, { minLength: 1 }).chain((times) =>
    fc.record({
      timesS: fc.constant(Float64Array.from(times, (timeMs) => timeMs / 1000).sort()),
      channels: createChannels(times.length),
      timeOrigin: fc.option(
        fc.record({
          epochMs: fc.integer({ min: 1e12, max: 3e12 }),
          utcOffsetMin: fc.option(fc.integer({ min: -720, max: 840 })),
        }),
      ),
      device: fc.option(
        fc.record({ name: labels, type: fc.constantFrom('protection', 'unknown:9'), serial: labels, firmware: labels }),
      ),
      trip: fc.option(
        fc.record({
          timeS: timesMs.map((timeMs) => timeMs / 1000),
          cause: fc.constantFrom(null, 'unknown:99', ...Object.keys(TRIP_CAUSE_LABELS)),
        }),
      ),
      ratedCurrentA: fc.option(fc.integer({ min: 1, max: 99_999 }).map((value) => value / 100)),
      waveformFrequencyHz: fc.constantFrom(null, 50, 60),
    }),
  );

  await fc.assert(
    fc.asyncProperty(recordings, async (recording) => {
      expect(await readComtrade(await exportRecording(recording))).toEqual({ recording, warnings: [] });
    }),
  );
});
