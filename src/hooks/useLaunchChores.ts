import { useEffect } from 'react';
import { pickPictures } from '../services/photos/addPictures';
import { sayFailure } from './overlays';
import { reportPictures } from './usePictures';
import { useOnline, useSession } from './useSession';

export function useLaunchChores(): void {
  const session = useSession();
  const online = useOnline();

  useEffect(() => {
    if (!online) return;
    // If the server cannot be asked, its last answer stands.
    session.call('listFeatures', {}).then(
      ({ ebay }) => session.preferences.setState({ ebayConfigured: ebay }),
      () => {},
    );
  }, [session, online]);

  useEffect(() => {
    const itemId = session.preferences.getState().pickingFor;
    if (itemId)
      session.store.whenLoaded(
        () => void pickPictures(session, itemId, session.picker.leftOver).then(reportPictures, sayFailure),
      );
  }, [session]);
}
