import type { AdapterState } from '@/services/deviceLink';

import type { DeviceOptions } from './deviceConfig';
import { LinkFaults } from './linkFaults';
import type { LinkPresetName } from './linkPresets';
import { getElement } from './records';
import { SimulatedAdapter } from './simulatedAdapter';
import { SimulatedDevice } from './simulatedDevice';
import { SimulatedLink } from './simulatedLink';

export interface SimulatorOptions {
  /**
   * One element a device, at least one. Devices of the same type need their own `id` and `serial`.
   * The default is "Well 3 pump" (running), "Conveyor M2" (stopped) and "Heater bank" (running).
   */
  devices?: readonly DeviceOptions[];
  /** Overrides the options of the first device. */
  device?: DeviceOptions;
  /** The default is `typical`. */
  preset?: LinkPresetName;
  /** The default is `on`. */
  adapterState?: AdapterState;
  /** Seeds the random loss and corruption of frames. */
  seed?: number;
}

export interface Simulator {
  /** The service for the app, with `dropConnection` and `preset` for tests. */
  link: SimulatedLink;
  /** The phone's side: adapter state, permission, location services. */
  adapter: SimulatedAdapter;
  /** Lost, corrupt and delayed frames. */
  faults: LinkFaults;
  devices: readonly SimulatedDevice[];
  /** The first device, which is the pump by default. */
  device: SimulatedDevice;
}

export const DEFAULT_DEVICES: readonly DeviceOptions[] = [
  { type: 'pump_controller' },
  { type: 'protection' },
  { type: 'current_controller' },
];

/** The simulator reads `Date.now()` from its creation on, so install fake timers first. */
export function createSimulator(options: SimulatorOptions = {}): Simulator {
  const devices = (options.devices ?? DEFAULT_DEVICES).map(
    (deviceOptions, index) =>
      new SimulatedDevice(index === 0 ? { ...deviceOptions, ...options.device } : deviceOptions),
  );
  const ids = devices.map(({ id }) => id);
  if (new Set(ids).size < ids.length) throw new Error(`device ids are ${ids.join(', ')}; expected each to be unique`);

  const adapter = new SimulatedAdapter(options.adapterState ?? 'on');
  const faults = new LinkFaults(options.seed ?? 0);
  const link = new SimulatedLink(devices, adapter, faults, options.preset ?? 'typical');
  return { link, adapter, faults, devices, device: getElement(devices, 0) };
}
