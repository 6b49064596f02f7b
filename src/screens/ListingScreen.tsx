import { Gone } from '../components/app/Gone';
import { ListingForm } from '../components/ebay/ListingForm';
import { ListingNotice } from '../components/ebay/ListingNotice';
import { errorsOf } from '../components/ebay/listingWords';
import { Button, Screen } from '../components/kit';
import { useItem } from '../hooks/useCatalog';
import { useListingRules } from '../hooks/useListingRules';
import { t } from '../i18n';
import type { ScreenProps } from '../types/routes';

/** One item of a bulk review. */
export function ListingScreen({ navigation, route }: ScreenProps<'Listing'>) {
  const view = useItem(route.params.itemId);
  const { rulesOf } = useListingRules(view ? [view] : []);
  if (!view) return <Gone />;
  return (
    <Screen
      title={t('publish.listing')}
      dock={<Button submits kind="primary" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ListingNotice view={view} />
      <ListingForm
        view={view}
        rules={rulesOf(view)}
        needsWeight={route.params.needsWeight}
        errors={errorsOf(view)}
      />
    </Screen>
  );
}
