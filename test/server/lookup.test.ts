import { range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { sampleSources } from '../../dev/samples/sourceReplies';
import { improveText } from '../../functions/src/ai/improveText';
import { lookUpCodes } from '../../functions/src/lookup/lookUpCodes';
import { db } from '../../functions/src/platform/firebase';
import { withCheckDigit } from '../../src/domain/barcode';
import { addFault, addresses, newCode, requestsLike, unique } from '../support/standIns';

jest.mock('firebase-functions/logger');

const settings = { ...process.env };
let code, uid;

// Rates and blocks go by a source's name, so each test has sources of its own.
function configure(more = {}) {
  process.env.LOOKUP_SOURCES = JSON.stringify(
    sampleSources(addresses.standIns).map((source) => ({ ...source, name: unique(source.name), ...more })),
  );
}
beforeEach(() => {
  process.env = { ...settings };
  [code, uid] = [newCode(), unique()];
  configure();
});

const ask = async (mode = 'quick', text = code) =>
  (await lookUpCodes({ codes: [text], mode }, { uid }))[text];
const asked = async (text = code) => (await requestsLike(`^GET \\S*${text}`)).length;
const unknownCode = () => withCheckDigit(`4088${code.slice(4, 12)}`);
const cached = async (text) =>
  (await db.collection('lookupCache').orderBy('__name__').startAt(text).endAt(`${text}~`).get()).docs;
const hoursKept = async (text) =>
  (await cached(text)).map((doc) => Math.round((doc.get('purgeAt').toMillis() - Date.now()) / 3_600_000));

describe('lookupCode', () => {
  test('merges the sources, and caches each hit for 7 days under one spelling of the code', async () => {
    const { product } = await ask('quick', '012345000065');
    expect(product).toMatchObject({
      title: 'Drill',
      brand: 'Acme',
      specs: { Warranty: '2 years' },
      quotes: Array(7).fill({}),
    });
    expect((await ask('quick', '0012345000065')).product).toEqual(product);

    await ask().then(() => ask());
    expect([await asked(), await hoursKept(code)]).toEqual([2, [168, 168]]);
    expect(JSON.stringify((await cached(code)).map((doc) => doc.data()))).not.toContain(
      process.env.CATALOGUE_KEY,
    );
  });

  test('asks again once the cache is stale, or on a Re-fetch within its limit', async () => {
    process.env.REFETCH_DAILY_ALLOWANCE = '1';
    await ask();
    await Promise.all(
      (await cached(code)).map(({ ref }) => ref.update({ purgeAt: new Date(Date.now() - 1) })),
    );
    await ask().then(() => ask('fresh'));
    expect(await asked()).toBe(6);
    await expect(ask('fresh')).rejects.toMatchObject({ reason: 'allowance' });
  });

  test('says not_found only when every source did, and keeps that an hour', async () => {
    const unknown = unknownCode();
    await addFault({ match: `/feed/${unknown}`, status: 500, times: 1 });
    expect([(await ask('quick', unknown)).status, (await ask('quick', unknown)).status]).toEqual([
      'retry',
      'not_found',
    ]);
    expect([await asked(unknown), await hoursKept(unknown)]).toEqual([3, [1, 1]]);
  });

  test.each([
    ['broken JSON', '{"results": ['],
    [
      'a reply over 2 MB',
      { results: [{ label: 'Huge' }], product: { name: 'Huge' }, padding: 'x'.repeat(2_200_000) },
    ],
    [
      'another code',
      {
        results: [{ label: 'Other', gtin: '036000291452' }],
        product: { name: 'Other', barcode: '036000291452' },
      },
    ],
  ])('takes %s for a failure, and caches nothing', async (_, body) => {
    await addFault({ match: code, status: 200, body });
    expect([await ask(), await cached(code)]).toEqual([
      { status: 'retry', reason: 'source_failed', retryAfterMs: 0 },
      [],
    ]);
    expect(logger.warn).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Source "Sample price feed-\w+" failed: the reply is [\w ]+$/),
    );
  });

  test('uses the source that answered, and leaves one that said 429 alone for its Retry-After', async () => {
    await addFault({ match: `/feed/${code}`, status: 429, headers: { 'retry-after': '120.5' } });
    expect(await ask()).toMatchObject({ status: 'found', retryAfterMs: 120_500 });
    const next = newCode();
    expect((await ask('quick', next)).retryAfterMs).toBeGreaterThan(60_000);
    expect(await asked(next)).toBe(1);
  });

  test('does not wait for a slow source unless asked to be patient', async () => {
    configure({ graceMs: 50 });
    await addFault({ match: `/feed/${code}`, delayMs: 60_000, times: 1 });
    expect(await ask()).toMatchObject({ product: { sources: [expect.anything()] }, retryAfterMs: 0 });
    await addFault({ match: `/feed/${code}`, delayMs: 500 });
    expect(await ask('patient')).toMatchObject({
      product: { quotes: Array(7).fill({}) },
      retryAfterMs: null,
    });
  });

  test('times out when every source hangs', async () => {
    await addFault({ match: code, delayMs: 60_000 });
    expect(await ask()).toMatchObject({ status: 'retry', reason: 'timeout' });
  });

  test('shares a source’s rate between calls, and tells the rest when to come back', async () => {
    configure({ requestsPerSecond: 0.01 });
    const calls = range(2).map(() => range(10).map(newCode));
    const answers = (
      await Promise.all(calls.map((codes) => lookUpCodes({ codes, mode: 'quick' }, { uid })))
    ).flatMap(Object.values);
    expect(await asked(`(${calls.flat().join('|')})`)).toBe(2);
    expect(
      answers.filter(({ reason, retryAfterMs }) => reason === 'source_busy' && retryAfterMs > 50_000).length,
    ).toBeGreaterThanOrEqual(18);
  });

  test('stops at the daily allowance, but still serves the cache', async () => {
    process.env.LOOKUP_DAILY_ALLOWANCE = '1';
    expect([await ask(), await ask('quick', newCode()), await ask()]).toMatchObject([
      { status: 'found' },
      { reason: 'allowance' },
      { status: 'found' },
    ]);
  });

  test('asks only the sources that serve the code’s type', async () => {
    configure({ types: ['ISBN'] });
    expect([await ask(), await asked()]).toEqual([{ status: 'not_found' }, 0]);
  });
});

describe('aiImprove', () => {
  const improve = (kind = 'title') =>
    improveText({ kind, text: `Drill ${uid}`, data: { Voltage: '18 V', Speed: '1,400 rpm' } }, { uid });
  const says = (content, more) =>
    addFault({ match: uid, status: 200, body: { choices: [{ message: { content } }] }, ...more });

  test.each([
    ['title', 79],
    ['description', 3999],
  ])('cuts a long %s at a word', async (kind, length) => {
    await says('word '.repeat(1000));
    expect((await improve(kind)).suggestion).toHaveLength(length);
  });

  test('forbids invention, passes product text as data, and points out new numbers', async () => {
    await says('"Drill 18 V 1400 rpm 5.0 Ah"');
    expect(await improve()).toEqual({ suggestion: 'Drill 18 V 1400 rpm 5.0 Ah', newNumbers: ['5.0'] });
    const [{ text }] = await requestsLike(uid);
    const [system, user] = JSON.parse(text.slice(text.indexOf('{"model"'))).messages;
    expect([
      system.content.includes('Never invent specs'),
      system.content.includes(uid),
      JSON.parse(user.content).text,
    ]).toEqual([true, false, `Drill ${uid}`]);
  });

  test.each([
    ['empty_reply', {}, {}],
    ['timeout', { AI_TIMEOUT_MS: '100' }, { delayMs: 60_000 }],
    ['not_configured', { AI_URL: '' }, {}],
    ['allowance', { AI_DAILY_ALLOWANCE: '0' }, {}],
  ])('fails as %s', async (reason, changed, fault) => {
    Object.assign(process.env, changed);
    await says(' ', fault);
    await expect(improve()).rejects.toMatchObject({ reason });
  });
});
