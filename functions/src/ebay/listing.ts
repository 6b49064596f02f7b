import { productCodeOf } from '../../../src/domain/buyerFacts';
import type { ItemView } from '../../../src/domain/itemView';
import type { ListingError, ListingField, ListingTerms } from '../../../src/types/ebay';
import type { CodeType } from '../../../src/types/records';

/** What goes live, in no API's terms. It is stored with the attempt, so that a resend says the same. */
export interface Listing {
  terms: ListingTerms;
  title: string;
  description: string;
  priceCents: number;
  quantity: number;
  categoryId: string;
  conditionId: string | null;
  code: string | null;
  codeType: CodeType | null;
  sku: string;
  specifics: [string, string][];
  weightGrams: number | null;
  photoKeys: string[];
}

export type Outcome =
  | { kind: 'listed'; listingId: string; earlier: boolean; notice: string | null }
  | { kind: 'refused'; errors: ListingError[]; limited?: boolean }
  | { kind: 'unknown' };

export const listingError = (field: ListingField | null, message: string): ListingError => ({
  field,
  message,
  aspect: null,
  twinId: null,
});

export function listingOf(view: ItemView, terms: ListingTerms, photoKeys: string[]): Listing {
  const { item, values } = view;
  return {
    terms,
    photoKeys,
    title: values.title,
    description: values.description.trim() || values.title,
    priceCents: item.priceCents!,
    quantity: item.quantity,
    categoryId: item.categoryId!,
    conditionId: item.ebayConditionId,
    code: productCodeOf(view),
    codeType: item.codeType,
    sku: item.sku?.trim() ?? '',
    specifics: Object.entries(item.specifics ?? {}).filter(([, value]) => value.trim()),
    weightGrams: item.weightGrams,
  };
}
