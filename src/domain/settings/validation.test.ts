import { getSettingDefinition, SETTING_CODES } from './catalogue';
import { identifySetting } from './settingParam';
import { findSettingProblems, isSettingValueValid } from './validation';

function createParam(name, value, pendingValue = null) {
  const identity = identifySetting('pump_controller', SETTING_CODES[name]);
  return { ...identity, value, pendingValue, notAppliedValue: null, min: 0, max: 300 };
}

test.each([
  ['accepts min', 'ratedCurrent', 10, 1250, 10, true],
  ['accepts max', 'ratedCurrent', 10, 1250, 1250, true],
  ['rejects a value below min', 'ratedCurrent', 10, 1250, 9, false],
  ['rejects a value above max', 'ratedCurrent', 10, 1250, 1251, false],
  ['rejects an infinite value', 'ratedCurrent', 10, 1250, Infinity, false],
  ['accepts a negative value in range', 'bluetoothPower', -20, 4, -20, true],
  ['accepts a multiple of the step from min', 'jamDelay', 3, 100, 8, true],
  ['rejects a multiple of the step from 0', 'jamDelay', 3, 100, 10, false],
  ['accepts the one value of a fixed range', 'jamDelay', 20, 20, 20, true],
  ['rejects every value of an empty range', 'jamDelay', 20, 10, 20, false],
  ['accepts an option', 'tripClass', 0, 30, 20, true],
  ['rejects a value between options', 'tripClass', 0, 30, 15, false],
  ['rejects an option outside the range', 'tripClass', 5, 30, 0, false],
])('%s', (_title, name, min, max, scaledValue, expected) => {
  const definition = getSettingDefinition('pump_controller', SETTING_CODES[name]);

  expect(isSettingValueValid(definition, { min, max }, scaledValue)).toBe(expected);
});

test.each([
  ['a pending lower value above the upper', [195, 235], [230, null], ['contradiction']],
  ['a pending upper value equal to the lower', [230, null], [253, 230], ['contradiction']],
  ['two pending values that agree', [195, 235], [230, 260], []],
  ['a contradiction with no pending value', [235, null], [230, null], []],
  ['a pending value outside the range', [195, null], [253, 301], ['invalid_value']],
])('finds the problems of %s', (_title, lowerValues, upperValues, expectedKinds) => {
  const params = [createParam('undervoltageLimit', ...lowerValues), createParam('overvoltageLimit', ...upperValues)];

  expect(findSettingProblems(params).map(({ kind }) => kind)).toEqual(expectedKinds);
});
