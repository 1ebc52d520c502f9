import { type Directory, File } from 'expo-file-system';

import type { CheckInInbox } from './widgetBridge';

export function createFileInbox(directory: Directory): CheckInInbox {
  return {
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    readFile: (fileName) => new File(directory, fileName).text(),
    async writeFile(fileName, text) {
      directory.create({ idempotent: true, intermediates: true });
      new File(directory, fileName).write(text);
    },
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
  };
}
