import { isSubset, Mutex } from 'es-toolkit';
import { createStore } from 'zustand';
import { applyChange, checkEdit, includesChange, inverseOf } from '../../domain/changes';
import type { Change, Edit, Ref } from '../../types/changes';
import { Fault, type FaultReason } from '../../types/fault';
import type { Product } from '../../types/product';
import { COLLECTIONS, type Collection, type Doc, type Stored } from '../../types/records';
import type { Cursor, RawRecord } from './backend';
import type { RecordDisk } from './recordDisk';

/** How long a delete waits in the queue, so that Undo can take it out. */
export const UNDO_MS = 6000;

export interface Entry extends Ref {
  confirmed?: Doc;
  changes: Change[];
  /** The confirmed copy with the queued changes applied. */
  shown?: Doc;
  parked?: FaultReason;
}

export interface Receipt {
  undo(): Promise<void>;
}

/** The phone's copy of one account's records, and the queue of changes that the server has yet to confirm. */
export class LocalStore {
  readonly state = createStore(() => ({ loaded: false, unsent: 0, parked: [] as Entry[], setAside: 0 }));
  cursor: Cursor = { rev: 0, places: {} };

  private readonly entries = new Map(COLLECTIONS.map((collection) => [collection, new Map<string, Entry>()]));
  private readonly queued = new Set<Entry>();
  private readonly unreadable = new Set<Entry>();
  /** Changes that may still be taken back: those not yet stored, and deletes within their Undo time. */
  private readonly tentative = new Set<Change>();
  private readonly listeners = new Set<(entries: Entry[]) => void>();
  private readonly writing = new Mutex();
  private unreadableChanges: string[] = [];
  private seq = 0;
  private clock = 0;

  constructor(
    private readonly disk: RecordDisk,
    private readonly writer: string,
    private readonly afterUndoTime: (settle: () => void) => void = (settle) => setTimeout(settle, UNDO_MS),
  ) {}

  async load(): Promise<void> {
    const { records, changes, unreadableChanges, cursor } = await this.inTurn(() => this.disk.load());
    for (const record of records) this.confirm(record, record.doc);
    for (const change of changes) this.entryOf(change).changes.push(change);
    this.seq = changes.at(-1)?.seq ?? 0;
    this.cursor = cursor;
    this.unreadableChanges = unreadableChanges;
    this.refresh(COLLECTIONS.flatMap((collection) => this.entriesOf(collection)));
    this.state.setState({ loaded: true });
  }

  subscribe(listener: (entries: Entry[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  find(collection: Collection, id: string): Entry | undefined {
    return this.entries.get(collection)!.get(id);
  }

  entriesOf(collection: Collection): Entry[] {
    return [...this.entries.get(collection)!.values()];
  }

  get<C extends Collection>(collection: C, id: string): Stored<C> | undefined {
    const shown = this.find(collection, id)?.shown;
    return shown?.deleted ? undefined : (shown as Stored<C> | undefined);
  }

  async readProduct(itemId: string): Promise<Product | null> {
    const record = this.get('productData', itemId);
    return record ? (record.product ?? this.disk.readProduct(itemId)) : null;
  }

  /** Whether nothing shown of this record can still be taken back, so that work may act on it. */
  isSettled(entry: Entry): boolean {
    return !entry.changes.some((change) => this.tentative.has(change));
  }

  /** Shows the edits at once and resolves when they are stored. If they cannot be, they are taken back. */
  async commit(edits: Edit[]): Promise<Receipt> {
    if (!this.state.getState().loaded) await new Promise<void>((resolve) => this.whenLoaded(resolve));
    edits.forEach(checkEdit);
    const changes: Change[] = [];
    const inverse: Edit[] = [];
    for (const edit of edits) {
      const entry = this.entryOf(edit);
      if (edit.op !== 'create' && (!entry.shown || (edit.op === 'delete' && entry.shown.deleted))) continue;
      // Records made in one go keep their order by a millisecond each.
      this.clock = Math.max(Date.now(), this.clock + (entry.shown ? 0 : 1));
      const change = { ...edit, writer: this.writer, seq: (this.seq += 1), at: this.clock };
      inverse.push(...inverseOf(edit, entry.shown));
      entry.changes = [...entry.changes, change];
      entry.shown = applyChange(entry.shown, change);
      entry.parked = undefined;
      this.tentative.add(change);
      changes.push(change);
    }
    const stored = this.inTurn(() => this.disk.saveChanges(changes));
    this.announce(this.entriesFor(changes));
    try {
      await stored;
    } catch (error) {
      await this.withdraw(changes).catch(() => {});
      throw error;
    }

    const deletes = changes.filter((change) => change.op === 'delete');
    this.dropOvertyped(changes);
    this.settle(changes.filter((change) => change.op !== 'delete'));
    if (deletes.length) this.afterUndoTime(() => this.settle(deletes));
    return {
      undo: async () => {
        if (deletes.some((change) => !this.tentative.has(change))) throw new Fault('too_late');
        await this.withdraw(deletes);
        await this.commit(inverse.splice(0).reverse());
      },
    };
  }

  whenLoaded(then: () => void): void {
    if (this.state.getState().loaded) return then();
    const stop = this.state.subscribe(({ loaded }) => {
      if (!loaded) return;
      stop();
      then();
    });
  }

  /** The next records to send, as they stand now. A deleted batch goes after its items. */
  outbox(limit: number): Entry[] {
    const first: Entry[] = [];
    const last: Entry[] = [];
    for (const entry of this.queued) {
      if (entry.parked || !this.isSettled(entry)) continue;
      (entry.collection === 'batches' && entry.shown?.deleted ? last : first).push({ ...entry });
      if (first.length === limit) break;
    }
    return [...first, ...last].slice(0, limit);
  }

  unreadableRefs(): Ref[] {
    return [...this.unreadable];
  }

  /** An unreadable record is fetched again, but an unreadable change can only be reported and let go. */
  async dismissSetAside(): Promise<void> {
    await this.inTurn(() => this.disk.dropKeys(this.unreadableChanges.splice(0)));
    this.announce([]);
  }

  /** Stores the server's copies, and only then drops the changes that they include. */
  async accept(records: RawRecord[]): Promise<void> {
    const newer = records.filter(
      (record) => !(Number(record.raw.rev) <= (this.entryOf(record).confirmed?.rev ?? -1)),
    );
    for (const record of await this.inTurn(() => this.disk.saveRecords(newer)))
      this.confirm(record, record.doc);
    const entries = this.entriesFor(records);
    const done = entries.flatMap((entry) =>
      entry.changes.filter((change) => includesChange(entry.confirmed, change)),
    );
    this.unqueue(done);
    this.refresh(this.entriesFor([...newer, ...done]));
    await this.inTurn(() => this.disk.dropChanges(done));
  }

  async moveCursor(cursor: Cursor): Promise<void> {
    await this.inTurn(() => this.disk.saveCursor(cursor));
    this.cursor = cursor;
  }

  /** Parked changes stay in the queue, unsent until the record changes, the seller retries or the app restarts. */
  park(refs: Ref[], reason: FaultReason | undefined): void {
    const entries = this.entriesFor(refs);
    for (const entry of entries) entry.parked = reason;
    this.announce(entries);
  }

  /** Storage is written in the order asked for, so that a crash leaves a prefix of it. */
  private async inTurn<T>(work: () => Promise<T>): Promise<T> {
    await this.writing.acquire();
    return work().finally(() => this.writing.release());
  }

  private entryOf({ collection, id }: Ref): Entry {
    const entries = this.entries.get(collection)!;
    if (!entries.has(id)) entries.set(id, { collection, id, changes: [] });
    return entries.get(id)!;
  }

  private entriesFor(refs: Ref[]): Entry[] {
    return [...new Set(refs.map((ref) => this.entryOf(ref)))];
  }

  private confirm(ref: Ref, doc: Doc | undefined): void {
    const entry = Object.assign(this.entryOf(ref), { confirmed: doc, parked: undefined });
    if (doc) this.unreadable.delete(entry);
    else this.unreadable.add(entry);
  }

  private settle(changes: Change[]): void {
    this.announce(this.entriesFor(changes.filter((change) => this.tentative.delete(change))));
  }

  private unqueue(changes: Change[]): void {
    for (const change of changes) {
      const entry = this.entryOf(change);
      entry.changes = entry.changes.filter((other) => other !== change);
      this.tentative.delete(change);
    }
  }

  private async withdraw(changes: Change[]): Promise<void> {
    const entries = this.entriesFor(changes);
    this.unqueue(changes);
    // Edits to a record whose creation is withdrawn have nothing left to apply to.
    const stranded = entries.flatMap((entry) =>
      entry.changes.reduce(applyChange, entry.confirmed) ? [] : entry.changes,
    );
    this.unqueue(stranded);
    this.refresh(entries);
    await this.inTurn(() => this.disk.dropChanges([...changes, ...stranded]));
  }

  // Each key press is a patch; once it is stored, the one before it on the same fields is of no use.
  // Photos are left alone, because a patch of theirs can be the only trace of a media key.
  private dropOvertyped(changes: Change[]): void {
    const overtyped = changes.flatMap((change) => {
      const queue = this.entryOf(change).changes;
      const before = queue[queue.indexOf(change) - 1];
      const isSuperseded =
        change.op === 'patch' &&
        before?.op === 'patch' &&
        before.writer === change.writer &&
        isSubset(Object.keys(change.fields), Object.keys(before.fields));
      return isSuperseded && change.collection !== 'photos' ? before : [];
    });
    this.unqueue(overtyped);
    this.inTurn(() => this.disk.dropChanges(overtyped)).catch(() => {});
  }

  private refresh(entries: Entry[]): void {
    for (const entry of entries) entry.shown = entry.changes.reduce(applyChange, entry.confirmed);
    this.announce(entries);
  }

  private announce(entries: Entry[]): void {
    const parked = new Set(this.state.getState().parked);
    for (const entry of entries) {
      this.queued[entry.changes.length ? 'add' : 'delete'](entry);
      parked[entry.changes.length && entry.parked ? 'add' : 'delete'](entry);
    }
    this.state.setState({
      unsent: this.queued.size,
      parked: [...parked],
      setAside: this.unreadable.size + this.unreadableChanges.length,
    });
    if (entries.length) this.listeners.forEach((listener) => listener(entries));
  }
}
