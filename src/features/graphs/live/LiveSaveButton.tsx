import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { SIZES, SPACING } from '@/ui/theme';

import { useLiveGraph } from './useLiveGraph';
import type { LiveGraphSaver } from './useSaveLiveGraph';

export function LiveSaveButton({
  saver,
  isCompact = false,
}: {
  saver: LiveGraphSaver;
  isCompact?: boolean;
}): ReactElement {
  const { recording, isEmpty } = useLiveGraph();
  return (
    <Button
      label="Save"
      icon={Download}
      isLoading={saver.isSaving}
      isDisabled={isEmpty}
      accessibilityHint={isEmpty ? 'There are no values to save yet' : 'Saves the values and a picture'}
      onPress={() => saver.saveGraph(recording)}
      style={isCompact && styles.compact}
    />
  );
}

const styles = StyleSheet.create({ compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md } });
