import { decodeHTMLStrict } from 'entities';
import { compact, isPlainObject, uniq } from 'es-toolkit';
import { compile } from 'html-to-text';
import { parseBarcode } from '../../../src/domain/barcode';
import { parseAmount } from '../../../src/domain/money';
import { cutToFit, dropUnprintable, squeeze } from '../../../src/domain/text';
import { LIMITS } from '../../../src/types/limits';
import type { Product, Quote } from '../../../src/types/product';

const MOST = { specs: 40, images: 8, quotes: 100 };

type Loose = Record<string, unknown>;

export interface Origin {
  code: string;
  source: string;
  currency: string | undefined;
  /** The source's own address. Its links are kept as they are, also without https. */
  origin: string | undefined;
  now: number;
}

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'tr', 'td', 'th'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

const listOf = (value: unknown): unknown[] => (value == null ? [] : Array.isArray(value) ? value : [value]);

// Entities are decoded first, because some sources escape their tags.
function prose(value: unknown, max: number): string {
  const raw = listOf(value)
    .filter((part) => typeof part === 'string' || typeof part === 'number')
    .join(', ');
  const decoded = decodeHTMLStrict(decodeHTMLStrict(raw.slice(0, max * 10)));
  const text = dropUnprintable(/<[a-z/!]/i.test(decoded) ? htmlToText(decoded) : decoded)
    .replace(/Â(?=[\u00a0-\u00bf])/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');
  return cutToFit(text.trim(), max);
}

const line = (value: unknown, max: number) => squeeze(prose(value, max));

function attribute(value: unknown, max: number = LIMITS.attribute): string {
  const text = line(value, max);
  return /^(n\/a|none|null|unknown|does not apply|not applicable|-+)$/i.test(text) ? '' : text;
}

/** Sources echo a code with zeros added or lost, as a number, or as an ISBN-10. */
export function isSameCode(value: unknown, code: string): boolean {
  const parsed = parseBarcode(String(value));
  return (parsed.ok && parsed.code === code) || Number(value) === Number(code);
}

function link(value: unknown, { origin }: Origin): string | null {
  const text = typeof value === 'string' ? value.trim().replace(/^\/\//, 'https://') : '';
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text) || text.length > LIMITS.url) return null;
  return new URL(text).origin === origin ? text : text.replace(/^http:/i, 'https:');
}

/** Zero stands for a price that is missing or cannot be read. */
export function centsOf(value: unknown): number {
  const text = String(value).trim();
  // Moving the point in the text is exact, where multiplying by 100 is not.
  if (/^\d+(\.\d+)?$/.test(text))
    return Number(text) * 100 > LIMITS.cents ? 0 : Math.round(Number(`${text}e2`));
  const amount = parseAmount(text);
  return (amount.ok && amount.cents) || 0;
}

function timeOf(value: unknown, now: number): number {
  const text = String(value ?? '').trim();
  const time = /^\d{9,10}(\.\d+)?$/.test(text)
    ? Math.round(Number(text) * 1000)
    : /^\d{12,13}$/.test(text)
      ? Number(text)
      : /\d{4}/.test(text)
        ? Date.parse(
            text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').replace(/^([\d-]{10})[ T]([\d:.]+)$/, '$1T$2Z'),
          )
        : NaN;
  return time > 0 ? Math.min(time, now) : now;
}

function currencyOf(raw: Loose, fallback: string | undefined): string | undefined {
  const named = `${line(raw.currency, 10)} ${line(raw.price, 30)}`.toUpperCase();
  return (
    named.match(/\b[A-Z]{3}\b/)?.[0] ?? (named.includes('£') ? 'GBP' : named.includes('€') ? 'EUR' : fallback)
  );
}

function quoteOf(raw: Loose, from: Origin): Quote | null {
  const currency = currencyOf(raw, from.currency);
  if (!currency) return null;
  return {
    retailer: line(raw.retailer, LIMITS.label) || from.source,
    priceCents: centsOf(raw.price),
    currency,
    seenAt: timeOf(raw.seenAt, from.now),
    source: from.source,
    condition: attribute(raw.condition, 30) || null,
    inStock: typeof raw.inStock === 'boolean' ? raw.inStock : null,
    url: link(raw.url, from),
  };
}

function specsOf(value: unknown): Record<string, string> {
  const pairs = isPlainObject(value)
    ? Object.entries(value)
    : listOf(value).map((pair) => (isPlainObject(pair) ? [pair.name, pair.value] : listOf(pair)));
  return Object.fromEntries(
    pairs
      // Firestore keeps names like __this__ for itself.
      .map(([name, text]) => [line(name, LIMITS.attribute).replace(/^_+/, ''), attribute(text, LIMITS.name)])
      .filter(([name, text]) => name && text)
      .slice(0, MOST.specs),
  );
}

/** One odd field never loses the product: it comes out empty. */
export function cleanProduct(raw: Loose, from: Origin): Product {
  const model = attribute(raw.model);
  return {
    code: from.code,
    sources: [from.source],
    fetchedAt: from.now,
    title: line(raw.title, LIMITS.name),
    description: prose(raw.description, LIMITS.description),
    brand: attribute(raw.brand),
    model:
      isSameCode(model, from.code) || /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(model) ? '' : model,
    size: attribute(raw.size),
    color: attribute(raw.color),
    specs: specsOf(raw.specs),
    imageUrls: uniq(compact(listOf(raw.imageUrls).map((url) => link(url, from)))).slice(0, MOST.images),
    quotes: compact(
      listOf(raw.quotes)
        .filter(isPlainObject)
        .map((quote) => quoteOf(quote, from)),
    )
      .sort((a, b) => b.seenAt - a.seenAt)
      .slice(0, MOST.quotes),
  };
}

/** Earlier sources win a field, and quotes are pooled. */
export function mergeProducts(first: Product, next: Product): Product {
  return {
    code: first.code,
    sources: [...first.sources, ...next.sources],
    fetchedAt: Math.min(first.fetchedAt, next.fetchedAt),
    title: first.title,
    description: first.description || next.description,
    brand: first.brand || next.brand,
    model: first.model || next.model,
    size: first.size || next.size,
    color: first.color || next.color,
    specs: Object.fromEntries(
      Object.entries({ ...first.specs, ...next.specs, ...first.specs }).slice(0, MOST.specs),
    ),
    imageUrls: uniq([...first.imageUrls, ...next.imageUrls]).slice(0, MOST.images),
    quotes: [...first.quotes, ...next.quotes],
  };
}
