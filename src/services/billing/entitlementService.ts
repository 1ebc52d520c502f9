import type { PurchaseProof, ServerEntitlement } from '../../domain/cloudContract';
import type { Entitlement } from '../../domain/entitlement';
import type { Observable } from '../core/observable';
import type { Service } from '../core/service';

export interface EntitlementState {
  entitlement: Entitlement;
  /** Whether the app is unlocked now. */
  isEntitled: boolean;
  /** When access ends if the store is never reached again, in epoch milliseconds; null for never. */
  accessEndsAt: number | null;
}

export interface EntitlementService extends Service {
  state: Observable<EntitlementState>;
  /** Asks the store, with a timeout. An outage keeps the cache and does not reject. */
  refresh(): Promise<void>;
  /** Returns what `verifyPurchase` checks, or null when the store holds nothing to prove. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
  /** Honours the server's grandfathering of an Android account on a new device. */
  applyServerEntitlement(entitlement: ServerEntitlement): Promise<void>;
}
