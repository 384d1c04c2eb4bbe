import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from './Banner';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'onClose' | 'footer'> {
  message?: string;
  /** A field that stays visible above the buttons, however long `children` is. */
  footerField?: ReactNode;
  /** The failure of the last attempt, shown as an error banner. */
  error?: string | null;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Shows a spinner on the confirm button and ignores further presses of it. */
  isBusy?: boolean;
  onConfirm: () => void;
  /** Also called when the sheet is dismissed. */
  onCancel: () => void;
}

/** A `Sheet` that asks one question. `children` holds any input. */
export function ConfirmSheet({
  message,
  footerField,
  error,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  isBusy = false,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      onClose={onCancel}
      footer={
        <>
          {footerField}
          {error ? <Banner tone="danger" title={error} isCompact /> : null}
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} style={styles.button} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isDisabled={isConfirmDisabled}
              isLoading={isBusy}
              onPress={onConfirm}
              style={styles.button}
            />
          </ButtonRow>
        </>
      }
    >
      {message ? (
        <>
          <Text color="textSecondary">{message}</Text>
          {children}
        </>
      ) : (
        children
      )}
    </Sheet>
  );
}

// A long confirm label takes width from Cancel. A second row would take height from the fields above the keyboard.
const styles = StyleSheet.create({ button: { ...BUTTON_ROW_ITEM, minWidth: '35%' } });
