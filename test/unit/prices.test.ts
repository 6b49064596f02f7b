import { parseWeight } from '../../src/domain/ebay/weight';
import { parseAmount, plainAmount, shareOf } from '../../src/domain/money';
import { weighQuotes } from '../../src/domain/priceHint';
import { aQuote, DAY, NOW } from '../support/records';

test.each([
  [1250, ['12.5', '12,50', '$12.50', ' 12.50 usd ', '１２．５０', 'US$12,5']],
  [129_900, ['1,299.00', '1.299,00', '1 299', "1'299.00", '1299', '1299,-']],
  [50, ['.5', '0,50', '0.500']],
  [null, ['', ' ']],
  ['ambiguous', ['1,299', '1.299']],
  ['decimals', ['0.125', '1234.567']],
  ['negative', ['-5', '(5.00)']],
  ['currency', ['£12', '12 EUR']],
  ['too_large', ['10000000']],
  ['not_a_number', ['abc', '1.2.3', '12-15', '1e3', '$', '12,34,56']],
])('typed dollars that give %s', (outcome, texts) => {
  expect(
    texts.map((text) => parseAmount(text, 'USD')).map((amount) => (amount.ok ? amount.cents : amount.reason)),
  ).toEqual(texts.map(() => outcome));
});

test('every amount up to 300.00 is read back as the same cents', () => {
  const all = Array.from({ length: 30_000 }, (_, cents) => cents);
  expect(all.filter((cents) => parseAmount(plainAmount(cents)).cents !== cents)).toEqual([]);
});

test('a share rounds half a cent up', () => expect([shareOf(3850, 75), shareOf(1, 10)]).toEqual([2888, 1]));

test.each([
  ['1 lb 4 oz', 567],
  ['1,2 kg', 1200],
  ['350G', 350],
  ['2 lbs', 907],
  ['', null],
  ['12', undefined],
  ['1,200 g', undefined],
  ['heavy', undefined],
])('the weight %j is %s grams', (text, grams) => expect(parseWeight(text).grams).toBe(grams));

describe('the hint', () => {
  const aged = (days) => ({ seenAt: NOW - days * DAY });

  test('counts one recent, positive quote in the item’s currency for each retailer, and says why the others are out', () => {
    const { hint, leftOut } = weighQuotes(
      [
        aQuote('Free', 0),
        aQuote('Abroad', 9000, { currency: 'CAD' }),
        aQuote('Dusty', 100, aged(366)),
        aQuote('Edge', 2001, aged(365)),
        aQuote('Big-Shop.com', 300, aged(9)),
        aQuote('Big Shop', 1200),
        aQuote('BIGSHOP', 1000),
      ],
      'USD',
      NOW,
    );
    expect(hint).toMatchObject({ medianCents: 1501, count: 2, lowCents: 1000, highCents: 2001, old: false });
    expect(leftOut.map(({ quote, reason }) => `${quote.priceCents} ${reason}`)).toEqual([
      '0 no_price',
      '9000 currency',
      '1200 same_retailer',
      '300 same_retailer',
      '100 old',
    ]);
  });

  test('falls back on old quotes and says so', () => {
    expect(
      weighQuotes([aQuote('A', 100, aged(400)), aQuote('B', 300, aged(900)), aQuote('C', 0)], 'USD', NOW)
        .hint,
    ).toMatchObject({ medianCents: 200, old: true });
  });

  test('is absent when no quote is in the currency', () =>
    expect(weighQuotes([aQuote('A', 100)], 'GBP', NOW).hint).toBeNull());
});
