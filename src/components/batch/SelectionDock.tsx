import { mayBeListed, type ItemView } from '../../domain/itemView';
import { useCommit } from '../../hooks/useCommit';
import { useNavigate } from '../../hooks/useNavigate';
import { t } from '../../i18n';
import { removeItems } from '../../services/catalog/itemEdits';
import { LIMITS } from '../../types/limits';
import type { Batch } from '../../types/records';
import { deletionWarning } from '../item/itemWords';
import { Button, IconButton, Row, showConfirm, showMenu } from '../kit';
import { useBulkEdits } from './useBulkEdits';

interface Props {
  batch: Batch;
  views: ItemView[];
  onDone(): void;
}

export function SelectionDock({ batch, views, onDone }: Props) {
  const navigation = useNavigate();
  const commit = useCommit();
  const editsFor = useBulkEdits(batch);
  const name = t('common.items', { count: views.length });
  const whyNot = !views.length && t('bulk.noneSelected');

  function erase() {
    onDone();
    void commit(removeItems(views), t('common.deleted', { name }));
  }
  const askFirst = () =>
    showConfirm(t('batches.deleteTitle', { name }), {
      body: deletionWarning(views),
      action: t('common.delete'),
      onConfirm: erase,
    });

  return (
    <Row>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        whyNot={whyNot}
        onPress={() =>
          views.length > LIMITS.deletedLightly || views.some(({ item }) => mayBeListed(item))
            ? askFirst()
            : erase()
        }
      />
      <Button
        grow
        label={t('exporting.title')}
        whyNot={whyNot}
        onPress={() =>
          navigation.navigate('Export', {
            batchId: batch.id,
            part: { kind: 'selection', itemIds: views.map(({ id }) => id) },
          })
        }
      />
      <Button
        grow
        kind="primary"
        icon="create-outline"
        label={t('bulk.edit')}
        whyNot={whyNot}
        onPress={() => showMenu(name, Object.values(editsFor(views)))}
      />
    </Row>
  );
}
