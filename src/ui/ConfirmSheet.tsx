import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from './Banner';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'children'> {
  message?: string;
  /** A hazard of confirming, shown as a warning banner. */
  warning?: string;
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
  title,
  subtitle,
  message,
  warning,
  error,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onCancel}
      footer={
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
      }
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {warning ? <Banner tone="warning" title={warning} /> : null}
      {children}
      {error ? <Banner tone="danger" title={error} /> : null}
    </Sheet>
  );
}

// A long confirm label takes width from Cancel. A second row would take height from the fields above the keyboard.
const styles = StyleSheet.create({ button: { ...BUTTON_ROW_ITEM, minWidth: '35%' } });
