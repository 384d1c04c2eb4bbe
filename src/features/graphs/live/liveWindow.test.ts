import fc from 'fast-check';

import { LiveWindow } from './liveWindow';

const START_MS = Date.UTC(2027, 0, 10, 9, 41);
const VALUES = { iA: 12, iB: 12, iC: 12, uA: null, uB: null, uC: null, p: null, q: null, s: null };

/** Appends a frame of two samples whose first was measured `elapsedMs` after `START_MS`. */
function appendFrame(liveWindow: LiveWindow, { uptimeMs, elapsedMs }) {
  const samples = [uptimeMs, uptimeMs + 100].map((t) => ({ t, ...VALUES }));
  liveWindow.appendFrame(samples, START_MS + elapsedMs + 100);
}

function createWindow(frames) {
  const liveWindow = new LiveWindow();
  for (const frame of frames) appendFrame(liveWindow, frame);
  return liveWindow;
}

/** Returns the time of each sample, or "gap". */
function listTimes(liveWindow: LiveWindow) {
  const { timesS, channels } = liveWindow.getSamples();
  return Array.from(timesS, (timeS, index) => (Number.isNaN(channels[0].values[index]) ? 'gap' : timeS));
}

const FIRST_FRAME = { uptimeMs: 5000, elapsedMs: 0 };

test("sets the time origin to the phone's time of the first sample", () => {
  expect(createWindow([FIRST_FRAME]).getSamples().timeOrigin.epochMs).toBe(START_MS);
});

test('omits the channels that the device does not measure', () => {
  const { channels } = createWindow([FIRST_FRAME]).getSamples();

  expect(channels.map(({ name }) => name)).toEqual(['IA', 'IB', 'IC']);
});

test.each([
  ['continues when a consecutive frame arrives late', { uptimeMs: 5200, elapsedMs: 9000 }, [0.2, 0.3]],
  ['marks a gap for a lost frame, timed by the uptime', { uptimeMs: 5400, elapsedMs: 900 }, ['gap', 0.4, 0.5]],
  ["uses the phone's time after the uptime decreases", { uptimeMs: 800, elapsedMs: 30_000 }, ['gap', 30, 30.1]],
  [
    "uses the phone's time after a reboot with a higher uptime",
    { uptimeMs: 9000, elapsedMs: 60_000 },
    ['gap', 60, 60.1],
  ],
  ["keeps ascending after the phone's clock is set back", { uptimeMs: 800, elapsedMs: -60_000 }, ['gap', 0.3, 0.4]],
])('%s', (_title, secondFrame, expectedTimes) => {
  expect(listTimes(createWindow([FIRST_FRAME, secondFrame]))).toEqual([0, 0.1, ...expectedTimes]);
});

test('continues across the wrap of the u32 uptime', () => {
  const liveWindow = createWindow([
    { uptimeMs: 2 ** 32 - 150, elapsedMs: 0 },
    { uptimeMs: 50, elapsedMs: 200 },
  ]);

  expect(listTimes(liveWindow)).toEqual([0, 0.1, 0.2, 0.3]);
});

test('does not trust a consecutive uptime after an interruption', () => {
  const liveWindow = createWindow([FIRST_FRAME]);

  liveWindow.markInterrupted();
  appendFrame(liveWindow, { uptimeMs: 5200, elapsedMs: 20_000 });

  expect(listTimes(liveWindow)).toEqual([0, 0.1, 'gap', 20, 20.1]);
});

test('holds the last 10 minutes of an hour, in at most twice their memory', () => {
  const frames = Array.from({ length: 18_000 }, (_, index) => ({ uptimeMs: 200 * index, elapsedMs: 200 * index }));

  const { timesS } = createWindow(frames).getSamples();

  expect(timesS.at(-1) - timesS[0]).toBeCloseTo(600, 0);
  expect(timesS.buffer.byteLength).toBeLessThan(2.01 * timesS.byteLength);
});

test('keeps the samples from before a gap of an hour', () => {
  const liveWindow = createWindow([FIRST_FRAME, { uptimeMs: 3_605_000, elapsedMs: 3_600_000 }]);

  expect(listTimes(liveWindow)).toEqual([0, 0.1, 'gap', 3600, 3600.1]);
});

test('times ascend strictly for any uptimes and arrival times', () => {
  const frame = fc.record({
    uptimeMs: fc.oneof(fc.nat(1000), fc.integer({ min: 2 ** 32 - 1000, max: 2 ** 32 - 1 })),
    elapsedMs: fc.integer({ min: -10_000, max: 10_000 }),
  });
  fc.assert(
    fc.property(fc.array(frame), (frames) => {
      const { timesS } = createWindow(frames).getSamples();
      return timesS.every((timeS, index) => index === 0 || timeS > timesS[index - 1]);
    }),
  );
});
