import { createEventChannel } from '../../src/services/core/observable';
import type { Unsubscribe } from '../../src/services/core/platform';
import type { CloudDocument, DocumentPosition } from '../../src/services/sync/cloudBackend';

export interface MemoryDocument extends CloudDocument {
  fields: Record<string, unknown>;
}

/** One Firestore collection, without rules. */
export interface MemoryCollection {
  find(documentId: string): MemoryDocument | undefined;
  /** Returns every document, ordered by position. */
  listAll(): readonly MemoryDocument[];
  getPage(after: DocumentPosition | null, limit: number): MemoryDocument[];
  /** Stores `[documentId, fields]` pairs with `serverTime`, in epoch milliseconds. */
  save(documents: [string, object][], serverTime: number): void;
  removeWhere(isRemoved: (document: MemoryDocument) => boolean): void;
  subscribe(listener: () => void): Unsubscribe;
}

function isAfter({ id, position }: MemoryDocument, other: DocumentPosition): boolean {
  if (position.microseconds !== other.microseconds) {
    return position.microseconds > other.microseconds;
  }
  return other.documentId !== null && id > other.documentId;
}

export function createMemoryCollection(): MemoryCollection {
  const documents = new Map<string, MemoryDocument>();
  const changeEvents = createEventChannel<undefined>();
  let sortedDocuments: MemoryDocument[] | null = null;

  function listAll() {
    sortedDocuments ??= [...documents.values()].sort((first, second) =>
      isAfter(first, second.position) ? 1 : -1,
    );
    return sortedDocuments;
  }

  function publishChange() {
    sortedDocuments = null;
    changeEvents.emit(undefined);
  }

  return {
    find: (documentId) => documents.get(documentId),
    listAll,
    getPage(after, limit) {
      const startIndex = listAll().findIndex((item) => after === null || isAfter(item, after));
      return startIndex === -1 ? [] : listAll().slice(startIndex, startIndex + limit);
    },
    save(pairs, serverTime) {
      for (const [id, fields] of pairs) {
        const position = { microseconds: serverTime * 1000, documentId: id };
        documents.set(id, { id, fields: { ...fields }, position });
      }
      publishChange();
    },
    removeWhere(isRemoved) {
      for (const document of listAll().filter(isRemoved)) documents.delete(document.id);
      publishChange();
    },
    subscribe: changeEvents.subscribe,
  };
}
