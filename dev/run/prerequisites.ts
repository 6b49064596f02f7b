import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import type { Stack } from './environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

async function isBusy(port: number, host: string): Promise<boolean> {
  const probe = createServer().listen(port, host);
  return once(probe, 'listening').then(
    () => once(probe.close(), 'close').then(() => false),
    ({ code }: NodeJS.ErrnoException) => code === 'EADDRINUSE',
  );
}

export async function checkPrerequisites({ addresses, bindTo }: Stack): Promise<void> {
  if (process.versions.node.localeCompare('20.19', 'en', { numeric: true }) < 0)
    throw new Error('Node 20.19 or newer is needed.');
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Error('Java was not found. The Firestore emulator needs Java 17 or newer.');
  if (!which.sync('firebase', { nothrow: true }))
    throw new Error('The Firebase CLI was not found. The README says which version to install.');
  for (const port of Object.values(addresses.ports)) {
    if ((await isBusy(port, bindTo)) || (await isBusy(port, '::1')))
      throw new Error(`Port ${port} is in use. Stop what is using it and try again.`);
  }
}

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on the PATH, or name it in CHROMIUM_PATH.');
  return path;
}
