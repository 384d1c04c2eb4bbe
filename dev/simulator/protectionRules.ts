import { computeUnbalancePct } from '@/domain/measurement';
import type { SettingName } from '@/domain/settings/catalogueEntries';

import type { MotorFault } from './motorModel';
import type { SettingsMemory } from './settingsMemory';

export interface ProtectionInput {
  /** Multiples of the rated current setting. */
  maxCurrentPu: number;
  currentsA: readonly [number, number, number];
  voltagesV: readonly number[];
  isStarting: boolean;
  /** True while the motor runs and its start is over. */
  isOnLoad: boolean;
  fault: MotorFault | null;
}

/** A definite-time protection: it trips when it stays picked up for its delay. */
interface ProtectionRule {
  cause: MotorFault;
  /** The protection is off when this setting is 0 or absent. */
  enablingSetting: SettingName;
  isPickedUp: (input: ProtectionInput, settings: SettingsMemory) => boolean;
  getDelayMs: (settings: SettingsMemory) => number;
}

const PHASE_LOSS_UNBALANCE_PCT = 50;
const EARTH_FAULT_LEAKAGE_A = 2;

const getUnbalancePct = ({ currentsA }: ProtectionInput): number => computeUnbalancePct(...currentsA) ?? 0;

/** In order of precedence. */
export const PROTECTION_RULES: readonly ProtectionRule[] = [
  {
    cause: 'short_circuit',
    enablingSetting: 'shortCircuitCurrent',
    isPickedUp: (input, settings) => input.maxCurrentPu > settings.getValue('shortCircuitCurrent') / 10,
    getDelayMs: () => 60,
  },
  {
    cause: 'earth_fault',
    enablingSetting: 'earthFaultCurrent',
    isPickedUp: (input, settings) =>
      input.fault === 'earth_fault' &&
      input.maxCurrentPu > 0 &&
      EARTH_FAULT_LEAKAGE_A > settings.getValue('earthFaultCurrent') / 10,
    getDelayMs: () => 500,
  },
  {
    cause: 'phase_sequence',
    enablingSetting: 'phaseSequenceProtection',
    isPickedUp: (input) => input.fault === 'phase_sequence',
    getDelayMs: () => 200,
  },
  {
    cause: 'phase_loss',
    enablingSetting: 'phaseLossProtection',
    isPickedUp: (input) => getUnbalancePct(input) > PHASE_LOSS_UNBALANCE_PCT,
    getDelayMs: () => 2000,
  },
  {
    cause: 'current_unbalance',
    enablingSetting: 'currentUnbalanceLimit',
    isPickedUp: (input, settings) => getUnbalancePct(input) > settings.getValue('currentUnbalanceLimit'),
    getDelayMs: (settings) => settings.getValue('currentUnbalanceDelay') * 1000,
  },
  {
    cause: 'jam',
    enablingSetting: 'jamCurrent',
    isPickedUp: (input, settings) => input.isOnLoad && input.maxCurrentPu > settings.getValue('jamCurrent') / 10,
    getDelayMs: (settings) => settings.getValue('jamDelay') * 100,
  },
  {
    cause: 'long_start',
    enablingSetting: 'maxStartTime',
    isPickedUp: (input) => input.isStarting,
    getDelayMs: (settings) => settings.getValue('maxStartTime') * 1000,
  },
  {
    cause: 'dry_run',
    enablingSetting: 'dryRunProtection',
    isPickedUp: (input, settings) => input.isOnLoad && input.maxCurrentPu < settings.getValue('dryRunThreshold') / 100,
    getDelayMs: (settings) => settings.getValue('dryRunDelay') * 1000,
  },
  {
    cause: 'undervoltage',
    enablingSetting: 'voltageProtection',
    isPickedUp: (input, settings) => Math.min(...input.voltagesV) < settings.getValue('undervoltageLimit'),
    getDelayMs: (settings) => settings.getValue('undervoltageDelay') * 1000,
  },
  {
    cause: 'overvoltage',
    enablingSetting: 'voltageProtection',
    isPickedUp: (input, settings) => Math.max(...input.voltagesV) > settings.getValue('overvoltageLimit'),
    getDelayMs: (settings) => settings.getValue('overvoltageDelay') * 100,
  },
  {
    cause: 'tank_low',
    enablingSetting: 'tankLowProtection',
    isPickedUp: (input) => input.fault === 'tank_low',
    getDelayMs: () => 3000,
  },
];
