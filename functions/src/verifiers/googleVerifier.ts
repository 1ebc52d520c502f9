import type { OAuth2Client } from 'google-auth-library';

import { CallableError } from '../callableError';

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

export interface GoogleSettings {
  /** Fetches and caches Google's signing certificates. */
  client: OAuth2Client;
  /** The audience that ID tokens must have. */
  webClientId: string;
}

/** The verifier resolves to the `sub` claim of a Google ID token. */
export function createGoogleVerifier({
  client,
  webClientId,
}: GoogleSettings): (idToken: string) => Promise<string> {
  // These are the two steps of verifyIdToken, whose errors do not tell an outage from a bad token.
  // The library's messages can hold the token or its payload, so they are not passed on.
  return async (idToken) => {
    const { certs } = await client.getFederatedSignonCertsAsync().catch(() => {
      throw new CallableError('providerUnavailable', "Google's certificates are unavailable.");
    });
    const ticket = await client
      .verifySignedJwtWithCertsAsync(idToken, certs, webClientId, ISSUERS)
      .catch(() => null);

    const subject = ticket?.getPayload()?.sub;
    if (!subject) {
      throw new CallableError(
        'invalidToken',
        'The ID token has an invalid signature, issuer, audience, expiry or subject.',
      );
    }
    return subject;
  };
}
