import { SETTING_CODES, formatSettingValue, getSettingDefinition, getSettingDefinitions } from './catalogue';

const DEVICE_TYPES = ['pump_controller', 'protection', 'current_controller'] as const;

test('gives each setting its own code', () => {
  const codes = Object.values(SETTING_CODES);

  expect(new Set(codes).size).toBe(codes.length);
});

test.each(DEVICE_TYPES)('fits the %s catalogue into one write of 40 settings', (deviceType) => {
  expect(getSettingDefinitions(deviceType).length).toBeLessThanOrEqual(40);
});

test.each(DEVICE_TYPES)('defines code 1 of a %s as the rated current in 0.1 A', (deviceType) => {
  expect(getSettingDefinition(deviceType, 1)).toMatchObject({ name: 'Rated current', unit: 'A', decimals: 1 });
});

test('bounds a setting only by one of the same unit and scale', () => {
  const boundedDefinitions = getSettingDefinitions('pump_controller').filter(({ upperBoundCode }) => upperBoundCode);

  const upperBounds = boundedDefinitions.map(({ upperBoundCode }) =>
    getSettingDefinition('pump_controller', upperBoundCode),
  );

  expect(upperBounds).toMatchObject(boundedDefinitions.map(({ unit, decimals }) => ({ unit, decimals })));
});

test('has no voltage limit for the current controller', () => {
  expect(getSettingDefinition('current_controller', SETTING_CODES.undervoltageLimit)).toBeNull();
});

test('has no definition for an unknown device type', () => {
  expect(getSettingDefinition('unknown:9', SETTING_CODES.ratedCurrent)).toBeNull();
});

test.each([
  [SETTING_CODES.ratedCurrent, 140, '14.0 A'],
  [SETTING_CODES.bluetoothPower, -5, '-5 dBm'],
  [SETTING_CODES.modbusAddress, 7, '7'],
  [SETTING_CODES.tripClass, 10, 'Class 10'],
  [SETTING_CODES.tripClass, 15, 'Unknown (15)'],
  [SETTING_CODES.dryRunProtection, 0, 'Off'],
  [9999, 42, '42'],
])('formats code %i with value %i as "%s"', (code, scaledValue, expected) => {
  expect(formatSettingValue(getSettingDefinition('pump_controller', code), scaledValue)).toBe(expected);
});
