import type { ItemView } from '../../domain/itemView';
import { formatMoney } from '../../domain/money';
import { isUploaded } from '../../domain/photos';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { Card, Row, Text } from '../kit';
import { Thumb } from '../photos/Thumb';

interface Props {
  view: ItemView;
}

export function ListingPreview({ view: { item, values, photos } }: Props) {
  const listed = photos.filter(isUploaded);
  return (
    <Card>
      <Row wrap gap="xs">
        {listed.map((photo) => (
          <Thumb key={photo.id} photo={photo} size={59} />
        ))}
      </Row>
      {listed.length < photos.length && (
        <Text kind="small" tone="warning">
          {t('publish.photosBehind', { count: photos.length - listed.length })}
        </Text>
      )}
      <Text kind="heading">{values.title}</Text>
      <Row>
        <Text kind="title" tone="success">
          {formatMoney(item.priceCents ?? 0, item.currency)}
        </Text>
        <Text grow kind="code">
          {dotted(`×${item.quantity}`, item.sku)}
        </Text>
      </Row>
      {!!values.description && <Text kind="small">{values.description}</Text>}
    </Card>
  );
}
