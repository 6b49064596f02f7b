import { limitAsync } from 'es-toolkit';
import { createStore } from 'zustand';
import { create, patch } from '../../domain/changes';
import { mediaKey } from '../../domain/photos';
import type { Edit } from '../../types/changes';
import { Fault } from '../../types/fault';
import { LIMITS } from '../../types/limits';
import type { Photo } from '../../types/records';
import type { Workspace } from '../workspace';
import type { Framing, Picture } from './imaging';

/** The one way in for pixels, whatever their source: one photo at a time, in the order given. */
export function createPhotoIntake({ store, catalog, imaging, files, photoFiles, account, newId }: Workspace) {
  /** The item of each photo that is taken but not yet stored. */
  const state = createStore(() => ({ saving: [] as string[] }));
  const inTurn = limitAsync((work: () => Promise<void>) => work(), 1);

  function roomOn(itemId: string): number {
    const saving = state.getState().saving.filter((id) => id === itemId).length;
    return Math.max(0, LIMITS.photos - saving - (catalog.item(itemId)?.photos.length ?? 0));
  }

  // The files are in the document directory before the record that names them.
  async function save(
    id: string,
    picture: Picture,
    framing: Framing | undefined,
    editFor: (key: string) => Edit,
  ) {
    const key = mediaKey(account.uid, newId());
    const { photoUri, thumbnailUri } = await imaging.prepare(picture, framing).catch((error: unknown) => {
      throw new Fault(/space|write/i.test(String(error)) ? 'storage_full' : 'not_an_image');
    });
    try {
      await photoFiles.keep(photoUri, { id, key }, 'photo');
      await photoFiles.keep(thumbnailUri, { id, key }, 'thumbnail');
      await store.commit([editFor(key)]);
    } catch (error) {
      await photoFiles.remove(photoFiles.spareOf(id, store.get('photos', id)));
      throw error;
    }
  }

  return {
    state,
    roomOn,
    inTurn,
    idle: () => inTurn(async () => {}),

    /** Takes its place in the queue at once, so the camera may still be delivering the picture. */
    async add(itemId: string, take: () => Promise<Picture>): Promise<void> {
      if (!roomOn(itemId)) throw new Fault('photo_limit');
      const arriving = take();
      arriving.catch(() => {});
      state.setState(({ saving }) => ({ saving: [...saving, itemId] }));
      await inTurn(async () => {
        try {
          const picture = await arriving;
          const id = newId();
          await save(id, picture, undefined, (key) => {
            const position = (catalog.item(itemId)?.photos.at(-1)?.position ?? -1) + 1;
            return create('photos', id, { itemId, position, key, originalKey: key });
          });
          await files.discard(picture.uri).catch(() => {});
        } finally {
          state.setState(({ saving }) => ({ saving: saving.slice(1) }));
        }
      });
    },

    /** Turns or crops a photo, always starting from its original. */
    reframe: (id: string, change: (photo: Framing) => Framing) =>
      inTurn(async () => {
        const photo = store.get('photos', id);
        if (!photo) return;
        let original: Pick<Photo, 'originalKey'> & Framing = photo;
        if (!photoFiles.holds({ id, key: photo.originalKey })) {
          // On another phone, the uploaded pixels become the original, and what was cropped off them is not here.
          if (photo.square && !change(photo).square) throw new Fault('photo_elsewhere');
          if (!photoFiles.holds(photo))
            await photoFiles.keep(await photoFiles.download(photo), photo, 'photo');
          original = { originalKey: photo.key, turns: 0, square: false };
        }
        const { originalKey } = original;
        const { turns, square } = change(original);
        const uri = (await photoFiles.uriOf({ ...photo, key: originalKey }, 'photo'))!;
        await save(id, { uri, width: 0, height: 0 }, { turns, square }, (key) =>
          patch('photos', id, { key, originalKey, turns, square }),
        );
      }),
  };
}

export type PhotoIntake = ReturnType<typeof createPhotoIntake>;
