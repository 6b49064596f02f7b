import { SORTS } from '../../domain/itemQuery';
import { usePreference } from '../../hooks/useSession';
import { t } from '../../i18n';
import { IconButton, showChoices } from '../kit';

export function SortButton() {
  const [chosen, onChoose] = usePreference('sort');
  const choose = () =>
    showChoices(t('batch.sort'), {
      options: SORTS.map((id) => ({ id, name: t(`batch.sorts.${id}`) })),
      chosen,
      onChoose,
    });
  return <IconButton icon="swap-vertical" label={t('batch.sort')} onPress={choose} />;
}
