import { useState } from 'react';
import { Button, EmptyState, Screen } from '../components/kit';
import { PricingStep } from '../components/prices/PricingStep';
import { needsPrice } from '../domain/itemView';
import { useItem } from '../hooks/useCatalog';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import type { ScreenProps } from '../types/routes';

export function PricingScreen({ navigation, route }: ScreenProps<'Pricing'>) {
  const { itemIds } = route.params;
  const { catalog } = useSession();
  const [from, setFrom] = useState(0);
  const index = itemIds.findIndex((id, place) => place >= from && catalog.item(id));
  const view = useItem(itemIds[index] ?? '');

  if (view)
    return (
      <PricingStep
        key={view.id}
        view={view}
        index={index}
        total={itemIds.length}
        onNext={() => setFrom(index + 1)}
      />
    );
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
