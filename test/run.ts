// Starts what the tests need and runs them. With --journeys, the other arguments go to Playwright.
import { stackAt } from '../dev/run/environment';
import { runToEnd, script } from '../dev/run/lifetime';
import { findChromium } from '../dev/run/prerequisites';
import { startStack } from '../dev/run/stack';
import { buildForWeb, serveWebBuild } from '../dev/run/webBuild';

const [flag, ...rest] = process.argv.slice(2);
const onlyJourneys = flag === '--journeys';

script(async () => {
  findChromium();
  const stack = stackAt('test', 18_081);
  console.log('Starting the emulators and building the app…');
  await Promise.all([startStack(stack, { settings: { AI_TIMEOUT_MS: '3000' } }), buildForWeb('dev', stack)]);
  await serveWebBuild('dev', stack);
  if (!onlyJourneys) await runToEnd('jest', ['--maxWorkers', '2']);
  await runToEnd('playwright', ['test', ...(onlyJourneys ? rest : [])]);
});
