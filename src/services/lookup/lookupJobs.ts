import { uniq } from 'es-toolkit';
import { create, patch } from '../../domain/changes';
import { fetchedFrom, lookupStateOf } from '../../domain/itemValues';
import type { CallRequest } from '../../types/calls';
import type { Edit } from '../../types/changes';
import { Fault } from '../../types/fault';
import { LIMITS } from '../../types/limits';
import type { Job, Setback } from '../sync/worker';
import type { Workspace } from '../workspace';

type Looking = Pick<Workspace, 'store' | 'call'>;
type Mode = CallRequest<'lookupCode'>['mode'];

async function lookUp({ store, call }: Looking, ids: string[], mode: Mode): Promise<Setback[]> {
  const codeOf = (id: string) => store.get('items', id)?.code;
  const codes = uniq(ids.flatMap((id) => codeOf(id) ?? []));
  const answers = codes.length ? await call('lookupCode', { codes, mode }) : {};

  const edits: Edit[] = [];
  const setbacks: Setback[] = [];
  for (const id of ids) {
    // Read again: the item may have been deleted, or its code corrected, while we waited.
    const code = codeOf(id);
    const answer = code && answers[code];
    if (!answer) continue;
    if (answer.status === 'retry') {
      setbacks.push({ id, reason: answer.reason, afterMs: answer.retryAfterMs || undefined });
      continue;
    }
    const { product = null, retryAfterMs = null } = answer.status === 'found' ? answer : {};
    if (product) edits.push(create('productData', id, { product }));
    // A source that has since forgotten a product does not take its details off the item.
    if (product || lookupStateOf(store.get('items', id)!) !== 'found') {
      edits.push(patch('items', id, { fetched: fetchedFrom(code, product, retryAfterMs !== null) }));
    } else {
      edits.push(patch('items', id, { fetched: { ...store.get('items', id)!.fetched!, partial: false } }));
    }
    if (mode === 'patient' && retryAfterMs !== null) setbacks.push({ id, afterMs: retryAfterMs });
  }
  await store.commit(edits);
  return setbacks;
}

export function lookupJob(workspace: Looking): Job {
  return {
    collection: 'items',
    lanes: 3,
    groupSize: LIMITS.codesPerCall,
    wants({ id }) {
      const item = workspace.store.get('items', id);
      return !!item && lookupStateOf(item) === 'pending';
    },
    run: (ids) => lookUp(workspace, ids, 'quick'),
  };
}

/** Asks again for what slow sources had not given. It has its own lane, so its long waits hold up no scan. */
export function followUpJob(workspace: Looking): Job {
  return {
    ...lookupJob(workspace),
    lanes: 1,
    wants({ id }) {
      const item = workspace.store.get('items', id);
      return !!item?.fetched?.partial && lookupStateOf(item) === 'found' && !item.publish;
    },
    run: (ids) => lookUp(workspace, ids, 'patient'),
  };
}

/** Skips the cache, and takes back a "Wrong product". */
export async function refetch(workspace: Looking, id: string): Promise<void> {
  const [setback] = await lookUp(workspace, [id], 'fresh');
  if (setback?.reason) throw new Fault(setback.reason);
  await workspace.store.commit([patch('items', id, { rejectedCode: null })]);
}
