import { maxBy, uniq } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { productSchema } from '../../../src/types/product';
import { DAY_MS, db, HOUR_MS, purgeIn, sha256 } from '../platform/firebase';
import { blockTurns, bookTurns, rateRef } from '../platform/limits';
import type { SourceAnswer } from './askSource';
import type { Source } from './sources';

const KEPT_MS = { found: 7 * DAY_MS, not_found: HOUR_MS };

/** One code at one source, as it moves from the cache through the source's rate to an answer. */
export interface Question {
  source: Source;
  code: string;
  answer?: SourceAnswer;
  /** Set when the source itself is to be asked. */
  askAt?: number;
}

const rateName = (source: Source) => `source ${source.name}`;

// A changed mapping must not be served what the old one made.
const cacheRef = ({ source, code }: Question) =>
  db
    .collection('lookupCache')
    .doc(`${code}-${sha256([source.name, source.url, source.map, source.currency].join('\n')).slice(0, 12)}`);

/** In one read, answers from the cache and from each source's standing request to slow down. */
export async function recall(questions: Question[], useCache: boolean): Promise<void> {
  if (!questions.length) return;
  const sources = uniq(questions.map(({ source }) => source));
  const snapshots = await db.getAll(
    ...sources.map((source) => rateRef(rateName(source))),
    ...(useCache ? questions.map(cacheRef) : []),
  );
  questions.forEach((question, index) => {
    const cached = snapshots[sources.length + index]?.data();
    const product = productSchema.nullable().safeParse(cached?.product).data;
    const blockedMs = Number(snapshots[sources.indexOf(question.source)]?.get('blockedUntil')) - Date.now();
    if (product !== undefined && cached?.purgeAt.toMillis() > Date.now()) {
      question.answer = product ? { status: 'found', product } : { status: 'not_found' };
    } else if (blockedMs > 0) {
      question.answer = { status: 'busy', retryAfterMs: blockedMs };
    }
  });
}

/** Gives each open question its turn under its source's rate, or tells it when to come back. */
export async function schedule(questions: Question[], horizonMs: number): Promise<void> {
  const open = questions.filter(({ answer }) => !answer);
  await Promise.all(
    uniq(open.map(({ source }) => source)).map(async (source) => {
      const own = open.filter((question) => question.source === source);
      const { booked, nextAt } = source.requestsPerSecond
        ? await bookTurns(
            rateName(source),
            { limit: 1, windowMs: 1000 / source.requestsPerSecond },
            own.length,
            horizonMs,
          )
        : { booked: own.map(() => 0), nextAt: 0 };
      own.forEach((question, index) => {
        question.askAt = booked[index];
        if (question.askAt === undefined)
          question.answer = { status: 'busy', retryAfterMs: Math.ceil(nextAt - Date.now()) };
      });
    }),
  );
}

/** Keeps what the sources said: hits, misses and requests to slow down. Failures are only logged. */
export async function remember(asked: Question[]): Promise<void> {
  const batch = db.batch();
  for (const question of asked) {
    const { answer, source } = question;
    if (answer?.status === 'failed') logger.warn(`Source "${source.name}" failed: ${answer.problem}`);
    if (answer?.status === 'found' || answer?.status === 'not_found') {
      batch.set(cacheRef(question), {
        product: answer.status === 'found' ? answer.product : null,
        ...purgeIn(KEPT_MS[answer.status]),
      });
    }
  }
  const waits = asked.flatMap(({ source, answer }) =>
    answer?.status === 'busy' ? { source, ms: answer.retryAfterMs } : [],
  );
  const blocks = uniq(waits.map(({ source }) => source)).map((source) =>
    blockTurns(rateName(source), maxBy(waits, (wait) => (wait.source === source ? wait.ms : 0))!.ms),
  );
  if (asked.length) await Promise.all([batch.commit(), ...blocks]);
}
