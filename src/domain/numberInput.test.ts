import fc from 'fast-check';

import { parseIntegerInRange, parseScaledInteger, toggleSign } from './numberInput';

test.each([
  ['14.5', 1, 145],
  ['14,5', 1, 145],
  [' 14 ', 1, 140],
  ['14,', 1, 140],
  [',5', 1, 5],
  ['14.50', 1, 145],
  ['20.0', 0, 20],
  ['-5', 0, -5],
  ['−5', 0, -5],
  ['+4', 0, 4],
  ['-0', 0, 0],
])('parses "%s" with %i decimals as %i', (text, decimals, expected) => {
  expect(parseScaledInteger(text, decimals)).toBe(expected);
});

test.each(['', '-', '.', '14.55', '1,000', '1.2.3', '1,2.3', '1 4', '14 A', '1e2', '0x10', '5-', 'Infinity'])(
  'rejects "%s" for a number with 1 decimal',
  (text) => {
    expect(parseScaledInteger(text, 1)).toBeNull();
  },
);

test('parses every formatted value back to its scaled integer', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(3), fc.constantFrom('.', ','), (scaledValue, decimals, separator) => {
      const text = (scaledValue / 10 ** decimals).toFixed(decimals).replace('.', separator);

      expect(parseScaledInteger(text, decimals)).toBe(scaledValue);
    }),
  );
});

test.each([
  ['1', 1],
  ['3600', 3600],
  ['0', null],
  ['3601', null],
  ['1,5', null],
])('parses "%s" in the range 1 to 3600 as %s', (text, expected) => {
  expect(parseIntegerInRange(text, { min: 1, max: 3600 })).toBe(expected);
});

test.each([
  ['5', '-5'],
  ['-5', '5'],
  ['+5', '-5'],
  ['', '-'],
])('toggles the sign of "%s" to "%s"', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
