import { conditionFields, numberAll, setOnAll, switchCurrency } from '../../domain/bulkEdits';
import type { ItemView } from '../../domain/itemView';
import { nextFreeNumber } from '../../domain/numbering';
import { showSheet } from '../../hooks/overlays';
import { useDefaults } from '../../hooks/useCatalog';
import { useCommit } from '../../hooks/useCommit';
import { useNavigate } from '../../hooks/useNavigate';
import { usePreference, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { Edit } from '../../types/changes';
import type { Batch, Fields } from '../../types/records';
import { showCategories } from '../ebay/CategoryPicker';
import { SuggestedCategories } from '../ebay/SuggestedCategories';
import { showConditions } from '../item/showConditions';
import { showConfirm, showTextPrompt, type IconName, type MenuOption } from '../kit';
import { EstimatesForm } from './EstimatesForm';
import { NumberingForm } from './NumberingForm';
import { ShareOfHintForm } from './ShareOfHintForm';
import { useBatchSheets } from './useBatchSheets';

const option = (icon: IconName, label: string, open: (label: string) => void): MenuOption => ({
  icon,
  label,
  onPress: () => open(label),
});

/** The edits that can be made to many items at once, each with Undo. */
export function useBulkEdits(batch: Batch) {
  const navigation = useNavigate();
  const { catalog } = useSession();
  const commit = useCommit();
  const batchSheets = useBatchSheets();
  const { currency } = useDefaults();
  const [hasEbay] = usePreference('ebayConfigured');

  return (views: ItemView[]) => {
    const apply = (edits: Edit[]) =>
      commit(
        edits,
        t('bulk.changed', { count: edits.filter(({ collection }) => collection === 'items').length }),
      );
    const set = (fields: Fields<'items'>) => apply(setOnAll(views, fields));
    const prompt = (field: 'location' | 'consignor') => (title: string) =>
      showTextPrompt(title, {
        label: t(`item.fields.${field}`),
        mayBeEmpty: true,
        action: t('common.apply'),
        onSubmit: (text) => set({ [field]: text }),
      });

    return {
      condition: option('ribbon-outline', t('bulk.condition'), () =>
        showConditions(null, (condition) => set(conditionFields(condition))),
      ),
      category: option('file-tray-outline', t('bulk.category'), () => showCategories(views, set)),
      suggest:
        hasEbay &&
        option('sparkles-outline', t('bulk.suggest'), (title) =>
          showSheet(title, <SuggestedCategories views={views} onApply={apply} />),
        ),
      location: option('location-outline', t('bulk.location'), prompt('location')),
      consignor: option('person-outline', t('bulk.consignor'), prompt('consignor')),
      estimates: option('hammer-outline', t('bulk.estimates'), (title) =>
        showSheet(title, <EstimatesForm views={views} onApply={set} />),
      ),
      price: option('pricetag-outline', t('bulk.price'), (title) =>
        showSheet(title, <ShareOfHintForm views={views} onApply={apply} />),
      ),
      number: option('list-outline', t('bulk.number'), (title) =>
        showSheet(
          title,
          <NumberingForm
            batch={nextFreeNumber(batch, catalog.itemsOf(batch.id), views)}
            count={views.length}
            onApply={(numbering) => apply(numberAll(views, numbering, batch))}
          />,
        ),
      ),
      pattern: option('construct-outline', t('bulk.pattern'), () =>
        navigation.navigate('TitleBuilder', { itemIds: views.map(({ id }) => id) }),
      ),
      currency:
        views.some(({ item }) => item.currency !== currency) &&
        option('cash-outline', t('bulk.currency', { currency }), (title) =>
          showConfirm(title, {
            body: t('bulk.currencyBody', { currency }),
            action: t('common.apply'),
            onConfirm: () => apply(switchCurrency(views, currency)),
          }),
        ),
      move: option('arrow-redo-outline', t('bulk.move'), (title) =>
        batchSheets.pick(title, (batchId) => batchId === batch.id || set({ batchId }), batch.id),
      ),
    };
  };
}
