import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { formatCount } from '@/ui/formatNumber';
import { Text } from '@/ui/Text';

import type { Logger } from './logger';
import { useLoggerDisabledReason } from './useLoggerDisabledReason';

interface PendingEditsFooterProps {
  logger: Logger;
  editCount: number;
  onWrite: () => void;
}

export function PendingEditsFooter({ logger, editCount, onWrite }: PendingEditsFooterProps): ReactElement {
  const disabledReason = useLoggerDisabledReason(logger, 'write');
  return (
    <>
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong">{formatCount(editCount, 'change')}</Text>
        {` · ${disabledReason ?? 'Not on the device yet'}`}
      </Text>
      <ButtonRow>
        <Button
          label="Undo"
          accessibilityLabel="Undo changes"
          variant="secondary"
          onPress={() => logger.discardEdits()}
          style={styles.undoButton}
        />
        <Button
          label="Write to device"
          isDisabled={disabledReason !== null}
          onPress={onWrite}
          style={BUTTON_ROW_ITEM}
        />
      </ButtonRow>
    </>
  );
}

// No minimum width, so that it fits beside the longer label on a small phone.
const styles = StyleSheet.create({ undoButton: { flexGrow: 1 } });
