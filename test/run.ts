// Starts what the tests need and runs them. With --journeys, the other arguments go to Playwright.
import { stackAt } from '../dev/run/environment';
import { runToEnd, script } from '../dev/run/lifetime';
import { checkPrerequisites, findChromium } from '../dev/run/prerequisites';
import { startStack } from '../dev/run/stack';
import { buildForWeb, serveWebBuild } from '../dev/run/webBuild';

const [flag, ...rest] = process.argv.slice(2);
const onlyJourneys = flag === '--journeys';

script(async () => {
  findChromium();
  const stack = stackAt('test', 18_081);
  console.log('Starting the emulators and building the app…');
  await checkPrerequisites(stack);
  await Promise.all([
    buildForWeb('dev', stack, '--no-minify'),
    // Over a run this short, Java's optimising compiler costs more than it saves.
    startStack(stack, { settings: { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1' } }).then(
      () => onlyJourneys || runToEnd('jest', ['--maxWorkers', '2']),
    ),
  ]);
  await serveWebBuild('dev', stack);
  await runToEnd('playwright', ['test', ...(onlyJourneys ? rest : [])]);
});
