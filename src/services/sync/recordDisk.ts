import { chunk } from 'es-toolkit';
import { readDoc } from '../../domain/changes';
import { changeSchema, type Change, type Ref } from '../../types/changes';
import { productSchema, type Product } from '../../types/product';
import { COLLECTIONS, type Collection, type Doc } from '../../types/records';
import type { Shelf } from '../storage/shelf';
import { cursorSchema, type Cursor, type RawRecord } from './backend';

const KEYS_PER_READ = 400;

export const keyOf = ({ collection, id }: Ref) => `${collection}/${id}`;
const changeKey = ({ writer, seq }: Change) => `change/${writer}-${seq}`;
const productKey = (id: string) => `product/${id}`;

/** A record as the phone holds it; no `doc` means that it could not be read. */
export interface HeldRecord extends Ref {
  doc: Doc | undefined;
}

export type RecordDisk = ReturnType<typeof openRecordDisk>;

/** Format 1 on the phone: a key for each record, each product and each change, and one for the cursor. */
export function openRecordDisk(shelf: Shelf) {
  return {
    async load() {
      const records: HeldRecord[] = [];
      const changes: Change[] = [];
      const unreadableChanges: string[] = [];
      const keys = (await shelf.keys()).filter((key) => /^(record|change)\//.test(key));
      for (const some of chunk(keys, KEYS_PER_READ)) {
        const values = await shelf.read(some);
        some.forEach((key, index) => {
          const [kind, collection, id] = key.split('/') as [string, Collection, string];
          if (kind === 'change') {
            const { data } = changeSchema.safeParse(values[index]);
            if (data) changes.push(data);
            else unreadableChanges.push(key);
          } else if (COLLECTIONS.includes(collection)) {
            records.push({ collection, id, doc: readDoc(collection, values[index]) });
          }
        });
      }
      const cursor = cursorSchema.parse((await shelf.read(['cursor']))[0]);
      return { records, changes: changes.sort((a, b) => a.seq - b.seq), unreadableChanges, cursor };
    },

    /** Products are large and seldom shown, so each is stored beside its record and read on demand. */
    async saveRecords(records: RawRecord[]): Promise<HeldRecord[]> {
      const products = records.filter(({ collection }) => collection === 'productData');
      await shelf.write(
        products.filter(({ raw }) => raw.product).map(({ id, raw }) => [productKey(id), raw.product]),
      );
      await shelf.erase(products.filter(({ raw }) => raw.deleted).map(({ id }) => productKey(id)));
      const light = records.map((record) =>
        record.raw.product ? { ...record, raw: { ...record.raw, product: null } } : record,
      );
      await shelf.write(light.map((record) => [`record/${keyOf(record)}`, record.raw]));
      return light.map(({ collection, id, raw }) => ({ collection, id, doc: readDoc(collection, raw) }));
    },

    async readProduct(id: string): Promise<Product | null> {
      return productSchema.safeParse((await shelf.read([productKey(id)]))[0]).data ?? null;
    },

    saveChanges: (changes: Change[]) => shelf.write(changes.map((change) => [changeKey(change), change])),
    dropChanges: (changes: Change[]) => shelf.erase(changes.map(changeKey)),
    dropKeys: shelf.erase,
    saveCursor: (cursor: Cursor) => shelf.write([['cursor', cursor]]),
  };
}
