import { uniq } from 'es-toolkit';
import { errorsOf, listingIdOf, outcomeOf } from '../components/ebay/listingWords';
import { TermsForm } from '../components/ebay/TermsForm';
import { ItemRow } from '../components/item/ItemRow';
import { Button, List, Notice, Screen, Stack, Text, Underway } from '../components/kit';
import type { ItemView } from '../domain/itemView';
import { useWholeCatalog } from '../hooks/useCatalog';
import { usePublishReview } from '../hooks/usePublishReview';
import { t } from '../i18n';
import { dotted } from '../i18n/phrases';
import { space } from '../theme/tokens';
import type { ScreenProps } from '../types/routes';

export function BulkPublishScreen({ navigation, route }: ScreenProps<'BulkPublish'>) {
  const views = useWholeCatalog().items(route.params.itemIds);
  const review = usePublishReview(views);
  const { results, ready, sending, preparing, needsWeight } = review;
  const published = views.filter((view) => listingIdOf(view, results[view.id])).length;
  const notices = uniq(
    Object.values(results).flatMap((result) => (result.status === 'published' && result.notice) || []),
  );
  const stuck = views.length - published - ready.length;
  const behind = ready.filter(({ photos, uploadedKeys }) => uploadedKeys.length < photos.length).length;

  function renderItem({ item: view }: { item: ItemView }) {
    const [gap] = preparing ? [] : review.gapsIn(view);
    const { categoryId, categoryName, ebayConditionId } = view.item;
    const condition = review.rulesOf(view)?.data?.conditions.find(({ id }) => id === ebayConditionId);
    const note =
      outcomeOf(view, results[view.id]) ??
      (gap
        ? ({ tone: 'warning', label: t(`publish.gaps.${gap}`) } as const)
        : ({
            tone: 'success',
            label: dotted(t('status.ready'), categoryName ?? categoryId, condition?.name),
          } as const));
    const open = (itemId: string) =>
      view.item.marketListingId
        ? navigation.navigate('Item', { itemId })
        : navigation.navigate('Listing', { itemId, needsWeight });
    return <ItemRow view={view} note={note} onPress={open} />;
  }

  const done = sending?.filter(({ id }) => results[id]).length ?? 0;
  const dock = sending ? (
    <Underway
      label={t('publish.sending', { done, total: sending.length })}
      share={done / sending.length}
      stopLabel={t('publish.stop')}
      onStop={review.stop}
    />
  ) : published && !ready.length ? (
    <Button kind="primary" label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <Button
      kind="primary"
      label={t('publish.many', { count: ready.length })}
      whyNot={review.whyNot || (!ready.length && t('publish.fixFirst'))}
      onPress={review.publish}
    />
  );

  const terms = (
    <Stack style={{ paddingBottom: space.md }}>
      {!sending && published < views.length && (
        <TermsForm review={review} errors={views.flatMap((view) => errorsOf(view, results[view.id]))} />
      )}
      {notices.map((text) => (
        <Notice key={text} text={text} />
      ))}
      {behind > 0 && <Notice tone="warning" text={t('publish.itemsBehind', { count: behind })} />}
      <Text kind="label">
        {preparing
          ? t('publish.preparing')
          : dotted(
              published && t('batches.published', { count: published }),
              ready.length && t('batches.ready', { count: ready.length }),
              !sending && stuck && t('publish.stuck', { count: stuck }),
            )}
      </Text>
    </Stack>
  );

  return (
    <Screen fixed title={t('publish.bulk')} dock={dock}>
      <List data={views} renderItem={renderItem} ListHeaderComponent={terms} />
    </Screen>
  );
}
