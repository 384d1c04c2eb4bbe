import fc from 'fast-check';
import Papa from 'papaparse';

import { CONTROL_ACTION_LABELS } from '@/domain/control';
import { DEVICE_TYPE_LABELS } from '@/domain/device';
import { POWER_CHANGE_LABELS } from '@/domain/logEvent';
import { OVER_RANGE, SAMPLE_CHANNELS } from '@/domain/measurement';
import { getSettingDefinitions } from '@/domain/settings/catalogue';
import { DEVICE_STATE_LABELS, INSTALLATION_STATE_LABELS } from '@/domain/status';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';

import { parseContent, parseCsv, readFixtureBytes } from '../../test/helpers/csvFiles';
import { GRAPH_CONTENT, LOG_CONTENT, SETTINGS_CONTENT, STATUS_CONTENT } from '../../test/helpers/fileContents';
import { serializeFile } from './serializeFile';

const createRecord = (model) => fc.record(model, { noNullPrototype: true });
const unknownEnum = fc.nat(255).map((value) => `unknown:${value}`);
const createEnum = (labels) => fc.oneof(fc.constantFrom(...Object.keys(labels)), unknownEnum);

const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'=+-@\'",;|\t\r\n ()[]07.aé泵😀') }),
  fc.string(),
  fc.constantFrom('Time', 'Device name', 'Row count', 'ia', 'IA', 'TRUE'),
);
// Adding 0 turns -0, which a file does not keep, into 0.
const createDouble = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const number = fc.oneof(
  createDouble(-1e9, 1e9),
  fc.integer({ min: -99_999, max: 99_999 }).map((value) => value / 1000),
);
const measurement = fc.oneof(number, fc.constantFrom(null, OVER_RANGE, 0));
const sampleModel = Object.fromEntries(SAMPLE_CHANNELS.map(({ key }) => [key, measurement]));
const timestamp = createRecord({
  epochMs: fc.integer({ min: 0, max: 2 ** 32 * 1000 }),
  utcOffsetMin: fc.option(fc.integer({ min: -720, max: 840 })),
});
const device = createRecord({ name: text, type: createEnum(DEVICE_TYPE_LABELS), serial: text, firmware: text });
const ratedCurrentA = fc.option(createDouble(0, 1e5));
const settingCode = fc.oneof(
  fc.constantFrom(...getSettingDefinitions('pump_controller').map(({ code }) => code)),
  fc.nat(65_535),
);
const settingValue = fc.oneof(fc.nat(30), fc.integer());

const statusContent = createRecord({
  kind: fc.constant('status'),
  device,
  ratedCurrentA,
  status: createRecord({
    ...sampleModel,
    at: timestamp,
    deviceState: createEnum(DEVICE_STATE_LABELS),
    installationState: createEnum(INSTALLATION_STATE_LABELS),
    alarms: fc.option(fc.array(createEnum(TRIP_CAUSE_LABELS))),
    startCountdownS: fc.option(fc.nat(65_535)),
    uAB: measurement,
    uBC: measurement,
    uCA: measurement,
    pf: fc.option(createDouble(-1, 1)),
    energyActive: fc.option(createDouble(0, 5e8)),
    energyReactive: fc.option(createDouble(0, 5e8)),
  }),
});

const values = createRecord(sampleModel);
const event = fc.oneof(
  ...[
    { kind: fc.constant('trip'), cause: createEnum(TRIP_CAUSE_LABELS), tripId: fc.nat(65_535), values },
    { kind: fc.constant('command'), action: createEnum(CONTROL_ACTION_LABELS), values },
    { kind: fc.constant('power'), change: createEnum(POWER_CHANGE_LABELS), values },
    { kind: fc.constant('setting'), settingCode, oldValue: settingValue, newValue: settingValue },
    { kind: unknownEnum, code: fc.nat(255) },
  ].map((model) => createRecord({ ...model, index: fc.nat(), at: timestamp })),
);
const logContent = createRecord({
  kind: fc.constant('log'),
  device,
  filter: fc.constantFrom(null, 'trip', 'command', 'setting', 'power'),
  events: fc
    .uniqueArray(event, { minLength: 1, selector: ({ index }) => index })
    .map((events) => events.sort((first, second) => second.index - first.index)),
});

const settingsContent = createRecord({
  kind: fc.constant('settings'),
  device,
  readAt: timestamp,
  settings: fc.uniqueArray(
    createRecord({ code: settingCode, value: settingValue, min: settingValue, max: settingValue }),
    {
      minLength: 1,
      selector: ({ code }) => code,
    },
  ),
});

const graphContent = fc.integer({ min: 1, max: 5 }).chain((length) => {
  const createColumn = (cell) =>
    fc.array(cell, { minLength: length, maxLength: length }).map((cells) => Float64Array.from(cells));
  const values = createColumn(measurement.map((value) => value ?? NaN));
  const sampleChannels = fc
    .subarray([...SAMPLE_CHANNELS])
    .chain((channels) =>
      fc.tuple(...channels.map(({ name, unit }) => values.map((values) => ({ name, unit, values })))),
    );
  const otherChannel = fc.record(
    {
      name: text.filter((name) => name !== 'IA'),
      unit: fc.constantFrom('', 's', 'kA', 'KV', '°C', 'A (rms)'),
      phaseId: fc.constantFrom('A', 'L1'),
      values,
    },
    { requiredKeys: ['name', 'unit', 'values'], noNullPrototype: true },
  );
  return createRecord({
    kind: fc.constant('graph'),
    recording: createRecord({
      timesS: createColumn(number).map((times) => times.sort()),
      channels: fc.tuple(sampleChannels, fc.array(otherChannel, { maxLength: 3 })).map((groups) => groups.flat()),
      timeOrigin: fc.option(timestamp),
      device: fc.option(device),
      trip: fc.option(createRecord({ timeS: number, cause: fc.option(createEnum(TRIP_CAUSE_LABELS)) })),
      ratedCurrentA,
      waveformFrequencyHz: fc.constantFrom(null, 50, 59.97),
    }),
  });
});

async function serializeRows(content) {
  const csv = Buffer.from(await serializeFile(content)).toString();
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

test.each([
  ['status', statusContent],
  ['log', logContent],
  ['settings', settingsContent],
  ['graph', graphContent],
])('export then import gives the same %s', async (_kind, contentArbitrary) => {
  await fc.assert(
    fc.asyncProperty(contentArbitrary, async (content) => {
      expect(await parseCsv(await serializeFile(content))).toEqual({ content, warnings: [] });
    }),
  );
});

test.each([STATUS_CONTENT, LOG_CONTENT, GRAPH_CONTENT, SETTINGS_CONTENT])(
  'opens the $kind fixture',
  async (content) => {
    expect(await parseContent(readFixtureBytes(content.kind))).toEqual(content);
  },
);

test('starts with a UTF-8 byte order mark, which Excel needs', async () => {
  expect([...(await serializeFile(STATUS_CONTENT)).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=1+1', '+49 30', '-pump', '@SUM(A1)', '\t=1', '007', '2.10', '2.4.1', '1E5', 'MAR-01', 'true'])(
  'marks %j as text for a spreadsheet',
  async (name) => {
    const [row] = await serializeRows({ ...STATUS_CONTENT, device: { ...STATUS_CONTENT.device, name } });

    expect(row['Device name']).toBe(`'${name}`);
  },
);

test('marks a channel name that starts a formula as text', async () => {
  const channels = [{ name: '=A1', unit: 'V', values: new Float64Array(3) }];

  const [row] = await serializeRows({ kind: 'graph', recording: { ...GRAPH_CONTENT.recording, channels } });

  expect(row).toHaveProperty(["'=A1 (V)"]);
});

test('writes a negative number as a number', async () => {
  const [row] = await serializeRows(STATUS_CONTENT);

  expect(row['Q (kvar)']).toBe('-4.47');
});

test('writes three decimals as four, which a spreadsheet cannot take for thousands', async () => {
  const [row] = await serializeRows(STATUS_CONTENT);

  expect(row['P (kW)']).toBe('7.2150');
});

test('writes a time with its UTC offset', async () => {
  const [row] = await serializeRows(STATUS_CONTENT);

  expect(row.Time).toBe('2027-01-10T02:14:36+01:00');
});

test('writes a sample that is not measured as an empty cell', async () => {
  const rows = await serializeRows(GRAPH_CONTENT);

  expect(rows.map((row) => row['UC (V)'])).toEqual(['231.2', '', '231.2']);
});

test('writes one row for each event, with its text', async () => {
  const rows = await serializeRows(LOG_CONTENT);

  expect(rows.map((row) => row.Event)).toEqual([
    'Trip: phase loss',
    'Power restored',
    'Start command',
    'Rated current changed',
    'Unknown (9) event, code 3',
  ]);
});

test('writes a setting change with its old and new value in real units', async () => {
  const rows = await serializeRows(LOG_CONTENT);

  expect(rows[3]).toMatchObject({ 'Old value': '13.5', 'New value': '14', Unit: 'A' });
});

test('writes a setting with its group, name, unit and range', async () => {
  const [row] = await serializeRows(SETTINGS_CONTENT);

  expect(row).toMatchObject({ Group: 'Current', Setting: 'Rated current', Value: '13.5', Unit: 'A', Maximum: '630' });
});

test('rejects a log with no events', async () => {
  await expect(serializeFile({ ...LOG_CONTENT, events: [] })).rejects.toThrow('There is nothing to save.');
});
