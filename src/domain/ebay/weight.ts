import type { EbaySite } from '../../types/ebay';
import { LIMITS } from '../../types/limits';

const GRAMS = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 };
const PART = /(\d+(?:[.,]\d+)?|[.,]\d+)\s*(kg|g|oz|lb)s?/g;

/** Whole ounces, rounded up. Half a gram is forgiven, since a weight typed in ounces is stored in whole grams. */
export const ouncesOf = (grams: number) => Math.ceil((grams - 0.5) / GRAMS.oz);

/** Reads "1 lb 4 oz", "1,2 kg" or "350g". A bare number could be any of them, and "1,200 g" either of two weights. */
export function parseWeight(text: string): { ok: true; grams: number | null } | { ok: false } {
  const plain = text.normalize('NFKC').toLowerCase().trim();
  if (!plain) return { ok: true, grams: null };
  if (plain.replace(PART, '').trim() || /\d[.,]\d{3}\s*g/.test(plain)) return { ok: false };
  let grams = 0;
  for (const [, amount, unit] of plain.matchAll(PART))
    grams += Number(amount!.replace(',', '.')) * GRAMS[unit as keyof typeof GRAMS];
  return grams >= 1 && grams <= LIMITS.grams ? { ok: true, grams: Math.round(grams) } : { ok: false };
}

export function formatWeight(grams: number, site: EbaySite): string {
  if (site !== 'US') return `${grams} g`;
  const ounces = ouncesOf(grams);
  return [ounces >= 16 && `${Math.floor(ounces / 16)} lb`, ounces % 16 && `${ounces % 16} oz`]
    .filter(Boolean)
    .join(' ');
}
