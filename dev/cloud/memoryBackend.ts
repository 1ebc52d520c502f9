import type { CloudBackend, CloudSession } from '../../src/services/sync/cloudBackend';
import { SyncError } from '../../src/services/sync/syncError';
import { TEST_LOGIN_PREFIX } from '../functions/testTokens';
import type { MemoryCloud } from './memoryCloud';
import { createMemorySession, type Transport } from './memorySession';

export interface MemoryBackend extends CloudBackend {
  /** Routes later requests through `transport`, to delay, fail or drop them. Null restores them. */
  setTransport(transport: Transport | null): void;
}

/** One device's connection to `cloud`. Reusing it after a restart restores the session. */
export function createMemoryBackend(cloud: MemoryCloud): MemoryBackend {
  let storedSession: CloudSession | null = null;
  let customTransport: Transport | null = null;
  const transport: Transport = async (name, send) =>
    customTransport === null ? send() : customTransport(name, send);

  return {
    restoreSession: async () => storedSession,
    linkAccount: ({ token }) =>
      transport('linkAccount', () => {
        if (!token.startsWith(TEST_LOGIN_PREFIX)) {
          throw new SyncError('identity', 'expected a token from createTestIdentityToken');
        }
        const account = cloud.getAccount(token.slice(TEST_LOGIN_PREFIX.length));
        storedSession = createMemorySession(cloud, account, transport);
        return storedSession;
      }),
    setTransport(nextTransport) {
      customTransport = nextTransport;
    },
  };
}
