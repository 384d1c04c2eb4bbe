/** A wire value that this version of the app has no name for. */
export type UnknownEnumValue = `unknown:${number}`;

/** An enum as a device reports it: newer firmware can send values outside `Known`. */
export type ReportedEnum<Known extends string> = Known | UnknownEnumValue;

const UNKNOWN_PREFIX = 'unknown:';

export function createUnknownEnumValue(wireValue: number): UnknownEnumValue {
  return `${UNKNOWN_PREFIX}${wireValue}`;
}

export function isUnknownEnumValue(value: string): value is UnknownEnumValue {
  return value.startsWith(UNKNOWN_PREFIX);
}

/** Returns the label of `value`, or "Unknown (N)" for a wire value N with no name. */
export function getEnumLabel<Known extends string>(
  labels: Readonly<Record<Known, string>>,
  value: ReportedEnum<NoInfer<Known>>,
): string {
  return isUnknownEnumValue(value) ? `Unknown (${value.slice(UNKNOWN_PREFIX.length)})` : labels[value];
}
