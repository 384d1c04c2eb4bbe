import fc from 'fast-check';

import { FULL_SEQUENCE, FULL_SEQUENCE_RESULT } from './fullSequence';
import { createScreenDriver } from './screenDriver';
import { runSequence } from './sequence';
import { createSequenceProperty } from './sequenceProperty';

const SEQUENCE_COUNT = 3;
const MAX_COMMAND_COUNT = 25;

test('the screens perform every operation of the model', async () => {
  const result = await runSequence(createScreenDriver, { preset: 'fast' }, FULL_SEQUENCE);

  expect(result).toEqual(FULL_SEQUENCE_RESULT);
});

test('random actions, faults and backgrounding violate no invariant on the screens', async () => {
  const property = createSequenceProperty(
    (options, commands) => runSequence(createScreenDriver, options, commands),
    MAX_COMMAND_COUNT,
  );

  // Shrinking a rendered sequence would exceed the test timeout.
  await fc.assert(property, { numRuns: SEQUENCE_COUNT, endOnFailure: true });
});
