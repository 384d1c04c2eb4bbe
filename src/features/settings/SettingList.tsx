import { useState, type ReactElement } from 'react';

import { findSetting } from '@/domain/settings/settingRecord';
import { useSessionState } from '@/session/SessionContext';
import { CardGroup } from '@/ui/Card';

import { isEditable } from './editableParam';
import { NumberEditorSheet } from './NumberEditorSheet';
import { OptionEditorSheet } from './OptionEditorSheet';
import type { MarkedParam } from './settingMarks';
import { SettingRow } from './SettingRow';
import { useDeviceSettings } from './SettingsProvider';

interface SettingListProps {
  params: readonly MarkedParam[];
  /** Names each setting's group, for search results. */
  showsGroups?: boolean;
}

/** The rows of the connected device's settings, with their editors. */
export function SettingList({ params, showsGroups = false }: SettingListProps): ReactElement {
  const deviceSettings = useDeviceSettings();
  const isReadOnly = useSessionState((state) => state.info.isReadOnly);
  const [editedCode, setEditedCode] = useState<number | null>(null);

  function setValue(code: number, value: number): void {
    deviceSettings.setPendingValues([{ code, value }]);
    setEditedCode(null);
  }

  function renderEditor(): ReactElement | null {
    const param = findSetting(params, editedCode);
    if (param === undefined || !isEditable(param)) return null;
    const EditorSheet = param.definition.options.length > 0 ? OptionEditorSheet : NumberEditorSheet;
    return (
      <EditorSheet
        key={param.code}
        param={param}
        onSubmit={(value) => setValue(param.code, value)}
        onClose={() => setEditedCode(null)}
      />
    );
  }

  return (
    <>
      <CardGroup>
        {params.map((param) => (
          <SettingRow
            key={param.code}
            param={param}
            showsGroup={showsGroups}
            onEdit={!isReadOnly && isEditable(param) ? () => setEditedCode(param.code) : undefined}
            onUndo={() => deviceSettings.discardPendingValues([param.code])}
          />
        ))}
      </CardGroup>
      {renderEditor()}
    </>
  );
}
