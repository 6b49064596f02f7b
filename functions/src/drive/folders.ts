import { Fault } from '../../../src/types/fault';
import type { OwnerHandler } from '../platform/calls';
import { changeRecord } from '../platform/records';
import { FOLDER, type Drive } from './client';
import { withDrive } from './oauth';

// Under drive.file we see only folders that we made. This tag tells the seller's own from batch and item folders.
const TAG = { key: 'shelfwren', value: 'root' };

async function rootFolders({ api }: Drive) {
  const folders: { id: string; name: string }[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await api.files.list({
      q: `mimeType = '${FOLDER}' and trashed = false and appProperties has { key='${TAG.key}' and value='${TAG.value}' }`,
      fields: 'nextPageToken,files(id,name)',
      pageToken,
    });
    folders.push(...(data.files ?? []).map(({ id, name }) => ({ id: id!, name: name! })));
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return folders;
}

export const listFolders: OwnerHandler<'driveFolders'> = (_, { uid }) => withDrive(uid, rootFolders);

export const pickFolder: OwnerHandler<'drivePickFolder'> = async (request, { uid }) => {
  const folder = await withDrive(uid, async (drive) => {
    const existing = (await rootFolders(drive)).find(({ id, name }) =>
      'id' in request ? id === request.id : name === request.name,
    );
    if (existing) return existing;
    if ('id' in request) throw new Fault('drive_folder');
    const requestBody = { name: request.name, mimeType: FOLDER, appProperties: { [TAG.key]: TAG.value } };
    return { id: (await drive.api.files.create({ requestBody, fields: 'id' })).data.id!, name: request.name };
  });
  await changeRecord(uid, 'connections', 'drive', (connection) =>
    connection ? { folderId: folder.id, folderName: folder.name } : null,
  );
  return folder;
};
