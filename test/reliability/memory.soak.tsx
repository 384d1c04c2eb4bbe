import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, renderConnectedApp } from '../helpers/renderApp';

const MINUTE_MS = 60_000;
const BASELINE_MINUTE = 10;
const SAMPLE_MINUTES = [20, 40, 60, 120, 180, 240, 300, 360, 420, 480];
const STEP_MS = 10_000;
/** The 470 minutes have 84,600 updates, so retaining 40 B of each exceeds this. */
const MAX_GROWTH_MB = 3;
const TIMEOUT_MS = 4 * 60 * MINUTE_MS;

/** Returns the heap and the typed arrays that survive a garbage collection. Requires `node --expose-gc`. */
async function measureMemoryMb() {
  globalThis.gc();
  await advanceTime(0);
  globalThis.gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return (heapUsed + arrayBuffers) / 1e6;
}

test(
  'memory is flat from minute 10 to hour 8 with the live graph on screen',
  async () => {
    const { chartHost } = await renderConnectedApp();
    await openTab('Graphs');
    fireEvent.press(screen.getByRole('radio', { name: 'Live' }));
    const startMs = Date.now();

    async function measureAtMinute(minute: number) {
      while (Date.now() - startMs < minute * MINUTE_MS) {
        await advanceTime(STEP_MS);
        expect(chartHost.getMessages('appendSamples')).not.toEqual([]);
        // The fake chart host and the mocks retain every call.
        chartHost.messages.length = 0;
        jest.clearAllMocks();
      }
      const memoryMb = await measureMemoryMb();
      process.stdout.write(`minute ${minute}: ${memoryMb.toFixed(2)} MB\n`);
      return memoryMb;
    }

    const baselineMb = await measureAtMinute(BASELINE_MINUTE);
    let peakMb = baselineMb;
    for (const minute of SAMPLE_MINUTES) peakMb = Math.max(peakMb, await measureAtMinute(minute));

    expect(peakMb - baselineMb).toBeLessThan(MAX_GROWTH_MB);
  },
  TIMEOUT_MS,
);
