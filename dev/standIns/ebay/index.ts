import { Router } from 'express';
import { KEYS, type Stack } from '../../run/environment';
import { createGrants } from '../grants';
import { formOf, lasting } from '../support';
import { deletionNotices } from './deletionNotices';
import { createPictureHost } from './pictures';
import { restApis } from './rest';
import { tradingApi, type LiveListing } from './trading';

export function createEbay(stack: Stack) {
  const listings = lasting<LiveListing[]>(stack, 'listings', []);
  const grants = createGrants(stack, {
    service: 'eBay',
    path: '/auth/oauth2/authorize',
    callback: `${stack.addresses.functions}/ebayCallback`,
    suggestedUser: 'sample_seller',
    accepts: (query) => query.client_id === KEYS.clientId && query.redirect_uri === KEYS.ruName,
  });
  const pictures = createPictureHost(grants);

  const router = Router()
    .post('/api/identity/v1/oauth2/token{/:revoke}', (request, response) => {
      if (request.get('authorization') !== `Basic ${btoa(`${KEYS.clientId}:${KEYS.clientSecret}`)}`)
        return response.status(401).json({ error: 'invalid_client' });
      const form = formOf(request);
      if (request.params.revoke)
        return response.json(grants.revoke(grants.redeem(form.token, 'refresh')?.user));
      if (form.grant_type === 'client_credentials') {
        return response.json({
          access_token: grants.issue('app', '', form.scope ?? ''),
          expires_in: 7200,
          token_type: 'Application Access Token',
        });
      }
      const isFirst = form.grant_type === 'authorization_code' && form.redirect_uri === KEYS.ruName;
      const grant = isFirst ? grants.redeem(form.code, 'code') : grants.redeem(form.refresh_token, 'refresh');
      if (!grant)
        return response
          .status(400)
          .json({ error: 'invalid_grant', error_description: 'The grant is invalid or was revoked' });
      response.json({
        access_token: grants.issue('access', grant.user, grant.scope),
        expires_in: 7200,
        token_type: 'User Access Token',
        ...(isFirst && {
          refresh_token: grants.issue('refresh', grant.user, grant.scope),
          refresh_token_expires_in: 47_304_000,
        }),
      });
    })
    .use(
      grants.router,
      pictures.router,
      restApis(grants),
      deletionNotices(stack, grants),
      tradingApi(grants, listings, pictures.sideOf),
    );

  return { router, listings };
}
