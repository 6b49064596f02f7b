import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ItemView } from '../domain/itemView';
import type { Product } from '../types/product';
import { useRecord } from './useCatalog';
import { useSession } from './useSession';

/** The whole lookup behind an item, while it counts. */
export function useProduct({ id, item, lookup }: ItemView): Product | null {
  const { store } = useSession();
  const { data } = useQuery({
    queryKey: ['product', id, useRecord('productData', id)?.updatedAt],
    queryFn: () => store.readProduct(id),
    placeholderData: keepPreviousData,
  });
  return lookup === 'found' && data?.code === item.code ? data : null;
}
