// Builds what ships, and fails if anything from outside the product is in it.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runToEnd, script } from '../dev/run/lifetime';
import { SAMPLE_LOGIN } from '../dev/samples/login';

const OUTPUT = '.local/release';
const TOOLING = /^[./]*(dev|test|bench|scripts)\//;

function check(name: string, bundle: string, entry: string): void {
  const sources: string[] = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  if (!sources.includes(entry))
    throw new Error(`The source map of the ${name} bundle does not list ${entry}.`);
  const bytes = readFileSync(bundle);
  const strays = [
    ...sources.filter((path) => TOOLING.test(path)),
    ...[...Object.values(SAMPLE_LOGIN), 'demo-shelfwren'].filter((text) => bytes.includes(text)),
  ];
  if (strays.length) throw new Error(`The ${name} bundle holds ${strays.join(', ')}.`);
  console.log(`${name}: ${sources.length} modules, ${(bytes.length / 1e6).toFixed(1)} MB, nothing from dev/`);
}

script(async () => {
  await runToEnd('npm', ['run', '--silent', 'build:functions']);
  check('functions', 'functions/lib/index.js', '../src/index.ts');

  // Hermes's compiler has no build for Linux on Arm.
  const plainScript = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runToEnd(
    'expo',
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      OUTPUT,
      ...plainScript,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  for (const platform of ['ios', 'android']) {
    const folder = join(OUTPUT, '_expo/static/js', platform);
    check(
      platform,
      join(
        folder,
        readdirSync(folder).find((name) => !name.endsWith('.map'))!,
      ),
      '/App.tsx',
    );
  }
});
