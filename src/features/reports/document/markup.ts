/** HTML that is safe to insert. Only `markup` creates it, so every other string is escaped on its way in. */
class Markup {
  constructor(readonly html: string) {}
}

export type { Markup };

/** Null and false insert nothing. */
export type MarkupValue = Markup | string | number | null | false | readonly MarkupValue[];

/** Escapes `text` for element content and for quoted attribute values. */
function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: MarkupValue | undefined): string {
  if (value instanceof Markup) return value.html;
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'number') return String(value);
  return value ? value.map(serializeValue).join('') : '';
}

/** A template tag that escapes each interpolated string. It is not named `html`, which Prettier would reformat. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(literals.map((literal, index) => literal + serializeValue(values[index])).join(''));
}
