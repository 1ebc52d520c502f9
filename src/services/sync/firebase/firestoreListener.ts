import {
  collection,
  documentId,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

import type { CloudSession } from '../cloudBackend';
import {
  getCollectionPath,
  SERVER_TIME_FIELD,
  toCloudDocument,
  toCursorValues,
} from './documentFormat';
import { toSyncError } from './firebaseErrors';

export function createFirestoreListener(firestore: Firestore, uid: string): CloudSession['listen'] {
  return (page, { onPage, onError }) =>
    onSnapshot(
      query(
        collection(firestore, getCollectionPath(uid, page.collection)),
        orderBy(SERVER_TIME_FIELD),
        orderBy(documentId()),
        startAfter(...toCursorValues(page.after, Timestamp)),
        limit(page.limit),
      ),
      // Without metadata changes, no event tells that the server has confirmed a cached snapshot.
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onPage(snapshot.docs.map(toCloudDocument));
      },
      (error) => onError(toSyncError(error)),
    );
}
