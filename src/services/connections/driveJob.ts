import { driveKeyOf, isUploaded } from '../../domain/photos';
import { reasonOf } from '../../types/fault';
import type { Job } from '../sync/worker';
import type { Workspace } from '../workspace';

const UNSENT_WAIT_MS = 5000;

export function driveJob({ store, call, sync }: Workspace): Job {
  return {
    collection: 'photos',
    dependsOn: 'connections',
    lanes: 2,
    wants({ id, changes }) {
      const connection = store.get('connections', 'drive');
      const photo = store.get('photos', id);
      return (
        !!connection?.connected &&
        !!connection.folderId &&
        !!photo &&
        !changes.length &&
        isUploaded(photo) &&
        photo.driveKey !== driveKeyOf(photo, connection.folderId)
      );
    },
    async run([id]) {
      try {
        await call('driveCopy', { photoId: id });
      } catch (error) {
        // The photo's item or batch is still in the queue.
        if (reasonOf(error) === 'unsent') return [{ id, afterMs: UNSENT_WAIT_MS }];
        throw error;
      }
      await sync.flush();
    },
  };
}
