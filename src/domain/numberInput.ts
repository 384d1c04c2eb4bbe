const DECIMAL_PATTERN = /^([-\u2212+]?)(\d*)(?:[.,](\d*))?$/;
/** A separator before this many digits can be a thousands separator: "1,000" is ambiguous. */
const DIGIT_GROUP_LENGTH = 3;

/**
 * Returns the number that the whole of `text` spells, with a decimal comma or point, times 10 to the power `decimals`.
 * Returns null for any other text, and for a number that would need rounding.
 */
export function parseScaledInteger(text: string, decimals: number): number | null {
  const [, sign = '', integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (integerDigits + fractionDigits === '') return null;
  const excessDigits = fractionDigits.slice(decimals);
  if (excessDigits !== '' && (Number(excessDigits) !== 0 || fractionDigits.length === DIGIT_GROUP_LENGTH)) return null;
  const magnitude = Number(integerDigits + fractionDigits.slice(0, decimals).padEnd(decimals, '0'));
  // Subtraction gives 0 for "-0", where negation gives -0.
  return sign === '' || sign === '+' ? magnitude : 0 - magnitude;
}

/** Returns the whole number that `text` spells, or null when it is anything else or lies outside `min` to `max`. */
export function parseIntegerInRange(text: string, { min, max }: { min: number; max: number }): number | null {
  const value = parseScaledInteger(text, 0);
  return value !== null && value >= min && value <= max ? value : null;
}

/** Adds or removes the leading minus sign, for which the iOS decimal keypad has no key. */
export function toggleSign(text: string): string {
  const unsignedText = text.trim().replace(/^[-\u2212+]/, '');
  return /^[-\u2212]/.test(text.trim()) ? unsignedText : `-${unsignedText}`;
}
