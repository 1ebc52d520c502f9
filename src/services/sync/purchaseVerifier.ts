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

function isOlderThanStore(server: ServerEntitlement, store: Entitlement): boolean {
  // Neither a lifetime purchase nor grandfathering can be extended.
  if (server.expiresAt === null) return false;
  return server.productId !== store.productId || (store.expiresAt ?? '') > server.expiresAt;
}

export function createPurchaseVerifier(
  entitlement: Pick<EntitlementService, 'state' | 'getPurchaseProof'>,
): EnsureServerEntitlement {
  // The server may keep another grant, such as another device's plan, so verify each key once.
  let lastVerifiedKey: string | undefined;

  return async (session, serverTime) => {
    const storeEntitlement = entitlement.state.getState().entitlement;
    const key = [session.accountKey, storeEntitlement.productId, storeEntitlement.expiresAt].join();
    let serverEntitlement = await session.getEntitlement();
    if (serverEntitlement !== null && isActive(serverEntitlement, serverTime)) {
      if (key === lastVerifiedKey || !isOlderThanStore(serverEntitlement, storeEntitlement)) return;
    }

    const proof = await runWithTimeout(() => entitlement.getPurchaseProof()).catch(
      (error: unknown) => {
        throw new SyncError('purchase', 'getPurchaseProof failed', { cause: error });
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
