import { uniq } from 'es-toolkit';
import { useState } from 'react';
import type { ItemView } from '../../domain/itemView';
import { closing } from '../../hooks/overlays';
import { t } from '../../i18n';
import { EstimateFields, type Estimates } from '../item/EstimateFields';
import { Button, Notice } from '../kit';

interface Props {
  views: readonly ItemView[];
  onApply(estimates: Estimates): unknown;
}

export function EstimatesForm({ views, onApply }: Props) {
  const [estimates, setEstimates] = useState<Estimates>({ lowEstimateCents: null, highEstimateCents: null });
  const [currency = '', other] = uniq(views.map(({ item }) => item.currency));
  if (other) return <Notice tone="warning" text={t('bulk.mixedCurrencies')} />;
  return (
    <>
      <EstimateFields
        currency={currency}
        value={estimates}
        onChange={(fields) => setEstimates({ ...estimates, ...fields })}
      />
      <Button submits kind="primary" label={t('common.apply')} onPress={closing(() => onApply(estimates))} />
    </>
  );
}
