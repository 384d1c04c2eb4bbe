/** In Unicode code points. */
export const MAX_NAME_LENGTH = 60;

export type NameProblem = 'empty' | 'too_long' | 'duplicate';

/** Returns `text` in NFC and trimmed, with each run of whitespace or control characters as one space. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ')
    .trim();
}

/** Returns a key that is equal for texts that differ only in letter case or Unicode normalization. */
export function foldName(text: string): string {
  // Both conversions are needed to fold ẞ, ß and ss. The Turkish İ is the upper case of i.
  return text.normalize('NFKC').toLowerCase().toUpperCase().normalize('NFKC').replaceAll('İ', 'I');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns why the normalized `name` is invalid, or null when it is valid. */
export function validateName(name: string, isNameUsed: (name: string) => boolean): NameProblem | null {
  if (name === '') return 'empty';
  if (countCodePoints(name) > MAX_NAME_LENGTH) return 'too_long';
  return isNameUsed(name) ? 'duplicate' : null;
}

/** Returns a valid name: `baseName`, truncated where necessary, with " (2)", " (3)" and so on while it is in use. */
export function createUniqueName(baseName: string, isNameUsed: (name: string) => boolean): string {
  const codePoints = Array.from(normalizeName(baseName) || 'Untitled');
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const truncatedName = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const name = truncatedName.trimEnd() + suffix;
    if (!isNameUsed(name)) return name;
  }
}
