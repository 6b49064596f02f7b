import { attempt, clamp, isPlainObject, memoize } from 'es-toolkit';
import jsonata from 'jsonata';
import type { Product } from '../../../src/types/product';
import { readUpTo } from '../platform/http';
import { cleanProduct, isSameCode } from './cleanProduct';
import { fillSettings, settingsIn, type Source } from './sources';

export const LOOKUP_TIMEOUT_MS = 10_000;
const REPLY_BYTES = 2 * 1024 * 1024;
const SLOW_DOWN = { usualMs: 10_000, longestMs: 24 * 60 * 60 * 1000 };

export type SourceAnswer =
  | { status: 'found'; product: Product }
  | { status: 'not_found' }
  | { status: 'busy'; retryAfterMs: number }
  | { status: 'timeout' }
  /** `problem` is our own wording: a reply or a URL can hold the source's key. */
  | { status: 'failed'; problem: string };

const failed = (problem: string): SourceAnswer => ({ status: 'failed', problem });
const compiled = memoize((map: string) => jsonata(map));

function withoutKeys(source: Source, json: string): string {
  return settingsIn(source.url + JSON.stringify(source.headers))
    .map((name) => process.env[name] ?? '')
    .filter((value) => value.length >= 6 && !URL.canParse(value))
    .flatMap((value) => [value, encodeURIComponent(value)])
    .reduce((text, key) => text.replaceAll(key, ''), json);
}

export async function readReply(source: Source, code: string, body: string): Promise<SourceAnswer> {
  const [broken, reply] = attempt(() => JSON.parse(body) as unknown);
  if (broken) return failed('the reply is not JSON');

  let mapped: unknown;
  try {
    mapped = JSON.parse(
      withoutKeys(source, JSON.stringify((await compiled(source.map).evaluate(reply, { code })) ?? null)),
    );
  } catch (error) {
    const { code: kind, position } = error as jsonata.JsonataError;
    return failed(`map stopped with ${kind} at character ${position}`);
  }
  const [raw] = [mapped].flat();
  if (raw == null || (isPlainObject(raw) && !Object.keys(raw).length)) return { status: 'not_found' };
  if (!isPlainObject(raw)) return failed('map did not give an object');

  const echoed = [raw.code].flat().filter(Boolean);
  if (echoed.length && !echoed.some((value) => isSameCode(value, code)))
    return failed('the reply is for another code');

  const origin = attempt(() => new URL(fillSettings(source.url)).origin)[1] ?? undefined;
  const product = cleanProduct(raw, {
    code,
    source: source.name,
    currency: source.currency,
    origin,
    now: Date.now(),
  });
  return product.title ? { status: 'found', product } : failed('map gave no title');
}

function waitAskedBy(response: Response): number {
  const header = response.headers.get('retry-after') ?? '';
  return Math.ceil(
    clamp(
      Number(header) * 1000 || Date.parse(header) - Date.now() || SLOW_DOWN.usualMs,
      1000,
      SLOW_DOWN.longestMs,
    ),
  );
}

export async function askSource(source: Source, code: string, signal: AbortSignal): Promise<SourceAnswer> {
  try {
    const response = await fetch(fillSettings(source.url).replaceAll('{code}', code), {
      headers: Object.entries({ accept: 'application/json', ...source.headers }).map(
        ([name, value]): [string, string] => [name, fillSettings(value)],
      ),
      // A redirect would carry a key in a header to whichever host it names.
      redirect: settingsIn(JSON.stringify(source.headers)).length ? 'manual' : 'follow',
      signal,
    });
    if (!response.ok) await response.body?.cancel();
    if (source.notFoundStatuses.includes(response.status)) return { status: 'not_found' };
    if (source.slowDownStatuses.includes(response.status))
      return { status: 'busy', retryAfterMs: waitAskedBy(response) };
    if (!response.ok) return failed(`HTTP status ${response.status}`);
    const body = await readUpTo(response, REPLY_BYTES);
    return body
      ? await readReply(source, code, new TextDecoder().decode(body))
      : failed('the reply is over 2 MB');
  } catch {
    return signal.aborted ? { status: 'timeout' } : failed('it could not be reached');
  }
}
