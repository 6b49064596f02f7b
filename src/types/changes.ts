import { z } from 'zod';
import { COLLECTIONS, recordIdSchema } from './records';

const refSchema = z.object({ collection: z.enum(COLLECTIONS), id: recordIdSchema });
export type Ref = z.infer<typeof refSchema>;

const editSchema = z.discriminatedUnion('op', [
  refSchema.extend({ op: z.enum(['create', 'patch']), fields: z.record(z.string(), z.unknown()) }),
  refSchema.extend({ op: z.literal('add'), amount: z.int() }),
  refSchema.extend({ op: z.literal('delete') }),
  refSchema.extend({ op: z.literal('release'), keys: z.array(z.string()) }),
]);
export type Edit = z.infer<typeof editSchema>;

/** A queued edit. `writer` is new at each launch, so no restored backup can issue a number twice. */
export const changeSchema = editSchema.and(z.object({ writer: z.string(), seq: z.int(), at: z.int() }));
export type Change = z.infer<typeof changeSchema>;
