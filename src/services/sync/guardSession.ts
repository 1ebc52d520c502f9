import type { CloudSession } from './cloudBackend';
import { runWithTimeout, SyncError } from './syncError';

/** Gives each request of a run a timeout, and starts none once `signal` has aborted. */
export function guardSession(session: CloudSession, signal: AbortSignal): CloudSession {
  function guardRequest<Parameters extends unknown[], Result>(
    request: (...parameters: Parameters) => Promise<Result>,
  ) {
    return async (...parameters: Parameters) => {
      if (signal.aborted) throw new SyncError('cancelled', 'the run was aborted');
      return runWithTimeout(() => request(...parameters));
    };
  }

  return {
    ...session,
    getServerTime: guardRequest(session.getServerTime),
    getEntitlement: guardRequest(session.getEntitlement),
    verifyPurchase: guardRequest(session.verifyPurchase),
    getPage: guardRequest(session.getPage),
    getDocuments: guardRequest(session.getDocuments),
    write: guardRequest(session.write),
  };
}
