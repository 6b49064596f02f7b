import { delay } from 'es-toolkit';
import { Fault } from '../../../src/types/fault';
import { atomically } from './atomically';
import { DAY_MS, db, purgeIn, sha256 } from './firebase';
import { userRef } from './records';

export interface Rate {
  limit: number;
  windowMs: number;
}

interface Turns {
  times?: number[];
  blockedUntil?: number;
}

export const rateRef = (name: string) => db.collection('rateLimits').doc(sha256(name));

/**
 * Books up to `count` turns under a rate that all instances share, none later than `horizonMs` from now.
 * Gives the time of each, and the time from which more can be had.
 */
export function bookTurns(name: string, { limit, windowMs }: Rate, count: number, horizonMs: number) {
  return atomically(async ({ get, put }) => {
    const { times = [], blockedUntil = 0 } = (await get<Turns>(rateRef(name))) ?? {};
    const now = Date.now();
    const next = () => Math.max(now, blockedUntil, (times.at(-limit) ?? -Infinity) + windowMs);
    const booked: number[] = [];
    while (booked.length < count && next() <= now + horizonMs) {
      booked.push(next());
      times.push(next());
    }
    if (booked.length) put(rateRef(name), { times: times.slice(-limit), ...purgeIn(windowMs + DAY_MS) });
    return { booked, nextAt: next() };
  });
}

export async function blockTurns(name: string, ms: number): Promise<void> {
  await rateRef(name).set({ blockedUntil: Date.now() + ms, ...purgeIn(ms + DAY_MS) }, { merge: true });
}

export const waitUntil = (time: number, signal?: AbortSignal) =>
  time > Date.now() ? delay(time - Date.now(), { signal }) : undefined;

/** Waits for one turn, and refuses if it is further off than `horizonMs`. */
export async function takeTurn(name: string, rate: Rate, horizonMs = 0): Promise<void> {
  const [time] = (await bookTurns(name, rate, 1, horizonMs)).booked;
  if (time === undefined) throw new Fault('too_often');
  await waitUntil(time);
}

/** Takes up to `wanted` from a user's allowance for the UTC day, and says how many it got. */
export function spendAllowance(
  uid: string,
  kind: string,
  wanted: number,
  allowance: number,
): Promise<number> {
  const ref = userRef(uid)
    .collection('usage')
    .doc(`${kind}-${new Date().toISOString().slice(0, 10)}`);
  return atomically(async ({ get, put }) => {
    const { used = 0 } = (await get<{ used: number }>(ref)) ?? {};
    const granted = Math.max(0, Math.min(wanted, allowance - used));
    if (granted) put(ref, { used: used + granted, ...purgeIn(35 * DAY_MS) });
    return granted;
  });
}

export async function requireAllowance(
  uid: string,
  kind: string,
  wanted: number,
  allowance: number,
): Promise<void> {
  if ((await spendAllowance(uid, kind, wanted, allowance)) < wanted) throw new Fault('allowance');
}
