import type { Recording } from '@/domain/recording';
import { getWallClockMs } from '@/domain/timestamp';

import { formatComponent, formatDeviceId } from './annotations';
import { sanitizeField } from './cfgFields';
import { formatCfgTime, formatTimeCode } from './cfgTime';
import { computePowerOfTen, MAX_RAW_VALUE, type ExportLayout } from './exportLayout';
import { roundToNanoseconds } from './sampleTimes';

/** The clock is not synchronized (F), and gives no leap second information (3). */
const TIME_QUALITY = 'F,3';

/** Returns the revision 2013 CFG text of `recording`. */
export function formatCfg(recording: Recording, layout: ExportLayout): string {
  const { timesS, timeOrigin, device, trip, ratedCurrentA, waveformFrequencyHz } = recording;
  const { analogColumns, statusColumns, sampleRateHz, timeMultiplier } = layout;
  const firstTimeS = roundToNanoseconds(timesS[0] ?? 0);
  const component = formatComponent(firstTimeS, ratedCurrentA);
  const timeCode = formatTimeCode(timeOrigin?.utcOffsetMin ?? null);
  // The dates are mandatory, so a recording with no time origin starts on 1 January 1970.
  const formatTime = (timeS: number): string =>
    timeOrigin ? formatCfgTime(getWallClockMs(timeOrigin), timeS) : formatCfgTime(0, timeS - firstTimeS);

  const analogLines = analogColumns.map(({ channel: { name, phaseId = '', unit }, decimalCount }, index) => {
    const labels = [name, phaseId, component, unit].map(sanitizeField).join(',');
    return `${index + 1},${labels},${computePowerOfTen(-decimalCount)},0,0,${-MAX_RAW_VALUE},${MAX_RAW_VALUE},1,1,P`;
  });
  const lines = [
    device ? `${sanitizeField(device.name)},${formatDeviceId(device)},2013` : 'Unknown,Unknown,2013',
    `${analogColumns.length + statusColumns.length},${analogColumns.length}A,${statusColumns.length}D`,
    ...analogLines,
    ...statusColumns.map((column, index) => `${index + 1},${sanitizeField(column.name)},,${column.component},0`),
    waveformFrequencyHz ?? 0,
    sampleRateHz === null ? 0 : 1,
    `${sampleRateHz ?? 0},${timesS.length}`,
    formatTime(firstTimeS),
    formatTime(trip?.timeS ?? firstTimeS),
    'BINARY32',
    timeMultiplier,
    `${timeCode},${timeCode}`,
    TIME_QUALITY,
  ];
  return `${lines.join('\r\n')}\r\n`;
}
