import { analyzeStages, FAULT_STAGES, INRUSH, RUNNING, STOPPED } from '../../../test/helpers/findings/stagedRecording';

const createTrip = (timeS) => ({ timeS, cause: null });

const CURRENTS_ONLY = { ratedCurrentA: null, channelCount: 3 };
const CURRENTS_AND_VOLTAGES = { ratedCurrentA: null, channelCount: 6 };
const LOCKED_ROTOR = { ...INRUSH, durationS: 10 };

describe('a start at a constant current, without a rated current', () => {
  test('is a long start at 5 samples a second when it trips', () => {
    const options = { ...CURRENTS_ONLY, sampleRateHz: 5, trip: createTrip(12) };

    expect(analyzeStages([STOPPED, LOCKED_ROTOR, STOPPED], options).cause).toBe('long_start');
  });

  test('is inconclusive at 5 samples a second when it does not trip', () => {
    const options = { ...CURRENTS_ONLY, sampleRateHz: 5 };

    expect(analyzeStages([STOPPED, LOCKED_ROTOR, STOPPED], options).cause).toBe('inconclusive');
  });

  test('is a long start when only the voltage after the stop shows its sag', () => {
    const stages = [{ durationS: 0.1, currentA: 30 }, { ...LOCKED_ROTOR, voltageV: 205 }, STOPPED];

    expect(analyzeStages(stages, CURRENTS_AND_VOLTAGES).cause).toBe('long_start');
  });

  test('is not a long start when the supply falls during the run', () => {
    const stages = [STOPPED, { ...RUNNING, voltageV: 220 }, { durationS: 10, currentA: 15.6, voltageV: 175 }];
    const options = { ...CURRENTS_AND_VOLTAGES, sampleRateHz: 1, trip: createTrip(22) };

    expect(analyzeStages(stages, options).cause).toBe('undervoltage');
  });
});

describe('a current of 3.5 In at a running power factor', () => {
  const highCurrent = { durationS: 10, currentA: 49, powerFactor: 0.8 };

  test('is a long start when it is most of the starting current', () => {
    expect(analyzeStages([STOPPED, INRUSH, highCurrent, STOPPED]).cause).toBe('long_start');
  });

  test('is an overload after a full inrush, as with a wrong rated current', () => {
    expect(analyzeStages([STOPPED, { ...INRUSH, currentA: 290 }, highCurrent, STOPPED]).cause).toBe('overload');
  });
});

describe('a starting current on two phases', () => {
  const twoPhaseStart = { durationS: 2, currentA: [73, 73, 0] };

  test('is a phase loss when only their voltages sag, by 2%', () => {
    const finding = analyzeStages([STOPPED, { ...twoPhaseStart, voltageV: [225, 225, 230] }], { channelCount: 6 });

    expect(finding).toMatchObject({ cause: 'phase_loss', phase: 'C' });
  });

  test('is inconclusive when the same difference in voltage precedes the start', () => {
    const stages = [
      { ...STOPPED, voltageV: [230, 230, 235] },
      { ...twoPhaseStart, voltageV: [225, 225, 230] },
    ];

    expect(analyzeStages(stages, { channelCount: 6 }).cause).toBe('inconclusive');
  });

  test('is a phase loss after 1 s when the third voltage differs', () => {
    const stages = [STOPPED, { ...twoPhaseStart, durationS: 1, voltageV: [215, 215, 110] }];

    expect(analyzeStages(stages, { channelCount: 6 }).cause).toBe('phase_loss');
  });

  test('is a phase loss in a recording of four samples', () => {
    const stages = [STOPPED, { ...twoPhaseStart, voltageV: [215, 215, 110] }];

    expect(analyzeStages(stages, { channelCount: 6, sampleRateHz: 1 }).cause).toBe('phase_loss');
  });
});

describe('a locked-rotor current in the last sample only', () => {
  const stages = [RUNNING, INRUSH];

  test('is a jam when a trip follows within one sample interval', () => {
    expect(analyzeStages(stages, { sampleRateHz: 1, trip: createTrip(10.8) }).cause).toBe('jam');
  });

  test('is inconclusive when the trip is many sample intervals later', () => {
    const options = { sampleRateHz: 10, trip: createTrip(11) };

    expect(analyzeStages([RUNNING, { ...INRUSH, durationS: 0.1 }], options).cause).toBe('inconclusive');
  });

  test('is inconclusive without a trip', () => {
    expect(analyzeStages(stages, { sampleRateHz: 1 }).cause).toBe('inconclusive');
  });
});

test.each([
  ['a stop', [{ ...INRUSH, durationS: 2 }, STOPPED]],
  ['its end', [{ ...INRUSH, durationS: 2 }]],
])('a recording that begins at the locked-rotor current, 2 s before %s, is inconclusive', (_, stages) => {
  expect(analyzeStages(stages)).toMatchObject({ cause: 'inconclusive', reason: 'stall_without_onset' });
});

test('a dry run that trips is not the end of a start that falls between two samples at 5 a second', () => {
  const options = { ratedCurrentA: null, sampleRateHz: 5, trip: createTrip(24) };

  expect(analyzeStages([STOPPED, ...FAULT_STAGES.dry_run, STOPPED], options).cause).toBe('dry_run');
});

test('a trip that ends a recording of 2 s is unexplained', () => {
  const finding = analyzeStages([{ ...RUNNING, durationS: 2 }], { trip: createTrip(2) });

  expect(finding).toMatchObject({ cause: 'inconclusive', reason: 'unexplained_trip' });
});
