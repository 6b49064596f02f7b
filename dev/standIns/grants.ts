import { randomUUID } from 'node:crypto';
import { escape } from 'es-toolkit';
import { Router, type Request } from 'express';
import type { Stack } from '../run/environment';
import { formOf, lasting, page } from './support';

type Kind = 'code' | 'refresh' | 'access' | 'app';

interface Consent {
  service: string;
  path: string;
  callback: string;
  suggestedUser: string;
  accepts(query: Request['query']): boolean;
}

export type Grants = ReturnType<typeof createGrants>;

/** The OAuth side that eBay and Google share: a consent page, one-time codes and tokens. */
export function createGrants(stack: Stack, { service, path, callback, suggestedUser, accepts }: Consent) {
  const issued = lasting<Record<string, { kind: Kind; user: string; scope: string }>>(
    stack,
    `${service}-grants`,
    {},
  );

  // Real codes hold characters that must be encoded exactly once.
  function issue(kind: Kind, user: string, scope: string): string {
    const token = `v^1#${kind}#${user}#${randomUUID()}`;
    issued[token] = { kind, user, scope };
    return token;
  }

  function redeem(token = '', ...kinds: Kind[]) {
    const grant = issued[token];
    if (grant?.kind === 'code') delete issued[token];
    return grant && kinds.includes(grant.kind) ? grant : undefined;
  }

  function revoke(user: string | undefined, kind?: unknown): void {
    for (const [token, grant] of Object.entries(issued))
      if (grant.user === user && (!kind || grant.kind === kind)) delete issued[token];
  }

  const form = `<form method="post"><p>Shelfwren asks to use your account.
    <p><label>Account <input name="user" value="${escape(suggestedUser)}" pattern="[!-~]+" required></label>
    <p><button name="agree" value="yes">Agree</button> <button>Not now</button></form>`;

  const router = Router()
    .all(path, (request, response) => {
      if (!accepts(request.query) || request.query.response_type !== 'code')
        return response.status(400).send(page('Invalid request', ''));
      if (request.method === 'GET') return response.send(page(`${service} stand-in`, form));
      const { user = '', agree } = formOf(request);
      const answer: Record<string, string> = agree
        ? { code: issue('code', user, String(request.query.scope)) }
        : { error: 'access_denied' };
      response.redirect(
        `${callback}?${new URLSearchParams({ state: String(request.query.state), ...answer })}`,
      );
    })
    // What a changed password does. With ?kind=access, only the access tokens end.
    .post('/revoke-all/:user', ({ params, query }, response) =>
      response.json(revoke(params.user, query.kind)),
    );

  return { router, issue, redeem, revoke };
}
