import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as z from 'zod/mini';

import type { CallableErrorReason } from '../../src/domain/cloudContract';

const ERROR_CODES: Record<CallableErrorReason, FunctionsErrorCode> = {
  notLinked: 'unauthenticated',
  accountDeleted: 'unauthenticated',
  deletionInProgress: 'unavailable',
  invalidRequest: 'invalid-argument',
  invalidProof: 'permission-denied',
  invalidToken: 'permission-denied',
  providerUnavailable: 'unavailable',
};

/** `message` reaches the client and the log, so it must not contain a token or a library's message. */
export class CallableError extends HttpsError {
  constructor(
    readonly reason: CallableErrorReason,
    message: string,
  ) {
    super(ERROR_CODES[reason], message, { reason });
  }
}

export function parseRequest<Request>(schema: z.ZodMiniType<Request>, data: unknown): Request {
  const result = z.safeParse(schema, data);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${['data', ...issue.path].join('.')}: ${issue.code}`,
  );
  throw new CallableError('invalidRequest', `Invalid request (${problems.join(', ')}).`);
}
