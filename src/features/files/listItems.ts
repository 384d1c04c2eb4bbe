import { startOfDay } from 'date-fns/startOfDay';

import type { FileKind } from '@/domain/fileContent';
import { foldName } from '@/storage/fileName';
import type { SavedFile } from '@/storage/schema';

export interface FileFilter {
  query: string;
  /** Null for every kind. */
  kind: FileKind | null;
}

export type ListItem =
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'file'; key: string; file: SavedFile; isFirst: boolean; isLast: boolean };

/** Returns the files of `kind` whose name, device name or serial number contains each word of `query`. */
export function filterFiles(files: readonly SavedFile[], { query, kind }: FileFilter): readonly SavedFile[] {
  const filesOfKind = kind === null ? files : files.filter((file) => file.kind === kind);
  const words = foldName(query).match(/\S+/g);
  if (words === null) return filesOfKind;

  // Folding is slow, and many files share a device.
  const foldedDevices = new Map<string, string>();
  return filesOfKind.filter(({ foldedName, deviceName, deviceSerial }) => {
    const device = `${deviceName ?? ''} ${deviceSerial ?? ''}`;
    const foldedDevice = foldedDevices.get(device) ?? foldName(device);
    foldedDevices.set(device, foldedDevice);
    return words.every((word) => foldedName.includes(word) || foldedDevice.includes(word));
  });
}

/** Inserts a heading before each local day. `files` is newest first. */
export function groupByDay(files: readonly SavedFile[]): ListItem[] {
  const items: ListItem[] = [];
  let dayStartMs = Infinity;
  files.forEach((file, index) => {
    const isFirst = file.createdAt < dayStartMs;
    if (isFirst) {
      dayStartMs = startOfDay(file.createdAt).getTime();
      items.push({ type: 'day', key: String(dayStartMs), dayStartMs });
    }
    const isLast = (files[index + 1]?.createdAt ?? -Infinity) < dayStartMs;
    items.push({ type: 'file', key: file.id, file, isFirst, isLast });
  });
  return items;
}
