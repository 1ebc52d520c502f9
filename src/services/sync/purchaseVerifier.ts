import type { ServerEntitlement } from '../../domain/cloudContract';
import type { Entitlement } from '../../domain/entitlement';
import type { EntitlementService } from '../billing/entitlementService';
import type { CloudSession } from './cloudBackend';
import { runWithTimeout, SyncError } from './syncError';

/** Rejects with `purchase` or `notGrandfathered` unless the server holds an active entitlement. */
export type EnsureServerEntitlement = (session: CloudSession, serverTime: number) => Promise<void>;

function isActive(entitlement: ServerEntitlement | null, serverTime: number): boolean {
  if (entitlement === null || entitlement.status === 'none') return false;
  return entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > serverTime;
}

function isBehindStore(server: ServerEntitlement, store: Entitlement): boolean {
  // Neither a lifetime purchase nor grandfathering can be improved on.
  if (server.expiresAt === null) return false;
  return server.productId !== store.productId || (store.expiresAt ?? '') > server.expiresAt;
}

export function createPurchaseVerifier(
  entitlement: Pick<EntitlementService, 'state' | 'getPurchaseProof'>,
): EnsureServerEntitlement {
  // The server may keep its own answer, such as another device's plan. Asking again changes nothing.
  let lastVerifiedKey: string | undefined;

  return async (session, serverTime) => {
    const storeEntitlement = entitlement.state.getState().entitlement;
    const key = [session.accountKey, storeEntitlement.productId, storeEntitlement.expiresAt].join();
    let serverEntitlement = await session.getEntitlement();
    if (serverEntitlement !== null && isActive(serverEntitlement, serverTime)) {
      if (key === lastVerifiedKey || !isBehindStore(serverEntitlement, storeEntitlement)) return;
    }

    const proof = await runWithTimeout(() => entitlement.getPurchaseProof()).catch(
      (error: unknown) => {
        throw new SyncError('purchase', 'the store gave no proof', { cause: error });
      },
    );
    if (proof !== null) {
      serverEntitlement = await session.verifyPurchase(proof);
      lastVerifiedKey = key;
    }
    if (!isActive(serverEntitlement, serverTime)) {
      const code = proof?.kind === 'playInstall' ? 'notGrandfathered' : 'purchase';
      throw new SyncError(code, 'the server holds no active entitlement');
    }
  };
}
