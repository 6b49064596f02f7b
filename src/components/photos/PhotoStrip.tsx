import type { ItemView } from '../../domain/itemView';
import { useNavigate } from '../../hooks/useNavigate';
import { useSavingCount } from '../../hooks/usePictures';
import { t } from '../../i18n';
import { ChipRow, Row, Spinner, Tappable } from '../kit';
import { AddTiles } from './AddTiles';
import { CoverFlag, Thumb } from './Thumb';

const SIZE = 76;

interface Props {
  view: ItemView;
}

export function PhotoStrip({ view: { id: itemId, photos } }: Props) {
  const navigation = useNavigate();
  const saving = useSavingCount(itemId);
  return (
    <ChipRow>
      {photos.length > 0 && (
        <Tappable
          aria-label={t('photos.manage', { count: photos.length })}
          onPress={() => navigation.navigate('Photos', { itemId })}
        >
          <Row style={{ gap: 6 }}>
            {photos.map((photo) => (
              <Thumb key={photo.id} photo={photo} size={SIZE} />
            ))}
          </Row>
          <CoverFlag />
        </Tappable>
      )}
      {saving > 0 && <Spinner />}
      <AddTiles itemId={itemId} size={SIZE} />
    </ChipRow>
  );
}
