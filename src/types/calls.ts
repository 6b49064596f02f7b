import { z } from 'zod';
import {
  categoryIdSchema,
  categoryRulesSchema,
  categorySchema,
  ebaySiteSchema,
  listingErrorSchema,
  listingTermsSchema,
  policiesSchema,
} from './ebay';
import { faultReasonSchema } from './fault';
import { LIMITS } from './limits';
import { productSchema } from './product';
import { providerSchema, recordIdSchema } from './records';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const CODE_DIGITS = 6;
export const PASSWORD_MIN = 8;
export const APP_RETURN_URL = 'shelfwren://connected';

const nothing = z.object({});
const site = ebaySiteSchema;
const folder = z.object({ id: z.string(), name: z.string() });
const connect = {
  request: z.object({ returnUrl: z.string().max(200) }),
  reply: z.object({ url: z.string() }),
};

const lookupAnswerSchema = z.discriminatedUnion('status', [
  /** `retryAfterMs` is set while a source has yet to answer. */
  z.object({ status: z.literal('found'), product: productSchema, retryAfterMs: z.number().nullable() }),
  z.object({ status: z.literal('not_found') }),
  z.object({ status: z.literal('retry'), reason: faultReasonSchema, retryAfterMs: z.number() }),
]);
export type LookupAnswer = z.infer<typeof lookupAnswerSchema>;

/** The request and reply of each callable function. The app and the functions both check against these. */
export const CALLS = {
  requestCode: { request: z.object({ email: emailSchema }), reply: nothing },
  verifyCode: {
    request: z.object({ email: emailSchema, code: z.string().length(CODE_DIGITS) }),
    reply: z.object({ token: z.string() }),
  },
  deleteAccount: { request: nothing, reply: nothing },
  listFeatures: { request: nothing, reply: z.object({ ebay: z.boolean() }) },
  lookupCode: {
    request: z.object({
      codes: z
        .array(z.string().regex(/^\d{8,13}$/))
        .min(1)
        .max(LIMITS.codesPerCall),
      /** `quick` waits briefly for slow sources, `patient` waits in full, `fresh` also skips the cache. */
      mode: z.enum(['quick', 'patient', 'fresh']).default('quick'),
    }),
    reply: z.record(z.string(), lookupAnswerSchema),
  },
  aiImprove: {
    request: z.object({
      kind: z.enum(['title', 'description']),
      text: z.string().max(LIMITS.description),
      data: z.record(z.string(), z.string()).refine((data) => JSON.stringify(data).length <= 30_000),
    }),
    reply: z.object({ suggestion: z.string(), newNumbers: z.array(z.string()) }),
  },
  ebayConnect: connect,
  driveConnect: connect,
  finishConnect: {
    request: z.object({ state: z.string().max(200), code: z.string().max(2000) }),
    reply: nothing,
  },
  disconnect: { request: z.object({ provider: providerSchema }), reply: nothing },
  ebayListings: {
    request: z.object({ site, code: z.string().regex(/^\d{8,13}$/) }),
    reply: z.array(
      z.object({
        id: z.string(),
        title: z.string(),
        priceCents: z.int(),
        currency: z.string(),
        condition: z.string(),
        url: z.string(),
      }),
    ),
  },
  ebayCategories: {
    request: z.object({
      site,
      queries: z.array(z.string().min(1).max(LIMITS.name)).min(1).max(LIMITS.codesPerCall),
    }),
    reply: z.array(z.array(categorySchema)),
  },
  ebayCategoryRules: {
    request: z.object({ site, categoryId: categoryIdSchema }),
    reply: categoryRulesSchema,
  },
  ebayPolicies: { request: z.object({ site }), reply: policiesSchema },
  ebayPublish: {
    request: z.object({
      itemId: recordIdSchema,
      /** What the seller confirmed. Without it, the call only settles an attempt left open. */
      review: z
        .object({
          hash: z.string().max(64),
          photoKeys: z.array(z.string().max(200)).min(1).max(24),
          terms: listingTermsSchema,
        })
        .nullish(),
    }),
    reply: z.discriminatedUnion('status', [
      z.object({ status: z.literal('published'), listingId: z.string(), notice: z.string().nullable() }),
      z.object({ status: z.literal('failed'), errors: z.array(listingErrorSchema) }),
      z.object({ status: z.literal('pending'), retryAfterMs: z.number() }),
      z.object({ status: z.enum(['expired', 'changed', 'not_ready']) }),
    ]),
  },
  driveFolders: { request: nothing, reply: z.array(folder) },
  drivePickFolder: {
    request: z.union([
      z.object({ id: z.string().regex(/^[\w-]{1,200}$/) }),
      z.object({ name: z.string().trim().min(1).max(LIMITS.label) }),
    ]),
    reply: folder,
  },
  driveCopy: { request: z.object({ photoId: recordIdSchema }), reply: z.object({ fileId: z.string() }) },
};

export type CallName = keyof typeof CALLS;
export type CallInput<N extends CallName> = z.input<(typeof CALLS)[N]['request']>;
export type CallRequest<N extends CallName> = z.output<(typeof CALLS)[N]['request']>;
export type CallReply<N extends CallName> = z.output<(typeof CALLS)[N]['reply']>;
