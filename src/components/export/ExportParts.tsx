import { union } from 'es-toolkit';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import type { ExportResult } from '../../services/export/writeExport';
import { ListRow, Notice } from '../kit';

interface Props extends ExportResult {
  onAllShared(): unknown;
}

export function ExportParts({ files, missingPhotos, onAllShared }: Props) {
  const session = useSession();
  const [shared, setShared] = useState<string[]>([]);
  const share = useTask(async ({ name, mimeType }: (typeof files)[number]) => {
    await session.files.shareExport(name, mimeType);
    const all = union(shared, [name]);
    setShared(all);
    if (all.length === files.length) onAllShared();
  });
  return (
    <>
      {files.map((file) => (
        <ListRow
          key={file.name}
          icon={shared.includes(file.name) ? 'checkmark-circle' : 'share-outline'}
          label={file.name}
          onPress={() => share.mutate(file)}
        />
      ))}
      {missingPhotos.length > 0 && (
        <Notice
          tone="warning"
          text={t('exporting.missing', { count: missingPhotos.length, list: missingPhotos.join(', ') })}
        />
      )}
    </>
  );
}
