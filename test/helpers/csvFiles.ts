import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FileContent } from '@/domain/fileContent';
import { parseFile } from '@/formats/parseFile';
import type { ParseOptions } from '@/formats/parseProgress';

export function readFixtureBytes(kind: FileContent['kind']): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/csv', `${kind}.csv`)));
}

/** Returns the fixture without its byte order mark, with LF line ends. */
export function readFixtureText(kind: FileContent['kind']): string {
  return Buffer.from(readFixtureBytes(kind)).toString().slice(1).replaceAll('\r\n', '\n');
}

export function encodeText(text: string, encoding: BufferEncoding = 'utf8'): Uint8Array {
  return new Uint8Array(Buffer.from(text, encoding));
}

export function parseCsv(file: string | Uint8Array, options?: ParseOptions) {
  const bytes = typeof file === 'string' ? encodeText(file) : file;
  return parseFile({ main: { extension: 'csv', bytes }, companion: null }, options);
}

export async function parseContent(file: string | Uint8Array) {
  return (await parseCsv(file)).content;
}

export function createGraphText(rowCount: number): string {
  return `Time (s),IA (A)\n${Array.from({ length: rowCount }, (_, index) => `${index},12.5\n`).join('')}`;
}
