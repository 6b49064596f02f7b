import { create, patch, remove } from '../../domain/changes';
import type { Edit } from '../../types/changes';
import type { Collection } from '../../types/records';
import type { LocalStore } from './localStore';

/**
 * Settles what one phone added under something that another deleted. Items move to a batch whose id every
 * phone works out alike; photos and product data follow their item.
 */
export function orphanEdits(store: LocalStore, batchName: string): Edit[] {
  // Behind the cursor, every record deleted along with the parent is known to be deleted too.
  const isGone = (collection: Collection, id: string) => {
    const confirmed = store.find(collection, id)?.confirmed;
    return !!confirmed?.deleted && confirmed.rev <= store.cursor.rev;
  };
  const edits: Edit[] = [];
  const homes = new Set<string>();

  for (const { id } of store.entriesOf('items')) {
    const item = store.get('items', id);
    if (!item || !isGone('batches', item.batchId)) continue;
    let attempt = 0;
    let home: string;
    do home = `kept${(attempt += 1)}-${item.batchId.slice(-36)}`;
    while (store.find('batches', home)?.shown?.deleted);
    if (!homes.has(home) && !store.get('batches', home))
      edits.push(create('batches', home, { name: batchName }));
    homes.add(home);
    edits.push(patch('items', id, { batchId: home }));
  }
  for (const { id } of store.entriesOf('photos')) {
    const photo = store.get('photos', id);
    if (photo && isGone('items', photo.itemId)) edits.push(remove('photos', id));
  }
  for (const { id } of store.entriesOf('productData')) {
    if (store.get('productData', id) && isGone('items', id)) edits.push(remove('productData', id));
  }
  return edits;
}
