import { useState } from 'react';
import { useStore } from 'zustand';
import { parseBarcode, type Barcode } from '../domain/barcode';
import { t } from '../i18n';
import { explain } from '../i18n/phrases';
import { createScanRun } from '../services/scanning/scanRun';
import { say } from './overlays';
import { useNavigate } from './useNavigate';
import { useSession } from './useSession';

/** What the scanner screen shows and does. Its actions never change, because the camera keeps the first it is given. */
export function useScanRun(batchId: string) {
  const session = useSession();
  const navigation = useNavigate();
  const [problem, setProblem] = useState<string | null>(null);

  const [actions] = useState(() => {
    const run = createScanRun(session, batchId);
    function attempt(work: Promise<unknown>) {
      setProblem(null);
      work.catch((error: unknown) => setProblem(explain(error)));
    }
    function openIfSingle(itemId: string | null) {
      const isSingle = session.preferences.getState().scanMode === 'single';
      if (itemId && isSingle && !run.state.getState().asking && navigation.isFocused())
        navigation.replace('Item', { itemId });
    }
    const scan = (barcode: Barcode, source: 'camera' | 'keys') =>
      attempt(run.scan(barcode, source).then(openIfSingle));

    return {
      state: run.state,
      read: (barcode: Barcode) => scan(barcode, 'camera'),
      enter(text: string): boolean {
        const result = parseBarcode(text);
        if (result.ok) {
          scan(result, 'keys');
        } else {
          run.signal('refused');
          setProblem(t(`codeProblems.${result.reason}`));
        }
        return result.ok;
      },
      answer: (choice: 'increase' | 'another') => attempt(run.answer(choice).then(openIfSingle)),
      next: () => attempt(run.next()),
      shoot: (...args: Parameters<typeof run.shoot>) => attempt(run.shoot(...args)),
      undo: () =>
        attempt(
          run
            .undo()
            .then((undone) => undone && say(t(`scanner.undone.${undone.photos}`, { count: undone.count }))),
        ),
    };
  });

  const { current, asking } = useStore(actions.state);
  return { actions, itemId: current?.itemId, asking, problem };
}
