import type { SettingDefinition } from '@/domain/settings/settingDefinition';
import type { SettingParam } from '@/domain/settings/settingParam';

/** A setting that the catalogue defines and whose value is known. */
interface EditableParam extends SettingParam {
  definition: SettingDefinition;
  value: number;
}

export interface EditorSheetProps {
  param: EditableParam;
  onSubmit: (scaledValue: number) => void;
  onClose: () => void;
}

export function isEditable(param: SettingParam): param is EditableParam {
  return param.definition !== null && param.value !== null;
}
