import { selectColumnVariant } from './gridLayout';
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

  expect(selectColumnVariant({ values, columnWidth, fontScale, maxVariant: 'value' })).toBe(expected);
});
