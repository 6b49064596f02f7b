import { useEffect } from 'react';
import type { BatchSummary } from '../domain/batchSummary';
import { useWholeCatalog } from './useCatalog';
import { useLoaded, useSession } from './useSession';

/** Until the records have loaded, what the list last showed stands in. Null if it has never been shown. */
export function useBatchSummaries(): BatchSummary[] | null {
  const { preferences } = useSession();
  const catalog = useWholeCatalog();
  const loaded = useLoaded();
  const summaries = loaded ? catalog.summaries() : preferences.getState().summaries;
  useEffect(() => {
    if (!loaded) return;
    const kept = preferences.getState();
    if (summaries !== kept.summaries || kept.summariesBehind)
      preferences.setState({ summaries, summariesBehind: false });
    return catalog.changes.subscribe(
      () => preferences.getState().summariesBehind || preferences.setState({ summariesBehind: true }),
    );
  });
  return summaries;
}
