import { median } from 'es-toolkit';
import type { PriceHint, Quote } from '../types/product';
import { fold } from './text';

const RECENT_MS = 365 * 24 * 60 * 60 * 1000;

type LeftOutReason = 'no_price' | 'currency' | 'same_retailer' | 'old';

export interface WeighedQuotes {
  hint: PriceHint | null;
  /** Cheapest first. */
  used: Quote[];
  leftOut: { quote: Quote; reason: LeftOutReason }[];
}

// "Wal-Mart.com" at one source and "Walmart" at another are one retailer.
function retailerKey({ retailer }: Quote): string {
  return fold(retailer)
    .replace(/^www\.|(\.com?)?\.[a-z]{2,3}$/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function weighQuotes(quotes: readonly Quote[], currency: string, now: number): WeighedQuotes {
  const leftOut: WeighedQuotes['leftOut'] = [];
  let used = [...quotes].sort((a, b) => b.seenAt - a.seenAt || a.priceCents - b.priceCents);
  const keep = (reason: LeftOutReason, test: (quote: Quote) => unknown) => {
    used = used.filter((quote) => {
      if (test(quote)) return true;
      leftOut.push({ quote, reason });
      return false;
    });
  };

  const retailers = new Set<string>();
  const isRecent = (quote: Quote) => now - quote.seenAt <= RECENT_MS;
  keep('no_price', (quote) => quote.priceCents > 0);
  keep('currency', (quote) => quote.currency === currency);
  keep('same_retailer', (quote) => !retailers.has(retailerKey(quote)) && retailers.add(retailerKey(quote)));
  const [newest] = used;
  if (!newest) return { hint: null, used, leftOut };
  if (isRecent(newest)) keep('old', isRecent);

  const prices = used.map((quote) => quote.priceCents);
  const hint = {
    currency,
    medianCents: Math.round(median(prices)),
    lowCents: Math.min(...prices),
    highCents: Math.max(...prices),
    count: prices.length,
    newestAt: newest.seenAt,
    old: !isRecent(newest),
  };
  return { hint, used: used.sort((a, b) => a.priceCents - b.priceCents), leftOut };
}
