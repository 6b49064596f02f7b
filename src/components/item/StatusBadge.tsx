import type { ItemView } from '../../domain/itemView';
import { useOnline } from '../../hooks/useSession';
import { useTrouble } from '../../hooks/useTrouble';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { Badge } from '../kit';
import { STATUS_TONES } from './itemWords';

interface Props {
  view: ItemView;
  brief?: boolean;
}

export function StatusBadge({ view, brief }: Props) {
  const {
    status,
    lookup,
    missing: [need],
    unsynced,
  } = view;
  const online = useOnline();
  const trouble = useTrouble('lookups', view.id);
  const name =
    status === 'fetching' && !online
      ? 'offline'
      : status === 'not_found' && lookup !== 'not_found'
        ? 'untitled'
        : status;
  const more =
    (status === 'draft' && need) ||
    (unsynced && 'unsynced') ||
    (name === 'fetching' && trouble?.gaveUp && 'stuck');
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={dotted(t(`status.${name}`), !brief && more && t(`status.more.${more}`))}
    />
  );
}
