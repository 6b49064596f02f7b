import { createStore } from 'zustand';
import { summarise, type BatchSummary } from '../../domain/batchSummary';
import { EBAY_SITES, siteOfRegion } from '../../domain/ebay/sites';
import { viewOf, type ItemView } from '../../domain/itemView';
import { BUILT_IN_TEMPLATE } from '../../domain/titlePattern';
import type { EbaySite } from '../../types/ebay';
import { SETTINGS_ID, type Collection, type Condition, type Stored } from '../../types/records';
import type { Entry, LocalStore } from '../sync/localStore';
import { Grouping } from './grouping';

export interface Defaults {
  site: EbaySite;
  currency: string;
  condition: Condition;
  patternId: string | null;
  template: string;
}

/**
 * What screens read. A change costs the same in a batch of any size: indexes are updated in place, and
 * derived values are dropped and worked out again only when asked for. Each keeps its identity until then.
 */
export class Catalog {
  readonly changes = createStore(() => ({ count: 0 }));

  private readonly itemsByBatch = new Grouping();
  private readonly itemsByCode = new Grouping();
  private readonly photosByItem = new Grouping();
  private readonly derived = new Map<string, unknown>();

  constructor(
    readonly store: LocalStore,
    private readonly region: string | null,
  ) {
    store.subscribe((entries) => {
      entries.forEach((entry) => this.index(entry));
      this.changes.setState(({ count }) => ({ count: count + 1 }));
    });
  }

  all<C extends Collection>(collection: C): Stored<C>[] {
    return this.remember(collection, () =>
      this.store
        .entriesOf(collection)
        .map(({ id }) => this.store.get(collection, id))
        .filter((record) => record !== undefined)
        .sort((a, b) => a.createdAt - b.createdAt),
    );
  }

  item(id: string): ItemView | undefined {
    return this.remember(`item/${id}`, () => {
      const item = this.store.get('items', id);
      return (
        item &&
        viewOf(
          item,
          this.photosByItem.membersOf(id).flatMap((photoId) => this.store.get('photos', photoId) ?? []),
        )
      );
    });
  }

  items(ids: Iterable<string>): ItemView[] {
    return [...ids].map((id) => this.item(id)).filter((view) => view !== undefined);
  }

  /** Oldest first. */
  itemsOf(batchId: string): ItemView[] {
    return this.remember(`items/${batchId}`, () =>
      this.items(this.itemsByBatch.membersOf(batchId)).sort((a, b) => a.item.createdAt - b.item.createdAt),
    );
  }

  countOf(batchId: string): number {
    return this.itemsByBatch.sizeOf(batchId);
  }

  withCode(batchId: string, code: string): ItemView[] {
    return this.items(this.itemsByCode.membersOf(`${batchId}/${code}`));
  }

  /** The latest changed first. */
  summaries(): BatchSummary[] {
    return this.remember('summaries', () =>
      this.all('batches')
        .map((batch) => this.remember(`summary/${batch.id}`, () => summarise(batch, this.itemsOf(batch.id))))
        .sort((a, b) => b.changedAt - a.changedAt),
    );
  }

  defaults(): Defaults {
    return this.remember('defaults', () => {
      const settings = this.store.get('settings', SETTINGS_ID);
      const pattern = this.store.get('titlePatterns', settings?.defaultPatternId ?? '');
      const site = settings?.ebaySite ?? siteOfRegion(this.region);
      return {
        site,
        currency: EBAY_SITES[site].currency,
        condition: settings?.defaultCondition ?? 'used',
        patternId: pattern?.id ?? null,
        template: pattern?.template ?? BUILT_IN_TEMPLATE,
      };
    });
  }

  private remember<T>(key: string, derive: () => T): T {
    if (!this.derived.has(key)) this.derived.set(key, derive());
    return this.derived.get(key) as T;
  }

  private forgetBatch(id: string | undefined): void {
    for (const key of [`items/${id}`, `summary/${id}`, 'summaries']) this.derived.delete(key);
  }

  private forgetItem(id: string | undefined): void {
    if (!id) return;
    this.derived.delete(`item/${id}`);
    this.forgetBatch(this.itemsByBatch.groupOf(id));
  }

  private index({ collection, id }: Entry): void {
    this.derived.delete(collection);
    if (collection === 'settings' || collection === 'titlePatterns') this.derived.delete('defaults');
    if (collection === 'batches') this.forgetBatch(id);
    if (collection === 'items') {
      const item = this.store.get('items', id);
      this.forgetItem(id);
      this.forgetBatch(item?.batchId);
      this.itemsByBatch.place(id, item?.batchId);
      this.itemsByCode.place(id, item?.code ? `${item.batchId}/${item.code}` : undefined);
    }
    if (collection === 'photos') {
      const itemId = this.store.get('photos', id)?.itemId;
      this.forgetItem(this.photosByItem.groupOf(id));
      this.forgetItem(itemId);
      this.photosByItem.place(id, itemId);
    }
  }
}
