import type { IdentityToken } from '../../domain/cloudContract';
import type { Unsubscribe } from '../core/platform';

type PlatformAccount =
  | { status: 'signedOut' }
  /** `accountId` is an opaque local value that detects a change of account. Android has none. */
  | { status: 'available'; accountId: string | null };

/** `automatic` accepts only an account that is already authorised; `interactive` may ask. */
export type TokenRequestMode = 'automatic' | 'interactive';

/** The platform's personal cloud account: iCloud, or a Google account. */
export interface CloudIdentity {
  /** Shows no UI. Rejects when the platform cannot tell. */
  getAccount(): Promise<PlatformAccount>;
  /** Returns a single-use proof of the account, or null if none is authorised or the user declines. */
  requestToken(mode: TokenRequestMode): Promise<IdentityToken | null>;
  /** Calls `listener` when the account may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
