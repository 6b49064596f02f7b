import { useMemo, useState } from 'react';
import { filterItems, searchItems, sortItems, type Filter } from '../domain/itemQuery';
import { useWholeCatalog } from './useCatalog';
import { usePreference } from './useSession';

/** A batch's items as sorted, filtered and searched. Each stage is redone only when its own input changes. */
export function useItemList(batchId: string, onlyIds?: string[]) {
  const inBatch = useWholeCatalog().itemsOf(batchId);
  const [sort] = usePreference('sort');
  const [filter, setFilter] = useState<Filter>('all');
  const [query, setQuery] = useState('');

  const all = useMemo(() => {
    const wanted = new Set(onlyIds);
    return sortItems(onlyIds ? inBatch.filter(({ id }) => wanted.has(id)) : inBatch, sort);
  }, [inBatch, onlyIds, sort]);
  const filtered = useMemo(() => filterItems(all, filter), [all, filter]);
  const shown = useMemo(() => searchItems(filtered, query), [filtered, query]);

  return { inBatch, all, shown, filter, setFilter, query, setQuery, topic: `${sort}/${filter}/${query}` };
}
