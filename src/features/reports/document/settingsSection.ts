import { DISPLAY_GROUP_LABELS, groupSettings, identifySettings } from '@/domain/settings/settingParam';
import { formatDateTimeWithOffset } from '@/ui/formatTime';

import { formatRange, formatValue } from '../../settings/formatSetting';
import type { ReportContent } from '../reportData';
import { renderEmptySection, renderSection, renderTable } from './blocks';
import { markup, type MarkupValue } from './markup';

const TITLE = 'Settings';

export function renderSettingsSection(content: ReportContent['settings']): MarkupValue {
  if (content.kind === 'missing') return renderEmptySection(TITLE, content.reason);
  const groups = groupSettings(identifySettings(content.device.type, content.settings));
  const [firstTable, ...otherTables] = groups.map(({ group, settings }) =>
    renderTable(
      'settings',
      [DISPLAY_GROUP_LABELS[group], 'Value', 'Allowed'],
      settings.map((setting) => [
        setting.name,
        markup`<strong>${formatValue(setting, setting.value)}</strong>`,
        formatRange(setting),
      ]),
    ),
  );
  if (firstTable === undefined) return renderEmptySection(TITLE, 'The device reported no settings.');
  // A page can end between two groups.
  return [
    renderSection(TITLE, `Read on ${formatDateTimeWithOffset(content.readAt)}`, firstTable),
    otherTables.map((table) => markup`<div class="unbroken">${table}</div>`),
  ];
}
