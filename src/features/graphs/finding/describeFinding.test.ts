import { analyzeRecording } from '@/domain/findings/analyzeRecording';

import { GENERATORS } from '../../../../test/helpers/findings/scoreFindings';
import {
  createStagedRecording,
  FAULT_STAGES,
  INRUSH,
  RUNNING,
  STOPPED,
} from '../../../../test/helpers/findings/stagedRecording';
import { describeFinding } from './describeFinding';

/** Returns the description with ordinary spaces in place of non-breaking ones. */
function describeStages(stages, deviceCause = null, options = {}) {
  const description = describeFinding(
    analyzeRecording(createStagedRecording([...stages, STOPPED], options)),
    deviceCause,
  );
  return JSON.parse(JSON.stringify(description).replaceAll('\u00A0', ' '));
}

test.each([
  [
    'phase_loss',
    'Phase B was open for 3.0 s',
    'IB fell from 12.5 A to 0.00 A while the other two phases were at 21.3 A.',
  ],
  [
    'unbalance',
    'Currents were 24% unbalanced for 8.0 s',
    'IA 15.5 A, IB 12.5 A, IC 9.50 A. The voltage unbalance was 0.0%, so suspect the motor or its cable.',
  ],
  ['overload', 'The motor was overloaded for 20 s', 'The current rose from 12.5 A to 21.0 A, 150% of rated.'],
  [
    'jam',
    'The motor was jammed for 2.0 s',
    'The current rose from 12.5 A to 84.0 A, 600% of rated. The power factor fell from 0.85 to 0.30.',
  ],
  [
    'long_start',
    'The start did not finish in 10 s',
    'The current was 84.0 A, 600% of rated. It never fell to a running level.',
  ],
  [
    'dry_run',
    'The pump ran dry for 12 s',
    'The power fell from 7.33 kW to 1.45 kW. The current fell from 12.5 A to 6.00 A, 43% of rated.',
  ],
  [
    'undervoltage',
    'The voltage was low for 10 s',
    'The voltage fell from 230 V to 184 V. The current rose from 12.5 A to 15.6 A, 111% of rated.',
  ],
  [
    'overvoltage',
    'The voltage was high for 2.0 s',
    'The voltage rose from 230 V to 262 V. The current fell from 12.5 A to 12.0 A, 86% of rated.',
  ],
])('describes %s with its numbers', (cause, title, summary) => {
  expect(describeStages(FAULT_STAGES[cause])).toMatchObject({ tone: 'danger', title, summary });
});

test('points to the supply when the voltages are unbalanced too', () => {
  const stages = [RUNNING, { ...FAULT_STAGES.unbalance[1], voltageV: [238, 230, 222] }];

  expect(describeStages(stages).summary).toContain('3.5%, so suspect the supply');
});

test('gives no number for an over-range current', () => {
  expect(describeStages([RUNNING, { durationS: 2, currentA: Infinity }]).summary).toBe(
    'The current rose from 12.5 A to over range.',
  );
});

test('has nothing to check after a normal start and stop', () => {
  expect(describeStages([STOPPED, INRUSH, RUNNING])).toMatchObject({
    tone: 'success',
    summary: 'A normal start and stop, running at 12.5 A.',
    checks: [],
  });
});

test('lists only measured quantities as evidence', () => {
  const { evidenceRows } = describeStages(FAULT_STAGES.overload, null, { channelCount: 3 });

  expect(evidenceRows.map((row) => row.label)).toEqual(['IA', 'IB', 'IC', 'Unbalance']);
});

test('prints no undefined value for generated recordings', () => {
  const texts = Array.from({ length: 51 }, (_, seed) => {
    const { title, summary } = describeFinding(analyzeRecording(GENERATORS.signature(seed).recording), null);
    return `${title} ${summary}`;
  });

  expect(texts.filter((text) => /NaN|null|undefined|Infinity|—/.test(text))).toEqual([]);
});

describe('the cause that the device gave', () => {
  test('is not repeated when it agrees', () => {
    expect(describeStages(FAULT_STAGES.unbalance, 'current_unbalance').deviceNote).toBeNull();
  });

  test('is shown beside a different finding', () => {
    expect(describeStages(FAULT_STAGES.phase_loss, 'overload')).toMatchObject({
      title: 'Phase B was open for 3.0 s',
      deviceNote: 'The device reported: overload.',
    });
  });

  test('makes a healthy recording a warning, with the checks for that cause', () => {
    expect(describeStages([RUNNING], 'dry_run')).toMatchObject({
      tone: 'warning',
      deviceNote: 'The device reported: dry run.',
      checks: expect.arrayContaining(['The water level.']),
    });
  });

  test.each([
    ['earth_fault', 'earth fault'],
    ['phase_sequence', 'phase sequence'],
  ])('is the title for %s, which RMS values do not show', (cause, label) => {
    expect(describeStages([RUNNING], cause)).toMatchObject({
      title: `The device reported: ${label}`,
      summary: expect.stringContaining('does not show in RMS'),
    });
  });

  test('is shown by number when the app has no name for it', () => {
    expect(describeStages([RUNNING], 'unknown:42').deviceNote).toBe('The device reported: unknown (42).');
  });
});
