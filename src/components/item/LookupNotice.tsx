import type { ItemView } from '../../domain/itemView';
import { useOnline, useSession } from '../../hooks/useSession';
import { useTrouble } from '../../hooks/useTrouble';
import { t } from '../../i18n';
import { Button, Notice } from '../kit';

interface Props {
  view: ItemView;
}

/** Says why an item has no product details. */
export function LookupNotice({ view: { id, lookup } }: Props) {
  const { workers } = useSession();
  const online = useOnline();
  const trouble = useTrouble('lookups', id);
  if (lookup === 'found' || lookup === 'no_code') return null;
  if (lookup !== 'pending') return <Notice text={t(`item.lookup.${lookup}`)} />;
  if (!online) return <Notice icon="cloud-offline-outline" text={t('item.lookup.offline')} />;
  if (!trouble) return <Notice icon="search-outline" text={t('item.lookup.pending')} />;
  return (
    <Notice tone="warning" text={t(`faults.${trouble.reason}`)}>
      <Button icon="refresh" label={t('common.retry')} onPress={() => workers.lookups.retry([id])} />
    </Notice>
  );
}
