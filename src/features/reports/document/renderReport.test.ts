import fc from 'fast-check';

import { getSpan } from '@/chart/page/scale';

import { LOG_CONTENT, STATUS_CONTENT } from '../../../../test/helpers/fileContents';
import { createStagedRecording, FAULT_STAGES } from '../../../../test/helpers/findings/stagedRecording';
import { createMotorRecording } from '../../../../test/helpers/motorRecording';
import { createEvents, createPhaseLossRecording, createReportData } from '../../../../test/helpers/reportData';
import { createAnalysis } from '../../graphs/analysis';
import { createMissingSection } from '../reportData';
import { createReportGraph } from '../reportGraph';
import { markup } from './markup';
import { renderReport } from './renderReport';

const UNSAFE_TEXT = fc.string({
  unit: fc.constantFrom('<', '>', '"', "'", '&', '&lt;', '<script>', '</svg>', '</title>', '<!--', '$&', 'é', 'x'),
  minLength: 1,
});

function decodeText(html) {
  return html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
}

function renderText(overrides) {
  const body = renderReport(createReportData(overrides)).split('<body>')[1];
  return decodeText(body.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');
}

/** Returns the tags of `html`, with the attribute values removed. */
function listTags(html) {
  return html.replace(/="[^"]*"/g, '').match(/<[^>]*>/g);
}

function createLog(events, filters = null) {
  return { kind: 'log', device: LOG_CONTENT.device, events, filters };
}

function createLongPhaseLossRecording() {
  const [healthyStage, faultStage] = FAULT_STAGES.phase_loss;
  return createStagedRecording([{ ...healthyStage, durationS: 120 }, faultStage]);
}

/** Puts `text` in every field that a user, a device or a file supplies. */
function renderWithText(text) {
  const { timesS, channels, ...recording } = createMotorRecording(3);
  const graph = createReportGraph(
    createAnalysis({
      ...recording,
      timesS,
      channels: [{ name: `x${text}`, unit: `x${text}`, values: channels[0].values }],
    }),
    text,
  );
  return renderReport(
    createReportData({
      site: text,
      notes: text,
      device: { name: text, type: 'protection', serial: text, firmware: text },
      settings: createMissingSection(text),
      graphs: [{ ...graph, remarks: [text] }],
      sources: [{ fileName: text, usage: text }],
    }),
  );
}

test('no text changes the elements or attributes of the document', () => {
  const expectedTags = listTags(renderWithText('text'));

  fc.assert(fc.property(UNSAFE_TEXT, (text) => void expect(listTags(renderWithText(text))).toEqual(expectedTags)));
});

test('escaped text decodes to the original', () => {
  fc.assert(fc.property(UNSAFE_TEXT, (text) => decodeText(markup`${text}`.html) === text));
});

test('has no script and refers to no resource', () => {
  expect(renderReport(createReportData())).not.toMatch(/<script|<link|\b(src|href)=|url\(|@import/);
});

test("gives the readings their own time, not the report's", () => {
  expect(renderText()).toMatch(/Created on 11 Jan 2027.*Readings Measured on 10 Jan 2027, 02:14:36 UTC\+01:00/);
});

test('prints an unmeasured and an over-range current as such', () => {
  const status = { ...STATUS_CONTENT, status: { ...STATUS_CONTENT.status, iA: null, iB: Infinity } };

  expect(renderText({ status })).toContain('Current Not measured Over range 12.10 A —');
});

test.each([
  ['status', 'Readings'],
  ['settings', 'Settings'],
  ['log', 'Trip summary'],
  ['log', 'Recent events'],
])('says why there is no %s under %s', (key, heading) => {
  expect(renderText({ [key]: createMissingSection('No data.') })).toContain(`${heading} No data.`);
});

test('lists the latest events of a long log, and counts the trips of all of it', () => {
  const text = renderText({ log: createLog(createEvents(5000)) });

  expect(text).toMatch(/Phase loss 1 000 100%.*The latest 30 of 5 000 events/);
});

test('does not claim that there were no trips when the filter excluded them', () => {
  const text = renderText({ log: createLog([LOG_CONTENT.events[2]], ['command']) });

  expect(text).toMatch(/Trip summary Trips are unknown.*saved with a filter: it holds only commands\./);
});

test('counts the events that a log lacks', () => {
  const events = createEvents(10);

  expect(renderText({ log: createLog([events[0], events[9]]) })).toContain('it lacks 8 events of this period');
});

test('draws the finding, its interval, the trip marker and the rated line', () => {
  const html = renderReport(createReportData());

  expect(html).toMatch(/<h3>Phase B was open[^]*<rect class="interval"[^]*>Trip<\/text>[^]*>Rated 14\.0\sA<\/text>/);
});

test('prints a close-up beside a long recording', () => {
  const graph = createReportGraph(createAnalysis(createLongPhaseLossRecording()), null);

  expect(renderText({ graphs: [graph] })).toMatch(/Whole record.*Close-up of the fault/);
});

test('the fault fills at least a quarter of its close-up', () => {
  const { closeUp } = createReportGraph(createAnalysis(createLongPhaseLossRecording()), null).figure;

  expect(getSpan(closeUp.shadedRangeS) / getSpan(closeUp.panes[0].frame.timeRangeS)).toBeGreaterThan(0.25);
});

test('prints no close-up when the whole recording shows the fault well', () => {
  expect(renderText()).not.toContain('Close-up');
});

test('a one-sample peak and dip survive the reduction', () => {
  const recording = createMotorRecording(20_000);
  recording.channels[0].values.set([99, 0.5], 12_345);

  const points = createReportGraph(createAnalysis(recording), null).figure.chart.panes[0].traces[0].runs.flat();

  expect(points.length).toBeLessThan(700);
  expect([Math.min(...points.map(({ min }) => min)), Math.max(...points.map(({ max }) => max))]).toEqual([0.5, 99]);
});

test('draws missing samples as a gap', () => {
  const recording = createPhaseLossRecording();
  recording.channels[0].values.fill(NaN, 20, 40);

  const html = renderReport(createReportData({ graphs: [createReportGraph(createAnalysis(recording), null)] }));

  expect(html.match(/<path d="M[^"]*ZM[^"]*Z"/g)).toHaveLength(1);
  expect(html).not.toContain('NaN');
});

test('draws a waveform as RMS, and says so', () => {
  const timesS = Float64Array.from({ length: 400 }, (_, index) => index / 1000);
  const values = timesS.map((timeS) => 10 * Math.SQRT2 * Math.sin(2 * Math.PI * 50 * timeS));
  const channels = [{ name: 'IA', unit: 'A', values }];
  const graph = createReportGraph(
    createAnalysis({ ...createMotorRecording(0), timesS, channels, waveformFrequencyHz: 50 }),
    null,
  );

  expect(renderText({ graphs: [graph] })).toContain('IA 10.00 A to 10.00 A 400 samples. Waveforms are shown as');
});

test('says that a recording has no samples', () => {
  const graph = createReportGraph(createAnalysis(createMotorRecording(0)), null);

  expect(renderText({ graphs: [graph] })).toContain('There are no samples to draw.');
});
