import { createStagedRecording, INRUSH, RUNNING, STOPPED } from '../../../test/helpers/findings/stagedRecording';
import { analyzeRecording } from './analyzeRecording';

const findCause = (stages, options = {}) => analyzeRecording(createStagedRecording(stages, options)).cause;

const CURRENTS_ONLY = { ratedCurrentA: null, channelCount: 3 };
const createRamp = (currentsA, durationS) => currentsA.map((currentA) => ({ durationS, currentA }));

describe.each([
  ['dry_run', 'a drop to 55% of the power', { currentA: 9, powerFactor: 0.65 }, {}],
  ['dry_run', 'a drop to 63% of the current', { currentA: 7.9 }, CURRENTS_ONLY],
  ['overload', 'a rise to 150% of the current', { currentA: 18.8 }, CURRENTS_ONLY],
  ['undervoltage', 'a drop to 92% of the voltage', { voltageV: 211 }, {}],
  ['overvoltage', 'a rise to 107% of the voltage', { voltageV: 247 }, {}],
])('borderline %s: %s', (cause, _, change, options) => {
  const stages = [RUNNING, { ...RUNNING, ...change }];

  test('is inconclusive while the motor runs on', () => {
    expect(findCause(stages, options)).toBe('inconclusive');
  });

  test('is a fault before a shutdown', () => {
    expect(findCause([...stages, STOPPED], options)).toBe(cause);
  });
});

describe('a start', () => {
  test('is not a dry run when the recording joins it in star', () => {
    const stages = [
      { durationS: 18, currentA: 28 },
      { ...RUNNING, durationS: 50 },
    ];

    expect(findCause(stages, CURRENTS_ONLY)).toBe('inconclusive');
  });

  test('is not a dry run when the recording joins it in star and ends soon after it', () => {
    expect(findCause([{ durationS: 6, currentA: 30 }, RUNNING], CURRENTS_ONLY)).toBe('inconclusive');
  });

  test('is not a dry run when the recording joins the ramp of a soft starter', () => {
    const stages = [...createRamp([36, 41, 46], 2), { durationS: 10, currentA: 50 }, RUNNING];

    expect(findCause(stages, CURRENTS_ONLY)).toBe('none');
  });

  test('is not a dry run when the current passes one level before and after the changeover', () => {
    const stages = [
      STOPPED,
      { durationS: 6, currentA: 23 },
      ...createRamp([17, 13, 9, 17], 0.5),
      { ...RUNNING, currentA: 7 },
    ];

    expect(findCause(stages, { channelCount: 3, sampleRateHz: 2 })).toBe('none');
  });

  test('is not a dry run when the recording joins it late in star, below 1.5 In', () => {
    const star = createRamp([19.6, 17, 15, 13, 11, 9, 7, 5], 0.4);
    const changeover = [...createRamp([0, 26, 15], 0.1), { durationS: 20, currentA: 7 }];

    expect(findCause([...star, ...changeover], { channelCount: 3 })).toBe('none');
  });

  test('is not a long start when an unloaded motor draws 9% of its rated current in star', () => {
    const star = [
      { durationS: 3, currentA: 26 },
      { durationS: 3, currentA: 1.26 },
    ];

    expect(findCause([STOPPED, ...star, { durationS: 20, currentA: 3.8 }], { channelCount: 3 })).toBe('none');
  });

  test('is not a long start when one sample falls in the changeover', () => {
    const star = { durationS: 5, currentA: 28, powerFactor: 0.35 };

    expect(findCause([STOPPED, star, { ...STOPPED, durationS: 0.5 }, RUNNING], { sampleRateHz: 2 })).toBe('none');
  });

  test('is not a long start when a fully loaded motor runs at two thirds of its current in star', () => {
    const stages = [STOPPED, { durationS: 6, currentA: 21 }, { durationS: 20, currentA: 14 }, STOPPED];

    expect(findCause(stages, CURRENTS_ONLY)).toBe('inconclusive');
  });

  test('is not a long start when its inrush is one sample between two similar ones', () => {
    const stages = [STOPPED, ...createRamp([14, 84], 0.1), RUNNING, STOPPED];

    expect(findCause(stages, CURRENTS_ONLY)).toBe('none');
  });

  test('is not a long start when a partial first sample precedes an inrush that no sample shows', () => {
    const stages = [STOPPED, { durationS: 0.2, currentA: 5.5 }, RUNNING, STOPPED];

    expect(findCause(stages, { ...CURRENTS_ONLY, sampleRateHz: 5 })).toBe('inconclusive');
  });

  test('is not a phase loss when the recording ends after 1 s and one phase has no current transformer', () => {
    expect(findCause([STOPPED, { ...INRUSH, currentA: [84, 0, 84] }])).toBe('none');
  });

  test('is not an overvoltage when one voltage drops out before it', () => {
    const dropout = { durationS: 0.1, currentA: 0, voltageV: [230, 0, 230] };

    expect(findCause([dropout, INRUSH, RUNNING])).toBe('none');
  });
});

test('a voltage that recovers as the current falls is not an overvoltage', () => {
  const stages = [
    { durationS: 10, currentA: 34, voltageV: 210 },
    { ...RUNNING, voltageV: 230 },
  ];

  expect(findCause(stages, { ratedCurrentA: null, channelCount: 6 })).not.toBe('overvoltage');
});

test('a rise to 3.6 times the current that lasts a minute is not a jam without a rated current', () => {
  const stages = [
    { durationS: 10, currentA: 3.5 },
    { ...RUNNING, currentA: 12.6, durationS: 60 },
  ];

  expect(findCause(stages, CURRENTS_ONLY)).toBe('inconclusive');
});

test('3 s at 110% of the rated current before a stop is not an overload', () => {
  expect(findCause([RUNNING, { durationS: 3, currentA: 15.4 }, STOPPED])).toBe('none');
});

test('a rise of 3 s before a stop is not an overload without a rated current', () => {
  expect(findCause([RUNNING, { durationS: 3, currentA: 19 }, STOPPED], CURRENTS_ONLY)).toBe('inconclusive');
});

test('a drop of the power from a low power factor is not a dry run', () => {
  const stages = [
    { durationS: 10, currentA: 7, powerFactor: 0.53 },
    { durationS: 10, currentA: 5.8, powerFactor: 0.2 },
  ];

  expect(findCause(stages)).toBe('inconclusive');
});

test('a drop to 63% of the current for 2 s before a stop is not a dry run', () => {
  expect(findCause([RUNNING, { durationS: 2, currentA: 7.9 }, STOPPED], CURRENTS_ONLY)).toBe('inconclusive');
});

test('a fault recorder’s trigger on a normal stop is not an unexplained trip', () => {
  expect(findCause([{ ...RUNNING, durationS: 1 }, STOPPED], { trip: { timeS: 1, cause: null } })).toBe('none');
});

test('a soft stop that steepens is not a dry run', () => {
  const softStop = createRamp([11.5, 10.5, 9.7, 8.8, 8, 7.3, 6, 5, 4, 3, 2], 0.3);

  expect(findCause([RUNNING, ...softStop, STOPPED], { channelCount: 3 })).toBe('none');
});

test.each([194, 311])(
  'a steady %d V, within the tolerance of a standard supply, is not a voltage fault',
  (voltageV) => {
    expect(findCause([{ ...RUNNING, voltageV }])).toBe('none');
  },
);
