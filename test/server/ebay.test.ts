import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import { addBatch } from '../../dev/samples/records';
import { db, sha256 } from '../../functions/src/platform/firebase';
import { readPhotosOf, readRecord } from '../../functions/src/platform/records';
import { listingHash, viewOf } from '../../src/domain/itemView';
import { closeClients, connect, giveConsent, newSeller, reasonOf } from '../support/nodeClient';
import { mediaPath } from '../support/serverData';
import { addFault, addresses, listingsOf, post, unique } from '../support/standIns';

afterAll(closeClients);

const TERMS = { site: 'US', shipping: '6001', returns: '7001', payment: '8001', postalCode: '97201' };
const isConnected = async ({ uid }) => !!(await readRecord(uid, 'connections', 'ebay'))?.connected;

async function sellerWith(fields = {}) {
  const [seller, name] = [await newSeller(), unique()];
  const { uid, call } = seller;
  const {
    itemIds: [itemId],
  } = await addBatch(uid, { name: 'Shelf' }, [
    { title: 'Lamp', priceCents: 1250, categoryId: '999001', ebayConditionId: '3000', photos: 1, ...fields },
  ]);
  await connect(seller, 'ebay', name);
  const view = async () => viewOf(await readRecord(uid, 'items', itemId), await readPhotosOf(uid, itemId));
  const reviewOf = (seen, terms) => ({
    hash: listingHash(seen),
    photoKeys: seen.photos.map(({ key }) => key),
    terms: { ...TERMS, ...terms },
  });
  return {
    ...seller,
    name,
    view,
    publish: async (terms, seen) =>
      call('ebayPublish', { itemId, review: reviewOf(seen ?? (await view()), terms) }),
    settle: () => call('ebayPublish', { itemId }),
    change: (changed) => db.doc(`users/${uid}/items/${itemId}`).update(changed),
    listings: () => listingsOf(name),
    breakTrading: (rule) => addFault({ match: `api.dll.*${name}`, times: 1, ...rule }),
  };
}

describe('connecting', () => {
  test('a consent link finished by anyone but the account that began it connects nothing', async () => {
    const [began, other] = await Promise.all([newSeller(), newSeller()]);
    const { answer } = await giveConsent(began, 'ebay', unique());
    expect([
      await reasonOf(other.call('finishConnect', answer)),
      await isConnected(began),
      await isConnected(other),
    ]).toEqual(['link_expired', false, false]);
    await db.doc(`oauthStates/${sha256(answer.state)}`).update({ expiresAt: Date.now() - 1 });
    expect(await reasonOf(began.call('finishConnect', answer))).toBe('link_expired');
    expect(await reasonOf(began.call('ebayConnect', { returnUrl: `${addresses.standIns}/elsewhere` }))).toBe(
      'invalid',
    );
  });

  test('a callback opened twice keeps the good connection, and no token is in a record', async () => {
    const seller = await newSeller();
    const { answer, callback } = await giveConsent(seller, 'ebay', unique());
    await seller.call('finishConnect', answer);
    expect([
      (await fetch(callback, { redirect: 'manual' })).status,
      await reasonOf(seller.call('finishConnect', answer)),
    ]).toEqual([400, 'link_expired']);
    expect((await seller.call('ebayPolicies', { site: 'US' })).payment).toHaveLength(1);
    expect(JSON.stringify(await readRecord(seller.uid, 'connections', 'ebay'))).not.toContain('v^1');
  });

  test('a dead access token is refreshed, and a dead grant is expired with the item still ready', async () => {
    const seller = await sellerWith();
    await post(`/ebay/revoke-all/${seller.name}?kind=access`);
    expect(await reasonOf(seller.call('ebayPolicies', { site: 'US' }))).toBe('ok');
    await post(`/ebay/revoke-all/${seller.name}`);
    expect([await seller.publish(), (await seller.view()).status, await isConnected(seller)]).toEqual([
      { status: 'expired' },
      'ready',
      false,
    ]);
  });

  test('eBay’s deletion endpoint answers the challenge, and acts only on a signed notice', async () => {
    const [url, token] = [process.env.EBAY_DELETION_URL, process.env.EBAY_DELETION_TOKEN];
    expect(await (await fetch(`${url}?challenge_code=abc`)).json()).toEqual({
      challengeResponse: sha256(`abc${token}${url}`),
    });
    const seller = await sellerWith();
    expect([
      (await post(`/ebay/close-account/${seller.name}?tampered`)).status,
      await isConnected(seller),
    ]).toEqual([412, true]);
    expect([
      (await post(`/ebay/close-account/${seller.name}`)).status,
      (await db.doc(`tokens/${seller.uid}-ebay`).get()).exists,
    ]).toEqual([204, false]);
  });
});

describe('never two listings', () => {
  test('after several publishes at once', async () => {
    const seller = await sellerWith();
    await Promise.all(range(4).map(() => seller.publish()));
    expect(await seller.listings()).toMatchObject([{ id: (await seller.view()).item.marketListingId }]);
  });

  test('after a lost reply: the id is found, and an edit made meanwhile is not synced', async () => {
    const seller = await sellerWith();
    await seller.breakTrading({ loseReply: true });
    expect((await seller.publish()).status).toBe('pending');
    await seller.change({ 'publish.leaseUntil': 0, title: 'Edited lamp' });
    const { listingId } = await seller.settle();
    expect([await seller.listings(), await seller.view()]).toMatchObject([
      [{ id: listingId, title: 'Lamp' }],
      { status: 'published', unsynced: true },
    ]);
  });

  test('after a function that died once eBay had listed it', async () => {
    const seller = await sellerWith();
    const { listingId } = await seller.publish();
    await seller.change({ 'publish.state': 'publishing', 'publish.leaseUntil': 0, marketListingId: null });
    await reasonOf(seller.settle());
    expect((await seller.view()).status).toBe('failed');
    await seller.change({ title: 'Edited lamp' });
    expect([await seller.publish(), await seller.listings()]).toMatchObject([
      { listingId },
      [{ title: 'Lamp' }],
    ]);
  });

  test('and an eBay that never answers leaves the item failed, not publishing', async () => {
    const seller = await sellerWith();
    await seller.breakTrading({ status: 503, times: undefined });
    await seller.publish();
    for (let turn = 0; turn < 4; turn += 1)
      await seller.change({ 'publish.leaseUntil': 0 }).then(() => reasonOf(seller.settle()));
    expect((await seller.view()).status).toBe('failed');
  });
});

describe('what goes live', () => {
  test('is refused if the server’s copy differs from the review, or is not ready', async () => {
    const seller = await sellerWith();
    const seen = await seller.view();
    await seller.change({ priceCents: 100 });
    expect(await seller.publish({}, seen)).toEqual({ status: 'changed' });
    await seller.change({ priceCents: null });
    expect([await seller.publish(), await seller.listings()]).toEqual([{ status: 'not_ready' }, []]);
  });

  test('has the photos in order, text as text, and the site’s language, currency and code element', async () => {
    const seller = await sellerWith({
      title: 'Tom & <Jerry> \u0007',
      description: '<script>x</script>\nÜ',
      code: '036000291452',
      currency: 'EUR',
      photos: 3,
    });
    await seller.publish({ site: 'DE' });
    const [{ title, pictures, xml }] = await seller.listings();
    const hashes = (await seller.view()).photos.map(({ key }) =>
      createHash('sha1')
        .update(readFileSync(mediaPath(key)))
        .digest('hex'),
    );
    expect([title.trim(), pictures]).toEqual([
      'Tom & <Jerry>',
      hashes.map((hash) => expect.stringContaining(hash)),
    ]);
    expect(xml).toMatch(
      /&amp;lt;script&amp;gt;.*&lt;br&gt;Ü.*<EAN>0036000291452<\/EAN>.*<Site>Germany.*currencyID="EUR">12\.50/,
    );
  });

  test('or else each of eBay’s errors names its field', async () => {
    const seller = await sellerWith({ categoryId: '20695', priceCents: 50, ebayConditionId: '7000' });
    const { errors } = await seller.publish({ shipping: '6002', payment: '1' });
    expect(errors.map(({ field, aspect }) => aspect ?? field)).toEqual([
      'price',
      'condition',
      'payment',
      'weight',
      'Material',
    ]);
    expect((await seller.view()).status).toBe('failed');
  });
});
