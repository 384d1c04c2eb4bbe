/** Marks a cell as text. A spreadsheet keeps it when it saves the file again. */
export const TEXT_MARK = "'";

/** A formula, a start that can make a number or a date ("007", "2.4.1"), or one that reading would strip. */
const UNSAFE_START = /^[=+\-@\d.,($€£#'\s]/;
const BOOLEAN_OR_DATE = /^(true|false)$|^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\s./-]*\d/i;

/** Returns a cell that a spreadsheet keeps as text, and that `unescapeText` turns back into exactly `text`. */
export function escapeText(text: string): string {
  const prefix = UNSAFE_START.test(text) || BOOLEAN_OR_DATE.test(text) ? TEXT_MARK : '';
  const suffix = /\s'*$/.test(text) ? TEXT_MARK : '';
  return prefix + text + suffix;
}

export function unescapeText(cell: string): string {
  return cell
    .trim()
    .replace(/^'/, '')
    .replace(/(\s'*)'$/, '$1');
}

/** Returns the form in which names and labels are compared: lower case, without spaces and punctuation. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.:()[\]-]/g, '');
}
