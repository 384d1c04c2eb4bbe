import Diff from 'lucide-react-native/icons/diff';
import { useState, type ReactElement } from 'react';

import { parseScaledInteger, toggleSign } from '@/domain/numberInput';
import { unscaleSettingValue } from '@/domain/settings/catalogue';
import { isSettingValueValid } from '@/domain/settings/validation';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { formatCount } from '@/ui/formatNumber';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import type { EditorSheetProps } from './editableParam';
import { formatRange, formatValue } from './formatSetting';

export function NumberEditorSheet({ param, onSubmit, onClose }: EditorSheetProps): ReactElement {
  const { name, definition, value, pendingValue, min } = param;
  const { decimals } = definition;
  const [initialText] = useState(unscaleSettingValue(definition, pendingValue ?? value).toFixed(decimals));
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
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
    <>
      <Sheet
        title={name}
        subtitle={`Device has ${formatValue(param, value)}`}
        onClose={() => (text === initialText ? onClose() : setIsConfirmingDiscard(true))}
        footer={
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onClose} style={BUTTON_ROW_ITEM} />
            <Button label="Set" isDisabled={!isValid} onPress={submitValue} style={BUTTON_ROW_ITEM} />
          </ButtonRow>
        }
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
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard the typed value?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
