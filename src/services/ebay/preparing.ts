import { chunk, isEqual, uniq } from 'es-toolkit';
import { patch } from '../../domain/changes';
import { conditionIdFor, specificsFor } from '../../domain/ebay/review';
import type { ItemView } from '../../domain/itemView';
import type { Edit } from '../../types/changes';
import type { Category, CategoryRules } from '../../types/ebay';
import { LIMITS } from '../../types/limits';
import type { Workspace } from '../workspace';

export const categoryFields = (category: Pick<Category, 'id' | 'name'> | null) => ({
  categoryId: category?.id ?? null,
  categoryName: category?.name.slice(0, LIMITS.name) || null,
});

interface Suggestion {
  id: string;
  category: Category;
}

export const categoryEdit = ({ id, category }: Suggestion): Edit =>
  patch('items', id, categoryFields(category));

/** eBay's first suggestion for each item's title, where it has one. */
export async function suggestCategories(
  { call, catalog }: Workspace,
  views: readonly ItemView[],
): Promise<Suggestion[]> {
  const titles = uniq(views.map(({ values }) => values.title.trim()).filter(Boolean));
  const suggested = new Map<string, Category | undefined>();
  for (const queries of chunk(titles, LIMITS.codesPerCall)) {
    const replies = await call('ebayCategories', { site: catalog.defaults().site, queries });
    queries.forEach((title, index) => suggested.set(title, replies[index]?.[0]));
  }
  return views.flatMap(({ id, values }) => {
    const category = suggested.get(values.title.trim());
    return category ? { id, category } : [];
  });
}

/** Gives items with no category their batch's default, or else eBay's suggestion. */
export async function fillCategories(workspace: Workspace, itemIds: string[]): Promise<void> {
  const { store, catalog } = workspace;
  const bare = () => catalog.items(itemIds).filter(({ item }) => !item.categoryId);
  await store.commit(
    bare().flatMap(({ id, item }) => {
      const { categoryId = null, categoryName = null } = store.get('batches', item.batchId) ?? {};
      return categoryId ? patch('items', id, { categoryId, categoryName }) : [];
    }),
  );
  const suggestions = await suggestCategories(workspace, bare());
  await store.commit(suggestions.filter(({ id }) => !store.get('items', id)?.categoryId).map(categoryEdit));
}

/** Sets an item's eBay condition and required specifics for its category, keeping what the seller chose. */
export async function fitToCategory(
  { store, catalog }: Workspace,
  itemId: string,
  rules: CategoryRules,
): Promise<void> {
  const product = await store.readProduct(itemId);
  const view = catalog.item(itemId);
  if (!view) return;
  const ebayConditionId = conditionIdFor(view, rules);
  const specifics = specificsFor(view, (view.lookup === 'found' && product?.specs) || {}, rules);
  if (ebayConditionId !== view.item.ebayConditionId || !isEqual(specifics, view.item.specifics ?? {})) {
    await store.commit([patch('items', itemId, { ebayConditionId, specifics })]);
  }
}
