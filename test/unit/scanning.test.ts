import { range } from 'es-toolkit';
import { seriesCode } from '../../dev/samples/products';
import { parseBarcode } from '../../src/domain/barcode';
import { patch } from '../../src/domain/changes';
import { addCodes, removeItems } from '../../src/services/catalog/itemEdits';
import { createShutterQueue } from '../../src/services/photos/shutterQueue';
import { workStatusOf } from '../../src/services/sync/workStatus';
import { createFakeServices, launch, pass } from '../support/fakePhone';
import { aProduct, aPublishState, aQuote } from '../support/records';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const [A, B] = ['4012345678901', '096619663712'];
let phone;
beforeEach(async () => (phone = await launch(createFakeServices())));

const shelf = () => phone.items().map(({ item, photos }) => [item.code, item.quantity, photos.length]);

function slowLookups(seconds) {
  const answer = phone.functions.lookupCode.getMockImplementation();
  phone.functions.lookupCode.mockImplementation(
    (request) => new Promise((resolve) => setTimeout(resolve, seconds * 1000, answer(request))),
  );
}

describe('duplicates', () => {
  test('a UPC and its 13-digit spelling are one item, and sound different the second time', async () => {
    await phone.scan(B);
    await phone.scan(`0${B}`);
    expect(shelf()).toEqual([[B, 2, 0]]);
    expect(phone.feedback.vibrate.mock.calls).toEqual([['added'], ['duplicate']]);
  });

  test('scanning on takes the default, and "Add another" takes the count back', async () => {
    for (const code of [A, A, B, B]) await phone.scan(code);
    await phone.run.answer('another');
    expect(shelf()).toEqual([
      [A, 2, 0],
      [B, 1, 0],
      [B, 1, 0],
    ]);
  });

  test('repeats that arrive before the first is stored are still counted up', async () => {
    await Promise.all([A, A, B, A].map((code) => phone.scan(code)));
    expect(shelf()).toEqual([
      [A, 3, 0],
      [B, 1, 0],
    ]);
  });

  test('a published item is never counted up', async () => {
    const id = await phone.scan(A);
    await pass(5);
    await phone.store.accept([
      {
        collection: 'items',
        id,
        raw: { ...phone.items()[0].item, rev: 99, publish: aPublishState('published') },
      },
    ]);
    await phone.scan(A);
    expect(shelf()).toEqual([
      [A, 1, 0],
      [A, 1, 0],
    ]);
  });
});

describe('shooting', () => {
  test('the current item’s own barcode, seen again while shooting, is no duplicate', async () => {
    await phone.scan(A, 'camera');
    await phone.shoot('front');
    await phone.scan(A, 'camera');
    expect(shelf()).toEqual([[A, 1, 1]]);
  });

  test('a code read while the camera is busy does not take the photo', async () => {
    await phone.scan(A, 'camera');
    await Promise.all([phone.shoot('front'), phone.scan(B, 'camera')]);
    expect(shelf()).toEqual([
      [A, 1, 1],
      [B, 1, 0],
    ]);
  });

  test('Undo of the first scan takes back its code and keeps its photos', async () => {
    await phone.scan(A, 'camera');
    await phone.shoot('front', 'back');
    await phone.run.undo();
    expect(shelf()).toEqual([[null, 1, 2]]);
  });

  test('Undo acts once, on the scan that was showing when it was tapped', async () => {
    for (const code of [A, A, A]) await phone.scan(code);
    await Promise.all([phone.run.undo(), phone.run.undo(), phone.scan(B)]);
    expect(shelf()).toEqual([
      [A, 2, 0],
      [B, 1, 0],
    ]);
  });

  test('an item that got its photos back is not counted up by its own barcode', async () => {
    for (const code of [A, B]) await phone.scan(code, 'camera');
    await phone.shoot('front').then(phone.run.undo);
    await phone.scan(A, 'camera');
    expect(shelf()).toEqual([[A, 1, 1]]);
  });

  test('a camera that never answers fails that shot and takes the next', async () => {
    const { add } = createShutterQueue();
    const shots = Promise.allSettled([
      add(() => new Promise(() => {})),
      add(async () => undefined),
      add(async () => 'picture'),
    ]);
    await pass(20);
    expect((await shots).map(({ value, reason }) => value ?? reason.reason)).toEqual([
      'camera_failed',
      'camera_failed',
      'picture',
    ]);
  });

  test('Undo after a stray barcode gives its photos and its number back', async () => {
    await phone.store.commit([patch('batches', 'shelf', { skuPrefix: 'K7-', skuNext: 41, skuDigits: 4 })]);
    await phone.scan(A, 'camera');
    await phone.shoot('front');
    await phone.scan(B, 'camera');
    await phone.shoot('side', 'back');
    await phone.run.undo();
    await phone.shoot('label');
    await phone.run.next();
    expect(shelf()).toEqual([
      [A, 1, 4],
      [null, 1, 0],
    ]);
    expect(phone.items().map(({ item }) => item.sku)).toEqual(['K7-0041', 'K7-0042']);
  });
});

describe('lookups', () => {
  test('a late lookup neither overwrites typed text nor revives a deleted item', async () => {
    slowLookups(9);
    const [typed, deleted] = [await phone.scan(A), await phone.scan(B)];
    await phone.store.commit([
      patch('items', typed, { title: 'My words', description: '' }),
      ...removeItems(phone.catalog.items([deleted])),
    ]);
    await pass(30);
    expect(phone.items().map(({ values }) => values)).toMatchObject([
      { title: 'My words', description: '', brand: 'Acme' },
    ]);
    expect(phone.server.live('productData').map(({ id }) => id)).toEqual([typed]);
  });

  test('in-store and coupon codes are not looked up', async () => {
    for (const code of ['212345005996', '9912345678909']) await phone.scan(code);
    await pass(5);
    expect(phone.functions.lookupCode).not.toHaveBeenCalled();
    expect(phone.items().map(({ lookup, status }) => [lookup, status])).toEqual([
      ['in_store', 'not_found'],
      ['coupon', 'not_found'],
    ]);
  });

  test('a backlog goes 25 codes a call, and the item on screen does not wait for it', async () => {
    slowLookups(2);
    await phone.store.commit(
      addCodes(
        phone,
        'shelf',
        range(300).map((number) => parseBarcode(seriesCode(number))),
      ).edits(),
    );
    const id = await phone.scan(A);
    await pass(2.1);
    expect(phone.catalog.item(id).status).toBe('draft');
    await pass(30);
    expect(phone.functions.lookupCode.mock.calls.map(([{ codes }]) => codes.length).sort()).toEqual([
      1,
      ...Array(12).fill(25),
    ]);
  });

  test('a partial answer is shown, then asked for again with full patience', async () => {
    const quotes = [aQuote('Quick', 1000), aQuote('Slow', 3000)];
    phone.functions.lookupCode.mockImplementation(({ mode }) => ({
      [A]: {
        status: 'found',
        product: aProduct({ quotes: mode === 'quick' ? quotes.slice(0, 1) : quotes }),
        retryAfterMs: mode === 'quick' ? 0 : null,
      },
    }));
    slowLookups(1);
    await phone.scan(A);
    await pass(1.5);
    expect(phone.items()[0].values.hint.medianCents).toBe(1000);
    await pass(60);
    expect(phone.items()[0].values.hint.medianCents).toBe(2000);
    expect(phone.functions.lookupCode.mock.calls.map(([{ mode }]) => mode)).toEqual(['quick', 'patient']);
  });

  test('timeouts leave the item fetching with a reason, until Retry', async () => {
    for (let turn = 0; turn < 4; turn += 1)
      phone.functions.lookupCode.mockReturnValueOnce({
        [A]: { status: 'retry', reason: 'timeout', retryAfterMs: 0 },
      });
    await phone.scan(A);
    await pass(600);
    expect([phone.items()[0].status, workStatusOf(phone).failed]).toEqual([
      'fetching',
      [{ kind: 'lookups', count: 1, reason: 'timeout' }],
    ]);
    phone.retryAll();
    await pass(1);
    expect(phone.items()[0].status).toBe('draft');
  });

  test('a source’s time to retry is kept', async () => {
    phone.functions.lookupCode.mockReturnValueOnce({
      [A]: { status: 'retry', reason: 'source_busy', retryAfterMs: 90_000 },
    });
    await phone.scan(A);
    await pass(89);
    expect(phone.functions.lookupCode).toHaveBeenCalledTimes(1);
    await pass(2);
    expect(phone.items()[0].status).toBe('draft');
  });
});
