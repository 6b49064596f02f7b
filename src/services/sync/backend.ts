import { z } from 'zod';
import type { Ref } from '../../types/changes';
import type { Collection, Doc, Head } from '../../types/records';

const placeSchema = z.object({ rev: z.int(), id: z.string().optional() });
export type Place = z.infer<typeof placeSchema>;

/** Everything up to `rev` is on the phone; `places` marks how far a pull beyond it has come. */
export const cursorSchema = z
  .object({ rev: z.int(), places: z.record(z.string(), placeSchema) })
  .catch({ rev: 0, places: {} });
export type Cursor = z.infer<typeof cursorSchema>;

export interface RawRecord extends Ref {
  raw: Record<string, unknown>;
}

export interface Write extends Ref {
  before: Doc | undefined;
  after: Doc;
}

/** One account's records on the server. Failures are Faults: `offline`, `conflict` or `refused`. */
export interface Backend {
  readHead(): Promise<Head>;
  watchHead(onChange: (head: Head) => void): () => void;
  /** The next records by revision, then id. */
  readPage(collection: Collection, after: Place, size: number): Promise<RawRecord[]>;
  /**
   * In one transaction: reads those of `refs` that exist, then the counter; stores what `plan` returns and
   * raises the counter by one.
   */
  transact(refs: Ref[], plan: (head: Head, records: RawRecord[]) => Write[]): Promise<void>;
}
