import { groupBy, maxBy } from 'es-toolkit';
import type { Barcode } from '../../domain/barcode';
import { addQuantity, create, patch, remove } from '../../domain/changes';
import { mayBeListed, type ItemView } from '../../domain/itemView';
import { skuAt } from '../../domain/numbering';
import type { Edit } from '../../types/changes';
import type { Fields, Item } from '../../types/records';
import type { Workspace } from '../workspace';

type Editing = Pick<Workspace, 'store' | 'catalog' | 'newId'>;

/** What a run of scans has in common. */
export type Sticky = Pick<Fields<'items'>, 'condition' | 'location'>;

/** Items with the account's defaults, numbered if the batch numbers its items. */
export function newItems({ store, catalog, newId }: Editing, batchId: string, drafts: Fields<'items'>[]) {
  const { condition, currency, template } = catalog.defaults();
  const batch = store.get('batches', batchId);
  let numbered = 0;
  const creates = drafts.map((draft) =>
    create('items', newId(), {
      batchId,
      condition,
      currency,
      titleTemplate: template,
      sku: batch && !draft.sku ? skuAt(batch, numbered++) : null,
      ...draft,
    }),
  );
  const counted =
    batch?.skuNext != null && numbered
      ? [patch('batches', batchId, { skuNext: batch.skuNext + numbered })]
      : [];
  return { ids: creates.map(({ id }) => id), edits: [...counted, ...creates] };
}

/** The item that another scan of this code counts up: one in the same condition and place if there is one. */
export function twinOf(
  { catalog }: Editing,
  batchId: string,
  code: string,
  sticky: Sticky,
): ItemView | undefined {
  const { condition = catalog.defaults().condition, location = null } = sticky;
  const open = catalog.withCode(batchId, code).filter((view) => !mayBeListed(view.item));
  return maxBy(
    open.reverse(),
    ({ item }) => 2 * Number(item.condition === condition) + Number((item.location || null) === location),
  );
}

/** Adds a list of codes. Repeats, and codes that the batch holds, raise the quantity. */
export function addCodes(workspace: Editing, batchId: string, codes: Barcode[]) {
  const raised: Edit[] = [];
  const drafts: Fields<'items'>[] = [];
  for (const repeats of Object.values(groupBy(codes, ({ code }) => `code ${code}`))) {
    const { code, type } = repeats[0]!;
    const twin = twinOf(workspace, batchId, code, {});
    if (twin) raised.push(addQuantity(twin.id, repeats.length));
    else drafts.push({ code, codeType: type, quantity: repeats.length });
  }
  return { newCount: drafts.length, edits: () => [...newItems(workspace, batchId, drafts).edits, ...raised] };
}

export function removeItems(views: readonly ItemView[]): Edit[] {
  return views.flatMap(({ id, photos }) => [
    remove('items', id),
    remove('productData', id),
    ...photos.map((photo) => remove('photos', photo.id)),
  ]);
}

export function removeBatch({ catalog }: Editing, batchId: string): Edit[] {
  return [...removeItems(catalog.itemsOf(batchId)), remove('batches', batchId)];
}

/** Gives a taken-back item's number to the next one, if nothing was numbered after it. */
export function freeNumber({ store }: Editing, { batchId, sku }: Item): Edit[] {
  const batch = store.get('batches', batchId);
  return batch?.skuNext && skuAt(batch, -1) === sku
    ? [patch('batches', batchId, { skuNext: batch.skuNext - 1 })]
    : [];
}
