import type { CollectionName } from '../../../domain/records';
import type { CloudDocument, DocumentPosition } from '../cloudBackend';

// Shared by Firestore Lite and the full SDK, each of which has its own Timestamp class.

export const SERVER_TIME_FIELD = 'serverUpdatedAt';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

interface DocumentSnapshot {
  id: string;
  data(): Record<string, unknown>;
}

interface TimestampParts {
  seconds: number;
  nanoseconds: number;
}

export function getCollectionPath(uid: string, collection: CollectionName): string {
  return `users/${uid}/${collection}`;
}

export function toCloudDocument(snapshot: DocumentSnapshot): CloudDocument {
  const { [SERVER_TIME_FIELD]: serverTime, ...fields } = snapshot.data();
  // The rules require the field on every write.
  const { seconds, nanoseconds } = serverTime as TimestampParts;
  const microseconds =
    seconds * MICROSECONDS_PER_SECOND + nanoseconds / NANOSECONDS_PER_MICROSECOND;
  return { id: snapshot.id, fields, position: { microseconds, documentId: snapshot.id } };
}

/** Returns the arguments of `startAfter` for a query by server time and document id. */
export function toCursorValues(
  position: DocumentPosition | null,
  Timestamp: new (seconds: number, nanoseconds: number) => unknown,
): unknown[] {
  const { microseconds, documentId } = position ?? { microseconds: 0, documentId: null };
  const timestamp = new Timestamp(
    Math.floor(microseconds / MICROSECONDS_PER_SECOND),
    (microseconds % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );
  return documentId === null ? [timestamp] : [timestamp, documentId];
}
