import { useEffect } from 'react';
import { freeNumber, removeItems } from '../services/catalog/itemEdits';
import { useCommit } from './useCommit';
import { useNavigate } from './useNavigate';
import { useSession } from './useSession';

/** Backing out of "Add manually" leaves no empty item behind. */
export function useDiscardIfUntouched(itemId: string, isNew: boolean | undefined): void {
  const session = useSession();
  const navigation = useNavigate();
  const commit = useCommit();
  useEffect(() => {
    if (!isNew) return;
    return navigation.addListener('beforeRemove', () => {
      const view = session.catalog.item(itemId);
      const hasPhotos = view?.photos.length || session.photoIntake.state.getState().saving.includes(itemId);
      if (view && !hasPhotos && view.item.updatedAt === view.item.createdAt)
        void commit([...removeItems([view]), ...freeNumber(session, view.item)]);
    });
  }, [commit, isNew, itemId, navigation, session]);
}
