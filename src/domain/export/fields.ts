import type { ExportField, Layout } from '../../types/export';
import { CONDITION_NAMES } from '../itemValues';
import { linksOf, type Column } from './destination';

const field = (header: string, kind: Column['kind'], value: Column['value']): Column => ({
  header,
  kind,
  value,
});
const time = (ms: number) => `${new Date(ms).toISOString().slice(0, 19)}Z`;

export const FIELDS: Record<ExportField, Column> = {
  code: field('code', 'digits', ({ view }) => view.item.code),
  title: field('title', 'text', ({ view }) => view.values.title),
  description: field('description', 'text', ({ view }) => view.values.description),
  condition: field('condition', 'text', ({ view }) => view.item.condition),
  quantity: field('quantity', 'count', ({ view }) => view.item.quantity),
  price: field('price', 'money', ({ view }) => view.item.priceCents),
  sku: field('sku', 'text', ({ sku }) => sku),
  status: field('status', 'text', ({ view }) => view.status),
  listingId: field('listing id', 'digits', ({ view }) => view.item.marketListingId),
  photoUrls: field('photo URLs', 'text', (row) => linksOf(row).join('|')),
  codeType: field('code type', 'text', ({ view }) => view.item.codeType),
  conditionName: field('condition name', 'text', ({ view }) => CONDITION_NAMES[view.item.condition]),
  brand: field('brand', 'text', ({ view }) => view.values.brand),
  name: field('name', 'text', ({ view }) => view.values.name),
  model: field('model', 'text', ({ view }) => view.values.model),
  size: field('size', 'text', ({ view }) => view.values.size),
  color: field('colour', 'text', ({ view }) => view.values.color),
  currency: field('currency', 'text', ({ view }) => view.item.currency),
  priceHint: field('price hint', 'money', ({ view }) => view.values.hint?.medianCents ?? null),
  location: field('location', 'text', ({ view }) => view.item.location),
  categoryId: field('eBay category', 'digits', ({ categoryId }) => categoryId),
  specifics: field('item specifics', 'text', ({ view }) =>
    Object.entries(view.item.specifics ?? {})
      .filter(([, value]) => value)
      .map((pair) => pair.join(': '))
      .join('|'),
  ),
  weight: field('weight (g)', 'count', ({ view }) => view.item.weightGrams),
  lowEstimate: field('low estimate', 'money', ({ view }) => view.item.lowEstimateCents),
  highEstimate: field('high estimate', 'money', ({ view }) => view.item.highEstimateCents),
  consignor: field('consignor', 'text', ({ view }) => view.item.consignor),
  notes: field('notes', 'text', ({ view }) => view.item.notes),
  photoFiles: field('photo files', 'text', ({ photoFiles }) => photoFiles.join('|')),
  added: field('added', 'text', ({ view }) => time(view.item.createdAt)),
  changed: field('changed', 'text', ({ view }) => time(view.item.updatedAt)),
};

/** A field under another header. */
export const as = (header: string, name: ExportField): Column => ({ ...FIELDS[name], header });
export const text = (header: string, value: Column['value']) => field(header, 'text', value);

export const STANDARD_LAYOUT: Layout = {
  separator: 'comma',
  columns: (
    [
      'code',
      'title',
      'description',
      'condition',
      'quantity',
      'price',
      'sku',
      'status',
      'listingId',
      'photoUrls',
    ] as const
  ).map((name) => ({ field: name, header: FIELDS[name].header })),
};

export const LOT_SHEET_LAYOUT: Layout = {
  separator: 'comma',
  columns: [
    { field: 'sku', header: 'Lot Number' },
    { field: 'title', header: 'Title' },
    { field: 'description', header: 'Description' },
    { field: 'quantity', header: 'Quantity' },
    { field: 'price', header: 'Starting Bid' },
    { field: 'lowEstimate', header: 'Low Estimate' },
    { field: 'highEstimate', header: 'High Estimate' },
    { field: 'conditionName', header: 'Condition' },
    { field: 'consignor', header: 'Consignor' },
  ],
};
