import { useStore } from 'zustand';
import { StatusLine } from '../components/app/StatusLine';
import { BatchCard } from '../components/batch/BatchCard';
import { useBatchSheets } from '../components/batch/useBatchSheets';
import { Button, EmptyState, List, Screen, Spinner } from '../components/kit';
import type { BatchSummary } from '../domain/batchSummary';
import { useBatchSummaries } from '../hooks/useBatchSummaries';
import { useOnline, useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { TAB_BAR_ROOM } from '../theme/tokens';

const renderBatch = ({ item }: { item: BatchSummary }) => <BatchCard summary={item} />;

export function BatchesScreen() {
  const summaries = useBatchSummaries();
  const sheets = useBatchSheets();
  const heardBack = useStore(useSession().sync.state, ({ caughtUp, trouble }) => caughtUp || !!trouble);
  const mayYetArrive = useOnline() && !heardBack;

  return (
    <Screen
      tab
      fixed
      title={t('batches.title')}
      actions={<Button kind="primary" icon="add" label={t('batches.new')} onPress={sheets.create} />}
    >
      <StatusLine />
      {summaries?.length ? (
        <List data={summaries} renderItem={renderBatch} footRoom={TAB_BAR_ROOM} />
      ) : !summaries || mayYetArrive ? (
        <Spinner />
      ) : (
        <EmptyState icon="albums-outline" title={t('batches.empty')} body={t('batches.emptyBody')}>
          <Button icon="add" label={t('batches.first')} onPress={sheets.create} />
        </EmptyState>
      )}
    </Screen>
  );
}
