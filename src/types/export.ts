import { z } from 'zod';
import { LIMITS } from './limits';

export const destinationIdSchema = z.enum(['spreadsheet', 'ebay', 'liveAuctioneers', 'workbook', 'shopify']);
export type DestinationId = z.infer<typeof destinationIdSchema>;

export const exportFieldSchema = z.enum([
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
  'codeType',
  'conditionName',
  'brand',
  'name',
  'model',
  'size',
  'color',
  'currency',
  'priceHint',
  'location',
  'categoryId',
  'specifics',
  'weight',
  'lowEstimate',
  'highEstimate',
  'consignor',
  'notes',
  'photoFiles',
  'added',
  'changed',
]);
export type ExportField = z.infer<typeof exportFieldSchema>;

export const layoutSchema = z.object({
  columns: z.array(z.object({ field: exportFieldSchema, header: z.string().max(LIMITS.label) })).max(40),
  separator: z.enum(['comma', 'semicolon']),
});
export type Layout = z.infer<typeof layoutSchema>;
