import { SETTING_CODES } from '@/domain/settings/catalogue';

import { selectColumnVariant } from './gridLayout';
import { getNominalVoltageV } from './nominalVoltage';
import { CURRENT_UNBALANCE_LIMITS, getUnbalanceTone, VOLTAGE_UNBALANCE_LIMITS } from './readings';

test.each([
  [5.04, 'success'],
  [5.1, 'warning'],
  [50.1, 'danger'],
])('gives a current unbalance of %p the tone %s', (unbalancePct, expected) => {
  expect(getUnbalanceTone(unbalancePct, CURRENT_UNBALANCE_LIMITS)).toBe(expected);
});

test.each([
  [1, 'success'],
  [1.1, 'warning'],
  [5.1, 'danger'],
])('gives a voltage unbalance of %p the tone %s', (unbalancePct, expected) => {
  expect(getUnbalanceTone(unbalancePct, VOLTAGE_UNBALANCE_LIMITS)).toBe(expected);
});

test.each([
  ['12.34', 102, 1, 'value'],
  ['12.34', 79, 1, 'valueSmall'],
  ['65 533.00', 79, 1, null],
  ['12.34', 102, 2, null],
])('sizes %s A in a column of %i points at font scale %p as %p', (number, columnWidth, fontScale, expected) => {
  const values = [{ number, unit: 'A' }];

  expect(selectColumnVariant({ values, captions: [], columnWidth, fontScale, maxVariant: 'value' })).toBe(expected);
});

test.each([
  ['UAB 399.5 V', 'valueSmall'],
  ['UAB 3 721.9 V', null],
  ['Not measured', null],
])('sizes a column of 79 points with the caption "%s" as %p', (caption, expected) => {
  const content = { values: [{ number: '230.4', unit: 'V' }], captions: [caption], columnWidth: 79, fontScale: 1 };

  expect(selectColumnVariant({ ...content, maxVariant: 'value' })).toBe(expected);
});

test.each([
  [195, 253, 230],
  [240, 305, 277],
  [140, 280, null],
  [235, 270, null],
])('takes the voltage limits %i V and %i V for a nominal voltage of %p', (minV, maxV, expected) => {
  const settings = [
    { code: SETTING_CODES.undervoltageLimit, value: minV },
    { code: SETTING_CODES.overvoltageLimit, value: maxV },
  ];

  expect(getNominalVoltageV(settings)).toBe(expected);
});

test('has no nominal voltage for a device without voltage limits', () => {
  expect(getNominalVoltageV([])).toBeNull();
});
