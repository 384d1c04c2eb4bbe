import { OVER_RANGE } from '@/domain/measurement';

import { formatBytes, formatCount, formatMeasurement, formatNumber, formatPercent } from './formatNumber';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  [12.34, 'A', '12.34 A'],
  [230.4, 'V', '230.4 V'],
  [5, 'kW', '5.00 kW'],
  [-240, 'kvar', '−240.00 kvar'],
  [18402.6, 'kWh', '18 402.6 kWh'],
  [429496729.4, 'kvarh', '429 496 729.4 kvarh'],
  [OVER_RANGE, 'A', 'Over range'],
  [null, 'V', 'Not measured'],
])('formats %p %s as "%s"', (value, unit, expected) => {
  expect(normalizeSpaces(formatMeasurement(value, unit))).toBe(expected);
});

test('uses no space at which a line can break', () => {
  expect(formatMeasurement(18402.6, 'kWh')).toBe('18\u202F402.6\u00A0kWh');
});

test.each([-0, -0.004])('omits the sign of %p, which rounds to zero', (value) => {
  expect(formatNumber(value, 2)).toBe('0.00');
});

test('does not group the decimals', () => {
  expect(formatNumber(0.123456, 6)).toBe('0.123456');
});

test('formats NaN as the placeholder', () => {
  expect(formatNumber(NaN)).toBe('—');
});

test('formats a percentage', () => {
  expect(formatPercent(1.66, 1)).toBe('1.7%');
});

test.each([
  [0, '0 files'],
  [1, '1 file'],
  [1284, '1 284 files'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(normalizeSpaces(formatCount(count, 'file'))).toBe(expected);
});

test.each([
  [999, '999 B'],
  [412_300, '412 kB'],
  [999_600, '1.0 MB'],
  [64_000_000, '64.0 MB'],
])('formats %i bytes as "%s"', (sizeBytes, expected) => {
  expect(normalizeSpaces(formatBytes(sizeBytes))).toBe(expected);
});
