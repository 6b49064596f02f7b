import { omit } from 'es-toolkit';
import type { Aspect, CategoryRules } from '../../types/ebay';
import { LIMITS } from '../../types/limits';
import type { Condition, Fields } from '../../types/records';
import type { ItemView } from '../itemView';
import { cutToFit, fold } from '../text';

/** eBay's condition ids that say no more for the goods than each of ours, the nearest first. */
const CONDITION_IDS: Record<Condition, string[]> = {
  new: ['1000'],
  open_box: ['1500', '2750', '3000'],
  used: ['3000', '5000'],
  for_parts: ['7000'],
};

/** In these trading-card categories 2750 means graded, which we cannot know. */
const CARD_CATEGORIES = ['183050', '183454', '261328'];

/** The seller's own choice if the category has it, else the match for the item's condition, else null. */
export function conditionIdFor({ item }: ItemView, { conditions }: CategoryRules): string | null {
  const matches = CARD_CATEGORIES.includes(item.categoryId ?? '') ? [] : CONDITION_IDS[item.condition];
  return (
    [item.ebayConditionId, ...matches].find((id) => conditions.some((condition) => condition.id === id)) ??
    null
  );
}

/** The specifics that repeat one of the item's own fields, in the languages of our sites. */
const ECHOES = {
  brand: 'brand',
  marke: 'brand',
  model: 'model',
  modell: 'model',
  size: 'size',
  grosse: 'size',
  color: 'color',
  colour: 'color',
  farbe: 'color',
  'book title': 'name',
  buchtitel: 'name',
} as const;

/** What an edit outdates among the things filled in for eBay. The next review fills them afresh. */
export function outdatedBy({ item, lookup }: ItemView, fields: Fields<'items'>): Fields<'items'> {
  const isOtherProduct = fields.rejectedCode || (fields.code !== undefined && fields.code !== item.code);
  if (lookup === 'found' && isOtherProduct) return { specifics: null, categoryId: null, categoryName: null };
  const echoed = Object.keys(item.specifics ?? {}).filter(
    (name) => ECHOES[fold(name) as keyof typeof ECHOES] in fields,
  );
  return echoed.length ? { specifics: omit(item.specifics!, echoed) } : {};
}

function knownValue({ values }: ItemView, specs: Record<string, string>, aspect: Aspect): string | undefined {
  const own = Object.entries(ECHOES).map(([name, field]) => [name, values[field]] as const);
  const value = [...own, ...Object.entries(specs)].find(
    ([key, text]) => text && fold(key) === fold(aspect.name),
  )?.[1];
  if (!value) return undefined;
  return (
    aspect.values.find((listed) => fold(listed) === fold(value)) ??
    (aspect.listedOnly ? undefined : cutToFit(value, LIMITS.attribute))
  );
}

/** The item's specifics, with the required ones that the seller has not touched filled from what is known. */
export function specificsFor(
  view: ItemView,
  specs: Record<string, string>,
  { aspects }: CategoryRules,
): Record<string, string> {
  const filled = aspects.flatMap((aspect) => {
    const value = aspect.required && knownValue(view, specs, aspect);
    return value ? [[aspect.name, value] as const] : [];
  });
  return { ...Object.fromEntries(filled), ...view.item.specifics };
}

export type Gap = 'currency' | 'category' | 'condition' | 'specifics' | 'weight';

/** What eBay would refuse a ready item for. */
export function gapsOf(
  { item }: ItemView,
  rules: CategoryRules | undefined,
  currency: string,
  needsWeight: boolean,
): Gap[] {
  const gaps: Record<Gap, unknown> = {
    currency: item.currency !== currency,
    category: !item.categoryId || !rules,
    condition: rules?.conditions.length && !rules.conditions.some(({ id }) => id === item.ebayConditionId),
    specifics: rules?.aspects.some(({ name, required }) => required && !item.specifics?.[name]?.trim()),
    weight: needsWeight && !item.weightGrams,
  };
  return (Object.keys(gaps) as Gap[]).filter((gap) => gaps[gap]);
}
