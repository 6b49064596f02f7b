import type { Edit } from '../types/changes';
import type { Photo } from '../types/records';
import { patch } from './changes';

export const PHOTO_SIDE = 1600;
export const THUMBNAIL_SIDE = 320;
export const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/** Enough of a photo to show it. */
export type PhotoRef = Pick<Photo, 'id' | 'key' | 'remoteKey'>;

export const isUploaded = (photo: PhotoRef) => photo.remoteKey === photo.key;

/** Names some pixels in one place in Drive. New pixels, another item or another folder each need a copy. */
export const driveKeyOf = ({ itemId, key }: Photo, folderId: string | null | undefined) =>
  `${folderId}/${itemId}/${key}`;

export function mediaKey(uid: string, uuid: string): string {
  return `${uid}/${uuid}.jpg`;
}

export function isMediaKeyOf(uid: string, key: string): boolean {
  return key.startsWith(`${uid}/`) && /^[0-9a-f-]{36}\.jpg$/.test(key.slice(uid.length + 1));
}

// Two phones can give two photos one position; the tie is broken alike everywhere, so there is one cover.
export function inOrder(photos: readonly Photo[]): Photo[] {
  return [...photos].sort(
    (a, b) => a.position - b.position || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
}

/** The edits that leave an item with exactly these photos' order. */
export function arrange(itemId: string, photos: readonly Photo[]): Edit[] {
  return photos.flatMap((photo, position) => {
    if (photo.itemId !== itemId) return patch('photos', photo.id, { itemId, position });
    return photo.position === position ? [] : patch('photos', photo.id, { position });
  });
}

export function movedTo<T>(values: readonly T[], from: number, to: number): T[] {
  const moved = [...values];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function centreSquare({ width, height }: Size) {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}

/** Cuts a pile into hands, in order. Changing one hand's size moves every break after it. */
export function deal<T>(pile: readonly T[], sizeOf: (hand: number) => number): T[][] {
  const left = [...pile];
  const hands: T[][] = [];
  while (left.length) hands.push(left.splice(0, sizeOf(hands.length)));
  return hands;
}
