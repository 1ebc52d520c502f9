import { noop } from 'es-toolkit';

import type { BackupDirectory, FileAccess, FileChunks } from '../../src/services/backup/fileAccess';

export interface MemoryFile {
  name: string;
  bytes: Uint8Array;
}

export interface MemoryFileAccess extends FileAccess {
  /** Every file that went to the share sheet, oldest first. */
  sharedFiles: MemoryFile[];
  sharedImageUris: string[];
  /** Sets what the next `pickFile` returns. Without it, the user cancels. */
  setNextPickedFile(file: MemoryFile): void;
}

function joinChunks(chunks: FileChunks): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function createMemoryBackupDirectory(): BackupDirectory {
  const files = new Map<string, Uint8Array>();
  return {
    list: async () => [...files].map(([name, bytes]) => ({ name, byteCount: bytes.length })),
    async read(name) {
      const bytes = files.get(name);
      if (bytes === undefined) throw new Error(`No backup file has the name ${name}`);
      return bytes;
    },
    async write(name, chunks) {
      files.set(name, joinChunks(chunks));
    },
    async remove(name) {
      files.delete(name);
    },
  };
}

export function createMemoryFileAccess(): MemoryFileAccess {
  const sharedFiles: MemoryFile[] = [];
  const sharedImageUris: string[] = [];
  let nextPickedFile: MemoryFile | null = null;

  return {
    sharedFiles,
    sharedImageUris,
    setNextPickedFile(file) {
      nextPickedFile = file;
    },
    async pickFile() {
      if (nextPickedFile === null) return null;
      const { name, bytes } = nextPickedFile;
      nextPickedFile = null;
      return { name, byteCount: bytes.length, readBytes: async () => bytes, release: noop };
    },
    async shareFiles(files) {
      sharedFiles.push(...files.map(({ name, chunks }) => ({ name, bytes: joinChunks(chunks) })));
    },
    async shareImage(uri) {
      sharedImageUris.push(uri);
    },
    backupDirectory: createMemoryBackupDirectory(),
  };
}
