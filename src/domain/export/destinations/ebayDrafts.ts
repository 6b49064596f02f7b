import { conditionLineOf, productCodeOf } from '../../buyerFacts';
import { EBAY_SITES } from '../../ebay/sites';
import { mayBeListed } from '../../itemView';
import { textToHtml } from '../../text';
import {
  blocks,
  isSecureLink,
  lacksPrice,
  lacksSku,
  lacksTitle,
  noFormulaIn,
  noMarkupIn,
  pricedOutside,
  repeatsSku,
  skips,
  warns,
} from '../checks';
import type { Destination, ExportOptions, Row } from '../destination';
import { as, text } from '../fields';

/** Twelve of these, with their bars, fit eBay's 2,048 characters. */
const LINK_LENGTH = 169;

/** The template knows only NEW and USED. */
const needsSaying = ({ view: { item } }: Row) =>
  item.condition === 'open_box' || item.condition === 'for_parts';

function description(row: Row): string {
  const { item, values } = row.view;
  const code = productCodeOf(row.view);
  return textToHtml(
    [
      values.description.trim() || values.title,
      needsSaying(row) && conditionLineOf(row.view),
      code && code.length !== 12 && `${item.codeType === 'ISBN' ? 'ISBN' : 'EAN'}: ${code}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
  );
}

export function ebayDrafts({ site }: ExportOptions): Destination {
  const { name, country, currency, template } = EBAY_SITES[site];
  const delimiter = site === 'DE' ? ';' : ',';
  const info = (width: number, ...cells: string[]) =>
    cells.join(delimiter) + delimiter.repeat(width - cells.length);
  const typed = [as('Custom label (SKU)', 'sku'), as('Title', 'title')] as const;
  return {
    dialect: { delimiter, point: '.', newline: '\r\n', forSpreadsheets: false },
    // eBay knows the template by its first line, and the German one is a cell shorter.
    preamble: [
      info(
        site === 'DE' ? 10 : 11,
        '#INFO',
        'Version=0.0.2',
        `Template= eBay-draft-listings-template_${template}`,
      ),
      info(
        11,
        '#INFO Made by Shelfwren. Upload this file as it is: saving it from a spreadsheet damages barcodes.',
      ),
      info(11, '#INFO Each row becomes a draft that you finish in Seller Hub.'),
      info(11, '#INFO'),
    ],
    columns: [
      text(
        `Action(SiteID=${name}|Country=${country}|Currency=${currency}|Version=1193|CC=UTF-8)`,
        () => 'Draft',
      ),
      typed[0],
      as('Category ID', 'categoryId'),
      typed[1],
      text('UPC', (row) => (productCodeOf(row.view)?.length === 12 ? productCodeOf(row.view) : null)),
      as('Price', 'price'),
      as('Quantity', 'quantity'),
      as('Item photo URL', 'photoUrls'),
      text('Condition ID', ({ view }) => (view.item.condition === 'new' ? 'NEW' : 'USED')),
      text('Description', description),
      text('Format', () => 'FixedPrice'),
    ],
    readsLink: (url) => isSecureLink(url) && url.length <= LINK_LENGTH && /\.jpe?g$/i.test(url),
    maxBytes: 10_000_000,
    checks: [
      skips('listed', ({ view }) => mayBeListed(view.item)),
      blocks('no_title', lacksTitle),
      blocks('no_category', ({ categoryId }) => !categoryId),
      blocks('currency', pricedOutside(currency)),
      noFormulaIn([...typed]),
      noMarkupIn([...typed]),
      warns('no_price', lacksPrice),
      warns('no_sku', lacksSku),
      warns('repeated_sku', repeatsSku),
      warns('as_used', needsSaying),
    ],
  };
}
