import { encodeFrame } from '@/protocol/frame';
import { COMMANDS } from '@/protocol/wireCodes';

import { encodeLiveSamples } from './devicePayloads';
import type { Firmware } from './firmware';

const SAMPLES_PER_FRAME = 5;
/** The device drops samples that have waited this long for the link, which leaves a gap. */
const MAX_BACKLOG_MS = 2000;

/** The LIVE_SAMPLES frames after one SET_LIVE. */
export class LiveStream {
  private firstSampleMs: number;

  constructor(
    private readonly firmware: Firmware,
    private readonly intervalMs: number,
  ) {
    this.firstSampleMs = firmware.timeMs;
  }

  /** The time of the last sample of the next frame. */
  get nextFrameAtMs(): number {
    return this.firstSampleMs + (SAMPLES_PER_FRAME - 1) * this.intervalMs;
  }

  /** Returns null until the next frame is complete. */
  takeFrame(): Uint8Array | null {
    const backlogMs = Date.now() - this.nextFrameAtMs;
    if (backlogMs < 0) return null;
    if (backlogMs > MAX_BACKLOG_MS) this.firstSampleMs += backlogMs - (backlogMs % this.intervalMs);

    const firmware = this.firmware.advanceToNow();
    const samples = Array.from({ length: SAMPLES_PER_FRAME }, (_, index) =>
      firmware.measure(this.firstSampleMs + index * this.intervalMs),
    );
    const uptimeMs = this.firstSampleMs - firmware.bootedAtMs;
    this.firstSampleMs += SAMPLES_PER_FRAME * this.intervalMs;
    return encodeFrame(COMMANDS.liveSamples, encodeLiveSamples(uptimeMs, samples, firmware.config.currentMultiplier));
  }
}
