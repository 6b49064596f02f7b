import { useEffect } from 'react';
import { Gone } from '../components/app/Gone';
import { LeaveGuard } from '../components/app/LeaveGuard';
import { ListingNotice } from '../components/ebay/ListingNotice';
import { AiButton } from '../components/item/AiButton';
import { ItemDetails } from '../components/item/ItemDetails';
import { ItemDock } from '../components/item/ItemDock';
import { ItemText } from '../components/item/ItemText';
import { deletionWarning, nameOf } from '../components/item/itemWords';
import { LookupNotice } from '../components/item/LookupNotice';
import { PriceAndQuantity } from '../components/item/PriceAndQuantity';
import { ProductPanel } from '../components/item/ProductPanel';
import { StatusBadge } from '../components/item/StatusBadge';
import { Button, IconButton, Row, Screen, Segmented, showConfirm } from '../components/kit';
import { PhotoStrip } from '../components/photos/PhotoStrip';
import { HintPanel } from '../components/prices/HintPanel';
import { conditionFields } from '../domain/bulkEdits';
import { CONDITION_NAMES } from '../domain/itemValues';
import { mayBeListed } from '../domain/itemView';
import { useItem } from '../hooks/useCatalog';
import { useCommit } from '../hooks/useCommit';
import { useDiscardIfUntouched } from '../hooks/useDiscardIfUntouched';
import { useItemEdit } from '../hooks/useItemEdit';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { dotted } from '../i18n/phrases';
import { removeItems } from '../services/catalog/itemEdits';
import type { ScreenProps } from '../types/routes';

export function ItemScreen({ navigation, route }: ScreenProps<'Item'>) {
  const { itemId, isNew } = route.params;
  const { workers } = useSession();
  const view = useItem(itemId);
  const commit = useCommit();
  const set = useItemEdit(itemId);
  useEffect(() => workers.lookups.putFirst(itemId), [workers, itemId]);
  useDiscardIfUntouched(itemId, isNew);
  if (!view) return <Gone />;

  const { item } = view;
  const erase = () => {
    void commit(removeItems([view]), t('common.deleted', { name: nameOf(view) }));
    navigation.goBack();
  };
  const askFirst = () =>
    showConfirm(t('item.deleteTitle'), {
      body: deletionWarning([view]),
      action: t('common.delete'),
      onConfirm: erase,
    });

  return (
    <Screen
      title={t('item.title')}
      subtitle={item.codeType ? dotted(item.code, item.codeType.replace('_', '-')) : t('item.noCode')}
      badge={<StatusBadge brief view={view} />}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('common.delete')}
          onPress={mayBeListed(item) ? askFirst : erase}
        />
      }
      dock={<ItemDock view={view} />}
    >
      <LeaveGuard itemId={itemId} />
      <ListingNotice view={view} />
      <LookupNotice view={view} />
      <PhotoStrip view={view} />
      <ItemText view={view} field="title" />
      <Row wrap>
        <Button
          icon="construct-outline"
          label={t('titles.title')}
          onPress={() => navigation.navigate('TitleBuilder', { itemIds: [itemId] })}
        />
        <AiButton view={view} kind="title" />
      </Row>
      <HintPanel view={view} onUse={(priceCents) => set({ priceCents })} />
      <PriceAndQuantity item={item} />
      <Segmented
        label={t('item.fields.condition')}
        options={CONDITION_NAMES}
        value={item.condition}
        onChange={(condition) => set(conditionFields(condition))}
      />
      <ItemText view={view} field="description" />
      <Row>
        <AiButton view={view} kind="description" />
      </Row>
      <ItemDetails view={view} />
      <ProductPanel view={view} />
    </Screen>
  );
}
