import { customAlphabet } from 'nanoid/non-secure';

import type { FileKind } from '@/domain/fileContent';
import type { FileExtension } from '@/formats/fileParts';

/** A main file has the path `<id>.<kind>.<extension>`, and its companion `<id>.companion.<extension>`. */
type PartRole = FileKind | 'companion';

interface ParsedPath {
  id: string;
  createdAt: number;
  role: PartRole;
  isTemporary: boolean;
}

const PATH_PATTERN = /^((\d+)-[a-z0-9]+)\.(status|log|graph|settings|report|companion)\.[a-z0-9]+(\.tmp)?$/;

const createRandomSuffix = customAlphabet('abcdefghijklmnopqrstuvwxyz0123456789', 12);

/** The id contains `createdAt`, and the path the kind, so that a lost row can be rebuilt from the path. */
export function createFileId(createdAt: number): string {
  return `${createdAt}-${createRandomSuffix()}`;
}

export function createPath(id: string, role: PartRole, extension: FileExtension): string {
  return `${id}.${role}.${extension}`;
}

export function getTemporaryPath(path: string): string {
  return `${path}.tmp`;
}

export function getExtension(path: string): FileExtension {
  return path.slice(path.lastIndexOf('.') + 1) as FileExtension;
}

/** Returns null for a path that this module did not create. */
export function parsePath(path: string): ParsedPath | null {
  const [, id, createdAt, role, temporarySuffix] = PATH_PATTERN.exec(path) ?? [];
  if (id === undefined) return null;
  return { id, createdAt: Number(createdAt), role: role as PartRole, isTemporary: temporarySuffix !== undefined };
}
