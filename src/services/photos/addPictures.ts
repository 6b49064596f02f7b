import { reasonOf, type FaultReason } from '../../types/fault';
import { newItems } from '../catalog/itemEdits';
import type { Session } from '../session';
import type { Picture } from './imaging';

/** Adds each picture that it can, and resolves to the reasons for those that it could not. */
export async function addPictures(
  { photoIntake }: Session,
  itemId: string,
  pictures: Picture[],
): Promise<FaultReason[]> {
  const results = await Promise.allSettled(
    pictures.map((picture) => photoIntake.add(itemId, async () => picture)),
  );
  return results.flatMap((result) => (result.status === 'rejected' ? reasonOf(result.reason) : []));
}

export async function pickPictures(
  session: Session,
  itemId: string,
  pick: () => Promise<Picture[]>,
): Promise<FaultReason[]> {
  session.preferences.setState({ pickingFor: itemId });
  const pictures = await pick().finally(() => session.preferences.setState({ pickingFor: null }));
  return addPictures(session, itemId, pictures);
}

/** Gives each hand of pictures to the next of `itemIds`, and makes new items when those run out. */
export async function dealPictures(
  session: Session,
  batchId: string,
  itemIds: string[],
  hands: Picture[][],
): Promise<FaultReason[]> {
  const made = newItems(
    session,
    batchId,
    hands.slice(itemIds.length).map(() => ({})),
  );
  await session.store.commit(made.edits);
  const targets = [...itemIds, ...made.ids];
  return (await Promise.all(hands.map((hand, index) => addPictures(session, targets[index]!, hand)))).flat();
}
