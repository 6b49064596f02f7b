import { clamp, difference, pick, union } from 'es-toolkit';
import type { ZodType } from 'zod';
import type { Change, Edit } from '../types/changes';
import { Fault } from '../types/fault';
import { LIMITS } from '../types/limits';
import {
  envelopeSchema,
  FORMAT_VERSION,
  OWNER_FIELDS,
  RECORD_SCHEMAS,
  type Collection,
  type Doc,
  type Fields,
  type NewFields,
} from '../types/records';

/** A record remembers this many writers; a change is recognised as a replay until as many others have followed it. */
const WRITERS_KEPT = 200;

/** On a record that exists, a create acts as a patch, so two phones can create the same one. */
export function create<C extends Collection>(collection: C, id: string, fields: NewFields<C>): Edit {
  return { op: 'create', collection, id, fields };
}

export function patch<C extends Collection>(collection: C, id: string, fields: Fields<C>): Edit {
  return { op: 'patch', collection, id, fields };
}

export function addQuantity(id: string, amount: number): Edit {
  return { op: 'add', collection: 'items', id, amount };
}

export function remove(collection: Collection, id: string): Edit {
  return { op: 'delete', collection, id };
}

/** Notes that the media store no longer holds these keys. */
export function release(id: string, keys: string[]): Edit {
  return { op: 'release', collection: 'photos', id, keys };
}

/** Checks a stored record. Fields that this release does not know are carried along. */
export function readDoc(collection: Collection, raw: unknown): Doc | undefined {
  const schema = (raw as Doc | null | undefined)?.deleted ? envelopeSchema : RECORD_SCHEMAS[collection];
  const { data } = schema.safeParse(raw);
  return data && { ...(raw as object), ...data };
}

/** Throws for an edit that the security rules would refuse. */
export function checkEdit(edit: Edit): void {
  if (!('fields' in edit)) return;
  const shape: Record<string, ZodType> = OWNER_FIELDS[edit.collection].shape;
  const names = [...Object.keys(edit.fields), ...(edit.op === 'create' ? Object.keys(shape) : [])];
  const bad = names.find((name) => !shape[name]?.safeParse(edit.fields[name]).success);
  if (bad || Object.values(edit.fields).includes(undefined))
    throw new Fault('invalid', `${edit.collection}.${bad}`);
}

/** What undoes an edit. A delete has no inverse: it is taken out of the queue instead. */
export function inverseOf(edit: Edit, before: Doc | undefined): Edit[] {
  if (!before) return [remove(edit.collection, edit.id)];
  if (edit.op === 'add') return [addQuantity(edit.id, -edit.amount)];
  if (!('fields' in edit) || before.deleted) return [];
  return [{ ...edit, op: 'patch', fields: pick(before, Object.keys(edit.fields)) }];
}

export function includesChange(doc: Doc | undefined, { writer, seq }: Change): boolean {
  return !!doc?.applied.some((mark) => mark.writer === writer && mark.seq >= seq);
}

// A key that is not the live photo's own may be in the media store, so it is kept until its deletion is confirmed.
function retireKeys(doc: Doc, keys: unknown[]): Doc {
  const stale = keys.filter((key): key is string => typeof key === 'string' && key !== doc.key);
  return stale.length ? { ...doc, staleKeys: union(doc.staleKeys, stale) } : doc;
}

function edited(doc: Doc, change: Change): Doc {
  switch (change.op) {
    case 'create':
    case 'patch': {
      const { key, remoteKey } = change.fields;
      const next = doc.deleted ? doc : { ...doc, ...change.fields };
      // A late upload of pixels that were since replaced says nothing about the present ones.
      if (!doc.deleted && remoteKey && remoteKey !== next.key) next.remoteKey = doc.remoteKey;
      return retireKeys(next, [doc.key, key, remoteKey]);
    }
    case 'add':
      return doc.deleted
        ? doc
        : { ...doc, quantity: clamp(Number(doc.quantity) + change.amount, 1, LIMITS.quantity) };
    case 'delete':
      return retireKeys({ ...envelopeSchema.parse(doc), deleted: true }, [doc.key]);
    case 'release':
      return { ...doc, staleKeys: difference(doc.staleKeys, change.keys) };
  }
}

export function newDoc(collection: Collection, id: string, fields: object, at: number): Doc | undefined {
  const envelope = {
    id,
    v: FORMAT_VERSION,
    rev: 0,
    deleted: false,
    applied: [],
    staleKeys: [],
    createdAt: at,
    updatedAt: at,
  };
  return readDoc(collection, { ...fields, ...envelope });
}

/** The one place where a change takes effect, on screen and when sending. A replay does nothing. */
export function applyChange(doc: Doc | undefined, change: Change): Doc | undefined {
  const { writer, seq, at } = change;
  const base =
    doc ?? (change.op === 'create' ? newDoc(change.collection, change.id, change.fields, at) : undefined);
  if (!base || includesChange(base, change)) return base;
  return {
    ...edited(base, change),
    applied: [...base.applied.filter((mark) => mark.writer !== writer), { writer, seq }].slice(-WRITERS_KEPT),
    updatedAt: Math.max(base.updatedAt, at),
  };
}
