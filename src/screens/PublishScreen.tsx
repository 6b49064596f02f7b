import { Gone } from '../components/app/Gone';
import { ListingForm } from '../components/ebay/ListingForm';
import { ListingNotice } from '../components/ebay/ListingNotice';
import { ListingPreview } from '../components/ebay/ListingPreview';
import { errorsOf, listingIdOf } from '../components/ebay/listingWords';
import { TermsForm } from '../components/ebay/TermsForm';
import { needsOf } from '../components/item/itemWords';
import { Button, Screen } from '../components/kit';
import { useItem } from '../hooks/useCatalog';
import { usePublishReview } from '../hooks/usePublishReview';
import { t } from '../i18n';
import type { ScreenProps } from '../types/routes';

export function PublishScreen({ navigation, route }: ScreenProps<'Publish'>) {
  const view = useItem(route.params.itemId);
  const review = usePublishReview(view ? [view] : []);
  if (!view) return <Gone />;

  const result = review.results[view.id];
  const errors = errorsOf(view, result);
  const [gap] = review.gapsIn(view);
  const isOut = !!review.sending || !!listingIdOf(view, result) || view.status === 'publishing';
  const dock =
    isOut && !review.sending ? (
      <Button kind="primary" label={t('common.done')} onPress={navigation.goBack} />
    ) : (
      <Button
        submits
        kind="primary"
        label={t('publish.confirm')}
        busy={isOut}
        whyNot={review.whyNot || needsOf(view) || (gap && t(`publish.gaps.${gap}`))}
        onPress={review.publish}
      />
    );

  return (
    <Screen title={t('publish.title')} dock={dock}>
      <ListingNotice view={view} result={result} />
      {isOut ? (
        <ListingPreview view={view} />
      ) : (
        <>
          <ListingForm
            view={view}
            rules={review.rulesOf(view)}
            needsWeight={review.needsWeight}
            errors={errors}
          />
          <TermsForm review={review} errors={errors} />
        </>
      )}
    </Screen>
  );
}
