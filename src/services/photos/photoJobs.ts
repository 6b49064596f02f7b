import { patch, release } from '../../domain/changes';
import { isUploaded } from '../../domain/photos';
import { failAs } from '../../types/fault';
import type { Job } from '../sync/worker';
import type { Workspace } from '../workspace';
import type { PhotoIntake } from './photoIntake';

const UPLOAD_POLL_MS = 1000;

export function uploadJob({ store, mediaStore, photoFiles }: Workspace): Job {
  return {
    collection: 'photos',
    lanes: 3,
    wants({ id }) {
      const photo = store.get('photos', id);
      return !!mediaStore && !!photo && !isUploaded(photo) && photoFiles.holds(photo);
    },
    async run([id]) {
      const photo = store.get('photos', id);
      if (!photo) return;
      await mediaStore!
        .put((await photoFiles.uriOf(photo, 'photo'))!, photo.key)
        .catch(failAs('upload_failed'));
      // If the photo was edited or deleted meanwhile, this marks the key for deletion instead.
      await store.commit([patch('photos', id, { remoteKey: photo.key })]);
    },
  };
}

export function mediaCleanupJob({ store, mediaStore }: Workspace, isUploading: (id: string) => boolean): Job {
  return {
    collection: 'photos',
    lanes: 4,
    wants: ({ shown }) => !!mediaStore && !!shown?.staleKeys.length,
    async run([id]) {
      if (isUploading(id)) return [{ id, afterMs: UPLOAD_POLL_MS }];
      const keys = store.find('photos', id)?.shown?.staleKeys ?? [];
      await Promise.all(keys.map((key) => mediaStore!.delete(key))).catch(failAs('media_failed'));
      await store.commit([release(id, keys)]);
    },
  };
}

export function phoneCleanupJob({ store, photoFiles }: Workspace, intake: PhotoIntake): Job {
  const spareOf = (id: string) => {
    const entry = store.find('photos', id);
    return entry?.shown && store.isSettled(entry) ? photoFiles.spareOf(id, store.get('photos', id)) : [];
  };
  return {
    collection: 'photos',
    lanes: 1,
    groupSize: 20,
    worksOffline: true,
    wants: ({ id }) => spareOf(id).length > 0,
    // In the intake's turn, because an edit stores its files before the record names them.
    run: (ids) => intake.inTurn(() => photoFiles.remove(ids.flatMap(spareOf))),
  };
}
