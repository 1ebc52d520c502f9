import { createCloudKitVerifier } from '../cloudKitVerifier';
import { inspectRejection, setUpStubServer, type StubResponse } from './stubServer';

const WEB_AUTH_TOKEN = 'secretWebToken+/=';
const IDENTITY = { userRecordName: '_0123abcd' };

const cloudKit = setUpStubServer();

function verifyToken(response: StubResponse) {
  cloudKit.response = response;
  return createCloudKitVerifier({
    origin: cloudKit.origin,
    containerId: 'iCloud.com.example.yeartile',
    environment: 'production',
    apiToken: 'secretApiToken',
    timeoutMilliseconds: response === 'noResponse' ? 50 : 30_000,
  })(WEB_AUTH_TOKEN);
}

it("requests the container's caller endpoint, with both tokens percent-encoded", async () => {
  await verifyToken({ status: 200, body: IDENTITY });

  expect(cloudKit.requestUrls[0]).toMatchObject({
    pathname: '/database/1/iCloud.com.example.yeartile/production/public/users/caller',
    search: '?ckAPIToken=secretApiToken&ckWebAuthToken=secretWebToken%2B%2F%3D',
  });
});

it.each([
  ['an identity', IDENTITY],
  ['a list of one identity', { users: [IDENTITY] }],
])('reads the record name from %s', async (_description, body) => {
  expect(await verifyToken({ status: 200, body })).toBe(IDENTITY.userRecordName);
});

describe.each<[string, StubResponse, string]>([
  [
    'an expired token',
    { status: 421, body: { serverErrorCode: 'AUTHENTICATION_REQUIRED' } },
    'invalidToken',
  ],
  [
    'a refused token',
    { status: 401, body: { serverErrorCode: 'AUTHENTICATION_FAILED' } },
    'invalidToken',
  ],
  ['throttling', { status: 429, body: { serverErrorCode: 'THROTTLED' } }, 'providerUnavailable'],
  ['an error status with an identity', { status: 503, body: IDENTITY }, 'providerUnavailable'],
  ['an empty record name', { status: 200, body: { userRecordName: '' } }, 'providerUnavailable'],
  ['an empty list', { status: 200, body: { users: [] } }, 'providerUnavailable'],
  ['a timeout', 'noResponse', 'providerUnavailable'],
  ['a lost connection', 'connectionReset', 'providerUnavailable'],
])('%s', (_description, response, reason) => {
  it(`is reported as ${reason}`, async () => {
    await expect(verifyToken(response)).rejects.toMatchObject({ reason });
  });

  it('leaves no token in the error', async () => {
    expect(await inspectRejection(verifyToken(response))).not.toMatch(/secret(Web|Api)Token/);
  });
});
