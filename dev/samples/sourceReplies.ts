import type { SampleProduct } from './products';

const DAY_SECONDS = 86_400;
const daysAgo = (days: number) => Math.floor(Date.now() / 1000) - days * DAY_SECONDS;

/** The first sample source wraps its products in a list, with numeric prices and Unix times. */
export function catalogueReply(product: SampleProduct | undefined, address: string) {
  if (!product) return { total: 0, results: [] };
  const { code, brand, name, kind, glyph, cents, model } = product;
  const offer = (shop: string, share: number, days: number, currency = '') => ({
    shop,
    amount: Math.round(cents * share) / 100,
    currency,
    updated: daysAgo(days),
  });
  return {
    total: 1,
    results: [
      {
        gtin: code.padStart(13, '0'),
        label: name,
        maker: kind === 'book' ? '' : brand,
        model,
        about: `<p>${name} from ${brand}.</p><ul><li>Made to last &amp; easy to look after</li><li>Sold in its retail packaging</li></ul>`,
        pictures: [`${address}/pictures/${glyph}.jpg`],
        offers: [
          offer('Big Box Co', 0.75, 2),
          offer('Corner Goods', 0.91, 9),
          offer('Mainline Market', 1, 20),
          offer('Maple Depot', 1.4, 5, 'CAD'),
          offer('Old Mill Outlet', 0.4, 900),
        ],
      },
    ],
  };
}

/** The second keeps prices beside the product, as strings with dates, and answers 404 for what it lacks. */
export function priceFeedReply({ code, brand, name, kind, cents }: SampleProduct) {
  const price = (store: string, share: number, days: number) => ({
    store,
    price: `$${(Math.round(cents * share) / 100).toFixed(2)}`,
    checked: new Date(daysAgo(days) * 1000).toISOString().slice(0, 10),
  });
  return {
    product: {
      barcode: code,
      name,
      attributes:
        kind === 'book'
          ? [
              ['Publisher', brand],
              ['Language', 'English'],
            ]
          : [['Warranty', '2 years']],
    },
    prices: [price('Parcel & Post', 1.08, 4), price('Uptown Supply', 1.27, 12)],
  };
}

/** The value of LOOKUP_SOURCES for the two. */
export function sampleSources(address: string) {
  return [
    {
      name: 'Sample catalogue',
      url: `${address}/catalogue/search?gtin={code}`,
      headers: { 'x-api-key': '${CATALOGUE_KEY}' },
      currency: 'USD',
      map: `results[0].{"code": gtin, "title": label, "brand": maker, "model": model, "description": about, "imageUrls": pictures,
        "quotes": offers.{"retailer": shop, "price": amount, "currency": currency, "seenAt": updated, "condition": "New"}}`,
    },
    {
      name: 'Sample price feed',
      url: `${address}/feed/{code}`,
      currency: 'USD',
      map: `{"code": product.barcode, "title": product.name, "specs": product.attributes,
        "quotes": prices.{"retailer": store, "price": price, "seenAt": checked, "condition": "New"}}`,
    },
  ];
}
