import { addGroup, canAddChannel, classifyChannels, selectDefaultChannels } from './channelSelection';

/** Each label is "name unit". */
function createChannels(labels, zeroLabels = []) {
  return classifyChannels(
    labels.map((label) => {
      const [name, unit] = label.split(' ');
      return { name, unit, values: Float64Array.of(zeroLabels.includes(label) ? 0 : 1) };
    }),
  );
}

test('shows the currents and voltages of a device by default', () => {
  const channels = createChannels(['IA A', 'IB A', 'IC A', 'UA V', 'UB V', 'UC V', 'P kW', 'Q kvar', 'S kVA']);

  expect(selectDefaultChannels(channels)).toEqual([0, 1, 2, 3, 4, 5]);
});

test('shows one channel of each phase from a recorder with many', () => {
  const channels = createChannels(['f Hz', 'IN A', ...Array(30).fill(['IA A', 'IB A', 'IC A']).flat()]);

  expect(selectDefaultChannels(channels)).toEqual([2, 3, 4]);
});

test('prefers a connected input to one that is zero throughout', () => {
  expect(selectDefaultChannels(createChannels(['IA1 A', 'IA2 A'], ['IA1 A']))).toEqual([1]);
});

test('shows the first channels when none is a current or a voltage', () => {
  expect(selectDefaultChannels(createChannels(['Level m', 'Flow l/s', 'Head bar', 'Speed rpm']))).toEqual([0, 1, 2]);
});

test('gives the three powers one pane', () => {
  expect(new Set(createChannels(['P kW', 'Q kvar', 'S kVA']).map(({ paneKey }) => paneKey)).size).toBe(1);
});

test('gives amperes and kiloamperes separate panes', () => {
  expect(new Set(createChannels(['IA A', 'IB kA']).map(({ paneKey }) => paneKey)).size).toBe(2);
});

test('adds only the channels of a group that fit within four panes', () => {
  const channels = createChannels(['IA A', 'UA V', 'P kW', 'Level m', 'Head bar']);

  expect(addGroup(channels, [0, 1, 2], 'other')).toEqual([0, 1, 2, 3]);
});

test('refuses a thirteenth channel', () => {
  const channels = createChannels(Array(13).fill('IA A'));

  expect(canAddChannel(channels.slice(0, 12), channels[12])).toBe(false);
});

test('shows three currents by default when only one label names its phase', () => {
  const channels = ['IA', 'I\uFFFD', 'I\uFFFD'].map((name) => ({ name, unit: 'A', values: Float64Array.of(1) }));

  expect(selectDefaultChannels(classifyChannels(channels))).toEqual([0, 1, 2]);
});
