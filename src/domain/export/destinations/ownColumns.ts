import { EBAY_SITES } from '../../ebay/sites';
import { isWebLink, lacksSku, lacksTitle, pricedOutside, repeatsSku, warns } from '../checks';
import type { Destination, ExportOptions } from '../destination';
import { as, FIELDS } from '../fields';
import type { ExportField } from '../../../types/export';

/** The shortest lot title that an auction platform is known to take. */
const LOT_TITLE = 50;

export function workbook({ layout, photoLinks, site }: ExportOptions): Destination {
  const chosen = layout.columns.filter(({ field }) => photoLinks || field !== 'photoUrls');
  const has = (name: ExportField) => chosen.some(({ field }) => field === name);
  const isLotSheet = chosen[0]?.field === 'sku' && has('lowEstimate');
  return {
    dialect: null,
    columns: chosen.map(({ field, header }) => as(header.trim() || FIELDS[field].header, field)),
    readsLink: has('photoUrls') ? isWebLink : null,
    sortsByLot: chosen[0]?.field === 'sku',
    checks: [
      warns('no_lookup', ({ view }) => view.status === 'fetching'),
      has('title') &&
        warns('no_title', (row, index) => row.view.status !== 'fetching' && lacksTitle(row, index)),
      has('sku') && warns('repeated_sku', repeatsSku),
      has('price') && !has('currency') && warns('currency', pricedOutside(EBAY_SITES[site].currency)),
      isLotSheet && warns('no_sku', lacksSku),
      isLotSheet && warns('long_title', ({ view }) => view.values.title.length > LOT_TITLE),
    ].filter((check) => check !== false),
  };
}

export function spreadsheet(options: ExportOptions): Destination {
  const marks =
    options.layout.separator === 'comma'
      ? ({ delimiter: ',', point: '.' } as const)
      : ({ delimiter: ';', point: ',' } as const);
  return { ...workbook(options), dialect: { ...marks, newline: '\r\n', forSpreadsheets: true } };
}
