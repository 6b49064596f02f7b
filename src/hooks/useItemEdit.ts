import { patch } from '../domain/changes';
import type { Fields } from '../types/records';
import { useCommit } from './useCommit';

export function useItemEdit(itemId: string) {
  const commit = useCommit();
  return (fields: Fields<'items'>, done?: string) => commit([patch('items', itemId, fields)], done);
}
