import fc from 'fast-check';

import { listRecords } from '../../../dev/simulator/records';
import { SimulatedDevice } from '../../../dev/simulator/simulatedDevice';
import { FAULT_KINDS, HEALTHY_KINDS } from '../../../test/helpers/findings/scenario';
import { scoreFindings } from '../../../test/helpers/findings/scoreFindings';
import { createStagedRecording } from '../../../test/helpers/findings/stagedRecording';
import { transposeSamples } from '../recording';
import { analyzeRecording } from './analyzeRecording';

const KIND_COUNT = FAULT_KINDS.length + HEALTHY_KINDS.length;

// The benchmark measures the percentages, on 100 times as many recordings.
describe.each(['signature', 'circuit', 'relay'])('on a few recordings from the %s model', (modelName) => {
  let score;
  beforeAll(() => {
    score = scoreFindings(modelName, 50_000, KIND_COUNT);
  });

  test('no finding is wrong', () => {
    expect(score.wrong).toEqual([]);
  });

  test('at most one finding is inconclusive', () => {
    expect(score.inconclusive.length).toBeLessThanOrEqual(1);
  });
});

describe('on the trip records of the simulator', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function recordTrip(fault) {
    const device = new SimulatedDevice({ type: 'pump_controller' });
    jest.advanceTimersByTime(60_000);
    device.setFault(fault);
    jest.advanceTimersByTime(600_000);
    const { samples, sampleRateHz, ratedCurrentA } = device.getTrips().at(-1);
    const timedSamples = listRecords(samples).map((sample, index) => ({ ...sample, t: (1000 * index) / sampleRateHz }));
    return { ...createStagedRecording([]), ...transposeSamples(timedSamples), ratedCurrentA };
  }

  test.each([
    ['overload', 'overload'],
    ['jam', 'jam'],
    ['dry_run', 'dry_run'],
    ['phase_loss', 'phase_loss'],
    ['current_unbalance', 'unbalance'],
    ['undervoltage', 'undervoltage'],
    ['overvoltage', 'overvoltage'],
    ['earth_fault', 'none'],
  ])('a trip on %s gives %s', (fault, expectedCause) => {
    expect(analyzeRecording(recordTrip(fault)).cause).toBe(expectedCause);
  });
});

test('any values give a finding whose interval lies within the recording', () => {
  const value = fc.oneof(
    fc.constantFrom(0, NaN, Infinity, -1),
    fc.double({ min: 0, max: 500, noNaN: true }),
    fc.nat(100),
  );
  const stage = fc.record({
    durationS: fc.constantFrom(0.1, 0.5, 3),
    currentA: fc.tuple(value, value, value),
    voltageV: value,
  });

  fc.assert(
    fc.property(fc.array(stage, { maxLength: 8 }), fc.option(fc.nat(50)), (stages, ratedCurrentA) => {
      const recording = createStagedRecording(stages, { ratedCurrentA });
      const { startS, endS } = analyzeRecording(recording).interval ?? { startS: 0, endS: 0 };
      return startS >= 0 && startS <= endS && endS <= (recording.timesS.at(-1) ?? 0);
    }),
  );
});
