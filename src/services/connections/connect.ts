import { Fault } from '../../types/fault';
import type { Provider } from '../../types/records';
import type { Workspace } from '../workspace';

/** The consent page hands its one-time code back to the app, and the server accepts it only from the account that began. */
export async function connect(
  workspace: Workspace,
  provider: Provider,
): Promise<'connected' | 'declined' | 'closed'> {
  const { call, returnUrl } = workspace;
  const { url } = await call(`${provider}Connect`, { returnUrl });
  const returned = await workspace.openConsent(url, returnUrl);
  if (!returned) return 'closed';

  const { searchParams } = new URL(returned);
  const [code, state] = [searchParams.get('code'), searchParams.get('state')];
  if (!code) return 'declined';
  if (!state || state !== new URL(url).searchParams.get('state')) throw new Fault('link_expired');
  await call('finishConnect', { state, code });
  await workspace.sync.flush();
  return 'connected';
}
