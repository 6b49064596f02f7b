import { lotAfter, skuAt } from '../../domain/numbering';
import { arrange } from '../../domain/photos';
import type { Edit } from '../../types/changes';
import { Fault } from '../../types/fault';
import { LIMITS } from '../../types/limits';
import type { Photo } from '../../types/records';
import { newItems } from '../catalog/itemEdits';
import type { Workspace } from '../workspace';

/** Puts photos after those that the item has. */
export function movePhotos({ catalog }: Workspace, photos: readonly Photo[], itemId: string): Edit[] {
  const all = [...(catalog.item(itemId)?.photos ?? []), ...photos];
  if (photos.length && all.length > LIMITS.photos) throw new Fault('photo_limit');
  return arrange(itemId, all);
}

/** For a missed Next: this photo and those after it become a new item. */
export function splitItemAt(workspace: Workspace, photo: Photo): Edit[] {
  const view = workspace.catalog.item(photo.itemId);
  if (!view) return [];
  const { batchId, condition, location, consignor, sku } = view.item;
  const batch = workspace.store.get('batches', batchId);
  // Once later lots have their numbers, the new one slips in beside its neighbour.
  const lot =
    sku && batch?.skuNext && skuAt(batch, -1) !== sku && lotAfter(sku, workspace.catalog.itemsOf(batchId));
  const { ids, edits } = newItems(workspace, batchId, [
    { condition, location, consignor, ...(lot && { sku: lot }) },
  ]);
  return [
    ...edits,
    ...arrange(ids[0]!, view.photos.slice(view.photos.findIndex(({ id }) => id === photo.id))),
  ];
}
