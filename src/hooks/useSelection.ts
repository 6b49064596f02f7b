import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBackButton } from './useBackButton';

/** Picking several rows. `ids` is null while the list is not in that mode. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const end = useCallback(() => setIds(null), []);
  const toggle = useCallback(
    (id: string) =>
      setIds((before) => {
        const next = new Set(before);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  useBackButton(useIsFocused() && ids !== null, end);
  return { ids, toggle, end, set: (chosen: string[]) => setIds(new Set(chosen)) };
}
