import { useState } from 'react';
import { dismissSheet } from '../../hooks/overlays';
import { useRecord } from '../../hooks/useCatalog';
import { useSession } from '../../hooks/useSession';
import { useCall, useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import type { CallInput } from '../../types/calls';
import { LIMITS } from '../../types/limits';
import { Button, ListRow, Loadable, Text, TextField } from '../kit';

export function DriveFolders() {
  const { call, sync } = useSession();
  const chosenId = useRecord('connections', 'drive')?.folderId;
  const folders = useCall('driveFolders', {});
  const [name, setName] = useState<string>(t('common.appName'));
  const pick = useTask((folder: CallInput<'drivePickFolder'>) =>
    call('drivePickFolder', folder).then(sync.flush).then(dismissSheet),
  );
  const label = t('settings.newFolder');
  return (
    <>
      <Text kind="small">{t('settings.folderBody')}</Text>
      <Loadable query={folders}>
        {(list) =>
          list.map(({ id, name: text }) => (
            <ListRow
              key={id}
              role="radio"
              icon="folder-outline"
              label={text}
              checked={id === chosenId}
              onPress={() => pick.mutate({ id })}
            />
          ))
        }
      </Loadable>
      <TextField label={label} limit={LIMITS.label} value={name} onChange={setName} />
      <Button
        submits
        kind="primary"
        label={t('settings.createFolder')}
        whyNot={!name.trim() && t('common.required', { label })}
        busy={pick.isPending}
        onPress={() => pick.mutate({ name })}
      />
    </>
  );
}
