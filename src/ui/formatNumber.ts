import { OVER_RANGE, type Measurement } from '@/domain/measurement';

/** Stands in for a value that is stale or undefined. */
export const PLACEHOLDER = '—';
export const NOT_MEASURED_LABEL = 'Not measured';
export const OVER_RANGE_LABEL = 'Over range';

/** Both spaces are non-breaking, so a number never wraps inside or away from its unit. */
const GROUP_SEPARATOR = '\u202F';
const UNIT_SEPARATOR = '\u00A0';
const MINUS_SIGN = '\u2212';

/** The decimals of each unit, equal to the device's resolution where that is useful. */
export const UNIT_DECIMALS = { A: 2, V: 1, kW: 2, kvar: 2, kVA: 2, kWh: 1, kvarh: 1 } as const;

export type MeasurementUnit = keyof typeof UNIT_DECIMALS;

/** Returns "18 402.6" or "−52". A value that rounds to zero has no sign. */
export function formatNumber(value: number, decimals = 0): string {
  if (!Number.isFinite(value)) return PLACEHOLDER;
  const magnitude = Math.abs(value).toFixed(decimals);
  const sign = value < 0 && Number(magnitude) !== 0 ? MINUS_SIGN : '';
  return sign + magnitude.replace(/^\d{4,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATOR));
}

/** Returns the number and its unit, such as "−52 dBm". */
export function formatQuantity(value: number, unit: string, decimals = 0): string {
  const number = formatNumber(value, decimals);
  return unit === '' || number === PLACEHOLDER ? number : number + UNIT_SEPARATOR + unit;
}

/** Returns "12.34 A", "Over range" or "Not measured". */
export function formatMeasurement(value: Measurement, unit: MeasurementUnit): string {
  if (value === null) return NOT_MEASURED_LABEL;
  if (value === OVER_RANGE) return OVER_RANGE_LABEL;
  return formatQuantity(value, unit, UNIT_DECIMALS[unit]);
}

export function formatPercent(percent: number, decimals = 0): string {
  return Number.isFinite(percent) ? `${formatNumber(percent, decimals)}%` : PLACEHOLDER;
}

/** Returns "1 file" or "1 284 events". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return formatQuantity(count, count === 1 ? singular : plural);
}

/** Returns "980 B", "412 kB" or "1.5 MB", in powers of 1000. */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes < 1000) return formatQuantity(sizeBytes, 'B');
  if (Math.round(sizeBytes / 1e3) < 1000) return formatQuantity(sizeBytes / 1e3, 'kB');
  return formatQuantity(sizeBytes / 1e6, 'MB', 1);
}
