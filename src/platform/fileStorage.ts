import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/files';

import { writeFile } from './writeFile';

const DIRECTORY_NAME = 'saved-files';

function getFile(path: string): File {
  return new File(Paths.document, DIRECTORY_NAME, path);
}

export const fileStorage: FileStorage = {
  list: async () => {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  exists: async (path) => getFile(path).exists,
  getSize: async (path) => getFile(path).size,
  read: async (path) => getFile(path).bytes(),
  write: async (path, bytes) => writeFile(getFile(path), bytes),
  move: async (fromPath, toPath) => getFile(fromPath).move(getFile(toPath)),
  remove: async (path) => {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
