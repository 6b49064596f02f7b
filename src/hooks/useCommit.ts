import { useCallback } from 'react';
import type { Edit } from '../types/changes';
import { say, sayFailure } from './overlays';
import { useSession } from './useSession';

/** Stores edits and shows a failure. With `done`, it says so and offers Undo. Resolves to whether they were stored. */
export function useCommit() {
  const { store } = useSession();
  return useCallback(
    async (edits: Edit[], done?: string): Promise<boolean> => {
      try {
        const { undo } = await store.commit(edits);
        if (done) say(done, undo);
        return true;
      } catch (error) {
        sayFailure(error);
        return false;
      }
    },
    [store],
  );
}
