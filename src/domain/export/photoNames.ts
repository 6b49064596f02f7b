import { deburr } from 'es-toolkit';
import type { Item } from '../../types/records';

/** What an item's photos and Drive folder are named after. */
export function fileLabelOf({ sku, code, id }: Item): string {
  return sku?.trim() || code || `item-${id.slice(0, 8)}`;
}

/** A name that every file system takes. The underscore is kept for the photo's number. */
export function safeFileName(text: string, fallback: string): string {
  return (
    deburr(text)
      .match(/[A-Za-z0-9]+/g)
      ?.join('-') ?? fallback
  );
}

/** Hands out `<sku or code>_1.jpg` and so on. Stems differ also where case is ignored. */
export function createPhotoNamer() {
  const uses = new Map<string, number>();
  return (item: Item, count: number): string[] => {
    if (!count) return [];
    const stem = safeFileName(fileLabelOf(item), fileLabelOf({ ...item, sku: null }));
    const use = (uses.get(stem.toLowerCase()) ?? 0) + 1;
    uses.set(stem.toLowerCase(), use);
    // No safe stem has a bracket, so a repeat cannot take another item's name.
    return Array.from(
      { length: count },
      (_, index) => `${stem}${use > 1 ? `(${use})` : ''}_${index + 1}.jpg`,
    );
  };
}
