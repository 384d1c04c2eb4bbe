import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { SettingParam } from '@/domain/settings/settingParam';
import { findSetting } from '@/domain/settings/settingRecord';
import { findSettingProblems, type SettingProblem } from '@/domain/settings/validation';
import type { Tone } from '@/ui/theme';

import { formatValue } from './formatSetting';
import { getSettingParams, type ActiveWrite, type SettingsState } from './settingsState';

export const MARK_APPEARANCES = {
  unknown: { label: 'Unknown', tone: 'warning', icon: CircleQuestionMark },
  writing: { label: 'Writing', tone: 'neutral', icon: RefreshCw },
  invalid: { label: 'Not allowed', tone: 'danger', icon: CircleAlert },
  conflict: { label: 'Conflict', tone: 'danger', icon: CircleAlert },
  pending: { label: 'Pending', tone: 'accent', icon: Pencil },
  not_applied: { label: 'Not applied', tone: 'danger', icon: TriangleAlert },
} as const satisfies Record<string, { label: string; tone: Tone; icon: LucideIcon }>;

export type MarkKind = keyof typeof MARK_APPEARANCES;

/** The badge and the note below a setting whose state needs attention. */
export interface SettingMark {
  kind: MarkKind;
  note: string;
}

export interface MarkedParam extends SettingParam {
  mark: SettingMark | null;
}

function getProblemMark(param: SettingParam, problem: SettingProblem): SettingMark | null {
  if (problem.kind === 'invalid_value') {
    return problem.param === param ? { kind: 'invalid', note: `Device has ${formatValue(param, param.value)}` } : null;
  }
  if (problem.lower === param) return { kind: 'conflict', note: `Must be below ${problem.upper.name}` };
  if (problem.upper === param) return { kind: 'conflict', note: `Must be above ${problem.lower.name}` };
  return null;
}

function getWriteMark(param: SettingParam, activeWrite: ActiveWrite): SettingMark | null {
  const change = findSetting(activeWrite.changes, param.code);
  if (change === undefined) return null;
  return {
    kind: activeWrite.isInterrupted ? 'unknown' : 'writing',
    note: `Sent ${formatValue(param, change.newValue)}, was ${formatValue(param, change.oldValue)}`,
  };
}

function getEditMark(param: SettingParam): SettingMark | null {
  const { value, pendingValue, notAppliedValue } = param;
  const deviceText = formatValue(param, value);
  if (notAppliedValue !== null && (pendingValue ?? notAppliedValue) === notAppliedValue) {
    return { kind: 'not_applied', note: `Sent ${formatValue(param, notAppliedValue)}, the device has ${deviceText}` };
  }
  return pendingValue === null ? null : { kind: 'pending', note: `Device has ${deviceText}` };
}

export function getMarkedParams(state: SettingsState): MarkedParam[] {
  const { activeWrite } = state;
  const params = getSettingParams(state);
  const problems = findSettingProblems(params);
  return params.map((param) => {
    const writeMark = activeWrite && getWriteMark(param, activeWrite);
    const problemMark = problems.map((problem) => getProblemMark(param, problem)).find((mark) => mark !== null);
    return { ...param, mark: writeMark ?? problemMark ?? getEditMark(param) };
  });
}
