import { randomUUID } from 'node:crypto';

import { createTestIdentityToken } from '../../../../dev/functions/testTokens';
import { ANONYMOUS_AUTH, setUpTestServer } from '../../__tests__/testServer';
import { CallableError } from '../../callableError';
import { linkCloudIdentity } from '../linkCloudIdentity';

const { dependencies, linkAccount } = setUpTestServer();

function requestLink(data: unknown) {
  return linkCloudIdentity(dependencies, { auth: ANONYMOUS_AUTH, data });
}

it('gives devices that link one identity at once the same account', async () => {
  const accountName = randomUUID();
  const [first, second] = await Promise.all([linkAccount(accountName), linkAccount(accountName)]);
  expect(second).toEqual(first);
});

it('gives another identity another uid', async () => {
  expect((await linkAccount()).uid).not.toBe((await linkAccount()).uid);
});

it('gives the same subject at another provider another uid', async () => {
  const identityToken = createTestIdentityToken(randomUUID());
  const iCloudAccount = await requestLink({ ...identityToken, provider: 'icloud' });
  const googleAccount = await requestLink({ ...identityToken, provider: 'google' });
  expect(googleAccount.uid).not.toBe(iCloudAccount.uid);
});

it('derives the uid as the SHA-256 of provider and subject, on which stored accounts depend', async () => {
  expect((await linkAccount('_0123abcd')).uid).toBe(
    'e77acffa042739bc3c77c429762f47ef9c9feb17446d3e8553ad16b950c21cc7',
  );
});

it('refuses a signed-out caller', async () => {
  const request = { data: createTestIdentityToken(randomUUID()) };
  await expect(linkCloudIdentity(dependencies, request)).rejects.toMatchObject({
    reason: 'notLinked',
  });
});

it.each([
  ['no data', null],
  ['an unknown provider', { provider: 'other', token: 'token' }],
  ['an empty token', { provider: 'icloud', token: '' }],
  ['an oversized token', createTestIdentityToken('a'.repeat(40_000))],
])('refuses a request with %s', async (_description, data) => {
  await expect(requestLink(data)).rejects.toMatchObject({ reason: 'invalidRequest' });
});

it.each(['invalidToken', 'providerUnavailable'] as const)(
  'issues no token if the verifier reports %s',
  async (reason) => {
    jest
      .spyOn(dependencies, 'verifyIdentityToken')
      .mockRejectedValue(new CallableError(reason, 'Failed.'));
    const createCustomToken = jest.spyOn(dependencies.auth, 'createCustomToken');

    await expect(requestLink(createTestIdentityToken(randomUUID()))).rejects.toMatchObject({
      reason,
    });

    expect(createCustomToken).not.toHaveBeenCalled();
  },
);
