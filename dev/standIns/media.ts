import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import express, { Router, type RequestHandler } from 'express';
import { isMediaKeyOf } from '../../src/domain/photos';
import type { Stack } from '../run/environment';
import { bearerOf } from './support';

/** Anyone with a photo's link may read it. Only the account that a key names may write or delete it. */
export function mediaServer({ addresses, mediaFolder }: Stack): Router {
  const ownerOnly: RequestHandler = async (request, response, next) => {
    const lookup = await fetch(
      `${addresses.auth}/identitytoolkit.googleapis.com/v1/accounts:lookup?key=emulator`,
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ idToken: bearerOf(request) }),
      },
    );
    const uid = ((await lookup.json()) as { users?: { localId: string }[] }).users?.[0]?.localId;
    if (uid && isMediaKeyOf(uid, request.path.slice(1))) next();
    else response.sendStatus(uid ? 403 : 401);
  };

  return Router()
    .use(express.static(mediaFolder, { immutable: true, maxAge: '1y' }))
    .put('/:uid/:name', ownerOnly, async ({ path, body }, response) => {
      await mkdir(dirname(join(mediaFolder, path)), { recursive: true });
      await writeFile(join(mediaFolder, path), body as Buffer);
      response.sendStatus(204);
    })
    .delete('/:uid/:name', ownerOnly, async ({ path }, response) => {
      await rm(join(mediaFolder, path), { force: true });
      response.sendStatus(204);
    });
}
