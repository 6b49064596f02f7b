import { memo } from 'react';
import { canPublish, type ItemView } from '../../domain/itemView';
import { useCommit } from '../../hooks/useCommit';
import { useNavigate } from '../../hooks/useNavigate';
import { useOnline, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { newItems } from '../../services/catalog/itemEdits';
import { Button, IconButton, Row } from '../kit';

interface Props {
  batchId: string;
  views: readonly ItemView[];
}

export const BatchDock = memo(function BatchDock({ batchId, views }: Props) {
  const navigation = useNavigate();
  const session = useSession();
  const online = useOnline();
  const commit = useCommit();
  const itemIds = views.filter(canPublish).map(({ id }) => id);

  function addManually() {
    if (!navigation.isFocused()) return;
    const { ids, edits } = newItems(session, batchId, [{}]);
    void commit(edits);
    navigation.navigate('Item', { itemId: ids[0]!, isNew: true });
  }

  return (
    <Row>
      <IconButton icon="add" label={t('batch.addManually')} onPress={addManually} />
      <Button
        grow
        label={t('batch.publish', { count: itemIds.length })}
        whyNot={(!online && t('publish.offline')) || (!itemIds.length && t('publish.noneReady'))}
        onPress={() => navigation.navigate('BulkPublish', { itemIds })}
      />
      <Button
        grow
        kind="primary"
        icon="scan"
        label={t('scanner.title')}
        onPress={() => navigation.navigate('Scanner', { batchId })}
      />
    </Row>
  );
});
