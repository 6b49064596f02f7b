import { conditionLineOf, productCodeOf } from '../../buyerFacts';
import { EBAY_SITES } from '../../ebay/sites';
import { fold, textToHtml } from '../../text';
import {
  blocks,
  isSecureLink,
  lacksPrice,
  lacksTitle,
  noFormulaIn,
  noMarkupIn,
  pricedOutside,
  repeatsSku,
  warns,
} from '../checks';
import { linksOf, type Destination, type ExportOptions, type Row } from '../destination';
import { as, text } from '../fields';

// Rows that share a handle become one product, so the item's id keeps two of the same title apart.
function handleOf({ view }: Row): string {
  const words = fold(view.values.title).match(/[a-z0-9]+/g) ?? [];
  return [...words.slice(0, 8), view.id.slice(-12).toLowerCase()].join('-');
}

// Shopify has no column for the condition, and its buyers assume new.
function description({ view }: Row): string {
  return textToHtml(
    [view.values.description, view.item.condition !== 'new' && conditionLineOf(view)]
      .filter(Boolean)
      .join('\n\n'),
  );
}

export function shopify({ site }: ExportOptions): Destination {
  const [title, vendor, sku] = [as('Title', 'title'), as('Vendor', 'brand'), as('SKU', 'sku')];
  return {
    dialect: { delimiter: ',', point: '.', newline: '\n', forSpreadsheets: false },
    columns: [
      title,
      text('URL handle', handleOf),
      text('Description', description),
      vendor,
      text('Status', () => 'draft'),
      sku,
      text('Barcode', ({ view }) => productCodeOf(view)),
      as('Price', 'price'),
      text('Inventory tracker', () => 'shopify'),
      as('Inventory quantity', 'quantity'),
      as('Weight value (grams)', 'weight'),
      text('Product image URL', (row) => linksOf(row)[0] ?? null),
      text('Image position', (row) => (linksOf(row).length ? 1 : null)),
    ],
    furtherRows: (row) =>
      linksOf(row)
        .slice(1)
        .map((url, index) => ({
          'URL handle': handleOf(row),
          'Product image URL': url,
          'Image position': index + 2,
        })),
    readsLink: isSecureLink,
    maxBytes: 14_000_000,
    checks: [
      blocks('no_title', lacksTitle),
      blocks('currency', pricedOutside(EBAY_SITES[site].currency)),
      noFormulaIn([title, vendor, sku]),
      noMarkupIn([title, vendor, sku]),
      warns('no_price', lacksPrice),
      warns('repeated_sku', repeatsSku),
    ],
  };
}
