import { createWriteStream, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { startStandIns } from '../standIns/server';
import { environmentOf, LOOPBACK, ROOT, type Stack } from './environment';
import { launch } from './lifetime';
import { checkPrerequisites } from './prerequisites';

interface Options {
  /** Whether data is carried from one run to the next. */
  keepData?: boolean;
  /** Replaces some of the functions' settings. */
  settings?: Record<string, string>;
}

// The functions run from a copy, so that the real settings in functions/.env can never reach the emulator.
async function writeProject({ folder, bindTo, addresses: { ports } }: Stack): Promise<void> {
  const at = (port: number, host = LOOPBACK) => ({ host, port });
  const emulators = {
    auth: at(ports.auth, bindTo),
    firestore: { ...at(ports.firestore, bindTo), websocketPort: ports.firestoreSocket },
    functions: at(ports.functions, bindTo),
    hub: at(ports.hub),
    logging: at(ports.logging),
    eventarc: at(ports.eventarc),
    tasks: at(ports.tasks),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  mkdirSync(join(folder, 'functions'), { recursive: true });
  writeFileSync(
    join(folder, 'firebase.json'),
    JSON.stringify({
      emulators,
      firestore: { rules: 'firestore.rules' },
      functions: { source: 'functions', runtime: 'nodejs22' },
    }),
  );
  writeFileSync(join(folder, 'functions/package.json'), JSON.stringify(functionsPackage));
  rmSync(join(folder, 'firestore.rules'), { force: true });
  symlinkSync(join(ROOT, 'firestore.rules'), join(folder, 'firestore.rules'));

  const bundle = await context({
    entryPoints: [join(ROOT, 'functions/src/index.ts')],
    outfile: join(folder, 'functions', functionsPackage.main),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await bundle.rebuild();
  await bundle.watch();
}

function startEmulators({ folder, addresses }: Stack, keepData: boolean): Promise<void> {
  const logFile = join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  const saving = keepData ? ['--import', 'saved', '--export-on-exit'] : [];
  // In CI mode the CLI does not fetch its message of the day.
  const firebase = launch(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', addresses.projectId, ...saving],
    {
      cwd: folder,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: { ...process.env, CI: '1' },
    },
  );
  firebase.stderr!.pipe(log, { end: false });
  return new Promise((resolve, reject) => {
    const fail = () =>
      reject(
        new Error(
          `The emulators did not start. Has "firebase setup:emulators:firestore" been run? See ${relative(ROOT, logFile)}.`,
        ),
      );
    firebase.once('exit', fail);
    createInterface(firebase.stdout!).on('line', (line) => {
      log.write(`${line}\n`);
      if (line.includes('Failed to load function definition')) fail();
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

/** Starts the emulators and the stand-ins, and points this process and its children at them. */
export async function startStack(stack: Stack, { keepData = false, settings }: Options = {}): Promise<void> {
  await checkPrerequisites(stack);
  if (!keepData)
    for (const name of ['media', 'stand-ins'])
      rmSync(join(stack.folder, name), { recursive: true, force: true });
  Object.assign(process.env, environmentOf(stack), settings);
  await writeProject(stack);
  await Promise.all([startStandIns(stack), startEmulators(stack, keepData)]);
}
