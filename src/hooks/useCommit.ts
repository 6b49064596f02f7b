import { useCallback } from 'react';
import type { Edit } from '../types/changes';
import { say, sayFailure } from './overlays';
import { redrawNow } from './useCatalog';
import { useSession } from './useSession';

/** Stores edits and shows a failure. With `done`, it says so and offers Undo. Resolves to whether they were stored. */
export function useCommit() {
  const { store } = useSession();
  return useCallback(
    async (edits: Edit[], done?: string): Promise<boolean> => {
      try {
        const storing = store.commit(edits);
        redrawNow();
        const { undo } = await storing;
        if (done) say(done, () => undo().finally(redrawNow));
        return true;
      } catch (error) {
        sayFailure(error);
        return false;
      }
    },
    [store],
  );
}
