import { isEqual, isSubset } from 'es-toolkit';
import { EBAY_SITES } from '../../../src/domain/ebay/sites';
import { canPublish, listingHash, viewOf } from '../../../src/domain/itemView';
import type { CallReply, CallRequest } from '../../../src/types/calls';
import type { ListingError, PublishState } from '../../../src/types/ebay';
import { Fault, reasonOf } from '../../../src/types/fault';
import type { Item } from '../../../src/types/records';
import { asSeller } from '../oauth/tokens';
import type { OwnerHandler } from '../platform/calls';
import { DAY_MS, purgeIn, sha256 } from '../platform/firebase';
import { changeRecord, readPhotosOf, userRef } from '../platform/records';
import { listingError, listingOf, type Listing, type Outcome } from './listing';
import { ebayOAuth } from './oauth';
import { uploadPictures } from './pictures';
import { EbayRefusal } from './rest';
import { sendListing } from './trading';

/** Longer than the function can run. */
const LEASE_MS = 135_000;
const RESEND_AFTER_MS = 5000;
const MOST_SENDS = 4;
const NEVER_CONFIRMED =
  'eBay never confirmed this listing. Publish it again: if it is already live, it is found and not doubled.';

type Reply = CallReply<'ebayPublish'>;

/** An attempt, kept until its outcome is known. */
interface Job {
  listing: string;
  sends: number;
}

interface Claim {
  before: PublishState | null;
  claimed: PublishState;
  job: Job;
}

const jobRef = (uid: string, itemId: string) => userRef(uid).collection('publishJobs').doc(itemId);

// eBay lists once for each key. An item's key never changes, so nothing we do can list it twice.
const retryKeyOf = (uid: string, itemId: string) => sha256(`${uid}/${itemId}`).slice(0, 32).toUpperCase();

function failure(state: PublishState, errors: ListingError[]): Partial<Item> {
  return { publish: { ...state, state: 'failed', errors }, error: errors[0]?.message ?? null };
}

/** Takes the item for this call, or gives the reason why there is nothing to send. */
async function claim(uid: string, { itemId, review }: CallRequest<'ebayPublish'>): Promise<Claim | Reply> {
  const [photos, storedJob] = await Promise.all([readPhotosOf(uid, itemId), jobRef(uid, itemId).get()]);

  function decide(item: Item | undefined): Claim | Reply {
    if (!item) return { status: 'not_ready' };
    const before = item.publish;
    const leaseUntil = Date.now() + LEASE_MS;
    if (before?.state === 'published')
      return { status: 'published', listingId: item.marketListingId!, notice: null };
    if (before?.state === 'publishing') {
      if (before.leaseUntil > Date.now())
        return { status: 'pending', retryAfterMs: before.leaseUntil - Date.now() };
      const { listing = 'null', sends = 0 } = (storedJob.data() as Job | undefined) ?? {};
      return {
        before,
        claimed: { ...before, leaseUntil, unsureHash: before.unsureHash ?? before.hash },
        job: { listing, sends: sends + 1 },
      };
    }

    const view = viewOf(item, photos);
    if (!review) return { status: 'not_ready' };
    const { hash, photoKeys, terms } = review;
    if (!canPublish(view) || !item.categoryId || item.currency !== EBAY_SITES[terms.site].currency)
      return { status: 'not_ready' };
    if (listingHash(view) !== hash || !isSubset(view.uploadedKeys, photoKeys)) return { status: 'changed' };
    return {
      before,
      claimed: {
        state: 'publishing',
        hash,
        site: terms.site,
        leaseUntil,
        unsureHash: before?.unsureHash ?? null,
        errors: [],
      },
      job: { listing: JSON.stringify(listingOf(view, terms, photoKeys)), sends: 1 },
    };
  }

  let decision!: Claim | Reply;
  await changeRecord(uid, 'items', itemId, (item) => {
    decision = decide(item);
    return 'claimed' in decision ? { publish: decision.claimed } : null;
  });
  return decision;
}

async function send(uid: string, itemId: string, job: Job): Promise<Outcome> {
  const listing = JSON.parse(job.listing) as Listing | null;
  if (!listing || job.sends > MOST_SENDS) throw new Fault('ebay_failed');
  const { terms } = listing;
  await Promise.all([
    jobRef(uid, itemId).set({ ...job, ...purgeIn(30 * DAY_MS) }),
    changeRecord(uid, 'connections', 'ebay', (connection) =>
      !connection?.connected || isEqual(connection.terms, terms) ? null : { terms },
    ),
  ]);
  try {
    return await asSeller(ebayOAuth, uid, async ({ accessToken }) =>
      sendListing(
        accessToken,
        listing,
        await uploadPictures(uid, accessToken, listing),
        retryKeyOf(uid, itemId),
      ),
    );
  } catch (error) {
    if (error instanceof EbayRefusal && error.status === 400)
      return { kind: 'refused', errors: [listingError('photos', error.explanation)] };
    throw error;
  }
}

export const publishItem: OwnerHandler<'ebayPublish'> = async (request, { uid }) => {
  const { itemId } = request;
  const decision = await claim(uid, request);
  if ('status' in decision) return decision;
  const { before, claimed, job } = decision;

  const record = (fields: Partial<Item>) =>
    changeRecord(uid, 'items', itemId, (item) => (item?.publish?.state === 'published' ? null : fields));
  const conclude = (fields: Partial<Item>) => Promise.all([record(fields), jobRef(uid, itemId).delete()]);

  let outcome: Outcome;
  try {
    outcome = await send(uid, itemId, job);
  } catch (error) {
    // This call listed nothing. A first attempt leaves the item as it was; a resend cannot vouch for the one before it.
    await conclude(
      before?.state === 'publishing'
        ? failure(claimed, [listingError(null, NEVER_CONFIRMED)])
        : { publish: before },
    );
    if (reasonOf(error) === 'expired') return { status: 'expired' };
    throw error;
  }

  switch (outcome.kind) {
    case 'listed': {
      const { listingId, earlier, notice } = outcome;
      const hash = (earlier && claimed.unsureHash) || claimed.hash;
      await conclude({
        publish: { ...claimed, state: 'published', hash, unsureHash: null },
        marketListingId: listingId,
        error: null,
      });
      return { status: 'published', listingId, notice };
    }
    case 'refused':
      await conclude(failure(claimed, outcome.errors));
      if (outcome.limited) throw new Fault('ebay_limit');
      return { status: 'failed', errors: outcome.errors };
    case 'unknown':
      await record({ publish: { ...claimed, leaseUntil: Date.now() + RESEND_AFTER_MS * job.sends } });
      return { status: 'pending', retryAfterMs: RESEND_AFTER_MS * job.sends };
  }
};
