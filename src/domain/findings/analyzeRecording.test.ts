import {
  analyzeStages,
  createStagedRecording,
  FAULT_STAGES,
  INRUSH,
  RUNNING,
  STOPPED,
} from '../../../test/helpers/findings/stagedRecording';
import { OVER_RANGE } from '../measurement';
import { analyzeRecording } from './analyzeRecording';

const UNRATED = { ratedCurrentA: null };
const CURRENTS_ONLY = { ratedCurrentA: null, channelCount: 3 };

describe.each(Object.entries(FAULT_STAGES))('%s', (cause, stages) => {
  test('is found with the time after the trip', () => {
    expect(analyzeStages([...stages, STOPPED]).cause).toBe(cause);
  });

  test('is found without the time after the trip', () => {
    expect(analyzeStages(stages).cause).toBe(cause);
  });

  test('is found after a normal start', () => {
    expect(analyzeStages([STOPPED, INRUSH, RUNNING, ...stages, STOPPED]).cause).toBe(cause);
  });

  test('is found without powers or a rated current', () => {
    expect(analyzeStages([...stages, STOPPED], { ...UNRATED, channelCount: 6 }).cause).toBe(cause);
  });

  test.each([1, 1000])('is found at %d samples a second', (sampleRateHz) => {
    expect(analyzeStages([...stages, STOPPED], { sampleRateHz }).cause).toBe(cause);
  });

  test('is found whatever cause the device gave', () => {
    expect(analyzeStages([...stages, STOPPED], { trip: { timeS: 12, cause: 'earth_fault' } }).cause).toBe(cause);
  });
});

test('does not call a motor healthy when the recording ends 0.2 s after a phase opens', () => {
  const stages = [RUNNING, { durationS: 0.2, currentA: [21.3, 0, 21.3] }];

  expect(analyzeStages(stages, { sampleRateHz: 50 }).cause).toBe('inconclusive');
});

describe('a finding', () => {
  test('gives the phase, the interval and the currents before and during the fault', () => {
    expect(analyzeStages([...FAULT_STAGES.phase_loss, STOPPED])).toMatchObject({
      phase: 'B',
      interval: { startS: 10, endS: 13 },
      evidence: { before: { currentsA: { B: 12.5 } }, during: { currentsA: { A: 21.3, B: 0, C: 21.3 } } },
    });
  });

  test('names no phase for an unbalance', () => {
    expect(analyzeStages(FAULT_STAGES.unbalance).phase).toBeNull();
  });

  test('keeps an over-range current as over range', () => {
    const finding = analyzeStages([RUNNING, { durationS: 2, currentA: OVER_RANGE }, STOPPED], { channelCount: 6 });

    expect(finding).toMatchObject({ cause: 'jam', evidence: { during: { meanCurrentA: OVER_RANGE } } });
  });

  test('reports a fault that a healthy run follows', () => {
    expect(analyzeStages([...FAULT_STAGES.dry_run, STOPPED, INRUSH, RUNNING]).cause).toBe('dry_run');
  });
});

describe('a healthy motor', () => {
  const star = { durationS: 5, currentA: 28, powerFactor: 0.35 };
  const changeover = [
    { durationS: 0.1, currentA: 0 },
    { ...INRUSH, durationS: 0.3 },
  ];
  const softStop = [11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map((currentA) => ({ durationS: 0.6, currentA }));

  describe.each([
    ['all channels', {}],
    ['currents only', CURRENTS_ONLY],
  ])('with %s', (_, options) => {
    test.each([
      ['steady running', [RUNNING]],
      ['a stop', [RUNNING, STOPPED]],
      ['a soft stop', [RUNNING, ...softStop, STOPPED]],
      ['a start', [STOPPED, INRUSH, RUNNING]],
      ['a start that the recording joins', [INRUSH, RUNNING]],
      ['a heavy start of 25 s', [STOPPED, { ...INRUSH, durationS: 25 }, RUNNING]],
      ['a star-delta start', [STOPPED, star, { durationS: 2, currentA: 15 }, ...changeover, RUNNING]],
      ['the first second of a start', [STOPPED, INRUSH]],
      ['two runs', [STOPPED, INRUSH, RUNNING, STOPPED, INRUSH, RUNNING, STOPPED]],
      ['no load and 9% unbalance', [{ durationS: 20, currentA: [5.45, 4.8, 4.75], powerFactor: 0.15 }]],
      ['a one-sample dropout', [RUNNING, { durationS: 0.1, currentA: [12.5, 0, 12.5] }, RUNNING]],
      ['a gap', [RUNNING, { durationS: 5, currentA: NaN }, RUNNING]],
      ['a voltage dip of 1 s', [RUNNING, { durationS: 1, currentA: 14, voltageV: 195 }, RUNNING]],
      ['a sensor offset while stopped', [RUNNING, { durationS: 20, currentA: [0.2, 0.05, 0.3] }]],
    ])('has no fault in %s', (_, stages) => {
      expect(analyzeStages(stages, options).cause).toBe('none');
    });
  });

  test('has no undervoltage when its start pulls the voltage down by a third', () => {
    expect(analyzeStages([STOPPED, { ...INRUSH, durationS: 8, voltageV: 153 }, RUNNING]).cause).toBe('none');
  });

  test('has no phase loss when one phase has no current transformer', () => {
    const stages = [STOPPED, { ...INRUSH, currentA: [84, 0, 84] }, { ...RUNNING, currentA: [12.5, 0, 12.5] }];

    expect(analyzeStages(stages)).toMatchObject({ cause: 'none', silentPhase: 'B' });
  });
});

describe('cause and effect', () => {
  test('attributes a stall to the undervoltage that precedes it', () => {
    const stall = { ...INRUSH, durationS: 2, currentA: 60, voltageV: 165 };

    expect(analyzeStages([...FAULT_STAGES.undervoltage, stall, STOPPED]).cause).toBe('undervoltage');
  });

  test('attributes a voltage sag to the jam that causes it', () => {
    expect(analyzeStages([RUNNING, { ...INRUSH, durationS: 3, voltageV: 170 }, STOPPED]).cause).toBe('jam');
  });

  test('does not take the decay after a trip for the end of a start', () => {
    const decay = [50, 30, 18, 10, 6, 3].map((currentA) => ({ ...INRUSH, durationS: 0.2, currentA }));

    expect(analyzeStages([...FAULT_STAGES.long_start, ...decay, STOPPED]).cause).toBe('long_start');
  });

  test('finds a jam when the decay after the trip ends in noise', () => {
    const decay = [60, 40, 30, 22, 16, 11, 5.5, 1.5, 3.1].map((currentA) => ({ durationS: 0.1, currentA }));

    expect(analyzeStages([...FAULT_STAGES.jam, ...decay, STOPPED], { channelCount: 3 }).cause).toBe('jam');
  });

  test('does not take the current of an undervoltage for a changeover from star to delta', () => {
    const lowVoltage = [
      { durationS: 0.5, currentA: 18.4, voltageV: 208 },
      { durationS: 10, currentA: 18, voltageV: 208 },
    ];

    expect(analyzeStages([{ ...RUNNING, voltageV: 277 }, ...lowVoltage, STOPPED], { channelCount: 6 }).cause).toBe(
      'undervoltage',
    );
  });

  test('does not take a dry run for the end of a start that falls between two samples', () => {
    const partialInrush = { durationS: 1, currentA: 15, powerFactor: 0.6 };
    const stages = [STOPPED, partialInrush, ...FAULT_STAGES.dry_run, STOPPED];

    expect(analyzeStages(stages, { ...UNRATED, sampleRateHz: 1 }).cause).toBe('dry_run');
  });

  test('does not take a dry run that trips for the end of a start that falls between two samples', () => {
    const options = { ...UNRATED, sampleRateHz: 2, trip: { timeS: 24, cause: null } };

    expect(analyzeStages([STOPPED, ...FAULT_STAGES.dry_run, STOPPED], options).cause).toBe('dry_run');
  });

  test('finds a start on two phases', () => {
    const stages = [
      STOPPED,
      { durationS: 3, currentA: [73, 73, 0], voltageV: [215, 215, 230], powerFactor: 0.3 },
      STOPPED,
    ];

    expect(analyzeStages(stages)).toMatchObject({ cause: 'phase_loss', phase: 'C' });
  });

  test('finds a start on two phases that trips, at a sample rate too low to show an inrush', () => {
    const options = { ...CURRENTS_ONLY, sampleRateHz: 2, trip: { timeS: 4, cause: null } };

    expect(analyzeStages([STOPPED, { durationS: 2, currentA: [73, 73, 0] }, STOPPED], options).cause).toBe(
      'phase_loss',
    );
  });

  test('finds a long start from its voltage sag and its trip, at a sample rate too low to show an inrush', () => {
    const options = { ...UNRATED, channelCount: 6, sampleRateHz: 1, trip: { timeS: 12, cause: null } };

    expect(analyzeStages([STOPPED, { ...INRUSH, durationS: 10, voltageV: 220 }], options).cause).toBe('long_start');
  });

  test('finds a long start whose current falls by a fifth as the motor crawls', () => {
    const crawl = [84, 80, 76, 72, 68].map((currentA) => ({ ...INRUSH, durationS: 3, currentA }));

    expect(analyzeStages([STOPPED, ...crawl]).cause).toBe('long_start');
  });

  test('finds an overload without a rated current that begins early in a long recording', () => {
    const stages = [{ ...RUNNING, durationS: 5 }, { durationS: 110, currentA: 21 }, STOPPED];

    expect(analyzeStages(stages, UNRATED).cause).toBe('overload');
  });

  test('finds a phase loss that began before the recording', () => {
    expect(analyzeStages([{ durationS: 5, currentA: [0, 21, 21] }, STOPPED])).toMatchObject({
      cause: 'phase_loss',
      phase: 'A',
    });
  });

  test('finds an undervoltage that began before the recording', () => {
    expect(analyzeStages([{ durationS: 10, currentA: 15.6, voltageV: 184 }]).cause).toBe('undervoltage');
  });

  test('finds an overvoltage while the motor is stopped', () => {
    expect(analyzeStages([STOPPED, { ...STOPPED, voltageV: 265 }]).cause).toBe('overvoltage');
  });
});

describe('inconclusive', () => {
  test.each([
    ['too_few_samples', [{ ...RUNNING, durationS: 0.3 }], {}],
    ['no_current', [STOPPED], {}],
    ['silent_phase', [{ ...RUNNING, currentA: [12.5, 0, 12.5] }], CURRENTS_ONLY],
    ['sensor_conflict', [RUNNING, { ...RUNNING, currentA: [12.5, 0, 12.5] }], {}],
    ['sensor_conflict', [RUNNING, { ...RUNNING, voltageV: [230, 0, 230] }], {}],
    ['brief_surge', [RUNNING, { durationS: 0.5, currentA: [160, 160, 12.5], powerFactor: 0.4 }, STOPPED], {}],
    ['brief_surge', [STOPPED, { durationS: 0.5, currentA: [90, 40, 30] }, RUNNING], CURRENTS_ONLY],
    ['incomplete_start', [STOPPED, { ...INRUSH, durationS: 3.5 }], {}],
    ['load_rise', [RUNNING, { ...RUNNING, currentA: 16.3 }], UNRATED],
    ['load_drop', [RUNNING, { ...RUNNING, currentA: 9 }], CURRENTS_ONLY],
    ['voltage_change', [RUNNING, { ...RUNNING, voltageV: 211 }], {}],
    ['voltage_change', [RUNNING, { ...RUNNING, voltageV: 247 }], {}],
    ['light_load', [{ ...RUNNING, currentA: 5, powerFactor: 0.3 }, STOPPED], { trip: { timeS: 10, cause: null } }],
    ['unexplained_trip', [RUNNING, STOPPED], { trip: { timeS: 10, cause: null } }],
    [
      'incomplete_start',
      [
        { durationS: 0.1, currentA: 30 },
        { ...INRUSH, durationS: 8 },
      ],
      CURRENTS_ONLY,
    ],
  ])('gives the reason %s (case %#)', (reason, stages, options) => {
    expect(analyzeStages(stages, options)).toMatchObject({ cause: 'inconclusive', reason });
  });
});

describe('sources', () => {
  test('finds a dry run in a log with one record every 10 s', () => {
    const stages = [
      { ...STOPPED, durationS: 600 },
      { ...RUNNING, durationS: 7200 },
      { ...FAULT_STAGES.dry_run[1], durationS: 40 },
      { ...STOPPED, durationS: 600 },
    ];

    expect(analyzeStages(stages, { sampleRateHz: 0.1 }).cause).toBe('dry_run');
  });

  test('times a jam of 2 s in a recording of an hour', () => {
    const finding = analyzeStages([{ ...RUNNING, durationS: 3600 }, FAULT_STAGES.jam[1], STOPPED]);

    expect(finding).toMatchObject({ cause: 'jam', interval: { startS: 3600, endS: 3602 } });
  });

  test('converts waveforms to RMS', () => {
    const recording = createStagedRecording(FAULT_STAGES.phase_loss, { sampleRateHz: 600, channelCount: 3 });
    const channels = recording.channels.map((channel, phaseIndex) => ({
      ...channel,
      values: channel.values.map(
        (rms, index) => rms * Math.SQRT2 * Math.sin(2 * Math.PI * (index / 12 - phaseIndex / 3)),
      ),
    }));

    expect(analyzeRecording({ ...recording, channels, waveformFrequencyHz: 50 })).toMatchObject({
      cause: 'phase_loss',
      phase: 'B',
    });
  });

  test('scales kiloamperes before comparing with the rated current', () => {
    const recording = createStagedRecording([{ ...RUNNING, currentA: 0.021 }], { channelCount: 3 });
    const channels = recording.channels.map((channel) => ({ ...channel, unit: 'kA' }));

    expect(analyzeRecording({ ...recording, channels }).cause).toBe('overload');
  });

  test('takes three currents with unreadable labels in phase order', () => {
    const recording = createStagedRecording(FAULT_STAGES.phase_loss, { channelCount: 3 });
    const channels = recording.channels.map((channel) => ({ ...channel, name: 'I\uFFFD\uFFFD' }));

    expect(analyzeRecording({ ...recording, channels }).phase).toBe('B');
  });

  test('returns null without three phase currents', () => {
    expect(analyzeStages([RUNNING], { channelCount: 2 })).toBeNull();
  });
});
