import type { ItemView } from '../../domain/itemView';
import { useRecord } from '../../hooks/useCatalog';
import { useItemEdit } from '../../hooks/useItemEdit';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { ListRow } from '../kit';
import { showCategories } from './CategoryPicker';

interface Props {
  view: ItemView;
  error?: string;
}

export function CategoryRow({ view, error }: Props) {
  const { id, item } = view;
  const set = useItemEdit(id);
  const batch = useRecord('batches', item.batchId);
  const { categoryId, categoryName } = item.categoryId ? item : (batch ?? item);
  return (
    <ListRow
      icon="file-tray-outline"
      label={t('category.title')}
      detail={dotted(categoryName, categoryId)}
      error={error}
      onPress={() => showCategories([view], set, !!item.categoryId)}
    />
  );
}
