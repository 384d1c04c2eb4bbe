import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { formatPercent } from '@/ui/formatNumber';
import { ProgressBar } from '@/ui/Progress';
import { Sheet } from '@/ui/Sheet';

interface ProgressSheetProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressSheet({ title, fraction, onCancel }: ProgressSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      subtitle={formatPercent(100 * fraction)}
      onClose={onCancel}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <ProgressBar label={title} fraction={fraction} />
    </Sheet>
  );
}
