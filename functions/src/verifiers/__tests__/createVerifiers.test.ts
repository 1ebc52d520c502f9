import { readFileSync } from 'node:fs';
import path from 'node:path';

import { declaredParams } from 'firebase-functions/params';

import { createVerifiers } from '../createVerifiers';
import { createCertificateChain } from './certificateChain';
import { setUpStubServer } from './stubServer';

const ocspResponder = setUpStubServer();

afterEach(() => jest.restoreAllMocks());

it('trusts each configured Apple root and checks its chain for revocation', async () => {
  const chain = await createCertificateChain(ocspResponder.origin);
  const roots = [await createCertificateChain(), chain].map(
    ({ rootCertificate }) => rootCertificate,
  );
  jest.replaceProperty(process, 'env', {
    APPLE_ROOT_CERTIFICATES: roots.map((root) => root.toString('base64')).join(','),
    APPLE_BUNDLE_ID: 'com.example.yeartile',
    APPLE_APP_ID: '1234',
  });
  ocspResponder.response = { status: 503, body: null };
  const signedAppTransaction = await chain.signPayload({});

  await expect(
    createVerifiers().verifyStoreProof({ kind: 'appStoreInstall', signedAppTransaction }),
  ).rejects.toMatchObject({ reason: 'providerUnavailable' });
});

it('names a missing setting instead of verifying without an audience', async () => {
  jest.replaceProperty(process, 'env', {});

  await expect(
    createVerifiers().verifyIdentityToken({ provider: 'google', token: 'token' }),
  ).rejects.toThrow('The setting GOOGLE_WEB_CLIENT_ID is missing or invalid.');
});

it('has every setting described in .env.example', () => {
  const example = readFileSync(path.join(__dirname, '../../../.env.example'), 'utf8');
  const names = declaredParams.map(({ name }) => name);
  expect(names).not.toEqual([]);
  expect(names.filter((name) => !example.includes(name))).toEqual([]);
});
