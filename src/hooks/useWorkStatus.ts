import { useMemo } from 'react';
import { workStatusOf } from '../services/sync/workStatus';
import { useRedraws } from './useCatalog';
import { useSession } from './useSession';

export function useWorkStatus(active: boolean) {
  const session = useSession();
  const { store, link, sync, workers } = session;
  useRedraws(
    active,
    useMemo(
      () => [store, link, sync, ...Object.values(workers)].map(({ state }) => state),
      [store, link, sync, workers],
    ),
  );
  return workStatusOf(session);
}
