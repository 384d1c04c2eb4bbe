import { LOG_CONTENT, SETTINGS_CONTENT } from '../../../test/helpers/fileContents';
import { createStatusContent } from '../../../test/helpers/fileSamples';
import { createEvents } from '../../../test/helpers/reportData';
import {
  createFilesContent,
  describeUsage,
  findSelectionProblem,
  selectDefaultFiles,
  toggleReportFile,
} from './reportFiles';

const PUMP_FILE = { kind: 'status', deviceName: 'Well 3 pump', deviceSerial: '007' };
const EARLIER_TIME = LOG_CONTENT.events[1].at;

function createReportFiles(contents) {
  return contents.map((content, index) => ({ file: { name: `File ${index}` }, content }));
}

function createContent(...contents) {
  return createFilesContent(createReportFiles(contents));
}

test('refuses files with different serial numbers under one device name', () => {
  expect(findSelectionProblem([PUMP_FILE, { ...PUMP_FILE, deviceSerial: '008' }])?.message).toBe(
    'A report covers one device. You selected files of Well 3 pump (serial 007) and Well 3 pump (serial 008).',
  );
});

test('accepts a record with no serial number beside the files of a device', () => {
  expect(findSelectionProblem([PUMP_FILE, { kind: 'graph', deviceName: null, deviceSerial: null }])).toBeNull();
});

test('refuses more than 30 files', () => {
  expect(findSelectionProblem(Array(31).fill(PUMP_FILE))?.title).toBe('Too many files');
});

test('refuses a selection of reports only', () => {
  expect(findSelectionProblem([{ ...PUMP_FILE, kind: 'report' }])?.title).toBe('Nothing to report on');
});

test('includes the status and the settings that were measured last', () => {
  const files = createReportFiles([
    createStatusContent(),
    createStatusContent({ at: EARLIER_TIME }),
    { ...SETTINGS_CONTENT, readAt: EARLIER_TIME },
    SETTINGS_CONTENT,
  ]);

  const includedFiles = selectDefaultFiles(files);

  expect(files.map((entry) => describeUsage(entry, includedFiles))).toEqual([
    'Readings of 10 Jan 2027, 02:14:36',
    'Left out: a report takes one status file. Readings of 10 Jan 2027, 01:14:36',
    'Left out: a report takes one settings file. Settings of 10 Jan 2027, 01:14:36',
    'Settings of 10 Jan 2027, 02:14:36',
  ]);
});

test('choosing an earlier status replaces the included one', () => {
  const [log, status, earlierStatus] = createReportFiles([
    LOG_CONTENT,
    createStatusContent(),
    createStatusContent({ at: EARLIER_TIME }),
  ]);

  expect(toggleReportFile([log, status], earlierStatus)).toEqual([log, earlierStatus]);
});

test('merges overlapping logs, with each event once', () => {
  const events = createEvents(10);

  const { log } = createContent(
    { ...LOG_CONTENT, events: events.slice(4) },
    { ...LOG_CONTENT, events: events.slice(0, 7) },
  );

  expect(log.events).toEqual(events);
});

test.each([
  [
    ['trip', 'power'],
    ['trip', 'power'],
  ],
  [['trip', null], null],
])('logs with the filters %j merge to the filters %j', (filters, expectedFilters) => {
  const { log } = createContent(...filters.map((filter) => ({ ...LOG_CONTENT, filter })));

  expect(log.filters).toEqual(expectedFilters);
});
