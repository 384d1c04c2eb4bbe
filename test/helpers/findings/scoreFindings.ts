import { analyzeRecording } from '@/domain/findings/analyzeRecording';
import { createCircuitModel } from './circuitModel';
import type { LabelledCase } from './labelledCase';
import { createDistributions, type Random } from './random';
import { recordScenario } from './recordScenario';
import { generateRelayCase } from './relayModel/generateRelayCase';
import { createScenario, FAULT_KINDS, HEALTHY_KINDS, type MotorModel, type Scenario } from './scenario';
import { createSignatureModel } from './signatureModel';

const KINDS = [...FAULT_KINDS, ...HEALTHY_KINDS];

function generateCase(createModel: (scenario: Scenario, random: Random) => MotorModel, seed: number): LabelledCase {
  const random = createDistributions(seed);
  const scenario = createScenario(KINDS[seed % KINDS.length] ?? 'steady', random);
  const { expectedCause, phase } = scenario;
  return {
    recording: recordScenario(scenario, createModel(scenario, random), random),
    expectedCause,
    expectedPhase: expectedCause === 'phase_loss' ? phase : null,
    isAmbiguous: false,
  };
}

export const GENERATORS = {
  signature: (seed: number) => generateCase(createSignatureModel, seed),
  circuit: (seed: number) => generateCase(createCircuitModel, seed),
  relay: generateRelayCase,
};

export type MotorModelName = keyof typeof GENERATORS;

/**
 * The seeds of each outcome. `ambiguous` is an inconclusive finding for a case whose samples do not determine the cause.
 * A false alarm, a fault reported for a healthy motor, is also listed as wrong.
 */
export type Score = Record<'right' | 'ambiguous' | 'inconclusive' | 'wrong' | 'falseAlarm', number[]>;

/** Analyzes `caseCount` generated recordings, with consecutive seeds from `firstSeed`. */
export function scoreFindings(modelName: MotorModelName, firstSeed: number, caseCount: number): Score {
  const score: Score = { right: [], ambiguous: [], inconclusive: [], wrong: [], falseAlarm: [] };
  for (let seed = firstSeed; seed < firstSeed + caseCount; seed++) {
    const { recording, expectedCause, expectedPhase, isAmbiguous } = GENERATORS[modelName](seed);
    const finding = analyzeRecording(recording);
    if (finding?.cause === expectedCause && finding.phase === expectedPhase) {
      score.right.push(seed);
    } else if (finding?.cause === 'inconclusive') {
      score[isAmbiguous ? 'ambiguous' : 'inconclusive'].push(seed);
    } else {
      score.wrong.push(seed);
      if (expectedCause === 'none') score.falseAlarm.push(seed);
    }
  }
  return score;
}
