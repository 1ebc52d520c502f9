import { COLLECTION_NAMES, type CollectionName } from '../../domain/records';
import type { ReportError, Unsubscribe } from '../core/platform';
import type { RecordsService } from '../records/recordsService';
import type { CloudDocument, CloudSession, DocumentPosition } from './cloudBackend';
import { mergeDocuments } from './mergeDocuments';
import type { EndPositions } from './pullChanges';

/** Bounds the size of a snapshot while another device uploads a long history. */
const LIVE_PAGE_SIZE = 100;

interface LiveChangesOptions {
  session: CloudSession;
  records: RecordsService;
  startPositions: EndPositions;
  onHabitsMerged(): void;
  /** A listener has ended, or a page could not be saved. */
  onError(error: unknown): void;
  reportError: ReportError;
}

/** Merges documents as they are written. It moves no cursor, so the next pull fills any gap. */
export function listenForChanges(options: LiveChangesOptions): Unsubscribe {
  const { session, records, startPositions, onHabitsMerged, onError, reportError } = options;
  const listeners = new Map<CollectionName, Unsubscribe>();

  async function mergePage(collection: CollectionName, documents: CloudDocument[]) {
    await records.execute(mergeDocuments(collection, documents, reportError));
    if (collection === 'habits') onHabitsMerged();
  }

  function listenAfter(collection: CollectionName, after: DocumentPosition | null) {
    function onPage(documents: CloudDocument[]) {
      const lastDocument = documents.at(-1);
      if (lastDocument === undefined) return;
      mergePage(collection, documents).catch(onError);
      if (documents.length === LIVE_PAGE_SIZE) listenAfter(collection, lastDocument.position);
    }

    listeners.get(collection)?.();
    const query = { collection, after, limit: LIVE_PAGE_SIZE };
    listeners.set(collection, session.listen(query, { onPage, onError }));
  }

  for (const collection of COLLECTION_NAMES) listenAfter(collection, startPositions[collection]);
  return () => listeners.forEach((unsubscribe) => unsubscribe());
}
