import type { EbaySite } from '../../types/ebay';
import type { Layout } from '../../types/export';
import type { ItemView } from '../itemView';

export interface ExportOptions {
  site: EbaySite;
  layout: Layout;
  /** The batch's default. */
  categoryId: string | null;
  /** The whole batch, where only part of it is exported. */
  batch?: readonly ItemView[];
  photoLinks: boolean;
  withPhotos: boolean;
  /** Null without a media store. */
  urlFor: ((key: string) => string) | null;
}

/** An item on its way into a file. */
export interface Row {
  view: ItemView;
  sku: string;
  /** Another item of the batch has the same SKU. */
  skuRepeated: boolean;
  categoryId: string;
  /** Null where the destination cannot use the store's links. */
  urlFor: ExportOptions['urlFor'];
  /** Its photos' names in the ZIP. */
  photoFiles: string[];
}

export const linksOf = ({ view, urlFor }: Row) => (urlFor ? view.uploadedKeys.map(urlFor) : []);

export type Cell = string | number | null;

export interface Column {
  header: string;
  /** Digits are codes and ids, which a workbook must keep as text. Money is in cents. */
  kind: 'text' | 'digits' | 'count' | 'money';
  value(row: Row): Cell;
}

export type FindingKind =
  | 'listed'
  | 'no_title'
  | 'no_category'
  | 'no_price'
  | 'no_estimate'
  | 'estimate_order'
  | 'no_description'
  | 'no_sku'
  | 'repeated_sku'
  | 'bad_lot'
  | 'long_title'
  | 'currency'
  | 'formula'
  | 'markup'
  | 'no_link'
  | 'no_photo'
  | 'as_used'
  | 'non_ascii'
  | 'no_lookup'
  | 'too_many_lots';

export interface Check {
  kind: FindingKind;
  /** `blocks` leaves the row out until it is fixed, `skips` leaves it out on purpose, `warns` keeps it. */
  effect: 'blocks' | 'skips' | 'warns';
  fails(row: Row, index: number): unknown;
}

export interface CsvDialect {
  delimiter: ',' | ';';
  point: '.' | ',';
  newline: '\r\n' | '\n';
  /**
   * For people's spreadsheets: a byte order mark, quoted text, and an apostrophe before text that could
   * start a formula. A marketplace would show all three to buyers or choke on them.
   */
  forSpreadsheets: boolean;
}

export interface Destination {
  /** Null for a workbook. */
  dialect: CsvDialect | null;
  /** Lines above the header, written as they are. */
  preamble?: string[];
  columns: Column[];
  /** Rows that follow an item's own, by header. */
  furtherRows?(row: Row): Record<string, Cell>[];
  checks: Check[];
  /** Which photo links the destination can fetch. Null if it has no place for links. */
  readsLink: ((url: string) => boolean) | null;
  sortsByLot?: boolean;
  /** Larger files are split. */
  maxBytes?: number;
}
