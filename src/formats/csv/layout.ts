import Papa from 'papaparse';

import { findHeaderConversion, findHeaders, getColumnKeywords, parseHeader, type Column, type Header } from './header';

/** How a table is written, and where its header is. */
export interface Layout {
  delimiter: string;
  newline: '\n' | '\r';
  headers: Header[];
  /** From 1, as in a spreadsheet. With a row of units under the names, it is that row's number. */
  headerRowNumber: number;
  /** The headers that name a known column or have a unit. Empty when no header names a known column. */
  dataHeaders: Header[];
}

/** In order of preference. Papa's own guess fails on a title row and on decimal commas. */
const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_ROW_COUNT = 30;
/** A longer cell is not a column name. */
const MAX_HEADER_LENGTH = 500;

const BRACKETS = /^[([]|[)\]]$/g;
const NUMBER_START = /^[-+.,]*\d/;

interface Candidate {
  layout: Layout;
  nextRowCells: string[];
  /** Compared element by element. */
  rank: number[];
}

/** Returns the delimiter and the row that give the best header in `preview`, the start of a file, which skips titles. */
export function detectLayout(preview: string, knownColumns: readonly Column[]): Layout | null {
  // Splitting at LF also reads CRLF and a mixture of the two, because cells are trimmed.
  const newline = Papa.parse(preview, { delimiter: ',', preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  const knownKeywords = new Set<string | null>(knownColumns.flatMap(getColumnKeywords));
  const isKnown = ({ keyword }: Header): boolean => knownKeywords.has(keyword);
  const selectDataHeaders = (headers: Header[]): Header[] =>
    headers.some(isKnown) ? headers.filter((header) => isKnown(header) || header.unit !== null) : [];

  const candidates = getCandidateDelimiters(preview).flatMap((delimiter) => {
    const rows = Papa.parse<string[]>(preview, { delimiter, newline, preview: PREVIEW_ROW_COUNT }).data;
    return rows.map((cells, rowIndex): Candidate => {
      const headers = cells.map((cell, index) => parseHeader(cell.slice(0, MAX_HEADER_LENGTH), index));
      const dataHeaders = selectDataHeaders(headers);
      const namedCount = headers.filter((header) => header.text !== '').length;
      const sameWidthCount = rows.filter((row) => row.length === cells.length).length;
      return {
        layout: { delimiter, newline, headers, headerRowNumber: rowIndex + 1, dataHeaders },
        nextRowCells: rows[rowIndex + 1] ?? [],
        rank: [dataHeaders.length, namedCount, sameWidthCount],
      };
    });
  });
  const best = candidates.reduce<Candidate | null>(selectBetter, null);
  if (best === null) return null;
  const { layout, nextRowCells } = best;
  const headers = addUnitRow(layout.headers, nextRowCells, knownColumns);
  if (headers === null) return layout;
  return { ...layout, headers, headerRowNumber: layout.headerRowNumber + 1, dataHeaders: selectDataHeaders(headers) };
}

/** Returns `headers` with the units in `cells`; null when `cells` is not a row of units for headers that have none. */
function addUnitRow(headers: Header[], cells: string[], knownColumns: readonly Column[]): Header[] | null {
  const units = cells.map((cell) => cell.trim().replace(BRACKETS, ''));
  if (units.some((unit, index) => NUMBER_START.test(unit) || (unit !== '' && headers[index]?.unit !== null)))
    return null;
  const mergedHeaders = headers.map((header) => {
    const unit = units[header.index];
    return unit ? { ...header, text: `${header.text} (${unit})`, unit } : header;
  });
  const changedHeaders = mergedHeaders.filter((header) => !headers.includes(header));
  const hasKnownUnit = knownColumns.some((column) =>
    findHeaders(changedHeaders, column).some((header) => findHeaderConversion(header, column) !== null),
  );
  return hasKnownUnit ? mergedHeaders : null;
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
