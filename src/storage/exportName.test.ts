import fc from 'fast-check';

import { decodeExportName, encodeExportName } from './exportName';
import { foldName } from './fileName';

const nameArbitrary = fc.string({ unit: fc.constantFrom(...'con.1 /\\:*?"<>|[]^%é泵😀') });

test.each([
  ['Well 3 pump', 'Well 3 pump'],
  ['Phase loss 02:14', 'Phase loss 02：14'],
  ['../panel/2', '．.／panel／2'],
  ['Pump [old]', 'Pump ［old］'],
  ['aux', 'ａux'],
  ['COM1.backup', 'ＣOM1.backup'],
  ['Contactor', 'Contactor'],
])('encodes %j as %j', (name, expected) => {
  expect(encodeExportName(name)).toBe(expected);
});

test('leaves no character that a file system or a URI rejects', () => {
  fc.assert(fc.property(nameArbitrary, (name) => !/^\.|["*/:<>?\\|[\]^]/.test(encodeExportName(name))));
});

test('decodes an encoded name to the original', () => {
  fc.assert(fc.property(nameArbitrary, (name) => decodeExportName(encodeExportName(name)) === name));
});

test('keeps the folded name, so that unique names stay unique in a zip', () => {
  fc.assert(fc.property(nameArbitrary, (name) => foldName(encodeExportName(name)) === foldName(name)));
});

test('keeps fullwidth characters that encoding does not produce', () => {
  expect(decodeExportName('３号ポンプ（東）')).toBe('３号ポンプ（東）');
});
