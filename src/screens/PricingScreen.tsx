import { useState } from 'react';
import { nameOf } from '../components/item/itemWords';
import { Button, EmptyState, MoneyField, ProgressBar, Row, Screen, Stack, Text } from '../components/kit';
import { Cover } from '../components/photos/Thumb';
import { HintPanel } from '../components/prices/HintPanel';
import { HintShares } from '../components/prices/HintShares';
import { CONDITION_NAMES } from '../domain/itemValues';
import { needsPrice } from '../domain/itemView';
import { useItem } from '../hooks/useCatalog';
import { useItemEdit } from '../hooks/useItemEdit';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { dotted } from '../i18n/phrases';
import type { ScreenProps } from '../types/routes';

export function PricingScreen({ navigation, route }: ScreenProps<'Pricing'>) {
  const { itemIds } = route.params;
  const { catalog } = useSession();
  const [from, setFrom] = useState(0);
  const index = itemIds.findIndex((id, place) => place >= from && catalog.item(id));
  const view = useItem(itemIds[index] ?? '');
  const set = useItemEdit(view?.id ?? '');

  if (!view) {
    return (
      <Screen
        title={t('prices.passTitle')}
        dock={<Button kind="primary" label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="checkmark-done"
          title={t('prices.passDone', { count: catalog.items(itemIds).filter(needsPrice).length })}
        />
      </Screen>
    );
  }

  const { item, values } = view;
  const progress = t('common.progress', { done: index + 1, total: itemIds.length });
  const next = () => setFrom(index + 1);
  const setPrice = (priceCents: number | null) => set({ priceCents });
  function skip() {
    if (item.priceCents) void setPrice(null);
    next();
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
            whyNot={needsPrice(view) && t('prices.pickFirst')}
            onPress={next}
          />
        </Row>
      }
    >
      <ProgressBar label={progress} share={index / itemIds.length} />
      <Row gap="md">
        <Cover view={view} size={112} />
        <Stack grow gap="xs">
          <Text kind="heading" numberOfLines={4}>
            {nameOf(view)}
          </Text>
          <Text kind="code">{dotted(item.sku, item.code, CONDITION_NAMES[item.condition])}</Text>
        </Stack>
      </Row>
      <HintPanel view={view} />
      {values.hint && <HintShares hint={values.hint} value={item.priceCents} onChange={setPrice} />}
      <MoneyField
        key={view.id}
        label={t('item.fields.price')}
        autoFocus={!values.hint}
        currency={item.currency}
        value={item.priceCents}
        onChange={setPrice}
      />
    </Screen>
  );
}
