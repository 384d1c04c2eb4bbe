import type { PickedFile } from '@/services/files';

/** The files that make one import. */
export interface FileGroup {
  main: PickedFile;
  /** The .dat of a .cfg, or the .png of a .csv. */
  companion: PickedFile | null;
}

export interface FileNameParts {
  /** Without directories. */
  baseName: string;
  /** `baseName` without its extension. */
  stem: string;
  /** In lower case, without the point. */
  extension: string;
}

const COMPANION_EXTENSIONS = new Map([
  ['cfg', 'dat'],
  ['csv', 'png'],
]);

/** The optional notes of a COMTRADE record, which the app does not read. */
const COMTRADE_NOTE_EXTENSIONS = ['hdr', 'inf'];

export function splitFileName(path: string): FileNameParts {
  const baseName = path.split(/[/\\]/).at(-1) ?? path;
  const [, stem = baseName, extension = ''] = /^(.+)\.([^.]*)$/.exec(baseName) ?? [];
  return { baseName, stem, extension: extension.toLowerCase() };
}

/** Pairs the files whose paths differ only in the extension and in letter case. Keeps the order of `files`. */
export function groupFiles(files: readonly PickedFile[]): FileGroup[] {
  const filesByPath = new Map<string, PickedFile[]>();
  for (const file of files) {
    const path = foldPath(file.fileName);
    filesByPath.set(path, [...(filesByPath.get(path) ?? []), file]);
  }
  const getSiblings = ({ fileName }: PickedFile, extension: string): PickedFile[] =>
    filesByPath.get(foldPath(fileName).replace(/[^.]*$/, extension)) ?? [];

  const groups = files.map((main): FileGroup => {
    const { extension } = splitFileName(main.fileName);
    const companionExtension = COMPANION_EXTENSIONS.get(extension);
    if (companionExtension === undefined) return { main, companion: null };
    const companions = getSiblings(main, companionExtension);
    // Files with equal names come from different directories, and nothing says which belong together.
    const isUnambiguous = companions.length === 1 && getSiblings(main, extension).length === 1;
    return { main, companion: isUnambiguous ? (companions[0] ?? null) : null };
  });
  const companions = new Set(groups.map(({ companion }) => companion));
  const isComtradeNote = (file: PickedFile): boolean =>
    COMTRADE_NOTE_EXTENSIONS.includes(splitFileName(file.fileName).extension) && getSiblings(file, 'cfg').length > 0;
  return groups.filter(({ main }) => !companions.has(main) && !isComtradeNote(main));
}

function foldPath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}
