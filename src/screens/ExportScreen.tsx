import { useMemo, useState } from 'react';
import { Gone } from '../components/app/Gone';
import { useBatchSheets } from '../components/batch/useBatchSheets';
import { Destinations } from '../components/export/Destinations';
import { ExportChoices } from '../components/export/ExportChoices';
import { ExportDock } from '../components/export/ExportDock';
import { Findings } from '../components/export/Findings';
import { RowPreview } from '../components/export/RowPreview';
import { Chip, ChipRow, Screen, Stack } from '../components/kit';
import { useWholeCatalog } from '../hooks/useCatalog';
import { useExportPlan } from '../hooks/useExportPlan';
import { usePreference } from '../hooks/useSession';
import { t } from '../i18n';
import type { ScreenProps } from '../types/routes';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const { batchId, part } = route.params;
  const catalog = useWholeCatalog();
  const batch = catalog.store.get('batches', batchId);
  const all = catalog.itemsOf(batchId);
  const sheets = useBatchSheets();
  const [onlyNew, setOnlyNew] = usePreference('onlyNew');
  const [onlyPart, setOnlyPart] = useState(true);

  const scopes = useMemo(() => {
    const wanted = new Set(part?.itemIds);
    return {
      all,
      fresh: all.filter(({ item }) => !item.exportedAt),
      part: all.filter(({ id }) => wanted.has(id)),
    };
  }, [all, part]);
  const scope = part && onlyPart ? 'part' : onlyNew && batch?.lastExportAt ? 'fresh' : 'all';
  const plan = useExportPlan(scopes[scope], all, batch?.categoryId ?? null);
  if (!batch) return <Gone />;

  const scopeChip = (name: typeof scope, label: string) => (
    <Chip
      label={`${label} ${scopes[name].length}`}
      chosen={scope === name}
      onPress={() => {
        setOnlyPart(name === 'part');
        if (name !== 'part') setOnlyNew(name === 'fresh');
      }}
    />
  );
  const changeBatch = () =>
    sheets.pick(
      t('exporting.whichBatch'),
      (id) => navigation.setParams({ batchId: id, part: undefined }),
      batchId,
    );

  return (
    <Screen
      title={t('exporting.title')}
      actions={
        <Stack style={{ maxWidth: '50%' }}>
          <Chip
            label={batch.name}
            name={t('exporting.changeBatch', { name: batch.name })}
            onPress={changeBatch}
          />
        </Stack>
      }
      dock={<ExportDock batch={batch} plan={plan} />}
    >
      {(!!part || !!batch.lastExportAt) && (
        <ChipRow>
          {part && scopeChip('part', t(`exporting.scopes.${part.kind}`))}
          {scopeChip('all', t('exporting.scopes.all'))}
          {!!batch.lastExportAt && scopeChip('fresh', t('exporting.scopes.fresh'))}
        </ChipRow>
      )}
      <Destinations />
      <Findings batch={batch} plan={plan} />
      <ExportChoices />
      <RowPreview plan={plan} />
    </Screen>
  );
}
