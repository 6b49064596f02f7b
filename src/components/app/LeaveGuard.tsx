import { usePreventRemove } from '@react-navigation/native';
import { useFormProblem } from '../../hooks/useFormProblem';
import { useNavigate } from '../../hooks/useNavigate';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { showConfirm } from '../kit';

interface Props {
  itemId: string;
}

/** Asks before the seller leaves an item while one of its fields holds text that could not be stored. */
export function LeaveGuard({ itemId }: Props) {
  const navigation = useNavigate();
  const { catalog } = useSession();
  const problem = useFormProblem();
  usePreventRemove(!!problem, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (catalog.item(itemId))
      showConfirm(t('common.leaveTitle'), { body: problem!, action: t('common.leave'), onConfirm: leave });
    else leave();
  });
  return null;
}
