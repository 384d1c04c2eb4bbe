import { THEMES } from '@/ui/theme';

import { createMotorRecording } from '../../test/helpers/motorRecording';
import { classifyChannels } from './channelSelection';
import { createChartConfig } from './chartConfig';
import { createChartSeries, formatSeriesValue } from './chartSeries';

const timeOrigin = { epochMs: 0, utcOffsetMin: 60 };

function createContent(overrides = {}) {
  const recording = { ...createMotorRecording(200), ...overrides };
  return { recording, series: createChartSeries(recording, classifyChannels(recording.channels)) };
}

function createConfig(overrides = {}, theme = THEMES.light) {
  return createChartConfig(createContent(overrides), theme, 1);
}

test('stacks currents, voltages and powers, each with its units', () => {
  expect(createConfig().panes.map(({ title }) => title)).toEqual([
    'Current, A',
    'Voltage, V',
    'Power, kW · kvar · kVA',
  ]);
});

test.each([THEMES.light, THEMES.dark])('gives each phase its colour in the $scheme theme', (theme) => {
  const { phaseA, phaseB, phaseC } = theme.colors;

  expect(createConfig({}, theme).panes[1].series.map(({ color }) => color)).toEqual([phaseA, phaseB, phaseC]);
});

test('gives two channels of one phase different colours', () => {
  const channels = ['IA1', 'IA2'].map((name) => ({ name, unit: 'A', values: new Float64Array(200) }));

  const [first, second] = createConfig({ channels }).panes[0].series;

  expect(second.color).not.toBe(first.color);
});

test('draws the rated current in the unit of its pane', () => {
  const channels = [{ name: 'IA', unit: 'kA', values: new Float64Array(200) }];

  expect(createConfig({ channels, ratedCurrentA: 500 }).panes[0].referenceLine.value).toBe(0.5);
});

test('omits the rated current from a waveform', () => {
  expect(createConfig({ waveformFrequencyHz: 50 }).panes[0].referenceLine).toBeNull();
});

test('counts time from the trip', () => {
  const config = createConfig({ timeOrigin, trip: { timeS: 18, cause: 'phase_loss' } });

  expect(config).toMatchObject({ timeAxis: { kind: 'relative', zeroS: 18 }, marker: { timeS: 18, label: 'Trip' } });
});

test("does not call a recorder's trigger a trip", () => {
  expect(createConfig({ trip: { timeS: 1, cause: null } }).marker.label).toBe('Trigger');
});

test('uses the wall-clock time for a recording with no trip', () => {
  expect(createConfig({ timeOrigin }).timeAxis).toEqual({ kind: 'wallClock', origin: timeOrigin });
});

test("does not round a recorder's small current to zero", () => {
  const { series } = createContent({ channels: [{ name: 'IN', unit: 'A', values: Float64Array.of(0.003125) }] });

  expect(formatSeriesValue(series[0], 0.003125)).toBe('0.003125\u00A0A');
});
