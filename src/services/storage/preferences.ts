import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { BatchSummary } from '../../domain/batchSummary';
import { SORTS } from '../../domain/itemQuery';
import { destinationIdSchema, layoutSchema } from '../../types/export';
import { conditionSchema } from '../../types/records';
import type { Shelf } from './shelf';

const KEY = 'preferences';

export const phonePreferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  beep: z.boolean().catch(true),
  vibrate: z.boolean().catch(true),
  /** Who was signed in, so that the app opens without waiting for Firebase to try the network. */
  account: z.object({ uid: z.string(), email: z.string() }).nullable().catch(null),
});
export type PhonePreferences = z.infer<typeof phonePreferencesSchema>;

export const accountPreferencesSchema = z.object({
  lastBatchId: z.string().nullable().catch(null),
  scanMode: z.enum(['single', 'continuous']).catch('continuous'),
  sticky: z
    .object({ batchId: z.string(), condition: conditionSchema.nullable(), location: z.string() })
    .nullable()
    .catch(null),
  sort: z.enum(SORTS).catch('newest'),
  destination: destinationIdSchema.catch('spreadsheet'),
  layout: layoutSchema.nullable().catch(null),
  onlyNew: z.boolean().catch(false),
  photoLinks: z.boolean().catch(true),
  withPhotos: z.boolean().catch(false),
  ebayConfigured: z.boolean().catch(false),
  /** The item that an open system picker is for, in case Android ends the app behind it. */
  pickingFor: z.string().nullable().catch(null),
  /** What Batches last showed. It stands in while the records load. */
  summaries: z.custom<BatchSummary[]>(Array.isArray).nullable().catch(null),
  /** Something has changed since, so their counts must not be shown. */
  summariesBehind: z.boolean().catch(true),
});
export type AccountPreferences = z.infer<typeof accountPreferencesSchema>;

/** Choices that belong to this phone. None is the seller's work, so a failed save is not reported. */
export async function openPreferences<T extends object>(
  shelf: Shelf,
  schema: z.ZodType<T>,
): Promise<StoreApi<T>> {
  const [stored] = await shelf.read([KEY]);
  const preferences = createStore(() => schema.parse({ ...(stored as object) }));
  preferences.subscribe((values) => shelf.write([[KEY, values]]).catch(() => {}));
  return preferences;
}
