/** Returns the whole number that `text` spells, or null when it is anything else or lies outside `min` to `max`. */
export function parseIntegerInRange(text: string, { min, max }: { min: number; max: number }): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  const value = Number(text);
  return value >= min && value <= max ? value : null;
}
