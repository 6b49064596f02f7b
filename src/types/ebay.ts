import { z } from 'zod';

export const ebaySiteSchema = z.enum(['US', 'UK', 'DE', 'AU', 'CA']);
export type EbaySite = z.infer<typeof ebaySiteSchema>;

export const categoryIdSchema = z.string().regex(/^\d{1,10}$/);

export const categorySchema = z.object({ id: z.string(), name: z.string(), path: z.string() });
export type Category = z.infer<typeof categorySchema>;

const namedSchema = z.object({ id: z.string(), name: z.string() });

export const categoryRulesSchema = z.object({
  conditions: z.array(namedSchema),
  aspects: z.array(
    z.object({
      name: z.string(),
      required: z.boolean(),
      listedOnly: z.boolean(),
      values: z.array(z.string()),
    }),
  ),
});
export type CategoryRules = z.infer<typeof categoryRulesSchema>;
export type Aspect = CategoryRules['aspects'][number];

export const policiesSchema = z.object({
  shipping: z.array(namedSchema.extend({ calculated: z.boolean() })),
  returns: z.array(namedSchema),
  payment: z.array(namedSchema),
});
export type Policies = z.infer<typeof policiesSchema>;
export const POLICY_KINDS = policiesSchema.keyof().options;

const policyIdSchema = z.string().regex(/^\d{1,30}$/);

/** What the seller chooses once for many listings. */
export const listingTermsSchema = z.object({
  site: ebaySiteSchema,
  shipping: policyIdSchema,
  returns: policyIdSchema,
  payment: policyIdSchema,
  postalCode: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9][A-Za-z0-9 -]{2,9}$/),
});
export type ListingTerms = z.infer<typeof listingTermsSchema>;

export const listingErrorSchema = z.object({
  field: z
    .enum([
      'title',
      'description',
      'price',
      'quantity',
      'code',
      'category',
      'condition',
      'specifics',
      'photos',
      'weight',
      'postalCode',
      'shipping',
      'returns',
      'payment',
    ])
    .nullable(),
  message: z.string(),
  /** The item specific that eBay asked for. */
  aspect: z.string().nullable(),
  /** The seller's live listing that this one would have duplicated. */
  twinId: z.string().nullable(),
});
export type ListingError = z.infer<typeof listingErrorSchema>;
export type ListingField = NonNullable<ListingError['field']>;

export const publishStateSchema = z.object({
  state: z.enum(['publishing', 'published', 'failed']),
  hash: z.string(),
  site: ebaySiteSchema,
  /** Until then the attempt belongs to one function; afterwards it may be sent again. */
  leaseUntil: z.number(),
  /** The hash of an attempt that eBay never answered, and which may be live. */
  unsureHash: z.string().nullable(),
  errors: z.array(listingErrorSchema),
});
export type PublishState = z.infer<typeof publishStateSchema>;
