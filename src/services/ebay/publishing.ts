import { listingHash, type ItemView } from '../../domain/itemView';
import type { CallReply } from '../../types/calls';
import type { ListingTerms } from '../../types/ebay';
import { reasonOf, type FaultReason } from '../../types/fault';
import type { Job } from '../sync/worker';
import type { Workspace } from '../workspace';

const LANES = 4;

export type PublishResult = CallReply<'ebayPublish'> | { status: 'error'; reason: FaultReason };

const stopsTheRest = (result: PublishResult) =>
  result.status === 'expired' ||
  (result.status === 'error' && ['ebay_limit', 'not_configured'].includes(result.reason));

/** Publishes items as they were reviewed. Those not begun when `signal` fires, or eBay turns us away, get no result. */
export async function publishItems(
  { call, sync }: Workspace,
  views: ItemView[],
  terms: ListingTerms,
  signal: AbortSignal,
  onResult: (itemId: string, result: PublishResult) => void,
): Promise<void> {
  await sync.flush();
  const queue = [...views];
  async function lane() {
    for (let view = queue.shift(); view && !signal.aborted; view = queue.shift()) {
      const review = {
        hash: listingHash(view),
        photoKeys: view.uploadedKeys,
        terms,
      };
      const result: PublishResult = await call('ebayPublish', { itemId: view.id, review }).catch(
        (error: unknown) => ({
          status: 'error',
          reason: reasonOf(error),
        }),
      );
      if (stopsTheRest(result)) queue.length = 0;
      onResult(view.id, result);
    }
  }
  await Promise.all(Array.from({ length: LANES }, lane));
  sync.wake();
}

/** Sends an attempt again once its lease has ended, so that nothing stays in `publishing`. */
export function settlePublishingJob({ store, call, sync }: Workspace): Job {
  const leaseOf = (id: string) => store.get('items', id)?.publish;
  return {
    collection: 'items',
    lanes: 1,
    wants: ({ id }) => leaseOf(id)?.state === 'publishing',
    async run([id]) {
      const left = (leaseOf(id)?.leaseUntil ?? 0) - Date.now();
      // The lease shortens when its function gives up, so look at it often.
      if (left > 0) return [{ id, afterMs: Math.min(left, 2000) }];
      const reply = await call('ebayPublish', { itemId: id });
      await sync.flush();
      return [{ id, afterMs: reply.status === 'pending' ? reply.retryAfterMs : 2000 }];
    },
  };
}
