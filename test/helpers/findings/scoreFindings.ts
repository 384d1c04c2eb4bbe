import { analyzeRecording } from '@/domain/findings/analyzeRecording';
import type { Finding } from '@/domain/findings/finding';
import type { Recording } from '@/domain/recording';
import { createCircuitModel } from './circuitModel';
import { createDistributions } from './random';
import { recordScenario } from './recordScenario';
import { createScenario, FAULT_KINDS, HEALTHY_KINDS, type Scenario } from './scenario';
import { createSignatureModel } from './signatureModel';

const MOTOR_MODELS = { signature: createSignatureModel, circuit: createCircuitModel };

export type MotorModelName = keyof typeof MOTOR_MODELS;

/** The seeds of each outcome. A false alarm, a fault reported for a healthy motor, is also listed as wrong. */
export type Score = Record<'right' | 'inconclusive' | 'wrong' | 'falseAlarm', number[]>;

const KINDS = [...FAULT_KINDS, ...HEALTHY_KINDS];

export function generateCase(modelName: MotorModelName, seed: number): { scenario: Scenario; recording: Recording } {
  const random = createDistributions(seed);
  const scenario = createScenario(KINDS[seed % KINDS.length] ?? 'steady', random);
  return { scenario, recording: recordScenario(scenario, MOTOR_MODELS[modelName](scenario, random), random) };
}

function isRight({ expectedCause, phase }: Scenario, finding: Finding | null): boolean {
  return finding?.cause === expectedCause && (expectedCause !== 'phase_loss' || finding.phase === phase);
}

/** Analyzes `caseCount` generated recordings, with consecutive seeds from `firstSeed`. */
export function scoreFindings(modelName: MotorModelName, firstSeed: number, caseCount: number): Score {
  const score: Score = { right: [], inconclusive: [], wrong: [], falseAlarm: [] };
  for (let seed = firstSeed; seed < firstSeed + caseCount; seed++) {
    const { scenario, recording } = generateCase(modelName, seed);
    const finding = analyzeRecording(recording);
    if (isRight(scenario, finding)) {
      score.right.push(seed);
    } else if (finding?.cause === 'inconclusive') {
      score.inconclusive.push(seed);
    } else {
      score.wrong.push(seed);
      if (scenario.expectedCause === 'none') score.falseAlarm.push(seed);
    }
  }
  return score;
}
