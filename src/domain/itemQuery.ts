import { zip } from 'es-toolkit';
import { needsPrice, type ItemView, type Status } from './itemView';
import { fold, naturalKey, sortByText } from './text';

export const SORTS = ['newest', 'oldest', 'title', 'sku', 'price', 'hint'] as const;
export type Sort = (typeof SORTS)[number];
export type Filter = 'all' | Status | 'no_photo' | 'no_price';

/** `views` come oldest first. */
export function sortItems(views: readonly ItemView[], sort: Sort): readonly ItemView[] {
  const highestFirst = (amount: (view: ItemView) => number | null | undefined) =>
    [...views].sort((a, b) => (amount(b) ?? 0) - (amount(a) ?? 0));
  switch (sort) {
    case 'oldest':
      return views;
    case 'newest':
      return [...views].reverse();
    case 'title':
      return sortByText(views, (view) => naturalKey(view.values.title));
    case 'sku':
      return sortByText(views, (view) => naturalKey(view.item.sku?.trim() ?? ''));
    case 'price':
      return highestFirst((view) => view.item.priceCents);
    case 'hint':
      return highestFirst((view) => view.values.hint?.medianCents);
  }
}

export function filterItems(views: readonly ItemView[], filter: Filter): readonly ItemView[] {
  if (filter === 'all') return views;
  if (filter === 'no_price') return views.filter(needsPrice);
  return views.filter((view) => (filter === 'no_photo' ? view.photos.length === 0 : view.status === filter));
}

/** Every word must be in the title, code or SKU. A code may be typed as printed, with spaces or hyphens. */
export function searchItems(views: readonly ItemView[], query: string): readonly ItemView[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (!words.length) return views;
  const digits = /^[\d\s-]{8,}$/.test(query) && query.replace(/\D/g, '');
  return views.filter(
    ({ searchText, item }) =>
      words.every((word) => searchText.includes(word)) ||
      (digits && item.code?.padStart(13, '0').includes(digits)),
  );
}

/** The other items, those scanned just before and after this one first. */
export function nearestFirst(views: readonly ItemView[], from: ItemView): ItemView[] {
  const place = views.indexOf(from);
  return zip(views.slice(0, place).reverse(), views.slice(place + 1))
    .flat()
    .filter((view) => view !== undefined);
}
