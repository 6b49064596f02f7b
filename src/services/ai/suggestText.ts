import { pick, pickBy } from 'es-toolkit';
import { CONDITION_NAMES } from '../../domain/itemValues';
import type { ItemView } from '../../domain/itemView';
import type { Workspace } from '../workspace';

/** Sends only what a buyer would read. Notes, prices, places and consignors stay with the seller. */
export async function suggestText(
  { call, store }: Workspace,
  { id, item, values, lookup }: ItemView,
  kind: 'title' | 'description',
) {
  const specs = lookup === 'found' ? (await store.readProduct(id))?.specs : {};
  const facts = {
    ...specs,
    ...pick(values, ['title', 'description', 'name', 'brand', 'model', 'size', 'color']),
    condition: CONDITION_NAMES[item.condition],
  };
  return call('aiImprove', {
    kind,
    text: values[kind],
    data: pickBy(facts, (text, name) => !!text && name !== kind),
  });
}
