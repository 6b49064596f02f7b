import { sayFailure } from '../../hooks/overlays';
import { useSession } from '../../hooks/useSession';
import { useWorkStatus } from '../../hooks/useWorkStatus';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import type { Work } from '../../services/sync/workStatus';
import { nameOf } from '../item/itemWords';
import { Button, Notice } from '../kit';

const NAMES_SHOWN = 5;

export const counted = ({ kind, count }: Work) => t(`work.count.${kind}`, { count });

export function WorkDetails() {
  const { store, catalog, retryAll } = useSession();
  const { online, waiting, failed, trouble, setAside } = useWorkStatus(true);
  const parkedItems = catalog.items(
    store.state
      .getState()
      .parked.filter(({ collection }) => collection === 'items')
      .slice(0, NAMES_SHOWN)
      .map(({ id }) => id),
  );
  if (online && !waiting.length && !failed.length && !trouble && !setAside)
    return <Notice tone="success" text={t('work.allDone')} />;
  return (
    <>
      {!online && <Notice icon="cloud-offline-outline" text={t('work.offlineBody')} />}
      {trouble && <Notice tone="danger" text={t(`faults.${trouble}`)} />}
      {setAside > 0 && (
        <Notice tone="danger" text={t('work.setAside', { count: setAside })}>
          <Button label={t('work.dismiss')} onPress={() => store.dismissSetAside().catch(sayFailure)} />
        </Notice>
      )}
      {failed.map((work) => (
        <Notice
          key={work.kind + work.reason}
          tone="danger"
          text={dotted(
            t('work.failed', { what: counted(work) }),
            work.kind === 'changes' && parkedItems.map(nameOf).join(', '),
            t(`faults.${work.reason}`),
          )}
        />
      ))}
      {waiting.map((work) => (
        <Notice
          key={work.kind}
          icon="time-outline"
          text={dotted(t('work.waiting', { list: counted(work) }), work.reason && t(`faults.${work.reason}`))}
        />
      ))}
      <Button kind="primary" icon="refresh" label={t('work.retryAll')} onPress={retryAll} />
    </>
  );
}
