import { noop } from 'es-toolkit';

import {
  type BackupDirectory,
  FILE_TYPES,
  type FileAccess,
  type PickedFile,
} from '../../src/services/backup/fileAccess';

const BACKUP_CACHE_NAME = 'safety-backups';

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && {
          name: file.name,
          byteCount: file.size,
          readBytes: () => readBlob(file),
          release: noop,
        },
      );
    });
    input.click();
  });
}

/** Keeps the backups in Cache Storage, which survives a reload and replaces an item atomically. */
function createBrowserBackupDirectory(): BackupDirectory {
  const openCache = () => caches.open(BACKUP_CACHE_NAME);

  async function getBlob(name: string): Promise<Blob> {
    const response = await (await openCache()).match(`/${name}`);
    if (response === undefined) throw new Error(`No backup file has the name ${name}`);
    return response.blob();
  }

  return {
    async list() {
      const requests = await (await openCache()).keys();
      const names = requests.map((request) => new URL(request.url).pathname.slice(1));
      return Promise.all(
        names.map(async (name) => ({ name, byteCount: (await getBlob(name)).size })),
      );
    },
    read: async (name) => readBlob(await getBlob(name)),
    async write(name, chunks) {
      await (await openCache()).put(`/${name}`, new Response(new Blob([...chunks])));
    },
    async remove(name) {
      await (await openCache()).delete(`/${name}`);
    },
  };
}

/** Picks files with the browser's chooser, and downloads what a phone would share. */
export function createBrowserFileAccess(): FileAccess {
  return {
    pickFile,
    async shareFiles(files) {
      for (const { name, type, chunks } of files) {
        const url = URL.createObjectURL(new Blob([...chunks], { type: FILE_TYPES[type].mimeType }));
        downloadUrl(url, name);
        URL.revokeObjectURL(url);
      }
    },
    shareImage: async (uri) => downloadUrl(uri, 'yeartile.png'),
    backupDirectory: createBrowserBackupDirectory(),
  };
}
