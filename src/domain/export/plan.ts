import type { DestinationId } from '../../types/export';
import type { ItemView } from '../itemView';
import { naturalKey, sortByText } from '../text';
import { warns } from './checks';
import type { Cell, Check, Destination, ExportOptions, Row } from './destination';
import { ebayDrafts } from './destinations/ebayDrafts';
import { liveAuctioneers } from './destinations/liveAuctioneers';
import { spreadsheet, workbook } from './destinations/ownColumns';
import { shopify } from './destinations/shopify';
import { createPhotoNamer } from './photoNames';

const DESTINATIONS: Record<DestinationId, (options: ExportOptions, mostPhotos: number) => Destination> = {
  spreadsheet,
  workbook,
  ebay: ebayDrafts,
  shopify,
  liveAuctioneers,
};

export interface Finding extends Pick<Check, 'kind' | 'effect'> {
  itemIds: string[];
}

export interface ExportPlan {
  destination: Destination;
  /** The rows that will be written, in order. Every item that is not here is in a finding. */
  rows: Row[];
  findings: Finding[];
  withPhotos: boolean;
}

const skuKeyOf = ({ item }: ItemView) => item.sku?.trim().toLowerCase() ?? '';

function repeatedSkus(views: readonly ItemView[]): Set<string> {
  const seen = new Set<string>();
  return new Set(views.map(skuKeyOf).filter((sku) => sku && (seen.has(sku) || !seen.add(sku))));
}

export function planExport(
  views: readonly ItemView[],
  id: DestinationId,
  options: ExportOptions,
): ExportPlan {
  const destination = DESTINATIONS[id](
    options,
    views.reduce((most, { photos }) => Math.max(most, photos.length), 0),
  );
  const { urlFor, withPhotos } = options;
  const readsLink = options.photoLinks ? destination.readsLink : null;
  // A store's links differ only in their keys, which are all of one form, so one link stands for all.
  const anyPhoto = views.find(({ photos }) => photos.length)?.photos[0];
  const hasLinks = !!urlFor && !!anyPhoto && !!readsLink?.(urlFor(anyPhoto.key));

  const repeated = repeatedSkus(options.batch ?? views);
  let rows = views.map((view): Row => ({
    view,
    sku: view.item.sku?.trim() ?? '',
    skuRepeated: repeated.has(skuKeyOf(view)),
    categoryId: view.item.categoryId ?? options.categoryId ?? '',
    urlFor: hasLinks ? urlFor : null,
    photoFiles: [],
  }));

  const checks = [
    ...destination.checks,
    warns(
      'no_link',
      ({ view }) => readsLink && view.photos.length > (hasLinks ? view.uploadedKeys.length : 0),
    ),
  ];
  const findings: Finding[] = [];
  function run(effect: Check['effect']): void {
    const tallies = checks
      .filter((check) => check.effect === effect)
      .map((check) => ({ ...check, itemIds: [] as string[] }));
    if (!tallies.length) return;
    rows = rows.filter((row, index) => {
      const failed = tallies.filter(({ fails }) => fails(row, index));
      for (const { itemIds } of failed) itemIds.push(row.view.id);
      return effect === 'warns' || !failed.length;
    });
    findings.push(...tallies.filter(({ itemIds }) => itemIds.length));
  }

  run('skips');
  run('blocks');
  run('warns');
  if (destination.sortsByLot) rows = sortByText(rows, ({ sku }) => naturalKey(sku));

  const nameFor = createPhotoNamer();
  if (withPhotos) for (const row of rows) row.photoFiles = nameFor(row.view.item, row.view.photos.length);
  return { destination, rows, findings, withPhotos };
}

/** The lines of the table that one item becomes. */
export function linesOf({ columns, furtherRows }: Destination, row: Row): Cell[][] {
  const own = columns.map((column) => column.value(row));
  return furtherRows
    ? [own, ...furtherRows(row).map((cells) => columns.map(({ header }) => cells[header] ?? null))]
    : [own];
}
