import { addQuantity } from '../../domain/changes';
import { useCommit } from '../../hooks/useCommit';
import { useItemEdit } from '../../hooks/useItemEdit';
import { t } from '../../i18n';
import { LIMITS } from '../../types/limits';
import type { Item } from '../../types/records';
import { MoneyField, Row, Stepper } from '../kit';

interface Props {
  item: Item;
  errors?: { price?: string; quantity?: string };
}

/** A typed quantity is a count and replaces the old one. A step is added, so that two phones' steps both count. */
export function PriceAndQuantity({ item, errors }: Props) {
  const set = useItemEdit(item.id);
  const commit = useCommit();
  return (
    <Row top>
      <MoneyField
        grow
        label={t('item.fields.price')}
        currency={item.currency}
        error={errors?.price}
        value={item.priceCents}
        onChange={(priceCents) => set({ priceCents })}
      />
      <Stepper
        grow
        label={t('item.fields.quantity')}
        max={LIMITS.quantity}
        error={errors?.quantity}
        value={item.quantity}
        onChange={(quantity) => set({ quantity })}
        onStep={(quantity) => commit([addQuantity(item.id, quantity - item.quantity)])}
      />
    </Row>
  );
}
