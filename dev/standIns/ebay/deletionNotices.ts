import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { Router } from 'express';
import type { Stack } from '../../run/environment';
import type { Grants } from '../grants';
import { guard, refuse } from './guard';

/** The Notification API's public key, and a way to have a signed notice sent. With ?tampered, the body is changed after signing. */
export function deletionNotices({ addresses }: Stack, grants: Grants): Router {
  const kid = randomUUID();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  return Router()
    .get('/api/commerce/notification/v1/public_key/:kid', guard(grants), ({ params }, response) => {
      if (params.kid !== kid) return refuse(response, 404, 195001, 'The key id was not found');
      response.json({
        key: String(publicKey.export({ type: 'spki', format: 'pem' })).replaceAll('\n', ''),
        algorithm: 'ECDSA',
        digest: 'SHA1',
      });
    })
    .post('/close-account/:user', async ({ params, query }, response) => {
      const body = JSON.stringify({
        metadata: { topic: 'MARKETPLACE_ACCOUNT_DELETION' },
        notification: { data: { username: params.user, userId: `id-${params.user}` } },
      });
      const signature = sign('sha1', Buffer.from('tampered' in query ? '{}' : body), privateKey).toString(
        'base64',
      );
      const headers = {
        'content-type': 'application/json',
        'x-ebay-signature': btoa(JSON.stringify({ alg: 'ecdsa', kid, signature, digest: 'SHA1' })),
      };
      response.sendStatus(
        (await fetch(`${addresses.functions}/ebayAccountDeletion`, { method: 'POST', headers, body })).status,
      );
    });
}
