import { t } from '../../i18n';
import { EmptyState, Screen } from '../kit';

/** Stands in for a screen whose record has been deleted, here or on another phone. */
export function Gone() {
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="trash-outline" title={t('common.gone')} />
    </Screen>
  );
}
