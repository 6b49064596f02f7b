import { uniq } from 'es-toolkit';
import type { ItemView } from '../../domain/itemView';
import { t } from '../../i18n';
import type { PublishResult } from '../../services/ebay/publishing';
import type { ListingError, ListingField } from '../../types/ebay';

/** eBay's objections to the last attempt. They stay while the seller mends them. */
export function errorsOf({ item: { publish } }: ItemView, result?: PublishResult): ListingError[] {
  return result?.status === 'failed' ? result.errors : publish?.state === 'failed' ? publish.errors : [];
}

export function errorAt(
  errors: ListingError[],
  field: ListingField,
  aspect: string | null = null,
): string | undefined {
  return (
    uniq(
      errors
        .filter((error) => error.field === field && error.aspect === aspect)
        .map(({ message }) => message),
    ).join(' ') || undefined
  );
}

export function listingIdOf({ item }: ItemView, result?: PublishResult): string | null {
  return result?.status === 'published' ? result.listingId : item.marketListingId;
}

/** How an attempt ended, from the reply if there is one and else from the record. */
export function outcomeOf(view: ItemView, result?: PublishResult) {
  const id = listingIdOf(view, result);
  if (id) return { tone: 'success', label: t('publish.listed', { id }) } as const;
  if (view.status === 'publishing' || (result?.status === 'pending' && !view.item.publish))
    return { tone: 'muted', label: t('publish.pending') } as const;
  if (result?.status === 'error') return { tone: 'danger', label: t(`faults.${result.reason}`) } as const;
  if (result?.status === 'changed' || result?.status === 'not_ready')
    return { tone: 'danger', label: t('publish.changed') } as const;
  if (view.status !== 'failed') return null;
  return {
    tone: 'danger',
    label: t('publish.refused', {
      reason: errorsOf(view)
        .map(({ message }) => message)
        .join(' '),
    }),
  } as const;
}
