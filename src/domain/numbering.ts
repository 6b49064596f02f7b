import { difference } from 'es-toolkit';
import { LIMITS } from '../types/limits';
import type { Batch } from '../types/records';
import type { ItemView } from './itemView';

export type Numbering = Pick<Batch, 'skuPrefix' | 'skuNext' | 'skuDigits'>;

/** The SKU of the item that is `offset` places after the next one, or null without numbering. */
export function skuAt({ skuPrefix, skuNext, skuDigits }: Numbering, offset: number): string | null {
  return skuNext === null ? null : (skuPrefix ?? '') + String(skuNext + offset).padStart(skuDigits ?? 0, '0');
}

/** Leading zeros in the typed number set the width: 0041 is followed by 0042. */
export function parseNumbering(prefix: string, next: string): Numbering | null {
  const digits = next.normalize('NFKC').trim();
  if (!/^\d{1,8}$/.test(digits)) return null;
  return { skuPrefix: prefix.trimStart(), skuNext: Number(digits), skuDigits: digits.length };
}

/** Where to start numbering `chosen`: after the highest number that the batch's other items have in its series. */
export function nextFreeNumber(
  batch: Numbering,
  all: readonly ItemView[],
  chosen: readonly ItemView[],
): Numbering {
  const prefix = batch.skuPrefix ?? '';
  const highest = difference(all, chosen).reduce((most, { item: { sku } }) => {
    const digits = sku?.startsWith(prefix) && sku.slice(prefix.length).match(/^\d{1,7}(?!\d)/)?.[0];
    return Math.max(most, Number(digits || 0));
  }, 0);
  return { skuPrefix: prefix, skuDigits: batch.skuDigits, skuNext: highest + 1 };
}

/** The first free lot number between this one and the next: 27A after 27, then 27B. */
export function lotAfter(sku: string, all: readonly ItemView[]): string | undefined {
  const stem = sku.replace(/(\d)[A-Z]$/, '$1');
  return [...'ABCDEFGHIJKL']
    .map((letter) => stem + letter)
    .find((lot) => lot > sku && lot.length <= LIMITS.sku && !all.some(({ item }) => item.sku === lot));
}
