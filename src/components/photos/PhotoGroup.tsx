import { memo } from 'react';
import type { ItemView } from '../../domain/itemView';
import { useNavigate } from '../../hooks/useNavigate';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { nameOf } from '../item/itemWords';
import { Card, ListRow, Row, showMenu, Tappable } from '../kit';
import { AddTiles } from './AddTiles';
import { Thumb } from './Thumb';
import { usePhotoActions } from './usePhotoActions';

const SIZE = 59;

interface Props {
  view: ItemView;
}

/** One item in the batch's photo view. */
export const PhotoGroup = memo(function PhotoGroup({ view }: Props) {
  const navigation = useNavigate();
  const actionsFor = usePhotoActions();
  const { id: itemId, item, photos } = view;
  const name = dotted(item.sku !== nameOf(view) && item.sku, nameOf(view));
  return (
    <Card testID="photo-group" gap="none" style={{ paddingTop: 0 }}>
      <ListRow label={name} onPress={() => navigation.navigate('Photos', { itemId })} />
      <Row wrap gap="xs">
        {photos.map((photo, index) => {
          const label = t('photos.number', { number: index + 1 });
          return (
            <Tappable
              key={index}
              aria-label={label}
              onPress={() => showMenu(dotted(label, name), Object.values(actionsFor(view, [photo])))}
            >
              <Thumb photo={photo} size={SIZE} />
            </Tappable>
          );
        })}
        {!photos.length && <AddTiles itemId={itemId} size={SIZE} />}
      </Row>
    </Card>
  );
});
