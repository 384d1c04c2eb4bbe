import { isApplied } from '@/domain/settings/settingChange';
import { formatCount } from '@/ui/formatNumber';
import { showError, showSuccess } from '@/ui/toast';

import { formatList } from './formatSetting';
import type { SettingsState } from './settingsState';

/** Reports a read-back on any screen: after a link loss it can arrive long after the write. */
export function announceWriteResult({ lastWrite }: SettingsState, previousState: SettingsState): void {
  if (lastWrite === null || lastWrite === previousState.lastWrite) return;
  const notAppliedNames = lastWrite.filter((outcome) => !isApplied(outcome)).map(({ name }) => name);
  if (notAppliedNames.length === 0) showSuccess('Settings written', 'The device confirmed every value.');
  else showError(`${formatCount(notAppliedNames.length, 'setting')} not applied`, formatList(notAppliedNames, 'and'));
}
