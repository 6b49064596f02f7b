import { useCallback, useEffect, useMemo } from 'react';
import { Gone } from '../components/app/Gone';
import { StatusLine } from '../components/app/StatusLine';
import { BatchDock } from '../components/batch/BatchDock';
import { BatchMenu } from '../components/batch/BatchMenu';
import { SelectionDock } from '../components/batch/SelectionDock';
import { SortButton } from '../components/batch/SortButton';
import { StatusChips } from '../components/batch/StatusChips';
import { ItemRow } from '../components/item/ItemRow';
import { Button, EmptyState, IconButton, List, Row, Screen, SearchBox, Stack } from '../components/kit';
import type { ItemView } from '../domain/itemView';
import { useItemList } from '../hooks/useItemList';
import { useSelection } from '../hooks/useSelection';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import type { ScreenProps } from '../types/routes';

export function BatchScreen({ navigation, route }: ScreenProps<'Batch'>) {
  const { batchId, only } = route.params;
  const { store, preferences } = useSession();
  const { inBatch, all, shown, ...list } = useItemList(batchId, only?.itemIds);
  const { ids, toggle, ...selection } = useSelection();
  const selected = useMemo(() => (ids ? inBatch.filter(({ id }) => ids.has(id)) : []), [inBatch, ids]);
  useEffect(() => preferences.setState({ lastBatchId: batchId }), [preferences, batchId]);

  const open = useCallback((itemId: string) => navigation.navigate('Item', { itemId }), [navigation]);
  const renderItem = useCallback(
    ({ item }: { item: ItemView }) => (
      <ItemRow view={item} checked={ids?.has(item.id)} onPress={ids ? toggle : open} onLongPress={toggle} />
    ),
    [ids, open, toggle],
  );

  const batch = store.get('batches', batchId);
  if (!batch) return <Gone />;

  const exportShown = () =>
    navigation.navigate('Export', {
      batchId,
      part:
        shown.length && shown.length < inBatch.length
          ? { kind: 'filter', itemIds: shown.map(({ id }) => id) }
          : undefined,
    });
  const actions = ids ? (
    <>
      <Button
        label={t('batch.selectAll')}
        name={t('batch.selectAllName')}
        onPress={() => selection.set(shown.map(({ id }) => id))}
      />
      <IconButton icon="close" label={t('batch.endSelection')} onPress={selection.end} />
    </>
  ) : (
    <>
      <IconButton
        icon="share-outline"
        label={t('exporting.title')}
        whyNot={!inBatch.length && t('exporting.emptyBatch')}
        onPress={exportShown}
      />
      <BatchMenu batch={batch} views={shown} onSelect={() => selection.set([])} />
    </>
  );

  return (
    <Screen
      fixed
      title={ids ? t('common.selected', { count: selected.length }) : batch.name}
      subtitle={only?.label}
      actions={actions}
      dock={
        ids ? (
          <SelectionDock batch={batch} views={selected} onDone={selection.end} />
        ) : (
          <BatchDock batchId={batchId} views={all} />
        )
      }
    >
      <StatusLine quiet />
      {all.length ? (
        <>
          <Stack gap="xs">
            <Row>
              <Stack grow>
                <SearchBox label={t('batch.search')} value={list.query} onChange={list.setQuery} />
              </Stack>
              <SortButton />
            </Row>
            <StatusChips views={all} filter={list.filter} onChange={list.setFilter} />
          </Stack>
          <List
            data={shown}
            topic={list.topic}
            renderItem={renderItem}
            ListEmptyComponent={
              <EmptyState icon="search-outline" title={t('batch.noMatch')} body={t('batch.noMatchBody')} />
            }
          />
        </>
      ) : (
        <EmptyState icon="barcode-outline" title={t('batch.empty')} body={t('batch.emptyBody')} />
      )}
    </Screen>
  );
}
