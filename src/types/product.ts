import { z } from 'zod';

const quoteSchema = z.object({
  retailer: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  seenAt: z.number(),
  source: z.string(),
  condition: z.string().nullable(),
  inStock: z.boolean().nullable(),
  url: z.string().nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** Text that no source gave is empty. */
export const productSchema = z.object({
  code: z.string(),
  sources: z.array(z.string()),
  fetchedAt: z.number(),
  title: z.string(),
  description: z.string(),
  brand: z.string(),
  model: z.string(),
  size: z.string(),
  color: z.string(),
  specs: z.record(z.string(), z.string()),
  imageUrls: z.array(z.string()),
  quotes: z.array(quoteSchema),
});
export type Product = z.infer<typeof productSchema>;

const priceHintSchema = z.object({
  currency: z.string(),
  medianCents: z.int(),
  lowCents: z.int(),
  highCents: z.int(),
  count: z.int(),
  newestAt: z.number(),
  /** No quote was from the last year, so older ones were used. */
  old: z.boolean(),
});
export type PriceHint = z.infer<typeof priceHintSchema>;

/** The part of a lookup that lists, titles and exports need, kept on the item. */
export const fetchedSchema = productSchema
  .pick({ code: true, description: true, brand: true, model: true, size: true, color: true })
  .extend({
    found: z.boolean(),
    /** A source had not answered yet, so the app will ask again. */
    partial: z.boolean(),
    name: z.string(),
    imageUrl: z.string().nullable(),
    hints: z.array(priceHintSchema),
  });
export type Fetched = z.infer<typeof fetchedSchema>;
