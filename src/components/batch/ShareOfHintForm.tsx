import { useState } from 'react';
import { pricesAtShare } from '../../domain/bulkEdits';
import { patch } from '../../domain/changes';
import type { ItemView } from '../../domain/itemView';
import { formatMoney } from '../../domain/money';
import { closing } from '../../hooks/overlays';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import type { Edit } from '../../types/changes';
import { nameOf } from '../item/itemWords';
import { Button, Card, Row, Stepper, Text } from '../kit';

const PREVIEWED = 4;

interface Props {
  views: readonly ItemView[];
  onApply(edits: Edit[]): unknown;
}

export function ShareOfHintForm({ views, onApply }: Props) {
  const [percent, setPercent] = useState(75);
  const prices = pricesAtShare(views, percent);
  const replaced = prices.filter(({ view }) => view.item.priceCents).length;
  const unhinted = views.length - prices.length;
  return (
    <>
      <Stepper label={t('bulk.percent')} max={1000} step={5} value={percent} onChange={setPercent} />
      <Card>
        {prices.slice(0, PREVIEWED).map(({ view, priceCents }) => (
          <Row key={view.id}>
            <Text grow kind="small" numberOfLines={1}>
              {nameOf(view)}
            </Text>
            <Text kind="code">{formatMoney(view.values.hint!.medianCents, view.item.currency)} →</Text>
            <Text kind="action">{formatMoney(priceCents, view.item.currency)}</Text>
          </Row>
        ))}
        <Text kind="small" tone="ink">
          {dotted(
            t('bulk.willPrice', { count: prices.length }),
            replaced && t('bulk.replaced', { count: replaced }),
            unhinted && t('bulk.unhinted', { count: unhinted }),
          )}
        </Text>
      </Card>
      <Button
        submits
        kind="primary"
        label={t('common.apply')}
        whyNot={!prices.length && t('bulk.unhinted', { count: unhinted })}
        onPress={closing(() =>
          onApply(prices.map(({ view, priceCents }) => patch('items', view.id, { priceCents }))),
        )}
      />
    </>
  );
}
