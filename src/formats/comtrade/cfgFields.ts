import { FormatError } from '../formatError';

/** A line of a CFG that has content. */
export interface CfgLine {
  lineNumber: number;
  /** Trimmed, without the blank fields at the end of the line. */
  fields: string[];
}

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 40;

/** Ctrl-Z ends a DOS text file, and some recorders pad with it or with NUL. */
export const PADDING_CHARACTERS = /[\x00\x1a]/g;

export function splitCfgLines(text: string): CfgLine[] {
  return text
    .replace(PADDING_CHARACTERS, '')
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => {
      const fields = line.split(',').map((field) => field.trim());
      while (fields[fields.length - 1] === '') fields.pop();
      return fields.length > 0 ? [{ lineNumber: index + 1, fields }] : [];
    });
}

/** Returns NaN unless `field` is a finite decimal number. */
export function parseNumber(field = ''): number {
  const value = DECIMAL_NUMBER.test(field) ? Number(field) : NaN;
  return Number.isFinite(value) ? value : NaN;
}

export function isNumber(field?: string): boolean {
  return !Number.isNaN(parseNumber(field));
}

/** Returns `text` in quotes, shortened to fit an error message. */
export function quoteText(text: string): string {
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}

export function createLineError({ lineNumber, fields }: CfgLine, expectedContent: string): FormatError {
  return new FormatError(
    `Line ${lineNumber} of the COMTRADE configuration should give ${expectedContent}, but reads ${quoteText(fields.join(','))}.`,
  );
}

/** Returns `text` without commas and control characters, because a CFG has no quoting. */
export function sanitizeField(text: string): string {
  return text.replace(/[,\x00-\x1f]+ ?/g, ' ').trim();
}
