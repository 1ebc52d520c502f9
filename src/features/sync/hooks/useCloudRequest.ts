import { useMutation } from '@tanstack/react-query';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { hasErrorCode } from '../../../services/sync/syncError';
import { useServices } from '../../../store/AppContext';
import { useAccountName } from './useAccountName';

export interface CloudRequest {
  start(): void;
  isPending: boolean;
  /** What the user can do about the last failure, or null if there was none. */
  failureMessage: string | null;
  clearFailure(): void;
}

/** Tracks a request that the user starts, such as linking or deleting. */
export function useCloudRequest(request: () => Promise<unknown>): CloudRequest {
  const { t } = useLocalization();
  const { reportError } = useServices();
  const account = useAccountName();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: request,
    onError: (cause) => reportError(cause),
    gcTime: 0,
  });

  function describeFailure() {
    if (hasErrorCode(error, 'offline')) return t('sync.failure.offline');
    if (hasErrorCode(error, 'identity')) return t('sync.failure.identity', { account });
    return t('sync.failure.other');
  }

  return {
    start: () => mutate(),
    isPending,
    failureMessage: error === null ? null : describeFailure(),
    clearFailure: reset,
  };
}
