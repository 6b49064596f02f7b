export const SITES: Record<string, { siteId: string; name: string; currency: string; language: string }> = {
  EBAY_US: { siteId: '0', name: 'US', currency: 'USD', language: 'en-US' },
  EBAY_GB: { siteId: '3', name: 'UK', currency: 'GBP', language: 'en-GB' },
  EBAY_DE: { siteId: '77', name: 'Germany', currency: 'EUR', language: 'de-DE' },
  EBAY_AU: { siteId: '15', name: 'Australia', currency: 'AUD', language: 'en-AU' },
  EBAY_CA: { siteId: '2', name: 'Canada', currency: 'CAD', language: 'en-CA' },
};

const HOME = { 1000: 'New', 1500: 'Open box', 3000: 'Used' };
const GENERAL = { ...HOME, 2500: 'Seller refurbished', 7000: 'For parts or not working' };
const MEDIA = { 1000: 'Brand New', 2750: 'Like New', 4000: 'Very Good', 5000: 'Good', 6000: 'Acceptable' };

interface Category {
  name: string;
  parent: string;
  words: RegExp;
  conditions: Record<string, string>;
  /** Required aspects, with their only allowed values if they have any. */
  required: Record<string, string[]>;
  /** Demanded when listing, though the Taxonomy API does not say so. */
  unannounced?: string;
}

// prettier-ignore
export const CATEGORIES: Record<string, Category> = {
  261186: { name: 'Books', parent: 'Books & Magazines', words: /paperback|hardcover|guide|edition|book|owl|boats/i, conditions: MEDIA, required: { 'Book Title': [], Language: ['English', 'French', 'German'] } },
  112529: { name: 'Headphones', parent: 'Consumer Electronics', words: /headphones|earbuds/i, conditions: GENERAL, required: { Brand: [], Model: [] } },
  14969: { name: 'Home Audio', parent: 'Consumer Electronics', words: /speaker|turntable|radio|microphone/i, conditions: GENERAL, required: { Brand: [] } },
  184655: { name: 'Power Tools', parent: 'Home & Garden', words: /drill|\bsaw\b/i, conditions: GENERAL, required: { Brand: [], 'Power Source': ['Battery', 'Corded Electric'] } },
  180349: { name: 'Games & Puzzles', parent: 'Toys & Hobbies', words: /game|puzzle|chess|robot|\bkit\b|plush/i, conditions: HOME, required: {} },
  20695: { name: 'Mugs', parent: 'Home & Garden', words: /\bmug/i, conditions: HOME, required: {}, unannounced: 'Material' },
  999001: { name: 'Other Household Goods', parent: 'Everything Else', words: /[aeiou]/i, conditions: GENERAL, required: {} },
};

export const POLICIES = {
  fulfillment: [
    { id: '6001', name: 'Free standard shipping', costType: 'FLAT_RATE' },
    { id: '6002', name: 'Calculated by weight', costType: 'CALCULATED' },
  ],
  return: [
    { id: '7001', name: '30-day returns' },
    { id: '7002', name: 'No returns' },
  ],
  payment: [{ id: '8001', name: 'Managed payments' }],
} satisfies Record<string, { id: string; name: string; costType?: string }[]>;
