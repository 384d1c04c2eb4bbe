/** An instant and the UTC offset of the site, so that a file shows the same wall-clock time on every phone. */
export interface Timestamp {
  epochMs: number;
  /** Minutes east of UTC. Null for an imported time with no offset: `epochMs` then encodes its wall-clock time as UTC. */
  utcOffsetMin: number | null;
}

const MS_PER_MINUTE = 60_000;

/** Returns `epochMs` with the UTC offset of the phone's time zone at that instant. */
export function createTimestamp(epochMs: number): Timestamp {
  // Subtraction gives 0 in UTC, where negation gives -0.
  return { epochMs, utcOffsetMin: 0 - new Date(epochMs).getTimezoneOffset() };
}

/** Returns the epoch time whose UTC fields equal the wall-clock fields of the timestamp. */
export function getWallClockMs({ epochMs, utcOffsetMin }: Timestamp): number {
  return epochMs + (utcOffsetMin ?? 0) * MS_PER_MINUTE;
}
