import { useEffect } from 'react';
import type { BatchSummary } from '../domain/batchSummary';
import { useWholeCatalog } from './useCatalog';
import { useLoaded, useSession } from './useSession';

/** Until the records have loaded, what the list last showed stands in. Null if it has never been shown. */
export function useBatchSummaries(): BatchSummary[] | null {
  const { preferences } = useSession();
  const catalog = useWholeCatalog();
  const summaries = useLoaded() ? catalog.summaries() : preferences.getState().summaries;
  useEffect(() => {
    if (summaries !== preferences.getState().summaries) preferences.setState({ summaries });
  }, [preferences, summaries]);
  return summaries;
}
