import * as z from 'zod/mini';

import { CallableError } from '../callableError';

/** BAD_REQUEST, AUTHENTICATION_FAILED and AUTHENTICATION_REQUIRED. */
const REFUSAL_STATUSES = [400, 401, 421];

const identitySchema = z.object({ userRecordName: z.string().check(z.minLength(1)) });
/** Apple documents the list; the live service has been seen to answer with the identity itself. */
const callerSchema = z.union([identitySchema, z.object({ users: z.tuple([identitySchema]) })]);

export interface CloudKitSettings {
  origin: string;
  containerId: string;
  environment: 'development' | 'production';
  apiToken: string;
  timeoutMilliseconds: number;
}

/** The verifier resolves to the record name of the iCloud user in this container. */
export function createCloudKitVerifier(
  settings: CloudKitSettings,
): (webAuthToken: string) => Promise<string> {
  const { origin, containerId, environment, apiToken, timeoutMilliseconds } = settings;
  const endpoint = `${origin}/database/1/${containerId}/${environment}/public/users/caller`;

  return async (webAuthToken) => {
    const query = new URLSearchParams({ ckAPIToken: apiToken, ckWebAuthToken: webAuthToken });
    const signal = AbortSignal.timeout(timeoutMilliseconds);
    // An error of fetch can hold the URL, and so both tokens. It is not passed on.
    const response = await fetch(`${endpoint}?${query}`, { signal }).catch(() => {
      throw new CallableError('providerUnavailable', 'CloudKit could not be reached.');
    });
    const body: unknown = await response.json().catch(() => null);

    if (REFUSAL_STATUSES.includes(response.status)) {
      throw new CallableError(
        'invalidToken',
        `CloudKit refused the token with HTTP ${response.status}.`,
      );
    }
    const caller = callerSchema.safeParse(body).data;
    if (!response.ok || caller === undefined) {
      throw new CallableError(
        'providerUnavailable',
        `CloudKit returned HTTP ${response.status} without an identity.`,
      );
    }
    return ('users' in caller ? caller.users[0] : caller).userRecordName;
  };
}
