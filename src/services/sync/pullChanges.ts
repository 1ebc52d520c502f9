import { MILLISECONDS_PER_MINUTE } from '../../domain/calendar';
import type { CollectionName } from '../../domain/records';
import type { ReportError } from '../core/platform';
import type { Command, RecordsService } from '../records/recordsService';
import type { CloudSession, DocumentPosition } from './cloudBackend';
import { mergeDocuments } from './mergeDocuments';
import { loadCursor, saveCursor } from './syncStorage';

export const PULL_PAGE_SIZE = 250;

/**
 * `serverUpdatedAt` is the time of a request, not of its commit, so a document can appear behind
 * one that was already read. A cursor therefore stays this far behind the server's clock.
 */
const OVERLAP_MILLISECONDS = 2 * MILLISECONDS_PER_MINUTE;

const CONTENT_COLLECTIONS = ['entries', 'notes', 'reminders'] as const;

/** The last document that a pull read in each collection. */
export type EndPositions = Record<CollectionName, DocumentPosition | null>;

interface PullOptions {
  session: CloudSession;
  records: RecordsService;
  /** The server's clock before the first page, in epoch milliseconds. */
  serverTime: number;
  onProgress(completedCount: number): void;
  reportError: ReportError;
}

/**
 * Rewinds the content cursors if a habit has returned after this device purged its content, so
 * that the next pull downloads that content again. Returns whether it did.
 */
export const rewindForRestoredHabits: Command<boolean> = async ({ repositories }) => {
  if (!(await repositories.deletions.takeRestoredAfterPurge())) return false;
  for (const collection of CONTENT_COLLECTIONS) await saveCursor(repositories, collection, null);
  return true;
};

/** Merges every document after the cursors. Each page commits with its cursor. */
export async function pullChanges(options: PullOptions): Promise<EndPositions> {
  const { session, records, serverTime, onProgress, reportError } = options;
  const cursorLimit = {
    microseconds: (serverTime - OVERLAP_MILLISECONDS) * 1000,
    documentId: null,
  };
  let completedCount = 0;

  async function pullCollection(collection: CollectionName) {
    let after = await records.read((repositories) => loadCursor(repositories, collection));
    for (;;) {
      const documents = await session.getPage({ collection, after, limit: PULL_PAGE_SIZE });
      const position = documents.at(-1)?.position;
      if (position === undefined) return after;

      const cursor = position.microseconds <= cursorLimit.microseconds ? position : cursorLimit;
      const mergePage = mergeDocuments(collection, documents, reportError);
      await records.execute(async (transaction) => {
        await mergePage(transaction);
        await saveCursor(transaction.repositories, collection, cursor);
      });
      completedCount += documents.length;
      onProgress(completedCount);
      if (documents.length < PULL_PAGE_SIZE) return position;
      after = position;
    }
  }

  const habits = await pullCollection('habits');
  await records.execute(rewindForRestoredHabits);
  const reminders = await pullCollection('reminders');
  const entries = await pullCollection('entries');
  const notes = await pullCollection('notes');
  return { habits, entries, notes, reminders };
}
