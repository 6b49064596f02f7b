import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Item, Photo } from '../types/records';
import { lookupStateOf, valuesOf, type ItemValues, type LookupState } from './itemValues';
import { inOrder, isUploaded } from './photos';
import { fold } from './text';

export const STATUSES = [
  'fetching',
  'draft',
  'ready',
  'not_found',
  'publishing',
  'published',
  'failed',
] as const;
export type Status = (typeof STATUSES)[number];
export type Requirement = 'title' | 'price' | 'photo' | 'upload';

/** An item with all that is derived from it. The app and the functions share this one derivation. */
export interface ItemView {
  id: string;
  item: Item;
  values: ItemValues;
  /** Cover first. */
  photos: Photo[];
  /** Of the photos that are in the media store, in the same order. */
  uploadedKeys: string[];
  lookup: LookupState;
  missing: Requirement[];
  status: Status;
  /** Published, and edited since. */
  unsynced: boolean;
  searchText: string;
}

/** A fingerprint of what a listing of this item would say. */
export function listingHash({ item, values, photos }: Pick<ItemView, 'item' | 'values' | 'photos'>): string {
  const content = [
    [values.title, values.description, item.code, item.sku || null],
    [item.condition, item.ebayConditionId, item.quantity, item.priceCents, item.currency],
    [item.categoryId, Object.entries(item.specifics ?? {}).sort(), item.weightGrams],
    photos.map((photo) => photo.key),
  ];
  return bytesToHex(sha256(JSON.stringify(content))).slice(0, 32);
}

export function viewOf(item: Item, itemPhotos: readonly Photo[]): ItemView {
  const values = valuesOf(item);
  const photos = inOrder(itemPhotos);
  const uploadedKeys = photos.filter(isUploaded).map(({ key }) => key);
  const lookup = lookupStateOf(item);

  const missing: Requirement[] = [];
  if (!values.title.trim()) missing.push('title');
  if (!item.priceCents) missing.push('price');
  if (!uploadedKeys.length) missing.push(photos.length ? 'upload' : 'photo');

  const { publish } = item;
  const edited = publish !== null && publish.hash !== listingHash({ item, values, photos });
  let status: Status = missing.length ? 'draft' : 'ready';
  if (publish && !(publish.state === 'failed' && edited)) status = publish.state;
  else if (missing[0] === 'title' && lookup !== 'found')
    status = lookup === 'pending' ? 'fetching' : 'not_found';

  return {
    id: item.id,
    item,
    values,
    photos,
    uploadedKeys,
    lookup,
    missing,
    status,
    unsynced: status === 'published' && edited,
    searchText: fold(`${values.title} ${item.code ?? ''} ${item.sku ?? ''}`),
  };
}

/** On eBay, or possibly so. Such an item is never offered to eBay again by file, nor counted up by a scan. */
export function mayBeListed({ publish }: Item): boolean {
  return publish !== null && (publish.state !== 'failed' || publish.unsureHash !== null);
}

export function canPublish({ status, missing }: ItemView): boolean {
  return (status === 'ready' || status === 'failed') && missing.length === 0;
}

export const needsPrice = ({ item }: ItemView) => !item.priceCents;
