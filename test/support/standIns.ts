import { randomUUID } from 'node:crypto';
import { runningStack } from '../../dev/run/environment';
import { seriesCode } from '../../dev/samples/products';
import type { FaultRule } from '../../dev/standIns/faults';

export const { addresses } = runningStack();
export const PASSWORD = 'a-test-password';

export const unique = (prefix = 'seller') => `${prefix}-${randomUUID().slice(0, 8)}`;
export const newEmail = () => `${unique()}@example.test`;

/** A known code that is in no cache, for the sample product at that place in the list. */
export const newCode = (product = 0) =>
  seriesCode(40 * Math.floor(25_000 + Math.random() * 2_400_000) + product);

export const post = (path: string, body?: unknown) =>
  fetch(addresses.standIns + path, { method: 'POST', body: JSON.stringify(body) });
const get = async (path: string) => (await fetch(addresses.standIns + path)).json();

/** Resolves to a function that ends the fault. */
export async function addFault(rule: FaultRule) {
  await post('/faults', rule);
  return () => post('/faults', { ...rule, times: 0 });
}

export const requestsLike = (match: string) => get(`/requests?${new URLSearchParams({ match })}`);
export const mailTo = async (email: string) => (await get('/state')).mail.filter(({ to }) => to === email);
export const codeMailedTo = async (email: string): Promise<string> =>
  (await mailTo(email))[0].text.match(/\d{6}/)[0];
export const listingsOf = async (name: string) =>
  (await get('/state')).listings.filter(({ seller }) => seller === name);

/** Every path in one user's Drive. */
export async function driveOf(name: string) {
  const files = (await get('/state')).drive.filter(({ owner }) => owner === name);
  const pathOf = (file) =>
    (file.parents ? `${pathOf(files.find(({ id }) => id === file.parents[0]))}/` : '') + file.name;
  return files.map((file) => ({ ...file, path: pathOf(file) }));
}
