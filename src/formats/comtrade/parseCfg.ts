import { FormatError } from '../formatError';
import { createLineError, isNumber, parseNumber, splitCfgLines, type CfgLine } from './cfgFields';
import { parseCfgTime, parseTimeCode } from './cfgTime';
import {
  DATA_FORMATS,
  type AnalogChannelConfig,
  type ComtradeConfig,
  type DataFormat,
  type RateSegment,
  type Revision,
} from './config';

const MAX_CHANNEL_COUNT = 10_000;
const ANALOG_FIELD_COUNT = 13;
const ANALOG_FIELD_COUNT_1991 = 10;
/** The time multiplier, the time codes and the time quality. */
const TRAILING_LINE_COUNT_2013 = 3;
const CHANNEL_COUNTS = /^\d+,(\d+) *A(?:,(\d+) *D)?$/i;
const NANOSECOND_FRACTION = /\.\d{7}/;

/** Returns the index of the line with the channel counts, or -1. It is 0 when the station line is blank. */
export function findChannelCountsIndex(lines: readonly CfgLine[]): number {
  return lines.slice(0, 2).findIndex(({ fields }) => CHANNEL_COUNTS.test(fields.join(',')));
}

function parseRevision(stationFields: readonly string[]): Revision {
  // The last field, because a station name can contain a comma.
  const year = stationFields.length >= 3 ? parseNumber(stationFields[stationFields.length - 1]) : NaN;
  if (year >= 2013) return 2013;
  return year > 1991 ? 1999 : 1991;
}

function getPrimaryRatio(primary: number, secondary: number, side: string): number | null {
  if (!/^"?s/i.test(side)) return 1;
  return primary > 0 && secondary > 0 ? primary / secondary : null;
}

function endsWithSide(fields: readonly string[]): boolean {
  return /^[ps]$/i.test(fields[fields.length - 1] ?? '');
}

/** Joins the surplus fields of a line that ends with its P or S field: they come from commas in the channel name. */
function joinNameFields(fields: readonly string[]): readonly string[] {
  const surplusCount = fields.length - ANALOG_FIELD_COUNT;
  if (surplusCount <= 0 || !endsWithSide(fields)) return fields;
  return [...fields.slice(0, 1), fields.slice(1, 2 + surplusCount).join(', '), ...fields.slice(2 + surplusCount)];
}

function parseAnalogChannel(line: CfgLine, revision: Revision): AnalogChannelConfig {
  const fields = joinNameFields(line.fields);
  const [, name = '', phaseId = '', component = '', unit = '', multiplier, offset, , min, max, primary, secondary] =
    fields;
  const side = fields[ANALOG_FIELD_COUNT - 1] ?? '';
  // Decimal commas or a missing field shift the fields, which would otherwise be read as a different scale.
  const isShifted =
    (line.fields.length !== ANALOG_FIELD_COUNT && endsWithSide(fields) && isNumber(unit)) ||
    isNumber(side) ||
    (fields.length > ANALOG_FIELD_COUNT_1991 &&
      side === '' &&
      (revision === 1991 || parseNumber(min) > parseNumber(max)));
  if (isShifted || !isNumber(multiplier) || (offset && !isNumber(offset))) {
    throw createLineError(line, 'an analog channel with its multiplier and offset');
  }
  return {
    name,
    phaseId,
    component,
    unit,
    multiplier: parseNumber(multiplier),
    offset: offset ? parseNumber(offset) : 0,
    minRawValue: parseNumber(min),
    maxRawValue: parseNumber(max),
    primaryRatio: getPrimaryRatio(parseNumber(primary), parseNumber(secondary), side),
  };
}

function parseRateSegments(lines: readonly CfgLine[]): RateSegment[] {
  const segments = lines.map((line) => {
    const [rateField, endField] = line.fields;
    const segment = { rateHz: rateField ? parseNumber(rateField) : 0, endSample: parseNumber(endField) };
    const isValid = segment.rateHz >= 0 && Number.isInteger(segment.endSample) && segment.endSample >= 0;
    if (!isValid || line.fields.length > 2) throw createLineError(line, 'a sample rate and a sample count');
    return segment;
  });
  const isCumulative = segments.every(({ endSample }, index) => endSample > (segments[index - 1]?.endSample ?? -1));
  if (isCumulative) return segments;
  // Counts that do not increase can only be the lengths of the segments.
  let endSample = 0;
  return segments.map((segment) => ({ ...segment, endSample: (endSample += segment.endSample) }));
}

/** Parses the line frequency, the number of rates and the rates. Blank lines are absent, so shape tells them apart. */
function parseSampling(lines: readonly CfgLine[]): Pick<ComtradeConfig, 'lineFrequencyHz' | 'rateSegments'> {
  const scalarLines = lines.slice(0, 2).filter(({ fields }) => fields.length === 1);
  const rateCountLine = scalarLines[scalarLines.length - 1];
  const frequencyLine = scalarLines.length === 2 ? scalarLines[0] : undefined;
  if (!rateCountLine) throw new FormatError('The COMTRADE configuration has no line with the number of sample rates.');

  const lineFrequencyHz = frequencyLine ? parseNumber(frequencyLine.fields[0]?.replace(/ ?hz$/i, '')) : 0;
  if (frequencyLine && !(lineFrequencyHz >= 0)) throw createLineError(frequencyLine, 'the line frequency');

  const rateSegments = parseRateSegments(lines.filter((line) => !scalarLines.includes(line)));
  const rateCount = parseNumber(rateCountLine.fields[0]);
  if (rateCount !== rateSegments.length && !(rateCount === 0 && rateSegments.length === 1)) {
    throw createLineError(rateCountLine, `the number of sample rates (${rateSegments.length})`);
  }
  return { lineFrequencyHz, rateSegments };
}

function isDateLine({ fields }: CfgLine): boolean {
  return /[/:]/.test(fields.join());
}

function matchDataFormat(line: CfgLine | undefined): DataFormat | undefined {
  const text = line?.fields.join().toUpperCase();
  return DATA_FORMATS.find((format) => format === text);
}

/** Returns the date and the time of `line`. A decimal comma in the seconds splits the time into two fields. */
function getDateFields({ fields: [date = '', time = '', fraction] }: CfgLine): string[] {
  return [date, fraction === undefined || time.includes('.') ? time : `${time}.${fraction}`];
}

/**
 * Classifies the first of the `lines` after the data format. With a decimal comma the time multiplier has two fields,
 * like the time codes that come first in a CFG of revision 2013 that omits the multiplier.
 */
function classifyFirstTrailingLine(
  lines: readonly CfgLine[],
  revision: Revision,
): 'multiplier' | 'ambiguous' | 'other' {
  const fields = lines[0]?.fields ?? [];
  if (fields.length === 1) return 'multiplier';
  if (!isNumber(fields.join('.'))) return 'other';
  const [first = '', second] = fields;
  const canBeTimeCodes =
    revision === 2013 &&
    lines.length < TRAILING_LINE_COUNT_2013 &&
    fields.every((field) => parseTimeCode(field) !== null);
  if (!canBeTimeCodes) return 'multiplier';
  return first === second || /^[+-]/.test(first) ? 'other' : 'ambiguous';
}

/** Parses the lines after the channel descriptions. */
function parseTiming(
  lines: readonly CfgLine[],
  revision: Revision,
): Omit<ComtradeConfig, 'stationName' | 'deviceId' | 'revision' | 'analogChannels' | 'statusChannels'> {
  const formatIndex = lines.findIndex((line) => matchDataFormat(line));
  const dataFormat = matchDataFormat(lines[formatIndex]);
  if (!dataFormat) {
    throw new FormatError(
      `The COMTRADE configuration is incomplete, or its data format is none of ${DATA_FORMATS.join(', ')}.`,
    );
  }
  const leadingLines = lines.slice(0, formatIndex);
  const dateLines = leadingLines.slice(-2).filter(isDateLine);
  const [startFields = [], triggerFields = []] = dateLines.map(getDateFields);
  const sampling = parseSampling(leadingLines.filter((line) => !dateLines.includes(line)));

  const trailingLines = lines.slice(formatIndex + 1);
  const firstLineKind = classifyFirstTrailingLine(trailingLines, revision);
  const multiplierLine = firstLineKind === 'multiplier' ? trailingLines.shift() : undefined;
  const timeMultiplier = parseNumber(multiplierLine?.fields.join('.'));
  const [timeCode, localCode] = (revision === 2013 ? trailingLines[0]?.fields : undefined) ?? [];
  const baseUnitS = revision === 2013 && NANOSECOND_FRACTION.test(startFields[1] ?? '') ? 1e-9 : 1e-6;
  return {
    ...sampling,
    sampleCount: sampling.rateSegments[sampling.rateSegments.length - 1]?.endSample || null,
    startTime: parseCfgTime(startFields, revision),
    triggerTime: parseCfgTime(triggerFields, revision),
    dataFormat,
    timestampUnitS: baseUnitS * (timeMultiplier > 0 ? timeMultiplier : 1),
    timeOffsetMin: parseTimeCode(timeCode),
    localOffsetMin: parseTimeCode(localCode),
    ambiguousTimeLine: firstLineKind === 'ambiguous' ? trailingLines[0] : undefined,
  };
}

/** Parses the text of a CFG file of any revision, or throws a `FormatError` that names the line. */
export function parseCfg(text: string): ComtradeConfig {
  const lines = splitCfgLines(text);
  const countsIndex = findChannelCountsIndex(lines);
  const counts = CHANNEL_COUNTS.exec(lines[countsIndex]?.fields.join(',') ?? '');
  if (!counts) {
    throw new FormatError('This is not a COMTRADE configuration: line 2 should count the channels, as in "8,4A,4D".');
  }
  const analogCount = Number(counts[1]);
  const channelCount = analogCount + Number(counts[2] ?? 0);
  if (channelCount > MAX_CHANNEL_COUNT) {
    throw new FormatError(`The record declares ${channelCount} channels. The limit is ${MAX_CHANNEL_COUNT}.`);
  }

  const stationFields = lines[countsIndex - 1]?.fields ?? [];
  const revision = parseRevision(stationFields);
  const channelLines = lines.slice(countsIndex + 1, countsIndex + 1 + channelCount);
  if (channelLines.filter(({ fields }) => fields.length > 1).length < channelCount) {
    throw new FormatError(`The COMTRADE configuration declares ${channelCount} channels, but describes fewer.`);
  }
  return {
    stationName: stationFields[0] ?? '',
    deviceId: stationFields[1] ?? '',
    revision,
    analogChannels: channelLines.slice(0, analogCount).map((line) => parseAnalogChannel(line, revision)),
    statusChannels: channelLines
      .slice(analogCount)
      .map(({ fields: [, name = '', , component = ''] }) => ({ name, component })),
    ...parseTiming(lines.slice(countsIndex + 1 + channelCount), revision),
  };
}
