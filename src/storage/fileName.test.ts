import fc from 'fast-check';

import { createUniqueName, foldName, normalizeName, validateName } from './fileName';

const isNeverUsed = () => false;

test.each([
  ['Latin', 'Pump', 'pUMP'],
  ['Cyrillic', 'Насос', 'НАСОС'],
  ['Greek with a final sigma', 'ΟΔΟΣ', 'οδοσ'],
  ['German', 'Straße', 'STRASSE'],
  ['German with a capital sharp s', 'STRAẞE', 'straße'],
  ['Turkish', 'İZMİR ILICA', 'izmir ılıca'],
  ['composed and decomposed accents', 'Caf\u00e9', 'CAFE\u0301'],
  ['fullwidth digits', 'Pump ３', 'Pump 3'],
])('folds names that differ only in case or normalization: %s', (_script, first, second) => {
  expect(foldName(first)).toBe(foldName(second));
});

test('distinguishes names that differ in an accent', () => {
  expect(foldName('Pumpe Müller')).not.toBe(foldName('Pumpe Muller'));
});

test('trims a name and collapses whitespace and control characters', () => {
  expect(normalizeName(' Well\t3\r\n\u0000pump ')).toBe('Well 3 pump');
});

test.each([
  ['no character', '', 'empty'],
  ['1 character', 'a', null],
  ['60 characters', 'a'.repeat(60), null],
  ['61 characters', 'a'.repeat(61), 'too_long'],
  ['60 surrogate pairs', '😀'.repeat(60), null],
])('validates a name of %s', (_description, name, expected) => {
  expect(validateName(name, isNeverUsed)).toBe(expected);
});

test('numbers a name that is in use', () => {
  const usedNames = ['Status', 'Status (2)'];

  expect(createUniqueName('Status', (name) => usedNames.includes(name))).toBe('Status (3)');
});

test('creates a valid name from any text, also when the first choice is in use', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }), (text) => {
      const firstName = createUniqueName(text, isNeverUsed);
      const isUsed = (name) => name === firstName;

      expect(validateName(firstName, isNeverUsed)).toBeNull();
      expect(validateName(createUniqueName(text, isUsed), isUsed)).toBeNull();
    }),
  );
});
