import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import { LOOPBACK, ROOT, type Stack } from './environment';
import { runToEnd } from './lifetime';

const folderOf = (project: string, { addresses }: Stack) =>
  join(ROOT, project, 'dist', String(addresses.ports.app));

/** Makes the optimised browser build of the entry in `project`. */
export function buildForWeb(project: string, stack: Stack, ...flags: string[]): Promise<void> {
  return runToEnd(
    'expo',
    ['export', ...flags, '--platform', 'web', '--output-dir', folderOf(project, stack), project],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

export async function serveWebBuild(project: string, stack: Stack): Promise<void> {
  const root = folderOf(project, stack);
  const app = express().use(express.static(root, { dotfiles: 'allow' }), (_, response) =>
    response.sendFile('index.html', { root }),
  );
  await once(app.listen(stack.addresses.ports.app, LOOPBACK), 'listening');
}
