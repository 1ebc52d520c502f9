import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createUiYielder } from '../core/yieldToUi';
import { type BackupDirectory, FILE_TYPES, type FileAccess, type FileChunks } from './fileAccess';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

async function writeChunks(file: File, chunks: FileChunks): Promise<void> {
  const yieldToUi = createUiYielder();
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    for (const chunk of chunks) {
      handle.writeBytes(chunk);
      await yieldToUi();
    }
  } finally {
    handle.close();
  }
}

function createBackupDirectory(): BackupDirectory {
  const directory = new Directory(Paths.document, 'safety-backups');
  return {
    async list() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((item) => item instanceof File)
        .filter((file) => file.name !== TEMPORARY_FILE_NAME)
        .map((file) => ({ name: file.name, byteCount: file.size }));
    },
    read: (name) => new File(directory, name).bytes(),
    async write(name, chunks) {
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      try {
        await writeChunks(temporaryFile, chunks);
      } catch (error) {
        // The usual cause is a full disk, which the partial file would keep full.
        if (temporaryFile.exists) temporaryFile.delete();
        throw error;
      }
      await temporaryFile.move(new File(directory, name), { overwrite: true });
    },
    remove: async (name) => new File(directory, name).delete(),
  };
}

export function createExpoFileAccess(): FileAccess {
  return {
    async pickFile() {
      // No type filter: providers report CSV and JSON files under many MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (asset === undefined) return null;
      const cachedCopy = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: cachedCopy.size,
        readBytes: () => cachedCopy.bytes(),
        release: () => cachedCopy.delete(),
      };
    },
    async shareFiles(files) {
      // A receiving app can read its file after the sheet closes, so the next export removes it.
      const directory = new Directory(Paths.cache, 'exports');
      if (directory.exists) directory.delete();
      for (const { name, type, chunks } of files) {
        const file = new File(directory, name);
        await writeChunks(file, chunks);
        await shareAsync(file.uri, FILE_TYPES[type]);
      }
    },
    shareImage: (uri) => shareAsync(uri, FILE_TYPES.png),
    backupDirectory: createBackupDirectory(),
  };
}
