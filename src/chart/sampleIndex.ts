/** Returns the index of the first of the ascending `timesS` that is at least `timeS`, or their count. */
export function findLowerBound(timesS: Float64Array, timeS: number): number {
  let lowIndex = 0;
  let highIndex = timesS.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((timesS[middleIndex] ?? NaN) < timeS) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the index of the sample nearest to `timeS`. `timesS` must not be empty. */
export function findNearestIndex(timesS: Float64Array, timeS: number): number {
  const nextIndex = findLowerBound(timesS, timeS);
  const previousDistanceS = timeS - (timesS[nextIndex - 1] ?? -Infinity);
  const nextDistanceS = (timesS[nextIndex] ?? Infinity) - timeS;
  return previousDistanceS < nextDistanceS ? nextIndex - 1 : nextIndex;
}

/** Returns the sample index of each cursor, and omits a cursor that is outside the recording. */
export function findCursorIndexes(timesS: Float64Array, cursorTimesS: readonly number[]): number[] {
  const firstTimeS = timesS[0] ?? NaN;
  const lastTimeS = timesS[timesS.length - 1] ?? NaN;
  return cursorTimesS
    .filter((timeS) => timeS >= firstTimeS && timeS <= lastTimeS)
    .map((timeS) => findNearestIndex(timesS, timeS));
}
