import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Request } from 'express';
import type { Stack } from '../run/environment';

export const formOf = ({ body }: Request) => Object.fromEntries(new URLSearchParams(String(body ?? '')));
export const jsonOf = <T>({ body }: Request) => JSON.parse(String(body)) as T;
export const bearerOf = (request: Request) => request.get('authorization')?.match(/^Bearer (.+)/)?.[1] ?? '';

/** State that is written out when the process ends, and read back at the next start. */
export function lasting<T>({ folder }: Stack, name: string, initial: T): T {
  const file = join(folder, 'stand-ins', `${name}.json`);
  const state = existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as T) : initial;
  mkdirSync(dirname(file), { recursive: true });
  process.on('exit', () => writeFileSync(file, JSON.stringify(state)));
  return state;
}

export function page(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><link rel="icon" href="data:,">
<style>
  body { max-width: 1000px; margin: 0 auto; padding: 20px; font: 16px/1.5 system-ui; color: #211b36; background: #fbf7ef }
  article, figure { margin: 0 0 12px; padding: 16px 28px; border: 1px solid #e4dfe8; border-radius: 16px; background: #fff }
  .codes { display: grid; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)); gap: 24px }
  input, button { padding: 10px 16px; font: inherit }
</style><h1>${title}</h1>${body}</html>`;
}
