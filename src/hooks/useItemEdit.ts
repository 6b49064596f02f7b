import { patch } from '../domain/changes';
import { outdatedBy } from '../domain/ebay/review';
import type { Fields } from '../types/records';
import { useCommit } from './useCommit';
import { useSession } from './useSession';

export function useItemEdit(itemId: string) {
  const commit = useCommit();
  const { catalog } = useSession();
  return (fields: Fields<'items'>, done?: string) => {
    const view = catalog.item(itemId);
    return commit([patch('items', itemId, { ...(view && outdatedBy(view, fields)), ...fields })], done);
  };
}
