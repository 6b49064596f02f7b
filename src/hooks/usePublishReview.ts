import { useState } from 'react';
import { gapsOf } from '../domain/ebay/review';
import { canPublish, type ItemView } from '../domain/itemView';
import { t } from '../i18n';
import { publishItems, type PublishResult } from '../services/ebay/publishing';
import { listingTermsSchema, POLICY_KINDS, type ListingTerms } from '../types/ebay';
import { reasonOf } from '../types/fault';
import { useDefaults, useRecord } from './useCatalog';
import { useListingRules, useReconnect } from './useListingRules';
import { useOnline, useSession } from './useSession';
import { useStop } from './useStop';
import { useCall, useTask } from './useTask';

export type PublishReview = ReturnType<typeof usePublishReview>;

/** The terms, the checks and the sending, for one item or many. */
export function usePublishReview(views: readonly ItemView[]) {
  const session = useSession();
  const online = useOnline();
  const { site, currency } = useDefaults();
  const { rulesOf, preparing } = useListingRules(views);
  const connection = useRecord('connections', 'ebay');
  const policies = useCall('ebayPolicies', { site }, !!connection?.connected);
  const [chosen, setChosen] = useState<Partial<ListingTerms>>(
    connection?.terms?.site === site ? connection.terms : {},
  );
  const [results, setResults] = useState<Record<string, PublishResult>>({});
  const { newSignal, stop } = useStop();

  // A remembered policy may since have been deleted on eBay.
  const terms = { ...chosen, site };
  for (const kind of POLICY_KINDS) {
    const offered = policies.data?.[kind] ?? [];
    terms[kind] = (offered.find(({ id }) => id === chosen[kind]) ?? offered[0])?.id;
  }
  const validTerms = listingTermsSchema.safeParse(terms).data;
  const needsWeight = !!policies.data?.shipping.find(({ id }) => id === terms.shipping)?.calculated;
  const gapsIn = (view: ItemView) => gapsOf(view, rulesOf(view)?.data, currency, needsWeight);
  const ready = views.filter(
    (view) => canPublish(view) && results[view.id]?.status !== 'published' && !gapsIn(view).length,
  );

  const sending = useTask(async (reviewed: ItemView[]) => {
    const letSleep = session.stayAwake();
    setResults((before) =>
      Object.fromEntries(Object.entries(before).filter(([id]) => !reviewed.some((view) => view.id === id))),
    );
    await publishItems(session, reviewed, validTerms!, newSignal(), (id, result) =>
      setResults((before) => ({ ...before, [id]: result })),
    ).finally(letSleep);
  });
  useReconnect(
    reasonOf(policies.error) === 'expired' ||
      Object.values(results).some(({ status }) => status === 'expired'),
  );

  return {
    policies,
    terms,
    needsWeight,
    rulesOf,
    gapsIn,
    preparing,
    ready,
    results,
    stop,
    choose: (some: Partial<ListingTerms>) => setChosen((before) => ({ ...before, ...some })),
    /** The items being sent, while they are. */
    sending: sending.isPending ? sending.variables : null,
    publish: () => sending.mutate(ready),
    whyNot:
      (!online && t('publish.offline')) ||
      ((preparing || policies.isPending) && t('publish.preparing')) ||
      (POLICY_KINDS.some((kind) => !terms[kind]) && t('publish.needPolicies')) ||
      (!validTerms && t('publish.needPostalCode')),
  };
}
