import { remove } from '../../domain/changes';
import type { ItemView } from '../../domain/itemView';
import { arrange, movedTo } from '../../domain/photos';
import { sayFailure } from '../../hooks/overlays';
import { useCommit } from '../../hooks/useCommit';
import { useNavigate } from '../../hooks/useNavigate';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { Framing } from '../../services/photos/imaging';
import { splitItemAt } from '../../services/photos/photoEdits';
import type { Photo } from '../../types/records';
import type { IconName, MenuOption } from '../kit';

const action = (icon: IconName, label: string, onPress: () => unknown): MenuOption => ({
  icon,
  label,
  onPress,
});

/** What can be done to some of an item's photos. Actions that suit one photo apply to the first. */
export function usePhotoActions() {
  const session = useSession();
  const navigation = useNavigate();
  const commit = useCommit();

  return ({ id: itemId, photos }: ItemView, chosen: Photo[]) => {
    const first = chosen[0]!;
    const index = photos.indexOf(first);
    const moveTo = (place: number) => () => commit(arrange(itemId, movedTo(photos, index, place)));
    const reframe = (change: (framing: Framing) => Framing) => () =>
      Promise.all(chosen.map(({ id }) => session.photoIntake.reframe(id, change))).catch(sayFailure);
    return {
      open: action('expand-outline', t('photos.view'), () =>
        navigation.navigate('PhotoViewer', { itemId, photoId: first.id }),
      ),
      cover: index > 0 && action('star-outline', t('photos.makeCover'), moveTo(0)),
      earlier: index > 0 && action('arrow-back', t('photos.earlier'), moveTo(index - 1)),
      later: index < photos.length - 1 && action('arrow-forward', t('photos.later'), moveTo(index + 1)),
      rotate: action(
        'refresh',
        t('photos.rotate'),
        reframe(({ turns, square }) => ({ turns: (turns + 1) % 4, square })),
      ),
      crop: action(
        'crop',
        t(chosen[0]?.square ? 'photos.uncrop' : 'photos.crop'),
        reframe(({ turns }) => ({ turns, square: !first.square })),
      ),
      move: action('arrow-redo-outline', t('photos.move'), () =>
        navigation.navigate('MovePhotos', { itemId, photoIds: chosen.map(({ id }) => id) }),
      ),
      split:
        index > 0 &&
        action('cut-outline', t('photos.split'), () =>
          commit(splitItemAt(session, first), t('photos.splitDone', { count: photos.length - index })),
        ),
      erase: {
        ...action('trash-outline', t('common.delete'), () =>
          commit(
            chosen.map(({ id }) => remove('photos', id)),
            t('photos.deleted', { count: chosen.length }),
          ),
        ),
        danger: true,
      },
    };
  };
}
