import { createCfg, encodeText } from '../../test/helpers/comtradeFixtures';
import { parseStoredFile } from './parseFile';

describe('a stored file that an import would refuse', () => {
  const ambiguousRecord = {
    main: { extension: 'cfg', bytes: encodeText(createCfg({ station: 'S,R,2013', trailer: ['0,5'] })) },
    companion: { extension: 'dat', bytes: encodeText('1,0,10\n2,1000,20\n') },
  };

  test('keeps the value of a hexadecimal cell', async () => {
    const main = { extension: 'csv', bytes: encodeText('Time (s),IA (A)\n0,12\n1,0x10\n') };

    const { content } = await parseStoredFile({ main, companion: null });

    expect(Array.from(content.recording.channels[0].values)).toEqual([12, 16]);
  });

  test('keeps the samples of a record with an ambiguous time multiplier', async () => {
    const { recording } = (await parseStoredFile(ambiguousRecord)).content;

    expect([...recording.timesS]).toEqual([0, 0.001]);
    expect([...recording.channels[0].values]).toEqual([10, 20]);
  });

  test('names the line of an ambiguous time multiplier in a warning', async () => {
    const { warnings } = await parseStoredFile(ambiguousRecord);

    expect(warnings).toEqual([expect.stringMatching(/^Line 10 .* time multiplier/)]);
  });
});
