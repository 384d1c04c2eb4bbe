import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { createTimestamp } from '@/domain/timestamp';
import type { SavedFile } from '@/storage/schema';
import { Button } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { formatBytes } from '@/ui/formatNumber';
import { formatDate } from '@/ui/formatTime';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { FILE_KINDS } from './fileKinds';

interface FileMenuSheetProps {
  file: SavedFile;
  onShare: () => void;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function FileMenuSheet({ file, onShare, onRename, onDelete, onClose }: FileMenuSheetProps): ReactElement {
  const details = [
    FILE_KINDS[file.kind].label,
    file.deviceName,
    formatDate(createTimestamp(file.createdAt)),
    formatBytes(file.sizeBytes),
  ];
  return (
    <Sheet
      title={file.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <CardGroup>
        <ListRow title="Share" leading={<Icon icon={Share2} />} onPress={onShare} />
        <ListRow title="Rename" leading={<Icon icon={Pencil} />} onPress={onRename} />
        <ListRow title="Delete" titleColor="danger" leading={<Icon icon={Trash} color="danger" />} onPress={onDelete} />
      </CardGroup>
    </Sheet>
  );
}
