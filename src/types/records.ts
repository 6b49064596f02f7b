import { z } from 'zod';
import { categoryIdSchema, ebaySiteSchema, listingTermsSchema, publishStateSchema } from './ebay';
import { layoutSchema } from './export';
import { faultReasonSchema } from './fault';
import { LIMITS } from './limits';
import { fetchedSchema, productSchema } from './product';

export const FORMAT_VERSION = 1;

export const conditionSchema = z.enum(['new', 'open_box', 'used', 'for_parts']);
export type Condition = z.infer<typeof conditionSchema>;

const codeTypeSchema = z.enum(['UPC_A', 'UPC_E', 'EAN_8', 'EAN_13', 'ISBN']);
export type CodeType = z.infer<typeof codeTypeSchema>;

export const recordIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const providerSchema = z.enum(['ebay', 'drive']);
export type Provider = z.infer<typeof providerSchema>;

const orNull = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);
const text = (max: number) => orNull(z.string().max(max));
const cents = orNull(z.int().min(0).max(LIMITS.cents));
const label = z.string().min(1).max(LIMITS.label);

/** The fields that the owner's phones write. */
export const OWNER_FIELDS = {
  settings: z.object({
    defaultPatternId: orNull(recordIdSchema),
    defaultCondition: orNull(conditionSchema),
    ebaySite: orNull(ebaySiteSchema),
  }),
  titlePatterns: z.object({ name: label, template: z.string().max(LIMITS.template) }),
  columnChoices: layoutSchema.extend({ name: label }),
  connections: z.object({}),
  batches: z.object({
    name: z.string().min(1).max(LIMITS.batchName),
    skuPrefix: text(LIMITS.skuPrefix),
    /** Null while the batch does not number its items. */
    skuNext: orNull(z.int().min(0).max(LIMITS.skuNumber)),
    skuDigits: orNull(z.int().min(0).max(9)),
    categoryId: orNull(categoryIdSchema),
    categoryName: text(LIMITS.name),
    lastExportAt: orNull(z.int()),
  }),
  items: z.object({
    batchId: recordIdSchema,
    code: orNull(z.string().regex(/^\d{8,13}$/)),
    codeType: orNull(codeTypeSchema),
    fetched: orNull(fetchedSchema),
    rejectedCode: text(13),
    titleTemplate: z.string().max(LIMITS.template),
    title: text(LIMITS.title),
    description: text(LIMITS.description),
    name: text(LIMITS.name),
    brand: text(LIMITS.attribute),
    model: text(LIMITS.attribute),
    size: text(LIMITS.attribute),
    color: text(LIMITS.attribute),
    condition: conditionSchema,
    quantity: z.int().min(1).max(LIMITS.quantity).default(1),
    priceCents: cents,
    currency: z.string().regex(/^[A-Z]{3}$/),
    sku: text(LIMITS.sku),
    notes: text(LIMITS.notes),
    location: text(LIMITS.label),
    consignor: text(LIMITS.label),
    lowEstimateCents: cents,
    highEstimateCents: cents,
    categoryId: orNull(categoryIdSchema),
    categoryName: text(LIMITS.name),
    ebayConditionId: text(10),
    specifics: orNull(
      z
        .record(z.string(), z.string().max(LIMITS.attribute))
        .refine((all) => Object.keys(all).length <= LIMITS.specifics),
    ),
    weightGrams: orNull(z.int().min(0).max(LIMITS.grams)),
    exportedAt: orNull(z.int()),
  }),
  photos: z.object({
    itemId: recordIdSchema,
    position: z.int(),
    /** Names the present pixels; `remoteKey` equals it once they are uploaded. */
    key: z.string(),
    remoteKey: orNull(z.string()),
    /** Edits are applied to this file afresh, so that they cost one re-encoding however many there are. */
    originalKey: z.string(),
    turns: z.int().min(0).max(3).default(0),
    square: z.boolean().default(false),
  }),
  /** Shares its item's id. */
  productData: z.object({ product: orNull(productSchema) }),
};

export type Collection = keyof typeof OWNER_FIELDS;
export const COLLECTIONS = Object.keys(OWNER_FIELDS) as Collection[];
export const SETTINGS_ID = 'main';

/** What every record has, and all that a tombstone keeps. */
export const envelopeSchema = z.object({
  id: recordIdSchema,
  v: z.literal(FORMAT_VERSION),
  rev: z.int(),
  deleted: z.boolean(),
  /** The last change applied from each writer, the latest writer last. */
  applied: z.array(z.object({ writer: z.string(), seq: z.int() })),
  /** Media that the store has yet to delete. */
  staleKeys: z.array(z.string()),
  createdAt: z.int(),
  updatedAt: z.int(),
});
export type Envelope = z.infer<typeof envelopeSchema>;
export type Doc = Envelope & Record<string, unknown>;

export function writableFields(collection: Collection): string[] {
  return [...Object.keys(envelopeSchema.shape), ...Object.keys(OWNER_FIELDS[collection].shape)];
}

/** Live records: the envelope, the owner's fields, then the fields that only the server writes. */
export const RECORD_SCHEMAS = {
  settings: envelopeSchema.extend(OWNER_FIELDS.settings.shape),
  titlePatterns: envelopeSchema.extend(OWNER_FIELDS.titlePatterns.shape),
  columnChoices: envelopeSchema.extend(OWNER_FIELDS.columnChoices.shape),
  batches: envelopeSchema.extend(OWNER_FIELDS.batches.shape),
  productData: envelopeSchema.extend(OWNER_FIELDS.productData.shape),
  items: envelopeSchema.extend({
    ...OWNER_FIELDS.items.shape,
    publish: orNull(publishStateSchema),
    marketListingId: orNull(z.string()),
    error: orNull(z.string()),
  }),
  photos: envelopeSchema.extend({
    ...OWNER_FIELDS.photos.shape,
    /** What is in Drive; see `driveKeyOf`. */
    driveKey: orNull(z.string()),
    driveFileId: orNull(z.string()),
    driveError: orNull(faultReasonSchema.catch('drive_failed')),
  }),
  connections: envelopeSchema.extend({
    connected: z.boolean(),
    expired: z.boolean().default(false),
    expiresAt: orNull(z.number()),
    accountName: orNull(z.string()),
    terms: orNull(listingTermsSchema),
    folderId: orNull(z.string()),
    folderName: orNull(z.string()),
  }),
} satisfies Record<Collection, z.ZodType>;

export type Stored<C extends Collection> = z.infer<(typeof RECORD_SCHEMAS)[C]>;
export type NewFields<C extends Collection> = z.input<(typeof OWNER_FIELDS)[C]>;
export type Fields<C extends Collection> = Partial<z.infer<(typeof OWNER_FIELDS)[C]>>;

export type Batch = Stored<'batches'>;
export type Item = Stored<'items'>;
export type Photo = Stored<'photos'>;

/** The counter on `users/{uid}`: the latest revision, and the latest of each collection. */
export const headSchema = z.object({
  rev: z.int().default(0),
  changed: z.record(z.string(), z.int()).default({}),
});
export type Head = z.infer<typeof headSchema>;
