import type { Evidence } from '@/domain/findings/finding';
import { PHASES, type OperatingPoint } from '@/domain/findings/operatingPoint';
import { OVER_RANGE } from '@/domain/measurement';
import { formatNumber, formatPercent, formatQuantity, OVER_RANGE_LABEL, PLACEHOLDER } from '@/ui/formatNumber';
import { formatDuration } from '@/ui/formatTime';

export interface EvidenceRow {
  label: string;
  /** Null when the recording has no normal running before the onset. */
  before: string | null;
  during: string;
}

/** Returns three significant digits, or the whole number where it has more. */
function formatSignificant(value: number, unit: string): string {
  return formatQuantity(value, unit, value < 10 ? 2 : value < 100 ? 1 : 0);
}

export function formatCurrent(currentA: number): string {
  return currentA === OVER_RANGE ? OVER_RANGE_LABEL.toLowerCase() : formatSignificant(currentA, 'A');
}

export function formatVoltage(voltageV: number): string {
  return voltageV < 1000 ? formatQuantity(voltageV, 'V') : formatSignificant(voltageV / 1000, 'kV');
}

export function formatPower(powerW: number): string {
  return formatSignificant(powerW / 1000, 'kW');
}

/** Returns tenths of a second below 10 s. */
export function formatFaultDuration(durationS: number): string {
  return durationS < 10 ? formatQuantity(durationS, 's', 1) : formatDuration(durationS);
}

const ROW_FORMATS: readonly { label: string; format: (point: OperatingPoint) => string }[] = [
  ...PHASES.map((phase) => ({
    label: `I${phase}`,
    format: (point: OperatingPoint) => formatCurrent(point.currentsA[phase]),
  })),
  { label: 'Unbalance', format: (point) => formatPercent(point.currentUnbalancePct) },
  { label: 'Voltage', format: (point) => formatVoltage(point.meanVoltageV) },
  { label: 'Power', format: (point) => formatPower(point.activePowerW) },
  { label: 'Power factor', format: (point) => formatNumber(point.powerFactor, 2) },
];

/** Returns one row for each quantity that `evidence` measures. */
export function formatEvidenceRows({ before, during }: Evidence): EvidenceRow[] {
  return ROW_FORMATS.map(({ label, format }) => ({
    label,
    before: before && format(before),
    during: format(during),
  })).filter((row) => row.during !== PLACEHOLDER);
}
