import type { StoreApi } from 'zustand';
import type { Account } from './auth/authService';
import type { Catalog } from './catalog/catalog';
import type { PhotoFiles } from './photos/photoFiles';
import type { Phone } from './services';
import type { AccountPreferences } from './storage/preferences';
import type { Link } from './sync/link';
import type { LocalStore } from './sync/localStore';
import type { SyncLoop } from './sync/syncLoop';

/** One account's data on this phone, with the services that act on it. */
export interface Workspace extends Phone {
  account: Account;
  preferences: StoreApi<AccountPreferences>;
  store: LocalStore;
  catalog: Catalog;
  link: Link;
  sync: SyncLoop;
  photoFiles: PhotoFiles;
}
