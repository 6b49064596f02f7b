import type { StoreApi } from 'zustand';
import type { CameraRead } from '../domain/readGate';
import type { AuthService } from './auth/authService';
import type { Call } from './call';
import type { Feedback } from './device/feedback';
import type { Files } from './device/files';
import type { Network } from './device/network';
import type { Imaging } from './photos/imaging';
import type { MediaStore } from './photos/mediaStore';
import type { Picker } from './photos/picker';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { PhonePreferences } from './storage/preferences';
import type { Backend } from './sync/backend';

export interface CloudServices {
  auth: AuthService;
  call: Call;
  backendFor(uid: string): Backend;
}

export interface DeviceServices {
  network: Network;
  imaging: Imaging;
  picker: Picker;
  feedback: Feedback;
  region: string | null;
  newId(): string;
  /** Gives a camera read its corners in the camera view's own coordinates. */
  placeRead(read: CameraRead): CameraRead;
  /** Keeps the screen on until the returned function is called. */
  stayAwake(): () => void;
  openSettings(): Promise<void>;
  openLink(url: string): Promise<void>;
  /** Where a consent page sends the seller back to. */
  returnUrl: string;
  /** Resolves to the address that the page returned to, or null if it was closed. */
  openConsent(url: string, returnUrl: string): Promise<string | null>;
}

/** All that the app needs from outside. An entry point builds these and hands them in. */
export interface Services extends CloudServices, DeviceServices {
  storage: KeyValueStorage;
  files: Files;
  /** Without one, photos stay on the phone. */
  mediaStore: MediaStore | null;
}

export interface Phone extends Services {
  phonePreferences: StoreApi<PhonePreferences>;
}
