import { patch } from '../../domain/changes';
import { useCommit } from '../../hooks/useCommit';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { Batch } from '../../types/records';
import { showCategories } from '../ebay/CategoryPicker';
import type { MenuOption } from '../kit';

export function useDefaultCategory({ id, categoryId, categoryName }: Batch): MenuOption {
  const { catalog } = useSession();
  const commit = useCommit();
  return {
    icon: 'albums-outline',
    label: t('category.ofBatch'),
    detail: categoryName ?? categoryId,
    onPress: () =>
      showCategories(catalog.itemsOf(id), (fields) => commit([patch('batches', id, fields)]), !!categoryId),
  };
}
