import { pull } from 'es-toolkit';
import { createStore } from 'zustand';
import type { Barcode } from '../../domain/barcode';
import { addQuantity, patch } from '../../domain/changes';
import type { Edit } from '../../types/changes';
import { freeNumber, newItems, removeItems, twinOf, type Sticky } from '../catalog/itemEdits';
import type { Signal } from '../device/feedback';
import type { Picture } from '../photos/imaging';
import { movePhotos } from '../photos/photoEdits';
import type { Session } from '../session';

interface Step {
  itemId: string;
  barcode: Barcode | null;
  /** Whether the step made its item, or counted one up. */
  made: boolean;
  /** Photos that the item had before this step. */
  earlierPhotoIds: string[];
  shot: boolean;
}

type Undone = { photos: 'moved' | 'kept'; count: number } | null;

/** A run of scans and shots into one batch. The last step's item is the one that the shutter serves. */
export function createScanRun(session: Session, batchId: string) {
  const { store, catalog, photoIntake } = session;
  const state = createStore(() => ({ current: undefined as Step | undefined, asking: false }));
  const steps: Step[] = [];
  let undoing: Promise<Undone> | undefined;
  const show = (asking: boolean) => state.setState({ current: steps.at(-1), asking });

  function sticky(): Sticky {
    const chosen = session.preferences.getState().sticky;
    if (chosen?.batchId !== batchId) return {};
    return { condition: chosen.condition ?? catalog.defaults().condition, location: chosen.location || null };
  }

  function signal(kind: Signal): void {
    const { beep, vibrate } = session.phonePreferences.getState();
    if (beep) session.feedback.beep(kind).catch(() => {});
    if (vibrate) session.feedback.vibrate(kind).catch(() => {});
  }

  // The seller hears of success only once the change is stored.
  async function take(
    itemId: string,
    barcode: Barcode | null,
    made: boolean,
    edits: Edit[],
  ): Promise<string> {
    const earlierPhotoIds = catalog.item(itemId)?.photos.map(({ id }) => id) ?? [];
    const step = { itemId, barcode, made, earlierPhotoIds, shot: false };
    const stored = store.commit(edits);
    steps.push(step);
    show(!made);
    session.workers.lookups.putFirst(itemId);
    try {
      await stored;
    } catch (error) {
      pull(steps, [step]);
      show(false);
      signal('refused');
      throw error;
    }
    signal(made ? 'added' : 'duplicate');
    return itemId;
  }

  function start(barcode: Barcode | null, also: Edit[] = []): Promise<string> {
    const { ids, edits } = newItems(session, batchId, [
      { ...sticky(), code: barcode?.code ?? null, codeType: barcode?.type ?? null },
    ]);
    return take(ids[0]!, barcode, true, [...edits, ...also]);
  }

  function liveStep(): Step | undefined {
    while (steps.length && catalog.item(steps.at(-1)!.itemId)?.item.batchId !== batchId) steps.pop();
    return steps.at(-1);
  }

  async function takeBack(step: Step): Promise<Undone> {
    await photoIntake.idle();
    const view = catalog.item(step.itemId);
    if (!view) return null;
    const before = steps.slice(0, steps.indexOf(step)).findLast(({ itemId }) => catalog.item(itemId));
    const shots = view.photos.filter(({ id }) => !step.earlierPhotoIds.includes(id));
    if (step.made && shots.length && !before) {
      await store.commit([patch('items', view.id, { code: null, codeType: null })]);
      return { photos: 'kept', count: shots.length };
    }

    const moved = before && before.itemId !== step.itemId ? shots : [];
    // A later scan may have counted up the item that this step made.
    const isWhole =
      step.made && !steps.slice(steps.indexOf(step) + 1).some(({ itemId }) => itemId === step.itemId);
    await store.commit([
      ...(before ? movePhotos(session, moved, before.itemId) : []),
      ...(isWhole
        ? [...removeItems([{ ...view, photos: [] }]), ...freeNumber(session, view.item)]
        : [addQuantity(step.itemId, -1)]),
    ]);
    if (before) before.shot ||= shots.length > 0;
    pull(steps, [step]);
    liveStep();
    show(false);
    return moved.length ? { photos: 'moved', count: moved.length } : null;
  }

  return {
    state,
    signal,

    /** A duplicate is counted at once, so scanning on needs no answer. Resolves to the item, unless the read is ignored. */
    async scan(barcode: Barcode, source: 'camera' | 'keys'): Promise<string | null> {
      const step = liveStep();
      if (source === 'camera' && step?.shot && step.barcode?.code === barcode.code) return null;
      const twin = twinOf(session, batchId, barcode.code, sticky());
      return twin ? take(twin.id, barcode, false, [addQuantity(twin.id, 1)]) : start(barcode);
    },

    /** Answers the duplicate question. Resolves to the item that the scan ended up as. */
    async answer(choice: 'increase' | 'another'): Promise<string | null> {
      const step = liveStep();
      if (step && !step.made && choice === 'another') {
        steps.pop();
        return start(step.barcode, [addQuantity(step.itemId, -1)]);
      }
      show(false);
      return step?.itemId ?? null;
    },

    next: () => start(null),

    /** The photo goes to the item that is current at the tap, whatever is read while the camera works. */
    async shoot(takePicture: () => Promise<Picture>): Promise<void> {
      const started = liveStep() ? null : start(null);
      const step = steps.at(-1)!;
      step.shot = true;
      if (state.getState().asking) show(false);
      await photoIntake.add(step.itemId, async () => (await Promise.all([takePicture(), started]))[0]);
    },

    /** Takes back the step that is current at the tap. Photos shot since go to the item before it, or stay if there is none. */
    async undo(): Promise<Undone> {
      const step = liveStep();
      return step ? (undoing ??= takeBack(step).finally(() => (undoing = undefined))) : null;
    },
  };
}
