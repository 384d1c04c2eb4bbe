import { StorageError } from '@/domain/storageError';
import type { FileStorage } from '@/services/files';

export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();
  /** A write beyond this total leaves a partial file and rejects, as on a full disk. */
  capacityBytes = Infinity;

  async list(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async exists(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async getSize(path: string): Promise<number> {
    return this.getBytes(path).length;
  }

  async read(path: string): Promise<Uint8Array> {
    return this.getBytes(path).slice();
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    this.files.delete(path);
    const freeBytes = this.getFreeBytes();
    this.files.set(path, new Uint8Array(bytes.subarray(0, freeBytes)));
    if (bytes.length > freeBytes) throw new StorageError('disk_full', `no space for ${bytes.length} bytes`);
  }

  async move(fromPath: string, toPath: string): Promise<void> {
    if (this.files.has(toPath)) throw new Error(`toPath ${toPath} already exists`);
    this.files.set(toPath, this.getBytes(fromPath));
    this.files.delete(fromPath);
  }

  async remove(path: string): Promise<void> {
    this.files.delete(path);
  }

  private getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (bytes === undefined) throw new Error(`no file at path ${path}`);
    return bytes;
  }

  private getFreeBytes(): number {
    if (this.capacityBytes === Infinity) return Infinity;
    const usedBytes = [...this.files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    return Math.max(0, this.capacityBytes - usedBytes);
  }
}
