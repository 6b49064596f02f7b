import { useQueries, useQuery } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';
import { useEffect } from 'react';
import { canPublish, type ItemView } from '../domain/itemView';
import { t } from '../i18n';
import { fillCategories, fitToCategory } from '../services/ebay/preparing';
import { reasonOf } from '../types/fault';
import { warn } from './overlays';
import { useDefaults, useRecord } from './useCatalog';
import { useNavigate } from './useNavigate';
import { useSession } from './useSession';
import { callQuery } from './useTask';

/** Sends the seller to Settings once eBay is known not to be connected. */
export function useReconnect(needed: boolean): void {
  const navigation = useNavigate();
  const { store, sync } = useSession();
  useEffect(() => {
    if (!needed) return;
    const { connected, expired } = store.get('connections', 'ebay') ?? {};
    warn(t(connected || expired ? 'publish.expired' : 'publish.connectFirst'));
    sync.wake();
    navigation.popTo('Tabs', { screen: 'Settings' });
  }, [needed, navigation, store, sync]);
}

/** Gives each item a category, fetches what those categories demand, and fills in what is already known. */
export function useListingRules(views: readonly ItemView[]) {
  const session = useSession();
  const { site } = useDefaults();
  const enabled = !!useRecord('connections', 'ebay')?.connected;
  const ids = views.map(({ id }) => id);
  const filling = useQuery({
    queryKey: ['fill categories', ids],
    queryFn: () => fillCategories(session, ids).then(() => true),
    enabled,
  });

  const categoryIds = uniq(compact(views.map(({ item }) => item.categoryId)));
  const queries = useQueries({
    queries: categoryIds.map((categoryId) => ({
      ...callQuery(session.call, 'ebayCategoryRules', { site, categoryId }),
      enabled,
    })),
  });
  const rulesOf = ({ item }: ItemView) => queries[categoryIds.indexOf(item.categoryId ?? '')];

  const ruled = views.filter((view) => rulesOf(view)?.data);
  const fitting = useQuery({
    queryKey: ['fit', ruled.map(({ id, item }) => [id, item.categoryId, item.condition].join())],
    queryFn: () =>
      Promise.all(
        ruled.filter(canPublish).map((view) => fitToCategory(session, view.id, rulesOf(view)!.data!)),
      ),
  });

  useReconnect(!enabled || queries.some(({ error }) => reasonOf(error) === 'expired'));
  return { rulesOf, preparing: [filling, fitting, ...queries].some(({ isPending }) => isPending) };
}
