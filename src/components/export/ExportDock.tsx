import type { ExportPlan } from '../../domain/export/plan';
import { sayFailure, showSheet } from '../../hooks/overlays';
import { useExportRun } from '../../hooks/useExportRun';
import { useSavingCount } from '../../hooks/usePictures';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ExportResult } from '../../services/export/writeExport';

import type { Batch } from '../../types/records';
import { Button, ListRow, Notice, Underway } from '../kit';

interface Props {
  batch: Batch;
  plan: ExportPlan;
}

export function ExportDock({ batch, plan }: Props) {
  const session = useSession();
  const saving = useSavingCount();
  const share = ({ name, mimeType }: ExportResult['files'][number]) =>
    session.files.shareExport(name, mimeType);

  const { start, cancel, progress } = useExportRun(batch, ({ files, missingPhotos }) => {
    if (files.length === 1 && !missingPhotos.length) return share(files[0]!);
    showSheet(
      t('exporting.ready', { count: files.length }),
      <>
        {files.map((file) => (
          <ListRow
            key={file.name}
            icon="share-outline"
            label={file.name}
            onPress={() => share(file).catch(sayFailure)}
          />
        ))}
        {missingPhotos.length > 0 && (
          <Notice
            tone="warning"
            text={t('exporting.missing', { count: missingPhotos.length, list: missingPhotos.join(', ') })}
          />
        )}
      </>,
    );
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
