import { randomUUID } from 'node:crypto';
import { parseBarcode } from '../../src/domain/barcode';
import { newDoc } from '../../src/domain/changes';
import { viewOf } from '../../src/domain/itemView';

export const NOW = Date.UTC(2027, 0, 7);
export const DAY = 86_400_000;

export const aQuote = (retailer, priceCents, more = {}) => ({
  retailer,
  priceCents,
  currency: 'USD',
  seenAt: NOW,
  source: 'Source',
  condition: null,
  inStock: null,
  url: null,
  ...more,
});

export const aProduct = (more = {}) => ({
  code: '4012345678901',
  sources: ['Source'],
  fetchedAt: NOW,
  title: 'Drill',
  description: 'It drills.',
  brand: 'Acme',
  model: '',
  size: '',
  color: '',
  specs: { Voltage: '18 V' },
  imageUrls: [],
  quotes: [aQuote('Shop', 3850)],
  ...more,
});

/** An item as the app derives it, with `photos` uploaded photos and `localPhotos` that are not. */
export function aView({ photos = 0, localPhotos = 0, ...fields } = {}) {
  const id = randomUUID();
  const codeType = fields.code ? parseBarcode(fields.code).type : null;
  const item = newDoc(
    'items',
    id,
    {
      batchId: 'shelf',
      condition: 'used',
      currency: 'USD',
      titleTemplate: '{brand} {name}',
      codeType,
      ...fields,
    },
    NOW,
  );
  const pictures = Array.from({ length: photos + localPhotos }, (_, position) => {
    const key = `me/${randomUUID()}.jpg`;
    return newDoc(
      'photos',
      randomUUID(),
      { itemId: id, position, key, originalKey: key, remoteKey: position < photos ? key : null },
      NOW,
    );
  });
  return viewOf(item, pictures);
}

export const aPublishState = (state, more = {}) => ({
  state,
  hash: '',
  site: 'US',
  leaseUntil: 0,
  unsureHash: null,
  errors: [],
  ...more,
});
