// Writes sample data straight to the emulators. Import it only once the environment points at them.
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { chunk, memoize } from 'es-toolkit';
import { openAccount } from '../../functions/src/auth/accounts';
import { readReply } from '../../functions/src/lookup/askSource';
import { mergeProducts } from '../../functions/src/lookup/cleanProduct';
import { parseSource } from '../../functions/src/lookup/sources';
import { auth, db } from '../../functions/src/platform/firebase';
import { userRef } from '../../functions/src/platform/records';
import { parseBarcode } from '../../src/domain/barcode';
import { newDoc } from '../../src/domain/changes';
import { fetchedFrom } from '../../src/domain/itemValues';
import { mediaKey } from '../../src/domain/photos';
import { BUILT_IN_TEMPLATE } from '../../src/domain/titlePattern';
import { COLLECTIONS, type Collection, type Fields, type NewFields } from '../../src/types/records';
import { runningStack } from '../run/environment';
import { drawPicture } from './pictures';
import { productWithCode, type SampleProduct } from './products';
import { catalogueReply, priceFeedReply, sampleSources } from './sourceReplies';

export interface SampleItem extends Fields<'items'> {
  photos?: number;
  glyph?: string;
}

const { addresses, mediaFolder } = runningStack();
const sources = sampleSources(addresses.standIns).map(parseSource);
const pictureOf = memoize((glyphAndView: string) =>
  drawPicture(glyphAndView.split(' ')[0]!, Number(glyphAndView.split(' ')[1])),
);

export async function addAccount(email: string, password: string): Promise<string> {
  return (await auth.updateUser(await openAccount(email), { password })).uid;
}

async function lookUp(sample: SampleProduct) {
  const replies = [catalogueReply(sample, addresses.standIns), priceFeedReply(sample)];
  const answers = await Promise.all(
    sources.map((source, index) => readReply(source, sample.code, JSON.stringify(replies[index]))),
  );
  return answers.flatMap((answer) => (answer.status === 'found' ? answer.product : [])).reduce(mergeProducts);
}

/** Adds a batch whose known codes are looked up and whose photos are uploaded. */
export async function addBatch(
  uid: string,
  batch: NewFields<'batches'>,
  items: SampleItem[],
  at = Date.now() - 60_000,
) {
  const writes: [Collection, string, object, number][] = [];
  const add = (collection: Collection, fields: object, time: number, id: string = randomUUID()) => (
    writes.push([collection, id, fields, time]),
    id
  );
  const batchId = add('batches', batch, at);
  const itemIds: string[] = [];

  for (const [index, { photos = 0, glyph, ...fields }] of items.entries()) {
    const barcode = parseBarcode(fields.code ?? '');
    const sample = productWithCode(fields.code ?? '');
    const product = sample && fields.fetched === undefined ? await lookUp(sample) : null;
    const scanned = barcode.ok && {
      codeType: barcode.type,
      fetched: fetchedFrom(barcode.code, product, false),
    };
    const itemId = add(
      'items',
      {
        batchId,
        condition: 'used',
        currency: 'USD',
        titleTemplate: BUILT_IN_TEMPLATE,
        ...scanned,
        ...fields,
      },
      at + index,
    );
    itemIds.push(itemId);
    if (product) add('productData', { product }, at, itemId);
    for (let position = 0; position < photos; position += 1) {
      const key = mediaKey(uid, randomUUID());
      await mkdir(dirname(join(mediaFolder, key)), { recursive: true });
      await writeFile(join(mediaFolder, key), await pictureOf(`${glyph ?? sample?.glyph} ${position}`));
      add('photos', { itemId, position, key, remoteKey: key, originalKey: key }, at);
    }
  }

  const rev = (await userRef(uid).get()).get('rev') + 1;
  for (const some of chunk(writes, 400)) {
    const group = db.batch();
    for (const [collection, id, fields, time] of some)
      group.set(
        userRef(uid).collection(collection).doc(id),
        Object.assign(newDoc(collection, id, fields, time)!, { rev }),
      );
    await group.commit();
  }
  await userRef(uid).update({ rev, changed: Object.fromEntries(COLLECTIONS.map((name) => [name, rev])) });
  return { batchId, itemIds };
}
