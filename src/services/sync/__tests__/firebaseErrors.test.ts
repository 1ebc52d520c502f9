import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { toSyncError } from '../firebase/firebaseErrors';

it.each([
  ['auth/network-request-failed', 'offline'],
  ['auth/user-token-expired', 'sessionEnded'],
  ['resource-exhausted', 'quota'],
  ['functions/internal', 'unavailable'],
])('reads the Firebase code %s as %s', (firebaseCode, code) => {
  expect(toSyncError(new FirebaseError(firebaseCode, 'message'))).toMatchObject({ code });
});

it.each([
  ['accountDeleted', 'sessionEnded'],
  ['notLinked', 'unavailable'],
  ['reasonOfALaterServer', 'unavailable'],
])('reads the callable reason %s as %s', (reason, code) => {
  const error = new FunctionsError('unauthenticated', 'message', { reason });
  expect(toSyncError(error)).toMatchObject({ code });
});

it('returns any other error as it is', () => {
  const error = new TypeError('message');
  expect(toSyncError(error)).toBe(error);
});
