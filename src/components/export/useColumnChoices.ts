import { isEqual } from 'es-toolkit';
import { LOT_SHEET_LAYOUT, STANDARD_LAYOUT } from '../../domain/export/fields';
import { useCatalog } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import type { Layout } from '../../types/export';

/** The ready-made and the saved column choices, and the one that `layout` equals. Ready-made ones have no id. */
export function useColumnChoices(layout: Layout) {
  const choices: (Layout & { id?: string; name: string })[] = [
    { ...STANDARD_LAYOUT, name: t('columns.standard') },
    { ...LOT_SHEET_LAYOUT, name: t('columns.lotSheet') },
    ...useCatalog((catalog) => catalog.all('columnChoices')),
  ];
  return {
    choices,
    current: choices.findLast(
      ({ columns, separator }) => separator === layout.separator && isEqual(columns, layout.columns),
    ),
  };
}
