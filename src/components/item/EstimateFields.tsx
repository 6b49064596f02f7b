import { t } from '../../i18n';
import type { Item } from '../../types/records';
import { MoneyField, Row } from '../kit';

export type Estimates = Pick<Item, 'lowEstimateCents' | 'highEstimateCents'>;

interface Props {
  currency: string;
  value: Estimates;
  onChange(fields: Partial<Estimates>): unknown;
}

export function EstimateFields({ currency, value, onChange }: Props) {
  const { lowEstimateCents: low, highEstimateCents: high } = value;
  return (
    <Row top>
      <MoneyField
        grow
        label={t('item.fields.low')}
        note=""
        currency={currency}
        value={low}
        onChange={(cents) => onChange({ lowEstimateCents: cents })}
      />
      <MoneyField
        grow
        label={t('item.fields.high')}
        note=""
        currency={currency}
        value={high}
        error={low && high && high < low ? t('item.belowLow') : null}
        onChange={(cents) => onChange({ highEstimateCents: cents })}
      />
    </Row>
  );
}
