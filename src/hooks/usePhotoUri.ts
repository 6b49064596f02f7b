import { useEffect, useState } from 'react';
import type { PhotoRef } from '../domain/photos';
import type { Rendition } from '../services/photos/photoFiles';
import { useSession } from './useSession';

/** Null for a photo that is still on another phone, and undefined until that is known. */
export function usePhotoUri(
  { id, key, remoteKey }: PhotoRef,
  rendition: Rendition,
): string | null | undefined {
  const { photoFiles } = useSession();
  const [found, setFound] = useState<{ key: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void photoFiles
      .uriOf({ id, key, remoteKey }, rendition)
      .catch(() => null)
      .then((uri) => wanted && setFound({ key, uri }));
    return () => void (wanted = false);
  }, [photoFiles, id, key, remoteKey, rendition]);
  return found?.key === key ? found.uri : undefined;
}
