import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { OFFLINE, ROOT } from './environment';

const children = new Set<ChildProcess>();
let stopping = false;

/** Starts a program that is stopped when this script ends. */
export function launch(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE, ...options.env },
  });
  children.add(child);
  return child.once('close', () => children.delete(child)).once('exit', () => children.delete(child));
}

export async function runToEnd(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  const [code] = await once(launch(command, args, options), 'exit');
  if (code !== 0) throw new Error(`${command} failed.`);
}

async function stop(exitCode: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  // One SIGINT, to the programs themselves: the Firebase CLI needs its emulators alive to save their data.
  await Promise.all([...children].map((child) => child.kill('SIGINT') && once(child, 'exit')));
  process.exit(exitCode);
}

/** Runs a script's body, then stops what it started. A failure is one line. */
export function script(body: () => Promise<unknown>, exitCodeOnSignal = 130): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(exitCodeOnSignal));
  body().then(
    () => stop(0),
    (error: Error) => {
      if (!stopping) console.error(error.message);
      return stop(1);
    },
  );
}
