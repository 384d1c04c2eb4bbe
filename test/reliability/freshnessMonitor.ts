import assert from 'node:assert/strict';

import { DEVICE_STATE_LABELS, type StatusSnapshot } from '@/domain/status';
import { decodeStatus } from '@/protocol/responseCodec';
import { COMMANDS } from '@/protocol/wireCodes';
import { formatMeasurement } from '@/ui/formatNumber';

import type { Simulator } from '../../dev/simulator/simulator';
import type { CurrentValues } from './driver';

const MAX_AGE_MS = 3000;

/** Records the frames that reach the phone, and checks the app's current values against the recent ones. */
export class FreshnessMonitor {
  private statuses: StatusSnapshot[] = [];
  private lastLiveFrameAtMs = -Infinity;

  constructor(private readonly simulator: Simulator) {
    const { link, device } = simulator;
    link.onFrame(({ command, payload }) => {
      if (command === COMMANDS.liveSamples) this.lastLiveFrameAtMs = Date.now();
      if (command === COMMANDS.getStatus) {
        this.statuses.push(decodeStatus(payload, device.config.currentMultiplier, Date.now()));
      }
    });
  }

  /** Makes every frame so far stale, as backgrounding does. */
  discardFrames() {
    this.statuses = [];
    this.lastLiveFrameAtMs = -Infinity;
  }

  assertFresh({ deviceStateLabels, currentTexts, isLiveGraphCurrent }: CurrentValues) {
    if (this.simulator.link.connectedDevice === null) this.discardFrames();
    this.statuses = this.statuses.filter(({ at }) => Date.now() - at.epochMs <= MAX_AGE_MS);

    const expectedLabels = this.statuses.map(({ deviceState }) => DEVICE_STATE_LABELS[deviceState]);
    for (const label of deviceStateLabels) assert(expectedLabels.includes(label), `state ${label} is stale`);

    const expectedTexts = this.statuses.map(({ iA }) => formatMeasurement(iA, 'A'));
    for (const text of currentTexts) assert(expectedTexts.includes(text), `current ${text} is stale`);

    const liveAgeMs = Date.now() - this.lastLiveFrameAtMs;
    assert(!isLiveGraphCurrent || liveAgeMs <= MAX_AGE_MS, `the live graph is stale: its age is ${liveAgeMs} ms`);
  }
}
