import Papa from 'papaparse';

import { getColumnKeywords, parseHeader, type Column, type Header } from './header';

/** How a table is written, and where its header is. */
export interface Layout {
  delimiter: string;
  newline: '\n' | '\r';
  headers: Header[];
  /** From 1, as in a spreadsheet. */
  headerRowNumber: number;
  /** The headers that name a known column or have a unit. Empty when no header names a known column. */
  dataHeaders: Header[];
}

/** In order of preference. Papa's own guess fails on a title row and on decimal commas. */
const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_LENGTH = 32 * 1024;
const PREVIEW_ROW_COUNT = 30;
/** A longer cell is not a column name. */
const MAX_HEADER_LENGTH = 500;

interface Candidate {
  layout: Layout;
  /** Compared element by element. */
  rank: number[];
}

/** Returns the delimiter and the row that give the best header, which skips a title or notes above the table. */
export function detectLayout(text: string, knownColumns: readonly Column[]): Layout | null {
  const preview = text.slice(0, PREVIEW_LENGTH);
  // Splitting at LF also reads CRLF and a mixture of the two, because cells are trimmed.
  const newline = Papa.parse(preview, { delimiter: ',', preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  const knownKeywords = new Set<string | null>(knownColumns.flatMap(getColumnKeywords));

  const candidates = getCandidateDelimiters(preview).flatMap((delimiter) => {
    const rows = Papa.parse<string[]>(preview, { delimiter, newline, preview: PREVIEW_ROW_COUNT }).data;
    return rows.map((cells, rowIndex): Candidate => {
      const headers = cells.map((cell, index) => parseHeader(cell.slice(0, MAX_HEADER_LENGTH), index));
      const isKnown = ({ keyword }: Header): boolean => knownKeywords.has(keyword);
      const dataHeaders = headers.some(isKnown)
        ? headers.filter((header) => isKnown(header) || header.unit !== null)
        : [];
      const namedCount = headers.filter((header) => header.text !== '').length;
      const sameWidthCount = rows.filter((row) => row.length === cells.length).length;
      return {
        layout: { delimiter, newline, headers, headerRowNumber: rowIndex + 1, dataHeaders },
        rank: [dataHeaders.length, namedCount, sameWidthCount],
      };
    });
  });
  return candidates.reduce<Candidate | null>(selectBetter, null)?.layout ?? null;
}

function getCandidateDelimiters(preview: string): string[] {
  return DELIMITERS.filter((delimiter) => delimiter === ',' || preview.includes(delimiter)).flatMap((delimiter) => {
    // Papa sees a quote only directly after the delimiter, so a space before the quote must be part of the delimiter.
    const hasSpaceBeforeQuotes = preview.includes(`${delimiter} "`) && !preview.includes(`${delimiter}"`);
    return hasSpaceBeforeQuotes ? [`${delimiter} `, delimiter] : [delimiter];
  });
}

function selectBetter(best: Candidate | null, candidate: Candidate): Candidate {
  if (best === null) return candidate;
  const difference = candidate.rank.map((value, index) => value - (best.rank[index] ?? 0)).find((value) => value !== 0);
  return difference !== undefined && difference > 0 ? candidate : best;
}
