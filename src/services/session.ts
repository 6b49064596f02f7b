import { Catalog } from './catalog/catalog';
import { driveJob } from './connections/driveJob';
import { settlePublishingJob } from './ebay/publishing';
import { followUpJob, lookupJob } from './lookup/lookupJobs';
import { openPhotoFiles } from './photos/photoFiles';
import { createPhotoIntake } from './photos/photoIntake';
import { mediaCleanupJob, phoneCleanupJob, uploadJob } from './photos/photoJobs';
import type { Account } from './auth/authService';
import type { Phone } from './services';
import { accountPreferencesSchema, openPreferences } from './storage/preferences';
import { openShelf } from './storage/shelf';
import { openLink } from './sync/link';
import { LocalStore } from './sync/localStore';
import { openRecordDisk } from './sync/recordDisk';
import { createSyncLoop } from './sync/syncLoop';
import { createWorker, type Job } from './sync/worker';
import type { Workspace } from './workspace';

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Opens an account. It resolves before the records have loaded; `start` loads them and begins the background work. */
export async function openSession(phone: Phone, account: Account) {
  const shelf = openShelf(phone.storage, account.uid);
  const backend = phone.backendFor(account.uid);
  const store = new LocalStore(openRecordDisk(shelf), phone.newId().slice(-12));
  const link = openLink(phone.network, backend.readHead);
  const workspace: Workspace = {
    ...phone,
    account,
    store,
    link,
    preferences: await openPreferences(shelf, accountPreferencesSchema),
    catalog: new Catalog(store, phone.region),
    sync: createSyncLoop(store, backend, link, phone.network),
    photoFiles: openPhotoFiles(phone, account.uid),
  };

  const workerFor = (job: Job) => createWorker(store, link, job);
  const photoIntake = createPhotoIntake(workspace);
  const uploads = workerFor(uploadJob(workspace));
  const workers = {
    uploads,
    lookups: workerFor(lookupJob(workspace)),
    followUps: workerFor(followUpJob(workspace)),
    mediaCleanup: workerFor(mediaCleanupJob(workspace, uploads.isRunning)),
    phoneCleanup: workerFor(phoneCleanupJob(workspace, photoIntake)),
    drive: workerFor(driveJob(workspace)),
    publishing: workerFor(settlePublishingJob(workspace)),
  };
  const background = [workspace.sync, ...Object.values(workers)];
  let closed = false;

  return {
    ...workspace,
    workers,
    photoIntake,
    async start() {
      await workspace.photoFiles.load();
      await store.load();
      if (!closed) background.forEach((part) => part.start());
    },
    retryAll() {
      store.park(store.state.getState().parked, undefined);
      Object.values(workers).forEach((worker) => worker.retry());
      void link.check();
      workspace.sync.wake();
    },
    async close() {
      closed = true;
      link.close();
      await Promise.all([photoIntake.idle(), ...background.map((part) => part.stop())]);
    },
    /** Removes this account's copy from the phone. */
    async erase() {
      await workspace.photoFiles.erase();
      await phone.files.clearExports();
      // Without its cursor, a half-erased copy fills up again from the server.
      await shelf.erase(['cursor']);
      await shelf.erase(await shelf.keys());
    },
  };
}
