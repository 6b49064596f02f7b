import { useState } from 'react';
import type { ItemView } from '../../domain/itemView';
import { useItemEdit } from '../../hooks/useItemEdit';
import { t } from '../../i18n';
import { CategoryRow } from '../ebay/CategoryRow';
import { Card, Icon, ListRow, Row } from '../kit';
import { EstimateFields } from './EstimateFields';
import { ItemText } from './ItemText';

const PAIRS = [
  ['brand', 'model'],
  ['size', 'color'],
  ['sku', 'location'],
] as const;

interface Props {
  view: ItemView;
}

export function ItemDetails({ view }: Props) {
  const { item } = view;
  const set = useItemEdit(view.id);
  const [forAuction, setForAuction] = useState(
    !!(item.lowEstimateCents || item.highEstimateCents || item.consignor),
  );
  return (
    <>
      <ItemText view={view} field="name" />
      {PAIRS.map((pair) => (
        <Row top key={pair[0]}>
          {pair.map((field) => (
            <ItemText grow key={field} view={view} field={field} />
          ))}
        </Row>
      ))}
      <ItemText view={view} field="notes" />
      <Card rows>
        <CategoryRow view={view} />
        {!forAuction && (
          <ListRow
            icon="hammer-outline"
            label={t('item.auction')}
            end={<Icon name="chevron-down" tone="muted" size={18} />}
            onPress={() => setForAuction(true)}
          />
        )}
      </Card>
      {forAuction && (
        <>
          <EstimateFields currency={item.currency} value={item} onChange={set} />
          <ItemText view={view} field="consignor" />
        </>
      )}
    </>
  );
}
