import { isUploaded, type PhotoRef } from '../../domain/photos';
import { failAs, Fault } from '../../types/fault';
import type { Photo } from '../../types/records';
import { Grouping } from '../catalog/grouping';
import type { Services } from '../services';

export type Rendition = 'photo' | 'thumbnail';
type Pixels = Pick<Photo, 'id' | 'key'>;

const nameOf = ({ id, key }: Pixels, rendition: Rendition) => `${id}.${rendition}.${key.split('/')[1]}`;

export type PhotoFiles = ReturnType<typeof openPhotoFiles>;

/** The photo files that this phone holds for one account. Their names say which photo and pixels they are. */
export function openPhotoFiles({ files, mediaStore }: Pick<Services, 'files' | 'mediaStore'>, uid: string) {
  const folder = `photos/${uid}`;
  const held = new Grouping();
  const holds = (photo: Pixels, rendition: Rendition = 'photo') =>
    held.groupOf(nameOf(photo, rendition)) !== undefined;
  let loading: Promise<void> | undefined;

  function load(): Promise<void> {
    loading ??= files
      .list(folder)
      .then((names) => names.forEach((name) => held.place(name, name.split('.')[0])));
    return loading;
  }

  async function remove(names: string[]): Promise<void> {
    for (const name of names) {
      await files.remove(folder, name);
      held.place(name, undefined);
    }
  }

  /** The file if this phone holds it, else the uploaded copy, else null. */
  async function uriOf(photo: PhotoRef, rendition: Rendition): Promise<string | null> {
    await load();
    if (holds(photo, rendition)) return files.uriOf(folder, nameOf(photo, rendition));
    return isUploaded(photo) && mediaStore ? mediaStore.urlFor(photo.key) : null;
  }

  /** Resolves to a temporary copy of a photo that another phone took. */
  async function download(photo: PhotoRef): Promise<string> {
    const url = await uriOf(photo, 'photo');
    if (!url) throw new Fault('photo_elsewhere');
    return files.download(url).catch(failAs('media_failed'));
  }

  return {
    load,
    holds,
    uriOf,
    download,
    remove,
    async keep(uri: string, photo: Pixels, rendition: Rendition): Promise<void> {
      await files.keep(uri, folder, nameOf(photo, rendition)).catch(failAs('storage_full'));
      held.place(nameOf(photo, rendition), photo.id);
    },
    async read(photo: PhotoRef): Promise<Uint8Array> {
      if (holds(photo)) return files.read(await files.uriOf(folder, nameOf(photo, 'photo')));
      const uri = await download(photo);
      return files.read(uri).finally(() => files.discard(uri));
    },
    /** The files of a photo that its record no longer needs; all of them if there is no live record. */
    spareOf(id: string, photo: Photo | undefined): string[] {
      const needed = photo
        ? [
            nameOf(photo, 'photo'),
            nameOf(photo, 'thumbnail'),
            nameOf({ id, key: photo.originalKey }, 'photo'),
          ]
        : [];
      return held.membersOf(id).filter((name) => !needed.includes(name));
    },
    erase: async () => remove(await files.list(folder)),
  };
}
