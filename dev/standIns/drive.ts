import { createHash, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { Router, type Request, type Response } from 'express';
import { KEYS, type Stack } from '../run/environment';
import { createGrants } from './grants';
import { bearerOf, formOf, jsonOf, lasting } from './support';

const SCOPE = 'https://www.googleapis.com/auth/drive.file';
/** Drive may give short pages. */
const PAGE_SIZE = 2;

export interface DriveFile {
  id: string;
  owner: string;
  name: string;
  mimeType: string;
  parents?: string[];
  appProperties?: Record<string, string>;
  trashed?: boolean;
  sha1?: string;
}

const refuse = (response: Response, code: number, reason: string) =>
  response.status(code).json({ error: { code, message: reason, errors: [{ domain: 'global', reason }] } });

function readUpload(request: Request): DriveFile | null {
  const boundary = request.get('content-type')?.match(/^multipart\/related; boundary=(.+)/)?.[1];
  const [, metadata, image] = (request.body as Buffer)
    .toString('latin1')
    .split(`--${boundary}`)
    .map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -2), 'latin1'));
  return image && request.query.uploadType === 'multipart'
    ? { ...JSON.parse(String(metadata)), sha1: createHash('sha1').update(image).digest('hex') }
    : null;
}

/** Google's OAuth under /google, and Drive at the root, since Google's client drops any path from its address. */
export function createDrive(stack: Stack) {
  const { files, reserved } = lasting(stack, 'drive', {
    files: [] as DriveFile[],
    reserved: {} as Record<string, string>,
  });
  const callback = `${stack.addresses.functions}/driveCallback`;
  const grants = createGrants(stack, {
    service: 'Google',
    path: '/o/oauth2/v2/auth',
    callback,
    suggestedUser: 'drive@example.test',
    accepts: (query) =>
      query.client_id === KEYS.clientId &&
      query.redirect_uri === callback &&
      query.scope === SCOPE &&
      query.access_type === 'offline',
  });
  const fileOf = (owner: string, id: string | undefined) =>
    files.find((file) => file.id === id && file.owner === owner);
  const isBinned = (file: DriveFile | undefined): boolean =>
    !!file && (!!file.trashed || isBinned(fileOf(file.owner, file.parents?.[0])));

  function create(response: Response, wanted: DriveFile | null) {
    const { owner } = response.locals;
    if (!wanted?.name || (wanted.id && reserved[wanted.id] !== owner))
      return refuse(response, 400, 'badRequest');
    if (fileOf(owner, wanted.id)) return refuse(response, 409, 'fileIdInUse');
    if (wanted.parents?.some((parent) => !fileOf(owner, parent))) return refuse(response, 404, 'notFound');
    files.push({ ...wanted, id: wanted.id ?? randomUUID(), owner });
    response.json({ id: files.at(-1)!.id });
  }

  const router = Router()
    .use('/google', grants.router)
    .post('/google/token', (request, response) => {
      const form = formOf(request);
      if (form.client_id !== KEYS.clientId || form.client_secret !== KEYS.clientSecret)
        return response.status(401).json({ error: 'invalid_client' });
      const isFirst = form.grant_type === 'authorization_code' && form.redirect_uri === callback;
      const { user } =
        (isFirst ? grants.redeem(form.code, 'code') : grants.redeem(form.refresh_token, 'refresh')) ?? {};
      if (!user)
        return response
          .status(400)
          .json({ error: 'invalid_grant', error_description: 'Token has been expired or revoked.' });
      response.json({
        access_token: grants.issue('access', user, SCOPE),
        expires_in: 3599,
        scope: SCOPE,
        token_type: 'Bearer',
        ...(isFirst && { refresh_token: grants.issue('refresh', user, SCOPE) }),
      });
    })
    .post('/google/revoke', ({ query }, response) =>
      response.json(grants.revoke(grants.redeem(String(query.token), 'refresh', 'access')?.user)),
    )
    // What a seller does in Drive's own app.
    .post('/google/bin/:id', ({ params }, response) =>
      response.json(Object.assign(files.find(({ id }) => id === params.id) ?? {}, { trashed: true })),
    )
    .use(['/drive/v3', '/upload/drive/v3'], (request, response, next) => {
      response.locals.owner = grants.redeem(bearerOf(request), 'access')?.user;
      return response.locals.owner ? next() : refuse(response, 401, 'authError');
    })
    .get('/drive/v3/about', (_, response) =>
      response.json({
        user: { emailAddress: response.locals.owner, permissionId: `id-${response.locals.owner}` },
      }),
    )
    .get('/drive/v3/files/generateIds', ({ query }, response) => {
      const ids = range(Number(query.count ?? 10)).map(() => randomUUID());
      for (const id of ids) reserved[id] = response.locals.owner;
      response.json({ ids });
    })
    .get('/drive/v3/files/:id', ({ params }, response) => {
      const file = fileOf(response.locals.owner, params.id);
      return file
        ? response.json({ id: file.id, trashed: isBinned(file) })
        : refuse(response, 404, 'notFound');
    })
    .get('/drive/v3/files', ({ query }, response) => {
      const [, mimeType, key, value] =
        String(query.q).match(
          /^mimeType = '(.+)' and trashed = false and appProperties has \{ key='(.+)' and value='(.+)' \}$/,
        ) ?? [];
      if (!key) return refuse(response, 400, 'invalid');
      const found = files.filter(
        (file) =>
          file.owner === response.locals.owner &&
          file.mimeType === mimeType &&
          file.appProperties?.[key] === value &&
          !isBinned(file),
      );
      const end = Number(query.pageToken ?? 0) + PAGE_SIZE;
      const hasMore = end < found.length && String(query.fields).includes('nextPageToken');
      response.json({
        files: found.slice(end - PAGE_SIZE, end).map(({ id, name }) => ({ id, name })),
        nextPageToken: hasMore ? String(end) : undefined,
      });
    })
    .post('/drive/v3/files', (request, response) => create(response, jsonOf(request)))
    .post('/upload/drive/v3/files', (request, response) => create(response, readUpload(request)));

  return { router, files };
}
