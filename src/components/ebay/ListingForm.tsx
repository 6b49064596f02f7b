import type { UseQueryResult } from '@tanstack/react-query';
import { switchCurrency } from '../../domain/bulkEdits';
import { formatWeight, parseWeight } from '../../domain/ebay/weight';
import { CONDITION_NAMES } from '../../domain/itemValues';
import type { ItemView } from '../../domain/itemView';
import { showSheet } from '../../hooks/overlays';
import { useDefaults } from '../../hooks/useCatalog';
import { useCommit } from '../../hooks/useCommit';
import { useItemEdit } from '../../hooks/useItemEdit';
import { useNavigate } from '../../hooks/useNavigate';
import { t } from '../../i18n';
import type { CategoryRules, ListingError, ListingField } from '../../types/ebay';
import { CodeCorrection } from '../item/CodeCorrection';
import { ItemText } from '../item/ItemText';
import { PriceAndQuantity } from '../item/PriceAndQuantity';
import { Button, Card, DraftField, ListRow, Loadable, Notice, showChoices } from '../kit';
import { CategoryRow } from './CategoryRow';
import { ListingPreview } from './ListingPreview';
import { errorAt } from './listingWords';
import { Specifics } from './Specifics';

interface Props {
  view: ItemView;
  rules: UseQueryResult<CategoryRules> | undefined;
  needsWeight: boolean;
  errors: ListingError[];
}

function readWeight(text: string) {
  const weight = parseWeight(text);
  return weight.ok ? { value: weight.grams } : { problem: t('publish.badWeight') };
}

/** One item as eBay will see it. Whatever eBay objects to has an input here. */
export function ListingForm({ view, rules, needsWeight, errors }: Props) {
  const { id: itemId, item } = view;
  const navigation = useNavigate();
  const { site, currency } = useDefaults();
  const set = useItemEdit(itemId);
  const commit = useCommit();
  const at = (field: ListingField) => errorAt(errors, field);
  const conditions = rules?.data?.conditions ?? [];
  const condition = conditions.find(({ id }) => id === item.ebayConditionId);

  return (
    <>
      <ListingPreview view={view} />
      {(['title', 'description'] as const).map(
        (field) => at(field) && <ItemText key={field} view={view} field={field} error={at(field)} />,
      )}
      {item.currency !== currency && (
        <Notice tone="danger" text={t('bulk.currencyBody', { currency })}>
          <Button
            label={t('bulk.currency', { currency })}
            onPress={() => commit(switchCurrency([view], currency), t('bulk.changed', { count: 1 }))}
          />
        </Notice>
      )}
      <PriceAndQuantity item={item} errors={{ price: at('price'), quantity: at('quantity') }} />
      <Card rows>
        <CategoryRow view={view} error={at('category')} />
        {(conditions.length > 0 || at('condition')) && (
          <ListRow
            icon="ribbon-outline"
            label={t('publish.condition')}
            detail={`${CONDITION_NAMES[item.condition]} → ${condition?.name ?? t('common.choose')}`}
            error={at('condition')}
            onPress={() =>
              showChoices(t('publish.condition'), {
                options: conditions,
                chosen: condition?.id,
                onChoose: (ebayConditionId) => set({ ebayConditionId }),
              })
            }
          />
        )}
        {at('photos') && (
          <ListRow
            icon="images-outline"
            label={t('photos.title')}
            error={at('photos')}
            onPress={() => navigation.navigate('Photos', { itemId })}
          />
        )}
        {at('code') && (
          <ListRow
            icon="barcode-outline"
            label={t('item.correctCode')}
            error={at('code')}
            onPress={() => showSheet(t('item.correctCode'), <CodeCorrection item={item} />)}
          />
        )}
      </Card>
      {rules && (
        <Loadable query={rules}>
          {({ aspects }) => <Specifics item={item} aspects={aspects} errors={errors} />}
        </Loadable>
      )}
      {(needsWeight || at('weight')) && (
        <DraftField
          label={t('item.fields.weight')}
          placeholder={formatWeight(550, site)}
          autoCapitalize="none"
          autoCorrect={false}
          error={at('weight')}
          value={item.weightGrams}
          format={(grams) => (grams ? formatWeight(grams, site) : '')}
          parse={readWeight}
          onChange={(weightGrams) => set({ weightGrams })}
        />
      )}
    </>
  );
}
