import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { StatusLine } from '../components/app/StatusLine';
import { Button, Chip, ChipRow, EmptyState, List, Screen } from '../components/kit';
import { PhotoGroup } from '../components/photos/PhotoGroup';
import { filterItems } from '../domain/itemQuery';
import type { ItemView } from '../domain/itemView';
import { useWholeCatalog } from '../hooks/useCatalog';
import { useSavingCount } from '../hooks/usePictures';
import { t } from '../i18n';
import { dotted } from '../i18n/phrases';
import type { ScreenProps } from '../types/routes';

const renderGroup = ({ item }: { item: ItemView }) => <PhotoGroup view={item} />;

export function BatchPhotosScreen({ navigation, route }: ScreenProps<'BatchPhotos'>) {
  const views = useWholeCatalog().itemsOf(route.params.batchId);
  const saving = useSavingCount();
  const [filter, setFilter] = useState<'all' | 'no_photo'>('all');
  return (
    <Screen
      fixed
      title={t('photos.ofBatch')}
      subtitle={dotted(
        t('photos.total', { count: sumBy(views, ({ photos }) => photos.length) }),
        saving && t('photos.saving', { count: saving }),
      )}
      dock={
        <Button
          kind="primary"
          icon="copy-outline"
          label={t('photos.deal')}
          onPress={() => navigation.navigate('Deal', route.params)}
        />
      }
    >
      <StatusLine quiet />
      <ChipRow>
        {(['all', 'no_photo'] as const).map((name) => (
          <Chip
            key={name}
            label={`${t(`status.${name}`)} ${filterItems(views, name).length}`}
            chosen={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <List
        data={filterItems(views, filter)}
        topic={filter}
        renderItem={renderGroup}
        ListEmptyComponent={
          <EmptyState icon="images-outline" title={t(views.length ? 'photos.allHaveOne' : 'photos.empty')} />
        }
      />
    </Screen>
  );
}
