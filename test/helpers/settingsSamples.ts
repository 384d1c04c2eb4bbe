import { createDeviceConfig, type DeviceOptions } from '../../dev/simulator/deviceConfig';
import { SettingsMemory } from '../../dev/simulator/settingsMemory';
import { SETTINGS_CONTENT } from './fileContents';

/** Returns the content of a settings file that was saved from a simulated device with `options`. */
export function createSettingsContent(options: DeviceOptions = {}) {
  const config = createDeviceConfig({ name: 'Well 1 pump', serial: '240101', ...options });
  const { name, type, serial, firmware } = config;
  return {
    ...SETTINGS_CONTENT,
    device: { name, type, serial, firmware },
    settings: new SettingsMemory(config).records,
  };
}
