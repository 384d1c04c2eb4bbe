import type { LoggingChannel, LoggingParameters, LoggingStopMode } from '@/domain/logging';
import type { SampleValues } from '@/domain/measurement';
import { formatQuantity } from '@/ui/formatNumber';

export const LOGGING_CHANNELS = [
  { channel: 'currents', label: 'Currents', names: 'IA, IB, IC', keys: ['iA', 'iB', 'iC'] },
  { channel: 'voltages', label: 'Voltages', names: 'UA, UB, UC', keys: ['uA', 'uB', 'uC'] },
  { channel: 'powers', label: 'Powers', names: 'P, Q, S', keys: ['p', 'q', 's'] },
] as const satisfies { channel: LoggingChannel; label: string; names: string; keys: (keyof SampleValues)[] }[];

export const STOP_MODE_LABELS: Readonly<Record<LoggingStopMode, string>> = {
  manual: 'Manually',
  full: 'When memory is full',
};

export const STOP_MODE_EFFECTS: Readonly<Record<LoggingStopMode, string>> = {
  manual: 'When the memory is full, new records overwrite the oldest.',
  full: 'The recording stops by itself, and no record is overwritten.',
};

/** Returns "Currents, voltages · every 10 s · ends manually". */
export function describeParameters({ intervalS, channels, stopMode }: LoggingParameters): string {
  const labels = LOGGING_CHANNELS.filter(({ channel }) => channels.includes(channel)).map(({ label }, index) =>
    index === 0 ? label : label.toLowerCase(),
  );
  return [
    labels.join(', ') || 'No channels',
    `every ${formatQuantity(intervalS, 's')}`,
    `ends\u00A0${STOP_MODE_LABELS[stopMode].toLowerCase()}`,
  ].join(' · ');
}
