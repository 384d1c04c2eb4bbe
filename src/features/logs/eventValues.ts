import type { DeviceType } from '@/domain/device';
import type { LogEvent } from '@/domain/logEvent';
import { OVER_RANGE, SAMPLE_CHANNELS, type SampleValues } from '@/domain/measurement';
import { getSettingDefinition } from '@/domain/settings/catalogue';
import { formatNumber, NOT_MEASURED_LABEL, OVER_RANGE_LABEL } from '@/ui/formatNumber';

import { formatValue } from '../settings/formatSetting';

const SUMMARY_DECIMALS = { A: 1, V: 0 };

/** Returns "IA 21.3 · IB 0.0 · IC 21.2 A", or null when no phase is measured. A line breaks only between phases. */
function formatPhases(values: SampleValues, unit: keyof typeof SUMMARY_DECIMALS): string | null {
  const channels = SAMPLE_CHANNELS.filter((channel) => channel.unit === unit && values[channel.key] !== null);
  const lastNumberIndex = channels.findLastIndex(({ key }) => values[key] !== OVER_RANGE);
  const parts = channels.map(({ key, name }, index) => {
    const value = values[key] ?? NaN;
    if (value === OVER_RANGE) return `${name}\u00A0${OVER_RANGE_LABEL.toLowerCase()}`;
    const suffix = index === lastNumberIndex ? `\u00A0${unit}` : '';
    return `${name}\u00A0${formatNumber(value, SUMMARY_DECIMALS[unit])}${suffix}`;
  });
  return parts.join('\u00A0· ') || null;
}

function isVoltageEvent(event: LogEvent): boolean {
  if (event.kind === 'trip') return event.cause === 'undervoltage' || event.cause === 'overvoltage';
  return event.kind === 'power';
}

export function formatSettingChange(
  { settingCode, oldValue, newValue }: Extract<LogEvent, { kind: 'setting' }>,
  deviceType: DeviceType,
): { oldText: string; newText: string } {
  const definition = getSettingDefinition(deviceType, settingCode);
  return { oldText: formatValue({ definition }, oldValue), newText: formatValue({ definition }, newValue) };
}

/** Returns the values that say most about `event`, in one line. */
export function describeEventValues(event: LogEvent, deviceType: DeviceType): string {
  if (event.kind === 'setting') {
    const { oldText, newText } = formatSettingChange(event, deviceType);
    return `From ${oldText} to ${newText}`;
  }
  if (!('values' in event)) return 'No values';
  const voltages = isVoltageEvent(event) ? formatPhases(event.values, 'V') : null;
  return voltages ?? formatPhases(event.values, 'A') ?? NOT_MEASURED_LABEL;
}
