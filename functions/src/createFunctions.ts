import * as logger from 'firebase-functions/logger';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '../../src/domain/cloudContract';
import {
  deleteAccount,
  DELETION_TIMEOUT_SECONDS,
  finishInterruptedDeletions,
} from './accounts/deleteAccount';
import { linkCloudIdentity } from './accounts/linkCloudIdentity';
import type { HandlerRequest } from './accounts/session';
import { CallableError } from './callableError';
import { verifyPurchase } from './entitlements/verifyPurchase';
import { purgeDeletedRecords } from './purge/purgeDeletedRecords';
import type { ServerDependencies } from './serverDependencies';

type Callable = CallableFunction<unknown, Promise<unknown>>;
type Handler = (dependencies: ServerDependencies, request: HandlerRequest) => Promise<unknown>;

export interface CloudFunctions {
  linkCloudIdentity: Callable;
  verifyPurchase: Callable;
  deleteAccount: Callable;
  purgeDeletedRecords: ScheduleFunction;
}

/**
 * `getDependencies` runs per invocation, because settings have no value while a deploy loads this
 * module. `identitySecrets` are the secrets that `verifyIdentityToken` reads.
 */
export function createFunctions(
  getDependencies: () => ServerDependencies,
  identitySecrets: CallableOptions['secrets'] = [],
): CloudFunctions {
  function createCallable(handler: Handler, options: CallableOptions = {}): Callable {
    return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
      try {
        return await handler(getDependencies(), request);
      } catch (error) {
        if (error instanceof CallableError) logger.warn(error.message, { reason: error.reason });
        throw error;
      }
    });
  }

  return {
    linkCloudIdentity: createCallable(linkCloudIdentity, { secrets: identitySecrets }),
    verifyPurchase: createCallable(verifyPurchase),
    deleteAccount: createCallable(deleteAccount, { timeoutSeconds: DELETION_TIMEOUT_SECONDS }),
    purgeDeletedRecords: onSchedule(
      {
        region: FUNCTIONS_REGION,
        schedule: 'every day 03:00',
        timeoutSeconds: 1800,
        retryCount: 3,
      },
      async () => {
        await purgeDeletedRecords(getDependencies());
        await finishInterruptedDeletions(getDependencies());
      },
    ),
  };
}
