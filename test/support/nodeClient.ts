import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/client/emulators';
import { addAccount } from '../../dev/samples/records';
import { APP_RETURN_URL } from '../../src/types/calls';
import { addresses, newEmail, PASSWORD } from './standIns';

/** The app's own cloud services, in Node. */
export function newClient() {
  const { cloud, ...rest } = connectToEmulators(addresses, inMemoryPersistence, randomUUID());
  return { ...cloud, ...rest };
}

export async function newSeller() {
  const [client, email] = [newClient(), newEmail()];
  const uid = await addAccount(email, PASSWORD);
  await client.auth.signInWithPassword(email, PASSWORD);
  return { ...client, email, uid };
}

/** Agrees on a consent page, and gives the callback's address and what it forwards to the app. */
export async function giveConsent({ call }, provider: 'ebay' | 'drive', user: string) {
  const { url } = await call(`${provider}Connect`, { returnUrl: APP_RETURN_URL });
  const next = async (address, init = {}) =>
    (await fetch(address, { ...init, redirect: 'manual' })).headers.get('location');
  const callback = await next(url, { method: 'POST', body: new URLSearchParams({ user, agree: 'yes' }) });
  return { callback, answer: Object.fromEntries(new URL(await next(callback)).searchParams) };
}

export async function connect(client, provider: 'ebay' | 'drive', user: string) {
  await client.call('finishConnect', (await giveConsent(client, provider, user)).answer);
}

export const closeClients = () => Promise.all(getApps().map(deleteApp));
export const reasonOf = (work: Promise<unknown>) =>
  work.then(
    () => 'ok',
    ({ reason }) => reason,
  );
