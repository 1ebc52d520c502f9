export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
} as const;

/** The bytes of a file in consecutive chunks, so that writing it never blocks for long. */
export type FileChunks = readonly Uint8Array<ArrayBuffer>[];

export interface FileInfo {
  name: string;
  byteCount: number;
}

export interface PickedFile extends FileInfo {
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that picking made. The user's own file is never changed. */
  release(): void;
}

interface OutgoingFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  chunks: FileChunks;
}

/** The app's private directory of safety backups. */
export interface BackupDirectory {
  list(): Promise<FileInfo[]>;
  read(name: string): Promise<Uint8Array>;
  /** Atomic: after a failure or a kill, `name` is either complete or absent. */
  write(name: string, chunks: FileChunks): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface FileAccess {
  /** Opens the system's file chooser. Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet for each file in turn. */
  shareFiles(files: readonly OutgoingFile[]): Promise<void>;
  /** Opens the share sheet for the PNG at `uri`. */
  shareImage(uri: string): Promise<void>;
  backupDirectory: BackupDirectory;
}
