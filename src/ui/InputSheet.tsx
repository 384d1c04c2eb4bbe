import { useState, type ReactElement } from 'react';

import { Button, BUTTON_ROW_ITEM, ButtonRow } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';

interface InputSheetProps extends Omit<SheetProps, 'footer'> {
  submitLabel: string;
  isValid: boolean;
  /** True once the text differs from its initial value. */
  isDirty: boolean;
  discardTitle?: string;
  onSubmit: () => void;
}

/** A `Sheet` for typed text. Dismissing it asks before it discards the text; Cancel does not. */
export function InputSheet({
  submitLabel,
  isValid,
  isDirty,
  discardTitle = 'Discard the typed value?',
  onSubmit,
  onClose,
  ...sheetProps
}: InputSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
        footer={
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onClose} style={BUTTON_ROW_ITEM} />
            <Button label={submitLabel} isDisabled={!isValid} onPress={onSubmit} style={BUTTON_ROW_ITEM} />
          </ButtonRow>
        }
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={discardTitle}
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
