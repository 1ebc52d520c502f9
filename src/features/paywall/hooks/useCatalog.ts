import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { STORE_TIMEOUT_MILLISECONDS } from '../../../services/billing/billing';
import type { Catalog } from '../../../services/billing/entitlementService';
import { subscribeToForeground } from '../../../services/core/platform';
import { useAppStore, useServices } from '../../../store/AppContext';

interface CatalogQuery {
  catalog: Catalog | undefined;
  /** The request failed or timed out. One that timed out keeps running and can still succeed. */
  isUnavailable: boolean;
  retry(): void;
}

export function useCatalog(): CatalogQuery {
  const { entitlement, lifecycle, reportError } = useServices();
  const productId = useAppStore((state) => state.entitlement.productId);
  const [attempt, setAttempt] = useState(0);
  const [timedOutKey, setTimedOutKey] = useState<string | null>(null);
  // Trial eligibility depends on past purchases, and `refetch` would only join a stalled request.
  const requestKey = `${productId}/${attempt}`;

  const { data, isError, refetch } = useQuery({
    queryKey: ['catalog', requestKey],
    queryFn: () => entitlement.getCatalog(),
    gcTime: 0,
    retry: false,
  });

  useEffect(() => {
    const timer = setTimeout(() => setTimedOutKey(requestKey), STORE_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [requestKey]);

  useEffect(() => subscribeToForeground(lifecycle, () => void refetch()), [lifecycle, refetch]);

  return {
    catalog: data,
    isUnavailable: data === undefined && (isError || timedOutKey === requestKey),
    retry() {
      setAttempt(attempt + 1);
      entitlement.refresh().catch(reportError);
    },
  };
}
