import { act, fireEvent, screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import * as ScreenOrientation from 'expo-screen-orientation';
import { createRef, useState } from 'react';
import { Dimensions } from 'react-native';

import { decodeSampleChunk } from '@/chart/sampleChunk';
import { OVER_RANGE } from '@/domain/measurement';
import { convertToRms } from '@/domain/rms';
import { ServicesProvider } from '@/services/ServicesProvider';
import { Header } from '@/ui/Header';
import { SheetHost } from '@/ui/SheetHost';

import { createFakeChartHost, FAKE_CHART_DATA_URL } from '../../../test/helpers/fakeChartHost';
import { advanceTime, pressButton } from '../../../test/helpers/renderApp';
import { RecordingView } from './RecordingView';

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

const ZOOMED_VIEW = { zoom: { timeRangeS: [1, 2], valueRanges: { 'currents:1': [5, 15] } }, cursorTimesS: [1] };
const LIVE = { isStale: false };

function createRecording(overrides = {}, sampleCount = 5) {
  const createChannel = (name, unit, values) => ({
    name,
    unit,
    values: Float64Array.from(values.slice(0, sampleCount)),
  });
  return {
    timesS: Float64Array.from([0, 1, 2, 3, 4].slice(0, sampleCount)),
    channels: [
      createChannel('IA', 'A', [10, 12.34, 20, NaN, 11]),
      createChannel('IB', 'A', [10, 11, 12, 13, OVER_RANGE]),
      createChannel('UA', 'V', [230, 229, 228, 227, 226]),
      createChannel('P', 'kW', [5, 5, 5, 5, 5]),
    ],
    timeOrigin: { epochMs: Date.UTC(2027, 0, 10, 9, 41), utcOffsetMin: 0 },
    device: null,
    trip: null,
    ratedCurrentA: 14,
    waveformFrequencyHz: null,
    ...overrides,
  };
}

const TRIP_RECORDING = createRecording({ trip: { timeS: 3, cause: 'phase_loss' } });

function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

async function renderView(initialProps = {}, hostOptions = {}) {
  setWindowSize(390, 844);
  const host = createFakeChartHost(hostOptions);
  const ref = createRef();
  const controls = {};
  function GraphScreen() {
    const [props, setProps] = useState(initialProps);
    controls.setProps = setProps;
    const renderHeader = (exitFullScreen) => <Header title="Full-screen graph" onBack={exitFullScreen} />;
    return <RecordingView ref={ref} recording={TRIP_RECORDING} renderFullScreenHeader={renderHeader} {...props} />;
  }
  function Layout() {
    return (
      <ServicesProvider services={{ ChartHost: host.ChartHost }}>
        <SheetHost>
          <Slot />
        </SheetHost>
      </ServicesProvider>
    );
  }
  renderRouter({ _layout: Layout, index: GraphScreen });
  await advanceTime(0);
  return {
    host,
    ref,
    setProps: (props) => act(async () => controls.setProps(props)),
    changeView: (view) => host.sendPageMessage({ type: 'viewChanged', view }),
    placeCursors: (...cursorTimesS) =>
      host.sendPageMessage({ type: 'viewChanged', view: { zoom: null, cursorTimesS } }),
  };
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

describe('messages', () => {
  test('sends nothing before the page is ready', async () => {
    const { host } = await renderView({}, { isResponsive: false });

    expect(host.messages).toEqual([]);
  });

  test('sends the view, the configuration and the samples once the page is ready', async () => {
    const { host } = await renderView();

    expect(host.messages.map(({ type }) => type)).toEqual(['setView', 'configure', 'clearSamples', 'appendSamples']);
  });

  test('acceptance check 10: after the page reports a pinch, Reset zoom sends it the full range', async () => {
    const { host, changeView } = await renderView();
    expect(screen.getByRole('button', { name: 'Reset zoom' })).toBeDisabled();
    await changeView(ZOOMED_VIEW);

    await pressButton('Reset zoom');

    expect(host.messages.at(-1)).toEqual({ type: 'setView', view: { zoom: null, cursorTimesS: [1] } });
  });

  test('does not answer a gesture', async () => {
    const { host, changeView } = await renderView();
    host.messages.length = 0;

    await changeView(ZOOMED_VIEW);

    expect(host.messages).toEqual([]);
  });

  test('shades the interval of a finding', async () => {
    const { host } = await renderView({ shadedInterval: { startS: 1, endS: 3 } });

    expect(host.getLastMessage('configure').config.shadedRangeS).toEqual([1, 3]);
  });
});

describe('Show fault', () => {
  test.each([
    ['with a margin on each side', { startS: 2, endS: 2.75 }, [1.25, 3.5]],
    ['within the recording', { startS: 3, endS: 4 }, [2, 4]],
  ])('zooms to the interval of the finding, %s', async (_title, shadedInterval, timeRangeS) => {
    const { host } = await renderView({ shadedInterval });

    await pressButton('Show fault');

    expect(host.getLastMessage('setView').view.zoom).toEqual({ timeRangeS, valueRanges: {} });
  });

  test('is undone by Reset zoom', async () => {
    const { host } = await renderView({ shadedInterval: { startS: 3, endS: 4 } });
    await pressButton('Show fault');

    await pressButton('Reset zoom');

    expect(host.getLastMessage('setView').view.zoom).toBeNull();
  });

  test('is not offered for a fault that fills the recording', async () => {
    await renderView({ shadedInterval: { startS: 0, endS: 4 } });

    expect(screen.queryByRole('button', { name: 'Show fault' })).toBeNull();
  });
});

describe('process death', () => {
  test('restores the zoom and the samples in a new page', async () => {
    const { host, changeView } = await renderView();
    await changeView(ZOOMED_VIEW);
    host.messages.length = 0;

    await host.terminateProcess();

    expect(host.getLastMessage('setView').view).toEqual(ZOOMED_VIEW);
    expect(decodeSampleChunk(host.getLastMessage('appendSamples').chunk, 3).timesS).toEqual(TRIP_RECORDING.timesS);
  });

  test('keeps recovering while each new page draws', async () => {
    const { host } = await renderView();

    for (let count = 0; count < 4; count++) await host.terminateProcess();

    expect(host.getMountCount()).toBe(5);
  });

  test('offers Retry after three deaths with no drawing', async () => {
    const { host } = await renderView({}, { isResponsive: false });
    for (let count = 0; count < 3; count++) await host.terminateProcess();
    expect(screen.getByText(/The chart could not be drawn/)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(host.getMountCount()).toBe(4);
  });
});

describe('cursors', () => {
  test('starts on the last sample before the trip', async () => {
    await renderView();

    expect(screen.getByText('−1 s')).toBeOnTheScreen();
  });

  test.each([
    ['the exact sample', 1, 'IA 12.34 A'],
    ['a missing sample as a dash', 3, 'IA —'],
    ['a saturated sample as over range', 4, 'IB Over range'],
  ])('reads out %s', async (_title, timeS, label) => {
    const { placeCursors } = await renderView();

    await placeCursors(timeS);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('gives the time between two cursors, in either order', async () => {
    const { placeCursors } = await renderView();

    await placeCursors(3, 1);

    expect(screen.getByText('Δt 2 s')).toBeOnTheScreen();
  });

  test('names both days when the cursors are on different days', async () => {
    const timesS = Float64Array.from([0, 1, 2, 3, 4], (dayIndex) => dayIndex * 86_400);
    const { placeCursors } = await renderView({ recording: createRecording({ timesS }) });

    await placeCursors(0, 86_400);

    expect(screen.getByText('10 Jan 09:41:00 to 11 Jan 09:41:00')).toBeOnTheScreen();
  });

  test.each([
    ['skips a missing sample', 'IA minimum 11.00 A, mean 15.50 A, maximum 20.00 A'],
    ['is unknown with an over-range sample', 'IB minimum 12.00 A, mean —, maximum Over range'],
  ])('the mean between two cursors %s', async (_title, label) => {
    const { placeCursors } = await renderView();

    await placeCursors(2, 4);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('adds the second cursor within the zoomed range', async () => {
    const { host, changeView } = await renderView();
    await changeView({ zoom: { timeRangeS: [1, 4], valueRanges: {} }, cursorTimesS: [4] });

    await pressControl('switch', 'Second cursor');

    expect(host.getLastMessage('setView').view.cursorTimesS).toEqual([4, 3]);
  });
});

describe('channels', () => {
  test('adds a group with its chip', async () => {
    const { host } = await renderView();

    await pressControl('checkbox', 'Powers');

    expect(host.getLastMessage('clearSamples').channelIndexes).toEqual([0, 1, 2, 3]);
  });

  test('hides one channel from the sheet', async () => {
    const { host } = await renderView();
    await pressButton('Choose channels');

    await pressControl('checkbox', 'IB');

    expect(host.getLastMessage('clearSamples').channelIndexes).toEqual([0, 2]);
  });

  test('asks for channels when every group is off', async () => {
    await renderView();

    await pressControl('checkbox', 'Currents');
    await pressControl('checkbox', 'Voltages');

    expect(screen.getByText('Choose the channels to show.')).toBeOnTheScreen();
  });

  test('switches a waveform to its RMS', async () => {
    const timesS = Float64Array.from({ length: 100 }, (_, index) => index / 1000);
    const values = timesS.map((timeS) => 10 * Math.SQRT2 * Math.sin(2 * Math.PI * 50 * timeS));
    const channels = [{ name: 'IA', unit: 'A', values }];
    const recording = createRecording({ timesS, channels, waveformFrequencyHz: 50 });
    await renderView({ recording, rmsRecording: convertToRms(recording) });

    await pressControl('radio', 'RMS');

    expect(screen.getByLabelText(/^IA 10\.00+ A$/)).toBeOnTheScreen();
  });
});

describe('live', () => {
  test('sends only the new sample for an update', async () => {
    const { host, setProps } = await renderView({ recording: createRecording({}, 2), live: LIVE });
    host.messages.length = 0;

    await setProps({ recording: createRecording({}, 3), live: LIVE });

    expect(host.messages.map(({ chunk }) => [...decodeSampleChunk(chunk, 3).timesS])).toEqual([[2]]);
  });

  test('reads out the newest sample', async () => {
    await renderView({ recording: createRecording(), live: LIVE });

    expect(screen.getByLabelText('UA 226.0 V')).toBeOnTheScreen();
  });

  test('does not show a stale sample as current', async () => {
    await renderView({ recording: createRecording(), live: { isStale: true } });

    expect(screen.getByLabelText('UA —')).toBeOnTheScreen();
  });

  test('Reset zoom releases the zoom and the cursor', async () => {
    const { host, changeView } = await renderView({ recording: createRecording(), live: LIVE });
    await changeView(ZOOMED_VIEW);

    await pressButton('Reset zoom');

    expect(host.getLastMessage('setView').view).toEqual({ zoom: null, cursorTimesS: [] });
  });

  test('Now releases the cursor of a chart that is not zoomed', async () => {
    const { placeCursors } = await renderView({ recording: createRecording(), live: LIVE });
    await placeCursors(1);

    await pressButton('Now');

    expect(screen.getByText('Latest values')).toBeOnTheScreen();
  });

  test('says that it waits for the first sample', async () => {
    await renderView({ recording: createRecording({}, 0), live: LIVE });

    expect(screen.getByText('Waiting for the first values…')).toBeOnTheScreen();
  });
});

describe('image export', () => {
  test("resolves to the page's image and the legend", async () => {
    const { ref } = await renderView();

    const image = await ref.current.exportImage();

    expect(image.dataUrl).toBe(FAKE_CHART_DATA_URL);
    expect(image.legend[1]).toEqual({ name: 'IB', unit: 'A', color: 'phaseB' });
  });

  test('waits for the first drawing before it asks the page for an image', async () => {
    const { host, ref } = await renderView({}, { isResponsive: false });
    const pageImage = { dataUrl: FAKE_CHART_DATA_URL, width: 358, height: 300 };
    const image = ref.current.exportImage();

    await host.sendPageMessage({ type: 'ready' });
    expect(host.getMessages('exportImage')).toHaveLength(0);
    await host.sendPageMessage({ type: 'drawn', panes: [] });
    expect(host.getMessages('exportImage')).toHaveLength(1);
    await host.sendPageMessage({ type: 'image', image: pageImage });

    expect(await image).toMatchObject(pageImage);
  });

  test('rejects when the page dies before it answers', async () => {
    const { host, ref } = await renderView({}, { isResponsive: false });
    await host.sendPageMessage({ type: 'ready' });
    await host.sendPageMessage({ type: 'drawn', panes: [] });
    const outcome = ref.current.exportImage().catch(({ message }) => message);

    await host.terminateProcess();

    expect(await outcome).toBe('chart image export failed: the page closed');
  });
});

describe('full screen', () => {
  test("opens in landscape under the caller's header", async () => {
    await renderView();

    await pressButton('Full screen');

    expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith('landscape');
    expect(screen.getByText('Full-screen graph')).toBeOnTheScreen();
  });

  test('keeps the zoom', async () => {
    const { host, changeView } = await renderView();
    await changeView(ZOOMED_VIEW);

    await pressButton('Full screen');

    expect(host.getLastMessage('setView').view).toEqual(ZOOMED_VIEW);
  });

  test('releases the orientation on Back', async () => {
    await renderView();
    await pressButton('Full screen');
    ScreenOrientation.unlockAsync.mockClear();

    await pressButton('Back');

    expect(ScreenOrientation.unlockAsync).toHaveBeenCalledTimes(1);
  });

  test('opens when the phone is rotated', async () => {
    await renderView();

    setWindowSize(844, 390);
    await advanceTime(0);

    expect(screen.getByText('Full-screen graph')).toBeOnTheScreen();
  });

  test('leaves an open sheet on top when the phone is rotated', async () => {
    await renderView();
    await pressButton('Choose channels');

    setWindowSize(844, 390);
    await advanceTime(0);

    expect(screen.getByRole('heading', { name: 'Channels' })).toBeOnTheScreen();
  });

  test('opens when the sheet that delayed it closes', async () => {
    await renderView();
    await pressButton('Choose channels');
    setWindowSize(844, 390);

    await pressButton('Done');

    expect(screen.getByText('Full-screen graph')).toBeOnTheScreen();
  });

  test('keeps its own sheet open when the phone returns to portrait', async () => {
    await renderView();
    setWindowSize(844, 390);
    await advanceTime(0);
    await pressButton('Choose channels');

    setWindowSize(390, 844);
    await advanceTime(0);

    expect(screen.getByRole('heading', { name: 'Channels' })).toBeOnTheScreen();
  });

  test('closes when the phone returns to portrait', async () => {
    await renderView();
    setWindowSize(844, 390);
    await advanceTime(0);

    setWindowSize(390, 844);
    await advanceTime(0);

    expect(screen.queryByText('Full-screen graph')).toBeNull();
  });

  test('closes on Back while the phone stays in landscape', async () => {
    await renderView();
    setWindowSize(844, 390);
    await advanceTime(0);

    await pressButton('Back');

    expect(screen.queryByText('Full-screen graph')).toBeNull();
  });
});

test('summarizes the chart for screen readers', async () => {
  await renderView();

  expect(screen.getByRole('img').props['aria-label'].replaceAll('\u00A0', ' ')).toBe(
    'Chart of 4.00 s. IA from 10.00 A to 20.00 A. IB from 10.00 A to Over range. UA from 226.0 V to 230.0 V. ' +
      'Rated current 14.0 A. Trip after 3.00 s.',
  );
});
