import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Query } from '../services/records/recordsService';
import type { RecordChanges } from '../services/records/recordsTransaction';
import { useServices } from './AppContext';

interface RecordsQueryOptions<Result> {
  queryKey: string[];
  query: Query<Result>;
  isAffectedBy(changes: RecordChanges): boolean;
}

/** Reads records that are not kept in memory, such as notes, and again when they change. */
export function useRecordsQuery<Result>({
  queryKey,
  query,
  isAffectedBy,
}: RecordsQueryOptions<Result>): UseQueryResult<Result> {
  const { records } = useServices();
  const queryClient = useQueryClient();
  const handleChanges = useEffectEvent((changes: RecordChanges) => {
    if (isAffectedBy(changes)) void queryClient.invalidateQueries({ queryKey });
  });
  useEffect(() => records.subscribe((changes) => handleChanges(changes)), [records]);

  // Nothing is cached between screens, since no listener would keep it current.
  return useQuery({ queryKey, queryFn: () => records.read(query), gcTime: 0, retry: false });
}
