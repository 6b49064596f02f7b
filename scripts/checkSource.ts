// Tries one product source with the functions' own code, live or on a saved reply.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { askSource, LOOKUP_TIMEOUT_MS, readReply } from '../functions/src/lookup/askSource';
import { parseSource, requireSettingsOf } from '../functions/src/lookup/sources';
import { parseBarcode } from '../src/domain/barcode';
import { weighQuotes } from '../src/domain/priceHint';

const readText = (path: string) =>
  new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));

async function check() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { reply: { type: 'string' } },
  });
  const [file, text] = positionals;
  if (!file || !text) throw new Error('Usage: npm run source:check -- SOURCE.json CODE [--reply FILE]');
  const barcode = parseBarcode(text);
  if (!barcode.ok) throw new Error(`${text} is not a product code (${barcode.reason.replace('_', ' ')})`);

  const source = parseSource(JSON.parse(readText(file)));
  const answer = values.reply
    ? await readReply(source, barcode.code, readText(values.reply))
    : await askSource(requireSettingsOf(source), barcode.code, AbortSignal.timeout(LOOKUP_TIMEOUT_MS));

  switch (answer.status) {
    case 'found': {
      const { quotes } = answer.product;
      return {
        ...answer,
        hint: weighQuotes(quotes, source.currency ?? quotes[0]?.currency ?? '', Date.now()).hint,
      };
    }
    case 'busy':
      return { status: 'failed', problem: `it asks for a wait of ${answer.retryAfterMs / 1000} s` };
    case 'timeout':
      return { status: 'failed', problem: 'it did not answer in time' };
    default:
      return answer;
  }
}

check().then(
  (result) => {
    console.log(JSON.stringify(result, null, 2));
    process.exitCode = result.status === 'failed' ? 1 : 0;
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 2;
  },
);
