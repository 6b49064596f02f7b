import { useMemo } from 'react';
import { STANDARD_LAYOUT } from '../domain/export/fields';
import { planExport } from '../domain/export/plan';
import type { ItemView } from '../domain/itemView';
import { useDefaults } from './useCatalog';
import { usePreference, useSession } from './useSession';

export function useLayout() {
  const [layout, setLayout] = usePreference('layout');
  return [layout ?? STANDARD_LAYOUT, setLayout] as const;
}

/** What the remembered choices would make of these items. */
export function useExportPlan(
  views: readonly ItemView[],
  batch: readonly ItemView[],
  categoryId: string | null,
) {
  const { mediaStore } = useSession();
  const { site } = useDefaults();
  const [destination] = usePreference('destination');
  const [photoLinks] = usePreference('photoLinks');
  const [withPhotos] = usePreference('withPhotos');
  const [layout] = useLayout();
  return useMemo(
    () =>
      planExport(views, destination, {
        site,
        layout,
        batch,
        categoryId,
        photoLinks,
        withPhotos,
        urlFor: mediaStore && ((key) => mediaStore.urlFor(key)),
      }),
    [views, batch, destination, site, layout, categoryId, photoLinks, withPhotos, mediaStore],
  );
}
