import { patch } from '../../domain/changes';
import { needsPrice, type ItemView } from '../../domain/itemView';
import { skuAt } from '../../domain/numbering';
import { showSheet } from '../../hooks/overlays';
import { useCommit } from '../../hooks/useCommit';
import { useNavigate } from '../../hooks/useNavigate';
import { t } from '../../i18n';
import type { Batch, Fields } from '../../types/records';
import { IconButton, showMenu } from '../kit';
import { NumberingForm } from './NumberingForm';
import { useBatchSheets } from './useBatchSheets';
import { useDefaultCategory } from './useDefaultCategory';

interface Props {
  batch: Batch;
  /** As listed, which is the order of the pricing pass. */
  views: readonly ItemView[];
  onSelect(): void;
}

export function BatchMenu({ batch, views, onSelect }: Props) {
  const navigation = useNavigate();
  const sheets = useBatchSheets();
  const commit = useCommit();
  const defaultCategory = useDefaultCategory(batch);
  const batchId = batch.id;
  const set = (fields: Fields<'batches'>) => commit([patch('batches', batchId, fields)]);
  const next = skuAt(batch, 0);

  const open = () =>
    showMenu(batch.name, [
      { icon: 'checkmark-circle-outline', label: t('batch.select'), onPress: onSelect },
      {
        icon: 'pricetag-outline',
        label: t('prices.passTitle'),
        onPress: () =>
          navigation.navigate('Pricing', { itemIds: views.filter(needsPrice).map(({ id }) => id) }),
      },
      {
        icon: 'images-outline',
        label: t('photos.ofBatch'),
        onPress: () => navigation.navigate('BatchPhotos', { batchId }),
      },
      {
        icon: 'clipboard-outline',
        label: t('paste.title'),
        onPress: () => navigation.navigate('PasteCodes', { batchId }),
      },
      {
        icon: 'list-outline',
        label: t('batch.numbering'),
        detail: next && t('batch.nextNumber', { next }),
        onPress: () =>
          showSheet(
            t('batch.numbering'),
            <NumberingForm
              batch={batch}
              onApply={set}
              onStop={next ? () => set({ skuNext: null }) : undefined}
            />,
          ),
      },
      defaultCategory,
      ...sheets.optionsFor(batch, navigation.popToTop),
    ]);

  return <IconButton icon="ellipsis-horizontal" label={t('batch.more')} onPress={open} />;
}
