import { randomUUID } from 'node:crypto';

import { createTestIdentityToken } from '../../dev/functions/testTokens';
import { describeBackendContract } from './backendContract';
import { setUpEmulatorBackends } from './emulatorBackends';

const createBackend = setUpEmulatorBackends();

describeBackendContract(createBackend);

it('restores the session from its persistence after a restart', async () => {
  const appName = randomUUID();
  const token = createTestIdentityToken(randomUUID());
  const { accountKey } = await createBackend(appName).linkAccount(token);

  const session = await createBackend(appName).restoreSession();

  expect(session?.accountKey).toBe(accountKey);
  expect(await session?.getPage({ collection: 'habits', after: null, limit: 1 })).toEqual([]);
});

it('ends the session of a deleted account at its next token refresh', async () => {
  const token = createTestIdentityToken(randomUUID());
  const otherSession = await createBackend().linkAccount(token);

  await (await createBackend().linkAccount(token)).deleteAccount();

  await expect(otherSession.getServerTime()).rejects.toMatchObject({ code: 'sessionEnded' });
});
