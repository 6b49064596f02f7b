import type { Edit } from '../types/changes';
import type { Batch, Condition, Fields } from '../types/records';
import { patch } from './changes';
import { titleValuesOf } from './itemValues';
import type { ItemView } from './itemView';
import { shareOf } from './money';
import { skuAt, type Numbering } from './numbering';
import { renderTitle } from './titlePattern';

type Views = readonly ItemView[];

export const setOnAll = (views: Views, fields: Fields<'items'>): Edit[] =>
  views.map(({ id }) => patch('items', id, fields));

/** eBay's name for the old condition must not outlive it. */
export const conditionFields = (condition: Condition): Fields<'items'> => ({
  condition,
  ebayConditionId: null,
});

/** Items without a hint get no price. */
export function pricesAtShare(views: Views, percent: number) {
  return views.flatMap((view) =>
    view.values.hint ? { view, priceCents: shareOf(view.values.hint.medianCents, percent) } : [],
  );
}

/** If the batch numbers new items in the same series, it carries on after these. */
export function numberAll(views: Views, numbering: Numbering, batch: Batch): Edit[] {
  const skuNext = (numbering.skuNext ?? 0) + views.length;
  const isOvertaken =
    batch.skuNext !== null && batch.skuNext < skuNext && (batch.skuPrefix ?? '') === numbering.skuPrefix;
  return [
    ...views.map(({ id }, index) => patch('items', id, { sku: skuAt(numbering, index) })),
    ...(isOvertaken ? [patch('batches', batch.id, { skuNext })] : []),
  ];
}

/** Amounts are never converted or relabelled: they are cleared, to be entered in the new currency. */
export function switchCurrency(views: Views, currency: string): Edit[] {
  return setOnAll(
    views.filter(({ item }) => item.currency !== currency),
    { currency, priceCents: null, lowEstimateCents: null, highEstimateCents: null },
  );
}

/** A title follows its pattern once the item has a name. Until then only a lone item, whose preview was seen, takes the result. */
export function applyPattern(views: Views, titleTemplate: string): Edit[] {
  return views.map(({ id, item, values }) => {
    if (values.name.trim()) return patch('items', id, { titleTemplate, title: null });
    const previewed = views.length === 1 && renderTitle(titleTemplate, titleValuesOf(item, values)).text;
    return patch('items', id, { titleTemplate, ...(previewed && { title: previewed }) });
  });
}
