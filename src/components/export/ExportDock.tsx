import type { ExportPlan } from '../../domain/export/plan';
import { showSheet } from '../../hooks/overlays';
import { useExportRun } from '../../hooks/useExportRun';
import { useSavingCount } from '../../hooks/usePictures';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

import type { Batch } from '../../types/records';
import { Button, Underway } from '../kit';
import { ExportParts } from './ExportParts';

interface Props {
  batch: Batch;
  plan: ExportPlan;
}

export function ExportDock({ batch, plan }: Props) {
  const session = useSession();
  const saving = useSavingCount();

  const { start, cancel, progress } = useExportRun(batch, async (result, onShared) => {
    const [file, further] = result.files;
    if (further || result.missingPhotos.length)
      showSheet(
        t('exporting.ready', { count: result.files.length }),
        <ExportParts {...result} onAllShared={onShared} />,
      );
    else await session.files.shareExport(file!.name, file!.mimeType).then(onShared);
  });

  if (progress === null) {
    const count = plan.rows.length;
    const whyNot =
      (!count && t('exporting.nothing')) ||
      (saving > 0 && t('exporting.stillSaving')) ||
      (!plan.destination.columns.length && t('columns.keepOne'));
    return (
      <Button
        kind="primary"
        icon="share-outline"
        label={t('exporting.run', { count })}
        whyNot={whyNot}
        onPress={() => start(plan)}
      />
    );
  }
  return (
    <Underway
      label={t('exporting.writing')}
      share={progress}
      stopLabel={t('common.cancel')}
      onStop={cancel}
    />
  );
}
