import { useIsFocused } from '@react-navigation/native';
import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useReducer, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import type { Catalog } from '../services/catalog/catalog';
import type { Collection } from '../types/records';
import { useSession } from './useSession';

const REDRAW_MS = 250;
const hurry = createStore(() => ({}));

/** Ends the wait of every paced screen. The seller's next tap must act on what their last one changed. */
export const redrawNow = () => hurry.setState({});

/** Follows every change. `select` must be cheap, and return a value that the catalog keeps. */
export function useCatalog<T>(select: (catalog: Catalog) => T): T {
  const { catalog } = useSession();
  return useSyncExternalStore(catalog.changes.subscribe, () => select(catalog));
}

export const useItem = (id: string) => useCatalog((catalog) => catalog.item(id));
export const useDefaults = () => useCatalog((catalog) => catalog.defaults());
export const useRecord = <C extends Collection>(collection: C, id: string) =>
  useCatalog(({ store }) => store.get(collection, id));

/** While `active`, redraws a few times a second as these change. */
export function useRedraws(
  active: boolean,
  sources: { subscribe(listener: () => void): () => void }[],
): void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!active) return;
    const paced = throttle(() => redraw(), REDRAW_MS);
    const stops = [
      paced.cancel,
      hurry.subscribe(paced.flush),
      ...sources.map((source) => source.subscribe(paced)),
    ];
    // Something may have changed between the render and this subscription.
    redraw();
    return () => stops.forEach((stop) => stop());
  }, [active, sources]);
}

/** The catalog, for screens that read whole batches. A scan costs them nothing while the scanner is on top. */
export function useWholeCatalog(): Catalog {
  const { catalog } = useSession();
  useRedraws(
    useIsFocused(),
    useMemo(() => [catalog.changes], [catalog]),
  );
  return catalog;
}
