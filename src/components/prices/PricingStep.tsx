import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { CONDITION_NAMES } from '../../domain/itemValues';
import { needsPrice, type ItemView } from '../../domain/itemView';
import { useItemEdit } from '../../hooks/useItemEdit';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { ItemText } from '../item/ItemText';
import { nameOf } from '../item/itemWords';
import { Button, MoneyField, ProgressBar, Row, Screen, Stack, Text } from '../kit';
import { Cover } from '../photos/Thumb';
import { HintPanel } from './HintPanel';
import { HintShares } from './HintShares';

/** Below this, a large picture would push the shares out of sight. */
const ROOMY_HEIGHT = 740;

interface Props {
  view: ItemView;
  index: number;
  total: number;
  onNext(): void;
}

/** One item of the pricing pass. An item that arrives without a title can be given one here. */
export function PricingStep({ view, index, total, onNext }: Props) {
  const { item, values } = view;
  const [arrived] = useState(view);
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const set = useItemEdit(view.id);
  const untitled = arrived.missing.includes('title');
  const progress = t('common.progress', { done: index + 1, total });
  const setPrice = (priceCents: number | null) => set({ priceCents });

  function skip() {
    if (item.priceCents !== arrived.item.priceCents) void setPrice(arrived.item.priceCents);
    onNext();
  }

  return (
    <Screen
      title={t('prices.passTitle')}
      actions={<Text kind="code">{progress}</Text>}
      dock={
        <Row>
          <Button grow label={t('prices.skip')} onPress={skip} />
          <Button
            grow
            submits
            kind="primary"
            label={t('scanner.next')}
            whyNot={!untitled && needsPrice(view) && t('prices.pickFirst')}
            onPress={onNext}
          />
        </Row>
      }
    >
      <ProgressBar label={progress} share={index / total} />
      <Row gap="md">
        <Cover view={view} size={roomy ? 150 : 56} />
        <Stack grow gap="xs">
          <Text kind="heading" numberOfLines={roomy ? 5 : 2}>
            {nameOf(view)}
          </Text>
          <Text kind="code">{dotted(item.sku, item.code, CONDITION_NAMES[item.condition])}</Text>
        </Stack>
      </Row>
      {untitled ? <ItemText autoFocus view={view} field="title" /> : <HintPanel view={view} />}
      {values.hint && <HintShares hint={values.hint} value={item.priceCents} onChange={setPrice} />}
      <MoneyField
        label={t('item.fields.price')}
        autoFocus={!values.hint && !untitled}
        currency={item.currency}
        value={item.priceCents}
        onChange={setPrice}
      />
      {untitled && <ItemText view={view} field="description" />}
    </Screen>
  );
}
