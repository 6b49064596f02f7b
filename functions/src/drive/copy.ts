import { Readable } from 'node:stream';
import { fileLabelOf } from '../../../src/domain/export/photoNames';
import { driveKeyOf, inOrder, isUploaded } from '../../../src/domain/photos';
import { Fault, reasonOf } from '../../../src/types/fault';
import { atomically } from '../platform/atomically';
import type { OwnerHandler } from '../platform/calls';
import { sha256 } from '../platform/firebase';
import { readPhoto } from '../platform/http';
import { takeTurn } from '../platform/limits';
import { changeRecord, readPhotosOf, readRecord, userRef } from '../platform/records';
import { FOLDER, statusOf, type Drive } from './client';
import { withDrive } from './oauth';

/** Google's ceiling on sustained writes to one account. */
const WRITE_RATE = { limit: 3, windowMs: 1000 };

async function stateOf({ api }: Drive, fileId: string): Promise<'there' | 'binned' | 'absent'> {
  try {
    return (await api.files.get({ fileId, fields: 'id,trashed' })).data.trashed ? 'binned' : 'there';
  } catch (error) {
    if (statusOf(error) === 404) return 'absent';
    throw error;
  }
}

interface Wanted {
  parent: string;
  name: string;
  /** The media key of a photo; a folder has none. */
  key?: string;
}

/**
 * Makes a folder or file once. Names are not unique in Drive, so its id is reserved in Firestore first:
 * every copy then uses the same id, and Drive refuses all but the first with 409.
 */
async function ensure(uid: string, drive: Drive, wanted: Wanted, deadId?: string): Promise<string> {
  const { parent, name, key } = wanted;
  const ref = userRef(uid)
    .collection('driveIds')
    .doc(sha256(`${parent}/${key ?? name}`));
  const id = await atomically(async ({ get, put }) => {
    const reserved = (await get<{ id: string }>(ref))?.id;
    if (reserved && reserved !== deadId) return reserved;
    const fresh = (await drive.api.files.generateIds({ count: 1 })).data.ids![0]!;
    put(ref, { id: fresh });
    return fresh;
  });

  let state = await stateOf(drive, id);
  if (state === 'absent') {
    const media = key
      ? { mimeType: 'image/jpeg', body: Readable.from(await readPhoto(uid, key)) }
      : undefined;
    await takeTurn(`drive ${uid}`, WRITE_RATE, 20_000);
    try {
      const requestBody = { id, name, parents: [parent], mimeType: media?.mimeType ?? FOLDER };
      await drive.api.files.create({ requestBody, media, fields: 'id' }, drive.uploadOptions);
      return id;
    } catch (error) {
      if (statusOf(error) !== 409) throw error;
      state = await stateOf(drive, id);
    }
  }
  if (state === 'there') return id;
  if (deadId) throw new Fault('drive_failed');
  // The seller binned or deleted it, and its id cannot be used again.
  return ensure(uid, drive, wanted, id);
}

export const copyToDrive: OwnerHandler<'driveCopy'> = async ({ photoId }, { uid }) => {
  const [photo, connection] = await Promise.all([
    readRecord(uid, 'photos', photoId),
    readRecord(uid, 'connections', 'drive'),
  ]);
  const item = photo && (await readRecord(uid, 'items', photo.itemId));
  const batch = item && (await readRecord(uid, 'batches', item.batchId));
  if (!batch || !isUploaded(photo)) throw new Fault('unsent');
  const driveKey = driveKeyOf(photo, connection?.folderId);
  if (photo.driveKey === driveKey) return { fileId: photo.driveFileId! };

  try {
    const label = fileLabelOf(item);
    const place = inOrder(await readPhotosOf(uid, item.id)).findIndex(({ id }) => id === photoId) + 1;
    const fileId = await withDrive(uid, async (drive) => {
      let parent = connection?.folderId;
      if (!parent || (await stateOf(drive, parent)) !== 'there') throw new Fault('drive_folder');
      for (const name of [batch.name, label]) parent = await ensure(uid, drive, { parent, name });
      return ensure(uid, drive, { parent, name: `${label}_${place}.jpg`, key: photo.key });
    });
    await changeRecord(uid, 'photos', photoId, () => ({
      driveKey,
      driveFileId: fileId,
      driveError: null,
    }));
    return { fileId };
  } catch (error) {
    const driveError = reasonOf(error);
    await changeRecord(uid, 'photos', photoId, (latest) =>
      latest?.driveError === driveError ? null : { driveError },
    );
    throw error;
  }
};
