import { listingUrl } from '../../domain/ebay/sites';
import type { ItemView } from '../../domain/itemView';
import { sayFailure } from '../../hooks/overlays';
import { useDefaults } from '../../hooks/useCatalog';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { PublishResult } from '../../services/ebay/publishing';
import { Button, Notice } from '../kit';
import { errorsOf, listingIdOf, outcomeOf } from './listingWords';

interface Props {
  view: ItemView;
  result?: PublishResult;
}

export function ListingNotice({ view, result }: Props) {
  const { openLink } = useSession();
  const { site } = useDefaults();
  const outcome = outcomeOf(view, result);
  const liveId = listingIdOf(view, result) ?? errorsOf(view, result).find(({ twinId }) => twinId)?.twinId;
  if (!outcome) return null;
  return (
    <>
      <Notice tone={outcome.tone} text={outcome.label}>
        {liveId && (
          <Button
            icon="open-outline"
            label={t('publish.view')}
            onPress={() => openLink(listingUrl(view.item.publish?.site ?? site, liveId)).catch(sayFailure)}
          />
        )}
      </Notice>
      {result?.status === 'published' && !!result.notice && <Notice text={result.notice} />}
      {view.unsynced && <Notice tone="warning" text={t('publish.unsynced')} />}
    </>
  );
}
