import { driveKeyOf, isUploaded } from '../domain/photos';
import type { Photo } from '../types/records';
import { useRecord } from './useCatalog';
import { useOnline, useSession } from './useSession';
import { useTrouble } from './useTrouble';

/** Where a photo is on its way to the media store and to Drive. */
export function usePhotoState(photo: Photo) {
  const { photoFiles, mediaStore } = useSession();
  const online = useOnline();
  const drive = useRecord('connections', 'drive');
  const uploadTrouble = useTrouble('uploads', photo.id);
  const driveTrouble = useTrouble('drive', photo.id);
  const driveFault = driveTrouble?.reason ?? (drive?.expired ? 'expired' : null);

  if (!isUploaded(photo)) {
    if (!photoFiles.holds(photo)) return { state: 'elsewhere' } as const;
    if (uploadTrouble?.gaveUp) return { state: 'failed', reason: uploadTrouble.reason } as const;
    return { state: online && mediaStore ? 'uploading' : 'local' } as const;
  }
  if (photo.driveKey === driveKeyOf(photo, drive?.folderId)) return { state: 'inDrive' } as const;
  if (driveFault) return { state: 'driveFailed', reason: driveFault } as const;
  return { state: drive?.connected && drive.folderId ? 'toDrive' : 'uploaded' } as const;
}
