import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { createGraphText, encodeText, parseCsv, readFixtureBytes } from '../../test/helpers/csvFiles';
import { GRAPH_CONTENT, STATUS_CONTENT } from '../../test/helpers/fileContents';
import { writeComtradeZip } from './comtrade/writeComtradeZip';
import { MAX_IMPORT_BYTES } from './importLimit';
import { CancelledError } from './parseProgress';
import { readImportedFiles } from './readImportedFiles';
import { serializeFile } from './serializeFile';
import { writeZip } from './writeZip';

const STATUS = readFixtureBytes('status');
const GRAPH = readFixtureBytes('graph');
const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0);
const PDF = encodeText('%PDF-1.7\n');

const createPickedFile = (fileName, bytes) => ({ fileName, sizeBytes: bytes.length, read: async () => bytes });

async function collectResults(pickedFiles, options?) {
  const results = [];
  for await (const result of readImportedFiles(pickedFiles, options)) results.push(result);
  return results;
}

function importFiles(bytesByName: Record<string, Uint8Array>, options?) {
  return collectResults(
    Object.entries(bytesByName).map(([name, bytes]) => createPickedFile(name, bytes)),
    options,
  );
}

/** Returns the name of each result with its kind or its error message. */
async function importOutcomes(bytesByName: Record<string, Uint8Array>) {
  return (await importFiles(bytesByName)).map((result) => [result.fileName, result.content?.kind ?? result.message]);
}

async function createComtradePair() {
  const files = unzipSync(await writeComtradeZip(GRAPH_CONTENT.recording, 'trip'));
  return { cfg: files['trip.cfg'], dat: files['trip.dat'] };
}

describe('picked files', () => {
  test('keeps the original bytes beside the content', async () => {
    expect(await importFiles({ 'Pump.CSV': STATUS })).toEqual([
      {
        status: 'read',
        fileName: 'Pump.CSV',
        parts: { main: { extension: 'csv', bytes: STATUS }, companion: null },
        content: STATUS_CONTENT,
        warnings: [],
      },
    ]);
  });

  test('takes the kind from the content', async () => {
    const files = { 'a.pdf': STATUS, 'b.dat': readFixtureBytes('log'), c: readFixtureBytes('settings'), 'd.csv': PDF };

    expect(await importOutcomes(files)).toEqual([
      ['a.pdf', 'status'],
      ['b.dat', 'log'],
      ['c', 'settings'],
      ['d.csv', 'report'],
    ]);
  });

  test('continues after a file that fails', async () => {
    expect(await importOutcomes({ 'a.csv': new Uint8Array(), 'b.csv': GRAPH })).toEqual([
      ['a.csv', 'The file is empty.'],
      ['b.csv', 'graph'],
    ]);
  });

  test('reports a file that the picker cannot open', async () => {
    const read = () => Promise.reject(new Error('permission denied'));

    const [result] = await collectResults([{ fileName: 'a.csv', sizeBytes: 1, read }]);

    expect(result.message).toBe('The file could not be opened (permission denied).');
  });

  test.each([
    ['an .xlsx file', zipSync({ '[Content_Types].xml': encodeText('<Types/>') }), 'Save it as CSV'],
    ['an .ods file', zipSync({ 'META-INF/manifest.xml': encodeText('<manifest/>') }), 'Save it as CSV'],
    ['an .xls file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0), 'Save it as CSV'],
    ['a photograph', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10), 'not a CSV, COMTRADE, PDF or zip file'],
  ])('explains %s', async (_format, bytes, message) => {
    expect(await importOutcomes({ file: bytes })).toEqual([['file', expect.stringContaining(message)]]);
  });

  test('refuses a file above 64 MB without reading it', async () => {
    const read = jest.fn();

    const [result] = await collectResults([{ fileName: 'a.csv', sizeBytes: MAX_IMPORT_BYTES + 1, read }]);

    expect(result.message).toBe('The file is 65 MB. The limit is 64 MB.');
    expect(read).not.toHaveBeenCalled();
  });

  test('refuses a file above 64 MB whose size was reported as 0', async () => {
    const read = async () => new Uint8Array(MAX_IMPORT_BYTES + 1);

    const [result] = await collectResults([{ fileName: 'a.csv', sizeBytes: 0, read }]);

    expect(result.message).toContain('The limit is 64 MB.');
  });

  test('gives content or a format error for a file with any byte changed', async () => {
    const fixture = fc.constantFrom('status', 'log', 'graph', 'settings').map(readFixtureBytes);
    await fc.assert(
      fc.asyncProperty(fixture, fc.nat(), fc.nat(255), async (bytes, index, byte) => {
        bytes[index % bytes.length] = byte;

        const [result] = await importFiles({ 'a.csv': bytes });

        expect(result.message ?? '').not.toContain('could not be opened');
      }),
    );
  });
});

describe('pairs', () => {
  test('pairs a .cfg with its .dat in any letter case and order, and skips its notes', async () => {
    const { cfg, dat } = await createComtradePair();

    const results = await importFiles({ 'TRIP.DAT': dat, 'trip.hdr': encodeText('notes'), 'Trip.cfg': cfg });

    expect(results.map(({ parts }) => parts)).toEqual([
      { main: { extension: 'cfg', bytes: cfg }, companion: { extension: 'dat', bytes: dat } },
    ]);
  });

  test('names the missing .dat', async () => {
    const { cfg } = await createComtradePair();

    expect(await importOutcomes({ 'Trip.cfg': cfg })).toEqual([
      ['Trip.cfg', expect.stringContaining('"Trip.dat" is missing')],
    ]);
  });

  test('names the missing .cfg', async () => {
    const { dat } = await createComtradePair();

    expect(await importOutcomes({ 'Trip.dat': dat })).toEqual([
      ['Trip.dat', expect.stringContaining('"Trip.cfg" is missing')],
    ]);
  });

  test('pairs a graph with its picture', async () => {
    const results = await importFiles({ 'Live.png': PNG, 'Live.csv': GRAPH });

    expect(results.map(({ parts }) => parts.companion)).toEqual([{ extension: 'png', bytes: PNG }]);
  });

  test('reports a picture beside a file that is not a graph', async () => {
    expect(await importOutcomes({ 'a.csv': STATUS, 'a.png': PNG })).toEqual([
      ['a.csv', 'status'],
      ['a.png', expect.stringContaining('only together with its graph')],
    ]);
  });
});

describe('zips', () => {
  test('reads the files that writeZip packs', async () => {
    const zip = await writeZip([
      { fileName: 'Süd.csv', bytes: STATUS },
      { fileName: 'Long.csv', bytes: encodeText(createGraphText(5000)) },
      { fileName: 'Report.pdf', bytes: PDF },
    ]);

    expect(await importOutcomes({ 'files.zip': zip })).toEqual([
      ['Süd.csv', 'status'],
      ['Long.csv', 'graph'],
      ['Report.pdf', 'report'],
    ]);
  });

  test('reads directories and skips system files', async () => {
    const zip = zipSync({ site: { 'a.csv': STATUS, '.DS_Store': PNG }, __MACOSX: { site: { '._a.csv': PNG } } });

    expect(await importOutcomes({ 'files.zip': zip })).toEqual([['a.csv', 'status']]);
  });

  test('pairs only files of one directory', async () => {
    const { cfg, dat } = await createComtradePair();
    const zip = zipSync({ north: { 'a.cfg': cfg }, south: { 'a.cfg': cfg, 'a.dat': dat } });

    expect(await importOutcomes({ 'files.zip': zip })).toEqual([
      ['a.cfg', expect.stringContaining('is missing')],
      ['a.cfg', 'graph'],
    ]);
  });

  test('reports a zip that is cut off', async () => {
    const zip = zipSync({ a: GRAPH }).subarray(0, 100);

    expect(await importOutcomes({ 'files.zip': zip })).toEqual([['files.zip', expect.stringContaining('cut off')]]);
  });

  test('does not unpack a zip inside a zip', async () => {
    const zip = zipSync({ 'inner.zip': zipSync({ 'a.csv': STATUS }) });

    expect(await importOutcomes({ 'files.zip': zip })).toEqual([
      ['inner.zip', expect.stringContaining('a zip inside a zip')],
    ]);
  });
});

describe('on a slow phone', () => {
  const LONG_GRAPH = encodeText(createGraphText(20_000));

  beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 50));
  });
  afterEach(() => jest.restoreAllMocks());

  test('reports progress that rises to 1 across files', async () => {
    const fractions = [];

    await importFiles(
      { 'a.csv': LONG_GRAPH, 'b.zip': zipSync({ 'b.csv': LONG_GRAPH }) },
      { onProgress: (fraction) => fractions.push(fraction) },
    );

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  test('stops an import that is cancelled while it parses', async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.3 && controller.abort();

    await expect(importFiles({ 'a.csv': LONG_GRAPH }, { signal: controller.signal, onProgress })).rejects.toThrow(
      CancelledError,
    );
  });

  test('reports progress while it decodes, before the header is read', async () => {
    const onProgress = jest.fn();

    await expect(parseCsv(new Uint8Array(200_000), { onProgress })).rejects.toThrow('not a CSV');

    expect(onProgress.mock.calls.length).toBeGreaterThan(5);
  });

  test('lets a timer cancel the writing of a large file', async () => {
    const { content } = await parseCsv(LONG_GRAPH);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(serializeFile(content, { signal: controller.signal })).rejects.toThrow(CancelledError);
  });
});
