import { useState } from 'react';
import { Gone } from '../components/app/Gone';
import { ItemRow } from '../components/item/ItemRow';
import { nameOf } from '../components/item/itemWords';
import { EmptyState, List, Screen, SearchBox } from '../components/kit';
import { nearestFirst, searchItems } from '../domain/itemQuery';
import type { ItemView } from '../domain/itemView';
import { useWholeCatalog } from '../hooks/useCatalog';
import { useCommit } from '../hooks/useCommit';
import { useSession } from '../hooks/useSession';
import { useTask } from '../hooks/useTask';
import { t } from '../i18n';
import { movePhotos } from '../services/photos/photoEdits';
import { LIMITS } from '../types/limits';
import type { ScreenProps } from '../types/routes';

export function MovePhotosScreen({ navigation, route }: ScreenProps<'MovePhotos'>) {
  const { itemId, photoIds } = route.params;
  const session = useSession();
  const catalog = useWholeCatalog();
  const commit = useCommit();
  const [query, setQuery] = useState('');
  const from = catalog.item(itemId);
  const move = useTask(async (target: ItemView) => {
    const photos = from!.photos.filter(({ id }) => photoIds.includes(id));
    const edits = movePhotos(session, photos, target.id);
    navigation.goBack();
    await commit(edits, t('photos.moved', { count: photos.length, name: nameOf(target) }));
  });
  if (!from) return <Gone />;

  return (
    <Screen fixed title={t('photos.move')}>
      <SearchBox label={t('batch.search')} value={query} onChange={setQuery} />
      <List
        data={searchItems(nearestFirst(catalog.itemsOf(from.item.batchId), from), query)}
        topic={query}
        renderItem={({ item: view }) => (
          <ItemRow
            view={view}
            note={{
              tone: 'muted',
              label: t('photos.count', { count: view.photos.length, most: LIMITS.photos }),
            }}
            onPress={() => move.mutate(view)}
          />
        )}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('photos.noTarget')} />}
      />
    </Screen>
  );
}
