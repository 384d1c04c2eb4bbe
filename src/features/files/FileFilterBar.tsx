import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileKind } from '@/domain/fileContent';
import { Chip, ChipRow } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { SearchField } from '@/ui/SearchField';
import { SPACING } from '@/ui/theme';

import { FILE_KINDS } from './fileKinds';
import type { FileFilter } from './listItems';

const KINDS = Object.keys(FILE_KINDS) as FileKind[];

interface FileFilterBarProps {
  filter: FileFilter;
  onChange: (filter: FileFilter) => void;
  /** Null in selection mode. */
  onStartSelection: (() => void) | null;
}

export function FileFilterBar({ filter, onChange, onStartSelection }: FileFilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[styles.searchRow, onStartSelection && styles.rowWithButton]}>
        <View style={styles.searchField}>
          <SearchField
            placeholder="Name or device"
            value={filter.query}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </View>
        {onStartSelection && <IconButton icon={ListChecks} label="Select files" onPress={onStartSelection} />}
      </View>
      <ChipRow>
        {[null, ...KINDS].map((kind) => (
          <Chip
            key={kind ?? 'all'}
            label={kind === null ? 'All' : FILE_KINDS[kind].filterLabel}
            isSelected={kind === filter.kind}
            onPress={() => onChange({ ...filter, kind })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center' },
  // Aligns the icon, not its touch target, with the screen margin.
  rowWithButton: { marginRight: -SPACING.md },
  searchField: { flex: 1 },
});
