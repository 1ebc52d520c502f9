import { createGoogleIdentity, createICloudIdentity } from '../platformIdentities';

describe('iCloud', () => {
  function createIdentity(status) {
    const nativeModule = {
      getAccountStatus: async () => status,
      getUserRecordName: async () => '_record',
      fetchWebAuthToken: async (apiToken) => `token for ${apiToken}`,
      addListener: jest.fn(),
    };
    return createICloudIdentity(nativeModule, 'api-token');
  }

  it('identifies an available account by its record name', async () => {
    expect(await createIdentity('available').getAccount()).toEqual({
      status: 'available',
      accountId: '_record',
    });
  });

  it.each(['noAccount', 'restricted'])('reads %s as signed out', async (status) => {
    expect(await createIdentity(status).getAccount()).toEqual({ status: 'signedOut' });
  });

  it.each(['couldNotDetermine', 'temporarilyUnavailable'])('rejects for %s', async (status) => {
    await expect(createIdentity(status).getAccount()).rejects.toThrow(status);
  });

  it('requests a web auth token with the API token', async () => {
    expect(await createIdentity('available').requestToken('automatic')).toEqual({
      provider: 'icloud',
      token: 'token for api-token',
    });
  });
});

describe('Google', () => {
  const nativeModule = {
    getAuthorizedIdToken: async () => null,
    chooseAccountIdToken: async (webClientId) => `token for ${webClientId}`,
  };
  const identity = createGoogleIdentity(nativeModule, 'client-id');

  it('does not show the chooser for an automatic request', async () => {
    expect(await identity.requestToken('automatic')).toBeNull();
  });

  it('shows the chooser for an interactive request', async () => {
    expect(await identity.requestToken('interactive')).toEqual({
      provider: 'google',
      token: 'token for client-id',
    });
  });
});
