import type { Page } from '@playwright/test';

import type { DeviceOptions } from '../../dev/simulator/deviceConfig';
import { runOnSimulator } from '../browser/fixtures';

export const LONG_DEVICE_NAME = 'North field borehole 12 booster pump';

/** Rebuilds the first device with `options`, for those that only its constructor reads. Call it before connecting. */
export async function replaceDevice(page: Page, options: DeviceOptions) {
  await runOnSimulator(
    page,
    ({ device }, deviceOptions) => void Object.assign(device, new device.constructor(deviceOptions)),
    options,
  );
}
