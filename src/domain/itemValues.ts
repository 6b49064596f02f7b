import type { Fetched, PriceHint, Product } from '../types/product';
import type { Condition, Item } from '../types/records';
import { localUseOf } from './barcode';
import { EBAY_SITES } from './ebay/sites';
import { weighQuotes } from './priceHint';
import { renderTitle, type TitleValues } from './titlePattern';

/** As written in titles, files and listings. */
export const CONDITION_NAMES: Record<Condition, string> = {
  new: 'New',
  open_box: 'Open box',
  used: 'Used',
  for_parts: 'For parts',
};

export type LookupState = 'no_code' | 'in_store' | 'coupon' | 'rejected' | 'pending' | 'not_found' | 'found';

export function lookupStateOf({ code, rejectedCode, fetched }: Item): LookupState {
  if (!code) return 'no_code';
  if (rejectedCode === code) return 'rejected';
  if (fetched?.code === code) return fetched.found ? 'found' : 'not_found';
  return localUseOf(code) ?? 'pending';
}

export interface ItemValues extends Record<
  'title' | 'description' | 'name' | 'brand' | 'model' | 'size' | 'color',
  string
> {
  hint: PriceHint | null;
  /** The source's picture, for reference only. */
  imageUrl: string | null;
}

export function titleValuesOf(item: Item, values: Omit<TitleValues, 'condition' | 'qty'>): TitleValues {
  return { ...values, condition: CONDITION_NAMES[item.condition], qty: String(item.quantity) };
}

/** What is shown, exported and published: the typed value, else the fetched one. */
export function valuesOf(item: Item): ItemValues {
  const fetched = lookupStateOf(item) === 'found' ? item.fetched : null;
  const text = {
    description: item.description ?? fetched?.description ?? '',
    name: item.name ?? fetched?.name ?? '',
    brand: item.brand ?? fetched?.brand ?? '',
    model: item.model ?? fetched?.model ?? '',
    size: item.size ?? fetched?.size ?? '',
    color: item.color ?? fetched?.color ?? '',
  };
  return {
    ...text,
    title:
      item.title ?? (text.name.trim() && renderTitle(item.titleTemplate, titleValuesOf(item, text)).text),
    hint: fetched?.hints.find((hint) => hint.currency === item.currency) ?? null,
    imageUrl: fetched?.imageUrl ?? null,
  };
}

export function fetchedFrom(code: string, product: Product | null, partial: boolean): Fetched {
  const {
    title = '',
    description = '',
    brand = '',
    model = '',
    size = '',
    color = '',
    quotes = [],
    fetchedAt = 0,
  } = product ?? {};
  return {
    code,
    partial,
    description,
    brand,
    model,
    size,
    color,
    found: product !== null,
    name: title,
    imageUrl: product?.imageUrls[0] ?? null,
    hints: Object.values(EBAY_SITES).flatMap(
      ({ currency }) => weighQuotes(quotes, currency, fetchedAt).hint ?? [],
    ),
  };
}
