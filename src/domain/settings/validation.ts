import { type } from 'arktype';

import type { SettingDefinition, SettingOption } from './settingDefinition';
import type { SettingParam } from './settingParam';
import { findSetting, type SettingRange } from './settingRecord';

/** Why the pending edits cannot be written. */
export type SettingProblem =
  | { kind: 'invalid_value'; param: SettingParam }
  /** The value of `lower` is not below the value of `upper`. */
  | { kind: 'contradiction'; lower: SettingParam; upper: SettingParam };

export function getAllowedOptions({ options }: SettingDefinition, { min, max }: SettingRange): SettingOption[] {
  return options.filter(({ value }) => value >= min && value <= max);
}

/** Returns true when `scaledValue` lies in `range`, and is an option or a multiple of the step from `range.min`. */
export function isSettingValueValid(definition: SettingDefinition, range: SettingRange, scaledValue: number): boolean {
  if (definition.options.length > 0) {
    return getAllowedOptions(definition, range).some(({ value }) => value === scaledValue);
  }
  // arktype throws for an empty range.
  if (range.min > range.max) return false;
  const offsetSchema = type.number
    .divisibleBy(definition.step)
    .atLeast(0)
    .atMost(range.max - range.min);
  return offsetSchema.allows(scaledValue - range.min);
}

/** Returns the value that the device would hold after a write of the pending edits. */
export function getEffectiveValue({ pendingValue, value }: SettingParam): number | null {
  return pendingValue ?? value;
}

function hasInvalidPendingValue(param: SettingParam): boolean {
  const { definition, pendingValue } = param;
  return pendingValue !== null && (definition === null || !isSettingValueValid(definition, param, pendingValue));
}

function isContradiction(lower: SettingParam, upper: SettingParam): boolean {
  // A contradiction that the device already holds does not block an unrelated edit.
  if (lower.pendingValue === null && upper.pendingValue === null) return false;
  const lowerValue = getEffectiveValue(lower);
  const upperValue = getEffectiveValue(upper);
  return lowerValue !== null && upperValue !== null && lowerValue >= upperValue;
}

export function findSettingProblems(params: readonly SettingParam[]): SettingProblem[] {
  return params.flatMap((param): SettingProblem[] => {
    if (hasInvalidPendingValue(param)) return [{ kind: 'invalid_value', param }];
    const upper = findSetting(params, param.definition?.upperBoundCode ?? null);
    return upper && isContradiction(param, upper) ? [{ kind: 'contradiction', lower: param, upper }] : [];
  });
}
