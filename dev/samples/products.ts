import { withCheckDigit } from '../../src/domain/barcode';

export const UNKNOWN_CODE = '5901234123457';
/** The sources know every code that starts with this, for trying large batches. */
const SERIES_PREFIX = '4099';

export type Kind = 'book' | 'audio' | 'game' | 'tool' | 'home';

export interface SampleProduct {
  code: string;
  brand: string;
  name: string;
  kind: Kind;
  /** A MaterialCommunityIcons name, from which its picture is drawn. */
  glyph: string;
  cents: number;
  model: string;
}

// Every brand, title and code here is invented. A code is given without its check digit.
// prettier-ignore
const ROWS: [string, string, string, Kind, string, number][] = [
  ['401234567890', 'Norda', 'H40 Wireless Headphones', 'audio', 'headphones', 3850],
  ['01234500006', 'Acme', 'Drill', 'tool', 'screwdriver', 5900],
  ['978123456789', 'Tern Press', 'The Salt Road, Hardcover', 'book', 'book-open-page-variant', 1800],
  ['09876543210', 'Pellam', 'Harbour Lights 1000 Piece Jigsaw Puzzle', 'game', 'puzzle', 1650],
  ['401234500001', 'Maison Éloi', 'Crème Brûlée Ramekins, Set of 4', 'home', 'bowl', 2200],
  ['401234500002', 'Norda', 'Pebble Bluetooth Speaker', 'audio', 'speaker', 2999],
  ['401234500003', 'Norda', 'T2 Belt-Drive Turntable', 'audio', 'record-player', 14900],
  ['401234500004', 'Vexley', 'Studio USB Microphone', 'audio', 'microphone-variant', 6400],
  ['401234500005', 'Vexley', 'Pocket DAB Radio', 'audio', 'radio', 3450],
  ['401234500006', 'Vexley', 'Sport Earbuds with Charging Case', 'audio', 'earbuds', 2750],
  ['978123450001', 'Tern Press', 'A Field Guide to Garden Birds', 'book', 'bird', 1499],
  ['978123450002', 'Tern Press', 'Bread by Hand, Paperback', 'book', 'bread-slice', 2100],
  ['978123450003', 'Lantern Row', 'The Last Ferry North, Paperback', 'book', 'ferry', 899],
  ['978123450004', 'Lantern Row', 'Winter at the Observatory, Paperback', 'book', 'telescope', 1099],
  ['978123450005', 'Lantern Row', 'Small Boats and How to Mend Them', 'book', 'sail-boat', 2650],
  ['978123450006', 'Quarto Lane', 'Atlas of Lost Railways, Hardcover', 'book', 'train', 4200],
  ['978123450007', 'Quarto Lane', 'Practical Statistics, Third Edition', 'book', 'chart-bell-curve', 7800],
  ['978123450008', 'Quarto Lane', 'The Owl Who Counted Stars', 'book', 'owl', 799],
  ['09876500001', 'Pellam', 'Caravan Traders Board Game', 'game', 'dice-multiple', 3999],
  ['09876500002', 'Pellam', 'Walnut Travel Chess Set', 'game', 'chess-knight', 2450],
  ['09876500003', 'Pellam', 'Night Market Card Game', 'game', 'cards-playing', 1299],
  ['09876500004', 'Tiko', 'Wind-Up Tin Robot', 'game', 'robot', 1850],
  ['09876500005', 'Tiko', 'Rally Car Model Kit 1:24', 'game', 'car-sports', 3150],
  ['09876500006', 'Tiko', 'Wireless Game Controller', 'game', 'gamepad-variant', 4499],
  ['09876500007', 'Tiko', 'Plush Bear 30 cm', 'game', 'teddy-bear', 1500],
  ['01234510001', 'Acme', 'Claw Hammer 16 oz', 'tool', 'hammer', 1399],
  ['01234510002', 'Acme', 'Tape Measure 8 m', 'tool', 'tape-measure', 1150],
  ['01234510003', 'Acme', 'Circular Saw 1400 W', 'tool', 'saw-blade', 8900],
  ['01234510004', 'Brunwick', 'Adjustable Wrench Set, 3 Pieces', 'tool', 'wrench', 2399],
  ['01234510005', 'Brunwick', 'Rechargeable Work Torch', 'tool', 'flashlight', 1999],
  ['01234510006', 'Brunwick', 'Professional Cantilever Steel Toolbox with Five Trays, Padlock Eye and Rubber Corner Feet', 'tool', 'toolbox', 4650],
  ['401234500011', 'Maison Éloi', 'Gooseneck Kettle 1 L', 'home', 'kettle', 5400],
  ['401234500012', 'Maison Éloi', 'Cast Iron Casserole 24 cm', 'home', 'pot-steam', 7900],
  ['401234500013', 'Halden', 'Brass Desk Lamp', 'home', 'desk-lamp', 4800],
  ['401234500014', 'Halden', 'Twin-Bell Alarm Clock', 'home', 'alarm', 1750],
  ['401234500015', 'Halden', 'Stoneware Mug, Moss Green', 'home', 'coffee', 950],
  ['401234500016', 'Halden', 'Cabin Suitcase 55 cm', 'home', 'bag-suitcase', 9500],
  ['401234500017', 'Østby', 'Steam Iron 2400 W', 'home', 'iron', 3299],
  ['401234500018', 'Østby', 'Glass Jug Blender', 'home', 'blender', 4599],
  ['4012345', 'Østby', 'Beeswax Candle', 'home', 'candle', 650],
];

export const PRODUCTS: SampleProduct[] = ROWS.map(([body, brand, name, kind, glyph, cents], index) => ({
  code: withCheckDigit(body),
  brand,
  name,
  kind,
  glyph,
  cents,
  model: kind === 'book' ? '' : (name.match(/^[A-Z]\d+/)?.[0] ?? `${kind[0]!.toUpperCase()}${100 + index}`),
}));

export const seriesCode = (number: number) => withCheckDigit(SERIES_PREFIX + String(number).padStart(8, '0'));

export function productWithCode(code: string): SampleProduct | undefined {
  if (!code.startsWith(SERIES_PREFIX)) return PRODUCTS.find((product) => product.code === code);
  const number = Number(code.slice(SERIES_PREFIX.length, -1));
  const product = PRODUCTS[number % PRODUCTS.length]!;
  return { ...product, code, name: `No. ${number} ${product.name}` };
}
