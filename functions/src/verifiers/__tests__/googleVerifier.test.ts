import { generateKeyPairSync } from 'node:crypto';

import { OAuth2Client } from 'google-auth-library';
import { SignJWT } from 'jose';

import { createGoogleVerifier } from '../googleVerifier';
import { inspectRejection, setUpStubServer } from './stubServer';

const WEB_CLIENT_ID = 'yeartile-web-client';
const SUBJECT = '108000000000000000001';
const KEY_ID = 'current-key';
const NOW_SECONDS = Math.floor(Date.now() / 1000);

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const untrustedKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const certificateServer = setUpStubServer();

beforeEach(() => {
  const publicKey = googleKeys.publicKey.export({ type: 'spki', format: 'pem' });
  certificateServer.response = { status: 200, body: { [KEY_ID]: publicKey } };
});

function signToken(overrides: object = {}, keys = googleKeys) {
  const claims = {
    iss: 'https://accounts.google.com',
    aud: WEB_CLIENT_ID,
    sub: SUBJECT,
    iat: NOW_SECONDS,
    exp: NOW_SECONDS + 3600,
  };
  return new SignJWT({ ...claims, ...overrides })
    .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
    .sign(keys.privateKey);
}

function verifyToken(idToken: string) {
  const endpoints = { oauth2FederatedSignonPemCertsUrl: certificateServer.origin };
  const client = new OAuth2Client({
    endpoints,
    transporterOptions: { fetchImplementation: fetch },
  });
  return createGoogleVerifier({ client, webClientId: WEB_CLIENT_ID })(idToken);
}

it('returns the subject of a genuine token', async () => {
  expect(await verifyToken(await signToken())).toBe(SUBJECT);
});

describe.each([
  ['another audience', () => signToken({ aud: 'other-client' })],
  ['no audience', () => signToken({ aud: undefined })],
  ['another issuer', () => signToken({ iss: 'https://example.com' })],
  ['a past expiry', () => signToken({ iat: NOW_SECONDS - 7200, exp: NOW_SECONDS - 3600 })],
  ['no subject', () => signToken({ sub: undefined })],
  ['a forged signature', () => signToken({}, untrustedKeys)],
  ['a missing segment', async () => (await signToken()).split('.').slice(1).join('.')],
])('a token with %s', (_description, createToken) => {
  it('is refused', async () => {
    await expect(verifyToken(await createToken())).rejects.toMatchObject({
      reason: 'invalidToken',
    });
  });

  it('appears in no error, whole or decoded', async () => {
    const token = await createToken();
    const errorText = await inspectRejection(verifyToken(token));
    for (const secret of [...token.split('.'), SUBJECT]) expect(errorText).not.toContain(secret);
  });
});

it('reports unavailable certificates as providerUnavailable', async () => {
  certificateServer.response = { status: 503, body: {} };
  await expect(verifyToken(await signToken())).rejects.toMatchObject({
    reason: 'providerUnavailable',
  });
});
