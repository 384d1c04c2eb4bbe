import type { ReactElement } from 'react';

import { TONE_ICONS } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { formatCount, formatNumber } from '@/ui/formatNumber';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { FILE_KINDS } from './fileKinds';
import type { ImportOutcome, ImportReport } from './importFiles';

/** The sheet is not virtualized, so files that were imported without a warning are listed only up to this count. */
const MAX_CLEAN_ROWS = 50;

function OutcomeRow({ outcome }: { outcome: ImportOutcome }): ReactElement {
  if (outcome.status === 'failed') {
    const leading = <IconTile icon={TONE_ICONS.danger} tone="danger" />;
    return <ListRow title={outcome.fileName} subtitle={`Not imported. ${outcome.message}`} leading={leading} />;
  }
  const { file, warnings } = outcome;
  const tone = warnings.length > 0 ? 'warning' : 'success';
  const summary = [FILE_KINDS[file.kind].label, file.deviceName].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={file.name}
      subtitle={[summary, ...warnings].join('\n')}
      leading={<IconTile icon={TONE_ICONS[tone]} tone={tone} />}
    />
  );
}

function formatTitle(importedCount: number, totalCount: number): string {
  if (importedCount === 0) return 'No files imported';
  if (importedCount === totalCount) return `${formatCount(totalCount, 'file')} imported`;
  return `${formatNumber(importedCount)} of ${formatCount(totalCount, 'file')} imported`;
}

interface ImportResultSheetProps {
  report: ImportReport;
  onClose: () => void;
}

export function ImportResultSheet({
  report: { outcomes, isCancelled },
  onClose,
}: ImportResultSheetProps): ReactElement {
  const failures = outcomes.filter((outcome) => outcome.status === 'failed');
  const imports = outcomes.filter((outcome) => outcome.status === 'imported');
  const cleanImports = imports.filter(({ warnings }) => warnings.length === 0);
  const rows = [
    ...failures,
    ...imports.filter(({ warnings }) => warnings.length > 0),
    ...cleanImports.slice(0, MAX_CLEAN_ROWS),
  ];
  const unlistedCount = outcomes.length - rows.length;
  return (
    <Sheet
      title={formatTitle(imports.length, outcomes.length)}
      subtitle={isCancelled ? 'You cancelled the rest of the import.' : undefined}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <CardGroup>
        {rows.map((outcome, index) => (
          <OutcomeRow key={index} outcome={outcome} />
        ))}
      </CardGroup>
      {unlistedCount > 0 && <Text color="textSecondary">and {formatNumber(unlistedCount)} more imported</Text>}
    </Sheet>
  );
}
