import type { Check, Column, FindingKind, Row } from './destination';

export const FORMULA_START = /^[=+\-@＝＋－＠\t\r\n]/;

type Test = Check['fails'];
const check =
  (effect: Check['effect']) =>
  (kind: FindingKind, fails: Test): Check => ({ kind, effect, fails });
export const [blocks, skips, warns] = [check('blocks'), check('skips'), check('warns')];

export const lacksTitle: Test = ({ view }) => view.missing[0] === 'title';
export const lacksPrice: Test = ({ view }) => !view.item.priceCents;
export const lacksSku: Test = ({ sku }) => !sku;
export const repeatsSku: Test = ({ skuRepeated }) => skuRepeated;

export function pricedOutside(currency: string): Test {
  return ({ view: { item } }) =>
    item.currency !== currency && (item.priceCents || item.lowEstimateCents || item.highEstimateCents);
}

export function anyText(columns: Column[], pattern: RegExp): (row: Row) => boolean {
  const texts = columns.filter(({ kind }) => kind === 'text');
  return (row) => texts.some((column) => pattern.test(String(column.value(row) ?? '')));
}

/** A marketplace file cannot guard text with an apostrophe, which would reach buyers, so the seller rewords it. */
export const noFormulaIn = (columns: Column[]) => blocks('formula', anyText(columns, FORMULA_START));
export const noMarkupIn = (columns: Column[]) => blocks('markup', anyText(columns, /<[a-z/!]/i));

/** A share page is not an image. */
export const isWebLink = (url: string) => /^https?:\/\/(?!(drive|docs)\.google\.com\/)[^\s|]+$/.test(url);
export const isSecureLink = (url: string) => url.startsWith('https:') && isWebLink(url);
