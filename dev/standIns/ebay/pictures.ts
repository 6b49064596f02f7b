import { createHash } from 'node:crypto';
import { Router } from 'express';
import sharp from 'sharp';
import type { Grants } from '../grants';
import { guard, refuse } from './guard';

const HOST = 'https://pictures.example.test';
const RATE = { limit: 50, windowMs: 5000 };

/** The Media API. A picture is named by the SHA-1 of its bytes. */
export function createPictureHost(grants: Grants) {
  const pictures = new Map<string, { bytes: Buffer; side: number }>();
  let recent: { user: string; at: number }[] = [];

  const router = Router()
    .get('/pictures/:name', ({ params }, response) =>
      response.type('jpeg').send(pictures.get(`${HOST}/${params.name}`)?.bytes),
    )
    .post(
      '/apim/commerce/media/v1_beta/image/create_image_from_file',
      guard(grants, '/sell.inventory'),
      async (request, response) => {
        const { user } = response.locals;
        recent = recent.filter(({ at }) => Date.now() - at < RATE.windowMs);
        if (recent.filter((post) => post.user === user).length >= RATE.limit)
          return refuse(response, 429, 2001, 'Too many requests');
        recent.push({ user, at: Date.now() });

        const form = await new Response(request.body, {
          headers: { 'content-type': request.get('content-type')! },
        }).formData();
        const bytes = Buffer.from(await (form as unknown as Map<string, Blob>).get('image')!.arrayBuffer());
        const size = await sharp(bytes)
          .metadata()
          .catch(() => null);
        if (!size) return refuse(response, 400, 190203, 'The image format is not supported.');
        const url = `${HOST}/${createHash('sha1').update(bytes).digest('hex')}.jpg`;
        pictures.set(url, { bytes, side: Math.max(size.width, size.height) });
        response.status(201).json({ imageUrl: `${url}?reduced`, maxDimensionImageUrl: url });
      },
    );

  return { router, sideOf: (url: string) => pictures.get(url)?.side ?? 0 };
}
