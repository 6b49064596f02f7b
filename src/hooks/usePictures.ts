import { uniq } from 'es-toolkit';
import { useStore } from 'zustand';
import { t } from '../i18n';
import { pickPictures } from '../services/photos/addPictures';
import type { Picture } from '../services/photos/imaging';
import type { FaultReason } from '../types/fault';
import { sayFailure, warn } from './overlays';
import { useSession } from './useSession';

export function reportPictures(failures: FaultReason[]): void {
  if (failures.length)
    warn(
      [
        t('photos.notAdded', { count: failures.length }),
        ...uniq(failures).map((reason) => t(`faults.${reason}`)),
      ].join(' '),
    );
}

/** How many photos of this item, or of any, are taken but not yet stored. */
export function useSavingCount(itemId?: string): number {
  return useStore(
    useSession().photoIntake.state,
    ({ saving }) => saving.filter((id) => !itemId || id === itemId).length,
  );
}

export function usePictures(itemId: string) {
  const session = useSession();
  function add(pick: (room: number) => Promise<Picture[]>) {
    const room = session.photoIntake.roomOn(itemId);
    if (room) pickPictures(session, itemId, () => pick(room)).then(reportPictures, sayFailure);
    else warn(t('faults.photo_limit'));
  }
  return {
    fromGallery: () => add(session.picker.fromGallery),
    fromSystemCamera: () => add(session.picker.fromSystemCamera),
  };
}
