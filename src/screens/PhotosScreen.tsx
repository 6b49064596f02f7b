import Sortable from 'react-native-sortables';
import { Gone } from '../components/app/Gone';
import { Button, EmptyState, IconButton, Notice, Row, Screen, showMenu, Text } from '../components/kit';
import { PhotoCell } from '../components/photos/PhotoCell';
import { usePhotoActions } from '../components/photos/usePhotoActions';
import { arrange } from '../domain/photos';
import { useItem } from '../hooks/useCatalog';
import { useCommit } from '../hooks/useCommit';
import { usePictures, useSavingCount } from '../hooks/usePictures';
import { useSelection } from '../hooks/useSelection';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { dotted } from '../i18n/phrases';
import { space } from '../theme/tokens';
import type { FaultReason } from '../types/fault';
import { LIMITS } from '../types/limits';
import type { Photo } from '../types/records';
import type { ScreenProps } from '../types/routes';

export function PhotosScreen({ navigation, route }: ScreenProps<'Photos'>) {
  const { itemId } = route.params;
  const { mediaStore, workers } = useSession();
  const view = useItem(itemId);
  const saving = useSavingCount(itemId);
  const { fromGallery } = usePictures(itemId);
  const { ids, ...selection } = useSelection();
  const actionsFor = usePhotoActions();
  const commit = useCommit();
  if (!view) return <Gone />;

  const { photos } = view;
  const chosen = photos.filter(({ id }) => ids?.has(id));
  const { rotate, crop, move, erase } = actionsFor(view, chosen);

  const openMenu = (photo: Photo, fault: FaultReason | undefined) =>
    showMenu(t('photos.number', { number: photos.indexOf(photo) + 1 }), [
      !!fault && {
        icon: 'cloud-upload-outline',
        label: t('common.retry'),
        detail: t(`faults.${fault}`),
        onPress: () => [workers.uploads, workers.drive].forEach(({ retry }) => retry([photo.id])),
      },
      ...Object.values(actionsFor(view, [photo])),
    ]);

  const dock = ids ? (
    <Row gap="xs">
      <Text grow centred kind="action">
        {t('common.selected', { count: chosen.length })}
      </Text>
      {[rotate, crop, move, erase].map((action) => (
        <IconButton key={action.icon} {...action} whyNot={!chosen.length && t('photos.noneSelected')} />
      ))}
    </Row>
  ) : (
    <Row>
      <Button grow icon="images-outline" label={t('photos.gallery')} onPress={fromGallery} />
      <Button
        grow
        kind="primary"
        icon="camera-outline"
        label={t('photos.camera')}
        onPress={() => navigation.navigate('Camera', { itemId })}
      />
    </Row>
  );

  return (
    <Screen
      title={t('photos.title')}
      subtitle={dotted(
        t('photos.count', { count: photos.length, most: LIMITS.photos }),
        saving && t('photos.saving', { count: saving }),
      )}
      actions={
        ids ? (
          <Button label={t('common.done')} onPress={selection.end} />
        ) : (
          photos.length > 1 && <Button label={t('photos.select')} onPress={() => selection.set([])} />
        )
      }
      dock={dock}
    >
      {photos.length ? (
        <Text kind="small">{t('photos.dragHint')}</Text>
      ) : (
        <EmptyState icon="camera-outline" title={t('photos.empty')} body={t('photos.emptyBody')} />
      )}
      <Sortable.Grid
        columns={3}
        rowGap={space.sm}
        columnGap={space.sm}
        data={photos}
        onDragEnd={({ data }) => commit(arrange(itemId, data))}
        renderItem={({ item: photo, index }) => (
          <PhotoCell
            photo={photo}
            index={index}
            checked={ids?.has(photo.id)}
            onPress={(fault) => (ids ? selection.toggle(photo.id) : openMenu(photo, fault))}
          />
        )}
      />
      {!mediaStore && <Notice text={t('photos.noStore')} />}
    </Screen>
  );
}
