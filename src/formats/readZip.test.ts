import fc from 'fast-check';
import { zipSync } from 'fflate';

import { encodeText } from '../../test/helpers/csvFiles';
import { MAX_IMPORT_BYTES } from './importLimit';
import { CancelledError, createCheckpoint } from './parseProgress';
import { readZip } from './readZip';
import { writeZip } from './writeZip';

const CONTENT = encodeText('Time (s),IA (A)\n0,12.5\n');
const FIELD_OFFSETS = { flags: 8, method: 10, size: 24 };

/** Written by Python's zipfile with Zip64 records. It holds "1" in a.csv and "22" in b.csv. */
const ZIP64_BASE64 =
  'UEsDBC0AAAAAAE0BK16379yD//////////8FABQAYS5jc3YBABAAAQAAAAAAAAABAAAAAAAAADFQSwMELQAAAAAATQErXg4XfmT//////////wUAFABiLmNzdgEAEAACAAAAAAAAAAIAAAAAAAAAMjJQSwECLQMtAAAAAABNAStet+/cg///////////BQAUAAAAAAAAAAAAgAEAAAAAYS5jc3YBABAAAQAAAAAAAAABAAAAAAAAAFBLAQItAy0AAAAAAE0BK14OF35k//////////8FABwAAAAAAAAAAACAAf////9iLmNzdgEAGAACAAAAAAAAAAIAAAAAAAAAOAAAAAAAAABQSwYGLAAAAAAAAAAtAC0AAAAAAAAAAAACAAAAAAAAAAIAAAAAAAAAlgAAAAAAAABxAAAAAAAAAFBLBgcAAAAABwEAAAAAAAABAAAAUEsFBgAAAAACAAIAlgAAAHEAAAAAAA==';

const unpack = (zip, options?) => readZip(zip, createCheckpoint(options));

/** Overwrites a field of the first file in the zip's directory. */
function setField(zip: Uint8Array, field: keyof typeof FIELD_OFFSETS, value: number) {
  const buffer = Buffer.from(zip);
  buffer.writeUIntLE(value, buffer.indexOf('PK\x01\x02') + FIELD_OFFSETS[field], field === 'size' ? 4 : 2);
  return new Uint8Array(buffer);
}

test('returns the entries that writeZip packs', async () => {
  const file = fc.record({ bytes: fc.uint8Array({ maxLength: 3000, size: 'max' }), shouldCompress: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(file, { minLength: 1, maxLength: 3 }), async (files) => {
      const entries = files.map((entry, index) => ({ ...entry, fileName: `Süd ${index}` }));

      const result = await unpack(await writeZip(entries));

      expect(result).toEqual(entries.map(({ fileName, bytes }) => ({ fileName, bytes })));
    }),
    { numRuns: 20 },
  );
});

test('reads an entry with a data descriptor whose data contains zip signatures', async () => {
  const bytes = encodeText('a PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d');

  const entries = await unpack(await writeZip([{ fileName: 'a.dat', bytes, shouldCompress: false }]));

  expect(entries).toEqual([{ fileName: 'a.dat', bytes }]);
});

test('reads an entry whose CRC is 0 at the end of a slice', async () => {
  const bytes = new Uint8Array(2000);
  // These four bytes bring the CRC of the first 512 to 0.
  bytes.set([0xc9, 0x67, 0x62, 0x62], 508);

  expect(await unpack(zipSync({ a: bytes }, { level: 0 }))).toEqual([{ fileName: 'a', bytes }]);
});

test('reads Zip64 records', async () => {
  expect(await unpack(new Uint8Array(Buffer.from(ZIP64_BASE64, 'base64')))).toEqual([
    { fileName: 'a.csv', bytes: encodeText('1') },
    { fileName: 'b.csv', bytes: encodeText('22') },
  ]);
});

test.each([0, 6] as const)('gives the original bytes or an error for any changed byte at level %d', async (level) => {
  const zip = zipSync({ 'a.csv': CONTENT }, { level });
  const results = [];
  for (let index = 0; index < zip.length; index++) {
    const changedZip = zip.map((byte, byteIndex) => (byteIndex === index ? byte ^ 1 : byte));
    results.push(
      await unpack(changedZip).then(
        ([{ bytes }]) => Buffer.from(bytes).toString(),
        ({ name }) => name,
      ),
    );
  }

  expect(new Set(results)).toEqual(new Set([Buffer.from(CONTENT).toString(), 'FormatError']));
});

test.each([
  ['declares more than 64 MB', 'size', MAX_IMPORT_BYTES + 1, 'Unpacked, the zip is 65 MB.'],
  ['inflates to more than it declares', 'size', 10, 'The zip is damaged'],
  ['inflates to less than it declares', 'size', 1000, 'The zip is damaged'],
  ['has a password', 'flags', 1, 'The zip has a password.'],
  ['uses bzip2', 'method', 12, 'a compression that the app cannot read'],
] as const)('refuses a zip that %s', async (_problem, field, value, message) => {
  await expect(unpack(setField(zipSync({ a: CONTENT }), field, value))).rejects.toThrow(message);
});

test('refuses an empty zip', async () => {
  await expect(unpack(zipSync({}))).rejects.toThrow('The zip has no files.');
});

test('stops once the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(unpack(zipSync({ a: CONTENT }), { signal: controller.signal })).rejects.toThrow(CancelledError);
});
