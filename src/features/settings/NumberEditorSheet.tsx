import Diff from 'lucide-react-native/icons/diff';
import { useState, type ReactElement } from 'react';

import { parseScaledInteger, toggleSign } from '@/domain/numberInput';
import { unscaleSettingValue } from '@/domain/settings/catalogue';
import { isSettingValueValid } from '@/domain/settings/validation';
import { formatCount } from '@/ui/formatNumber';
import { IconButton } from '@/ui/IconButton';
import { InputSheet } from '@/ui/InputSheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import type { EditorSheetProps } from './editableParam';
import { formatRange, formatValue } from './formatSetting';

export function NumberEditorSheet({ param, onSubmit, onClose }: EditorSheetProps): ReactElement {
  const { name, definition, value, pendingValue, min } = param;
  const { decimals } = definition;
  const [initialText] = useState(unscaleSettingValue(definition, pendingValue ?? value).toFixed(decimals));
  const [text, setText] = useState(initialText);
  const scaledValue = parseScaledInteger(text, decimals);
  const isValid = scaledValue !== null && isSettingValueValid(definition, param, scaledValue);
  const rangeHint = `Allowed: ${formatRange(param)}`;

  function getError(): string | null {
    if (isValid || text.trim() === '') return null;
    if (scaledValue !== null) return `Not allowed. Enter ${formatRange(param)}.`;
    const numberKind = decimals === 0 ? 'a whole number' : `a number with at most ${formatCount(decimals, 'decimal')}`;
    return `Enter ${numberKind}, ${formatRange(param)}.`;
  }

  function submitValue(): void {
    if (isValid) onSubmit(scaledValue);
  }

  return (
    <InputSheet
      title={name}
      subtitle={`Device has ${formatValue(param, value)}`}
      submitLabel="Set"
      isValid={isValid}
      isDirty={text !== initialText}
      onSubmit={submitValue}
      onClose={onClose}
    >
      <TextField
        label="New value"
        unit={definition.unit}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitValue}
        inputMode={decimals === 0 ? 'numeric' : 'decimal'}
        autoFocus
        selectTextOnFocus
        hint={rangeHint}
        error={getError()}
        trailing={
          min < 0 && (
            <IconButton icon={Diff} label="Change sign" color="accent" onPress={() => setText(toggleSign(text))} />
          )
        }
      />
      <Text color="textSecondary">{definition.help}</Text>
    </InputSheet>
  );
}
