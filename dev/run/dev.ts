import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { retry } from 'es-toolkit';
import { DEV_PORT } from '../addresses';
import { SAMPLE_LOGIN } from '../samples/login';
import { stackAt } from './environment';
import { launch, script } from './lifetime';
import { startStack } from './stack';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('--lan needs a network, and this computer is not on one.');
  return found.address;
}

script(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const stack = stackAt('dev', DEV_PORT, lan ? lanAddress() : undefined);
  const { app, host, ports } = stack.addresses;
  const LOOKUP_SOURCES = process.env.LOOKUP_SOURCES;

  console.log('Starting the emulators and the stand-in servers…');
  await startStack(stack, { keepData: true, settings: LOOKUP_SOURCES ? { LOOKUP_SOURCES } : {} });
  await (await import('../samples/sampleAccount')).addSampleAccount();

  const expo = launch('expo', ['start', 'dev', '--port', String(ports.app), lan ? '--lan' : '--localhost'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, NODE_OPTIONS: '--dns-result-order=ipv4first' },
  });
  await retry(() => fetch(app), { retries: 240, delay: 500 });
  console.log(`
Shelfwren is running. Ctrl-C stops it and keeps your data.

  App                 ${app}${lan ? `\n  On a phone          exp://${host}:${ports.app}` : ''}
  Mail and barcodes   http://localhost:${ports.standIns}
  Sign in with        ${SAMPLE_LOGIN.email} / ${SAMPLE_LOGIN.password}
`);
  const [code] = await once(expo, 'exit');
  if (code) throw new Error('Expo stopped.');
}, 0);
