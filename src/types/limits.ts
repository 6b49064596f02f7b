/** Text lengths are UTF-16 units. firestore.rules repeats those of stored fields; the rules' tests compare the two. */
export const LIMITS = {
  batchName: 60,
  title: 80,
  description: 4000,
  name: 200,
  attribute: 65,
  sku: 50,
  skuPrefix: 20,
  notes: 2000,
  template: 200,
  label: 60,
  url: 1000,
  quantity: 99_999,
  cents: 999_999_999,
  skuNumber: 999_999_999,
  grams: 1_000_000,
  specifics: 45,
  photos: 12,
  codesPerCall: 25,
  pastedCodes: 5000,
  /** Deleting more items than this asks for more care. */
  deletedLightly: 20,
} as const;
