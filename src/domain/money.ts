import { memoize } from 'es-toolkit';
import { LIMITS } from '../types/limits';

export type AmountProblem = 'not_a_number' | 'ambiguous' | 'decimals' | 'negative' | 'too_large' | 'currency';
export type AmountResult = { ok: true; cents: number | null } | { ok: false; reason: AmountProblem };

const MARKS: Record<string, string[]> = {
  USD: ['$', 'US$'],
  CAD: ['$', 'C$', 'CA$'],
  AUD: ['$', 'A$', 'AU$'],
  GBP: ['£'],
  EUR: ['€'],
};
const MARK = /^([A-Z]{0,2}\$|[£€¥]|[A-Z]{3})|([A-Z]{0,2}\$|[£€¥]|[A-Z]{3})$/g;

const refuse = (reason: AmountProblem): AmountResult => ({ ok: false, reason });

/** Reads an amount as people type it, in whole cents. Blank text is no amount. */
export function parseAmount(text: string, currency?: string): AmountResult {
  const plain = text.normalize('NFKC').trim().toUpperCase();
  if (!plain) return { ok: true, cents: null };
  const number = plain
    .replace(MARK, '')
    .trim()
    .replace(/[.,]-$/, '');
  if (/^[-−(].*\d/.test(number)) return refuse('negative');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(number)) return refuse('ambiguous');

  const [, whole, grouping, point, fraction = ''] =
    number.match(/^(\d*|[1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/) ?? [];
  if (whole === undefined || !(whole || fraction) || (point && point === grouping))
    return refuse('not_a_number');
  if (/[1-9]/.test(fraction.slice(2))) return refuse('decimals');
  const isForeign = (mark: string) => currency && mark !== currency && !MARKS[currency]?.includes(mark);
  if (plain.match(MARK)?.some(isForeign)) return refuse('currency');

  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0').slice(0, 2));
  return cents > LIMITS.cents ? refuse('too_large') : { ok: true, cents };
}

/** An amount for files and fields: two decimals, no symbol, no grouping. */
export function plainAmount(cents: number, point = '.'): string {
  return `${Math.floor(cents / 100)}${point}${String(cents % 100).padStart(2, '0')}`;
}

const exactFormat = memoize(
  (currency: string) => new Intl.NumberFormat(undefined, { style: 'currency', currency }),
);
const roundFormat = memoize(
  (currency: string) =>
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }),
);

export function formatMoney(cents: number, currency: string): string {
  return exactFormat(currency).format(cents / 100);
}

export function formatRoundMoney(cents: number, currency: string): string {
  return roundFormat(currency).format(cents / 100);
}

/** Half a cent rounds up, and a share is never free. */
export function shareOf(cents: number, percent: number): number {
  return Math.min(LIMITS.cents, Math.max(1, Math.round((cents * percent) / 100)));
}
