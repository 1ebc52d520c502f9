import { attempt, sortBy } from 'es-toolkit';

import type { ReportError } from '../core/platform';
import type { CheckInInbox } from './widgetBridge';
import { type WidgetCheckIn, widgetCheckInSchema } from './widgetContract';

const FILE_EXTENSION = '.json';

export interface CheckInFile {
  fileName: string;
  checkIn: WidgetCheckIn;
}

export function writeCheckInFile(inbox: CheckInInbox, checkIn: WidgetCheckIn): Promise<void> {
  return inbox.writeFile(`${checkIn.id}${FILE_EXTENSION}`, JSON.stringify(checkIn));
}

export async function hasCheckInFile(inbox: CheckInInbox, id: string): Promise<boolean> {
  return (await inbox.listFileNames()).includes(`${id}${FILE_EXTENSION}`);
}

/** Reads one file. A corrupt file is deleted; one that cannot be read stays for the next attempt. */
async function readCheckInFile(inbox: CheckInInbox, fileName: string): Promise<CheckInFile> {
  const text = await inbox.readFile(fileName);
  const [error, checkIn] = attempt(() => widgetCheckInSchema.parse(JSON.parse(text)));
  if (checkIn !== null) return { fileName, checkIn };
  await inbox.deleteFile(fileName);
  throw new Error(`Deleted the corrupt widget check-in file ${fileName}`, { cause: error });
}

/** Returns the valid check-in files, oldest first, and reports each of the others. */
export async function readCheckInFiles(
  inbox: CheckInInbox,
  reportError: ReportError,
): Promise<CheckInFile[]> {
  const files: CheckInFile[] = [];
  for (const fileName of await inbox.listFileNames()) {
    // The extension's atomic write briefly leaves a temporary file in the directory.
    if (!fileName.endsWith(FILE_EXTENSION)) continue;
    await readCheckInFile(inbox, fileName).then((file) => files.push(file), reportError);
  }
  return sortBy(files, [({ checkIn }) => checkIn.createdAt]);
}
