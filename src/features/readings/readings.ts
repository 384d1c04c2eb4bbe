import { computeUnbalancePct, isInRange, OVER_RANGE, type Measurement } from '@/domain/measurement';
import type { StatusSnapshot } from '@/domain/status';
import type { Tone } from '@/ui/theme';

const READING_CHANNELS = [
  'iA',
  'iB',
  'iC',
  'uA',
  'uB',
  'uC',
  'uAB',
  'uBC',
  'uCA',
  'p',
  'q',
  's',
  'energyActive',
  'energyReactive',
] as const satisfies readonly (keyof StatusSnapshot)[];

export type ReadingChannel = (typeof READING_CHANNELS)[number];

/** A measurement, or `stale` for a channel that is measured but has no current value. */
export type Reading = Measurement | 'stale';

interface UnbalanceLimits {
  warningAbovePct: number;
  dangerAbovePct: number;
}

/** Pump makers ask for 5% or less. Above 50%, a phase is lost. */
export const CURRENT_UNBALANCE_LIMITS: UnbalanceLimits = { warningAbovePct: 5, dangerAbovePct: 50 };
/** NEMA: derate the motor above 1%, and do not run it above 5%. */
export const VOLTAGE_UNBALANCE_LIMITS: UnbalanceLimits = { warningAbovePct: 1, dangerAbovePct: 5 };

export const UNBALANCE_DECIMALS = 1;

export function getUnmeasuredChannels(status: StatusSnapshot): ReadingChannel[] {
  return READING_CHANNELS.filter((channel) => status[channel] === null);
}

/** Compares the displayed value, so that one number never appears in two tones. */
export function getUnbalanceTone(unbalancePct: number, { warningAbovePct, dangerAbovePct }: UnbalanceLimits): Tone {
  const displayedPct = Number(unbalancePct.toFixed(UNBALANCE_DECIMALS));
  if (displayedPct > dangerAbovePct) return 'danger';
  return displayedPct > warningAbovePct ? 'warning' : 'success';
}

/** Uses the line voltages where the device measures them, and the phase voltages otherwise. */
export function computeVoltageUnbalancePct({ uA, uB, uC, uAB, uBC, uCA }: StatusSnapshot): number | null {
  return computeUnbalancePct(uAB, uBC, uCA) ?? computeUnbalancePct(uA, uB, uC);
}

/** Returns the mean of the measured currents as a percentage of `ratedCurrentA`, or null where that is undefined. */
export function computeLoadPct({ iA, iB, iC }: StatusSnapshot, ratedCurrentA: number | null): number | null {
  const currents = [iA, iB, iC];
  const inRangeCurrents = currents.filter(isInRange);
  if (!ratedCurrentA || inRangeCurrents.length === 0 || currents.includes(OVER_RANGE)) return null;
  const meanA = inRangeCurrents.reduce((sum, current) => sum + current) / inRangeCurrents.length;
  return (100 * meanA) / ratedCurrentA;
}
