import { createBinaryDat, createCfg, encodeText, readRecord } from '../../../test/helpers/comtradeFixtures';
import { isCff, readCff } from './readCff';

const ASCII_DAT = '1,0,10\r\n2,1000,20\r\n';

test.each([
  ['standard markers', '--- file type: CFG ---', '--- file type: HDR ---\r\nNotes, 1\r\n--- file type: DAT ASCII ---'],
  ['no colons and fewer dashes', '--- file type  CFG ---', '-- file type  INF ---\n\n-- file type  DAT ---'],
  ['a BOM and other letter case', '\uFEFF--- File Type: cfg ---', '--- FILE TYPE: dat ascii: 19---'],
])('reads a CFF with %s as its CFG and DAT', async (_, cfgMarker, datMarker) => {
  const bytes = encodeText(`${cfgMarker}\r\n${createCfg()}${datMarker}\r\n${ASCII_DAT}`);

  expect(isCff(bytes)).toBe(true);
  expect(await readCff(bytes)).toEqual(await readRecord());
});

test('splits binary data from multi-byte and legacy text as bytes', async () => {
  const cfg = createCfg({ station: 'Насосная,R,2013', format: 'BINARY' });
  const dat = createBinaryDat([
    [0, 0x0a0d],
    [1000, -200],
  ]);
  const header = encodeText(`--- file type: CFG ---\n${cfg}--- file type: HDR ---\n`);

  const { recording } = await readCff(
    Uint8Array.of(...header, 0xe0, ...encodeText('\n--- file type: DAT BINARY: 20 ---\n'), ...dat, 13, 10),
  );

  expect(Array.from(recording.channels[0].values)).toEqual([0x0a0d, -200]);
});

test.each([
  ['DAT', `--- file type: CFG ---\n${createCfg()}`],
  ['CFG', `--- file type: DAT ASCII ---\n${ASCII_DAT}`],
])('names the missing %s section', async (section, text) => {
  await expect(readCff(encodeText(text))).rejects.toThrow(`(${section}) section`);
});

test.each([createCfg(), 'Note\n--- file type: CFG ---\n', ''])(
  'does not take other text for a CFF: case %#',
  (text) => {
    expect(isCff(encodeText(text))).toBe(false);
  },
);
