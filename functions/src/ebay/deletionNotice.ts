import { createPublicKey, verify } from 'node:crypto';
import { attempt } from 'es-toolkit';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { forgetConnection } from '../oauth/connections';
import { tokens } from '../oauth/tokens';
import type { Endpoint } from '../platform/calls';
import { HOUR_MS, sha256 } from '../platform/firebase';
import { setting } from '../platform/settings';
import { cached } from './cache';
import { asApp } from './oauth';
import { callRest, EbayRefusal } from './rest';

const signatureSchema = z.object({ kid: z.string().regex(/^[\w-]{1,100}$/), signature: z.string() });
const noticeSchema = z.object({ notification: z.object({ data: z.object({ userId: z.string() }) }) });

async function isFromEbay(request: Request): Promise<boolean> {
  const [, header] = attempt(() =>
    signatureSchema.parse(JSON.parse(atob(request.get('x-ebay-signature') ?? ''))),
  );
  if (!header) return false;
  const reply = await cached(`key ${header.kid}`, HOUR_MS, () =>
    asApp((token) =>
      callRest(z.object({ key: z.string() }), {
        token,
        path: `/commerce/notification/v1/public_key/${header.kid}`,
      }),
    ),
  ).catch((error: unknown) => {
    if (!(error instanceof EbayRefusal) || error.status !== 404) throw error;
  });
  if (!reply) return false;

  // eBay's PEM has no line breaks, which Node rejects. eBay's own SDK checks the body as written out again.
  const key = createPublicKey({
    key: Buffer.from(reply.key.replace(/-----[A-Z ]+-----/g, ''), 'base64'),
    format: 'der',
    type: 'spki',
  });
  return [request.rawBody, Buffer.from(JSON.stringify(request.body))].some((body) =>
    verify('sha1', body, key, Buffer.from(header.signature, 'base64')),
  );
}

/** eBay tells every app when one of its users closes their account. */
export const answerDeletionNotice: Endpoint = async (request, response) => {
  if (request.method === 'GET') {
    const challenge = String(request.query.challenge_code);
    response.json({
      challengeResponse: sha256(challenge + setting('EBAY_DELETION_TOKEN') + setting('EBAY_DELETION_URL')),
    });
    return;
  }
  const { data: notice } = noticeSchema.safeParse(request.body);
  if (!notice || !(await isFromEbay(request))) {
    response.sendStatus(412);
    return;
  }
  const { docs } = await tokens
    .where('accountId', '==', notice.notification.data.userId)
    .where('provider', '==', 'ebay')
    .get();
  await Promise.all(docs.map((doc) => forgetConnection('ebay', doc.get('uid'))));
  response.sendStatus(204);
};
