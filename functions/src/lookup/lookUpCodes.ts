import { uniq } from 'es-toolkit';
import { localUseOf, parseBarcode } from '../../../src/domain/barcode';
import type { LookupAnswer } from '../../../src/types/calls';
import { Fault } from '../../../src/types/fault';
import type { OwnerHandler } from '../platform/calls';
import { DAY_MS } from '../platform/firebase';
import { requireAllowance, spendAllowance, waitUntil } from '../platform/limits';
import { countSetting } from '../platform/settings';
import { askSource, LOOKUP_TIMEOUT_MS } from './askSource';
import { mergeProducts } from './cleanProduct';
import { recall, remember, schedule, type Question } from './questions';
import { configuredSources, serves } from './sources';

/** A backlog books only a little ahead, which leaves room for the single code that a seller is looking at. */
const HORIZON_MS = { single: 7000, backlog: 3000 };

/** Asks one code's sources at once. Unless `patient`, each has only its grace time once the product is known. */
async function ask(questions: Question[], patient: boolean): Promise<void> {
  const open = questions
    .filter(({ answer }) => !answer)
    .map((question) => ({ question, stop: new AbortController() }));
  const timers = open.map(({ stop }) => setTimeout(() => stop.abort(), LOOKUP_TIMEOUT_MS));
  const hurryIfKnown = () => {
    if (patient || !questions.some(({ answer }) => answer?.status === 'found')) return;
    timers.push(...open.map(({ question, stop }) => setTimeout(() => stop.abort(), question.source.graceMs)));
  };

  hurryIfKnown();
  await Promise.all(
    open.map(async ({ question, stop }) => {
      await waitUntil(question.askAt!, stop.signal)?.catch(() => {});
      question.answer = await askSource(question.source, question.code, stop.signal);
      hurryIfKnown();
    }),
  );
  timers.forEach(clearTimeout);
}

function conclude(questions: Question[], patient: boolean): LookupAnswer {
  const answers = questions.map(({ answer }) => answer);
  const products = answers.flatMap((answer) => (answer?.status === 'found' ? answer.product : []));
  const waits = answers.flatMap((answer) => (answer?.status === 'busy' ? answer.retryAfterMs : []));
  const timedOut = answers.some((answer) => answer?.status === 'timeout');

  if (products.length) {
    const retryAfterMs = timedOut && !patient ? 0 : waits.length ? Math.min(...waits) : null;
    return { status: 'found', product: products.reduce(mergeProducts), retryAfterMs };
  }
  if (answers.every((answer) => answer?.status === 'not_found')) return { status: 'not_found' };
  if (answers.includes(undefined))
    return { status: 'retry', reason: 'allowance', retryAfterMs: DAY_MS - (Date.now() % DAY_MS) };
  if (waits.length) return { status: 'retry', reason: 'source_busy', retryAfterMs: Math.min(...waits) };
  return { status: 'retry', reason: timedOut ? 'timeout' : 'source_failed', retryAfterMs: 0 };
}

export const lookUpCodes: OwnerHandler<'lookupCode'> = async ({ codes, mode }, { uid }) => {
  const sources = configuredSources();
  const byCode = new Map<string, Question[]>();
  const lookupCodes = codes.map((text) => {
    const barcode = parseBarcode(text, 'ean8');
    if (!barcode.ok) throw new Fault('invalid');
    const { code, type } = barcode;
    byCode.set(
      code,
      localUseOf(code)
        ? []
        : sources.filter((source) => serves(source, type)).map((source) => ({ source, code })),
    );
    return code;
  });
  const questions = [...byCode.values()].flat();
  const patient = mode === 'patient';

  if (mode === 'fresh')
    await requireAllowance(uid, 'refetch', byCode.size, countSetting('REFETCH_DAILY_ALLOWANCE', 200));
  await recall(questions, mode !== 'fresh');
  await schedule(questions, byCode.size === 1 ? HORIZON_MS.single : HORIZON_MS.backlog);

  const toAsk = questions.filter(({ answer }) => !answer);
  const wanted = uniq(toAsk.map(({ code }) => code));
  const granted =
    wanted.length &&
    (await spendAllowance(uid, 'lookup', wanted.length, countSetting('LOOKUP_DAILY_ALLOWANCE', 10_000)));
  await Promise.all(wanted.slice(0, granted).map((code) => ask(byCode.get(code)!, patient)));
  await remember(toAsk);

  return Object.fromEntries(
    codes.map((text, index) => [text, conclude(byCode.get(lookupCodes[index]!)!, patient)]),
  );
};
