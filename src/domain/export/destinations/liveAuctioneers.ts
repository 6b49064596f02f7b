import { range } from 'es-toolkit';
import { EBAY_SITES } from '../../ebay/sites';
import {
  anyText,
  blocks,
  isSecureLink,
  lacksPrice,
  lacksSku,
  lacksTitle,
  noFormulaIn,
  noMarkupIn,
  pricedOutside,
  repeatsSku,
  warns,
} from '../checks';
import { linksOf, type Destination, type ExportOptions } from '../destination';
import { as, text } from '../fields';

const LOTS_A_SALE = 1250;

export function liveAuctioneers(
  { site, withPhotos, photoLinks }: ExportOptions,
  mostPhotos: number,
): Destination {
  const columns = [
    as('LotNum', 'sku'),
    as('Title', 'title'),
    text('Description', ({ view: { values } }) =>
      values.description.trim() ? values.description : values.title,
    ),
    as('LowEst', 'lowEstimate'),
    as('HighEst', 'highEstimate'),
    as('StartPrice', 'price'),
    as('Condition', 'conditionName'),
    as('Consigner', 'consignor'),
    as('Quantity', 'quantity'),
  ];
  const images = range(withPhotos || photoLinks ? mostPhotos : 0).map((index) =>
    text(`ImageFile.${index + 1}`, (row) => (withPhotos ? row.photoFiles : linksOf(row))[index] ?? null),
  );
  return {
    dialect: { delimiter: ',', point: '.', newline: '\r\n', forSpreadsheets: false },
    columns: [...columns, ...images],
    readsLink: withPhotos ? null : isSecureLink,
    sortsByLot: true,
    checks: [
      blocks('no_sku', lacksSku),
      blocks('repeated_sku', repeatsSku),
      // The lot number also names the lot's photos.
      blocks('bad_lot', ({ sku }) => sku && !/^[A-Za-z0-9][A-Za-z0-9-]{0,9}$/.test(sku)),
      blocks('no_title', lacksTitle),
      blocks('no_price', lacksPrice),
      blocks('no_estimate', ({ view: { item } }) => !item.lowEstimateCents || !item.highEstimateCents),
      blocks(
        'estimate_order',
        ({ view: { item } }) =>
          item.highEstimateCents && (item.lowEstimateCents ?? 0) > item.highEstimateCents,
      ),
      blocks('currency', pricedOutside(EBAY_SITES[site].currency)),
      noFormulaIn(columns),
      noMarkupIn(columns),
      warns('no_description', ({ view }) => !view.values.description.trim()),
      warns('no_photo', ({ view }) => !view.photos.length),
      warns('non_ascii', anyText(columns, /[^\s -~]/)),
      warns('too_many_lots', (_, index) => index >= LOTS_A_SALE),
    ],
  };
}
