import { retry } from 'es-toolkit';
import { z } from 'zod';
import { Fault } from '../../../src/types/fault';
import { readPhoto } from '../platform/http';
import { bookTurns, waitUntil } from '../platform/limits';
import type { Listing } from './listing';
import { callRest, EbayRefusal } from './rest';

/** eBay allows a seller 50 in 5 seconds; the rest is margin for uneven travel times. */
const RATE = { limit: 50, windowMs: 5150 };
const HORIZON_MS = 30_000;

const imageSchema = z.object({ imageUrl: z.string(), maxDimensionImageUrl: z.string().optional() });

/** Sends a listing's photos as bytes, and gives eBay's links to them in the same order. */
export async function uploadPictures(
  uid: string,
  token: string,
  { photoKeys, terms }: Listing,
): Promise<string[]> {
  const photos = await Promise.all(photoKeys.map((key) => readPhoto(uid, key)));
  const { booked } = await bookTurns(`ebay pictures ${uid}`, RATE, photos.length, HORIZON_MS);
  if (booked.length < photos.length) throw new Fault('ebay_limit');

  return Promise.all(
    photos.map(async (bytes, index) => {
      const body = new FormData();
      body.set('image', new Blob([bytes], { type: 'image/jpeg' }), `${index + 1}.jpg`);
      await waitUntil(booked[index]!);
      const image = await retry(
        () =>
          callRest(imageSchema, {
            token,
            body,
            site: terms.site,
            host: 'media',
            path: '/commerce/media/v1_beta/image/create_image_from_file',
          }),
        {
          retries: 2,
          delay: 1000,
          shouldRetry: (error) =>
            error instanceof EbayRefusal && (error.status === 429 || error.status >= 500),
        },
      );
      return image.maxDimensionImageUrl ?? image.imageUrl;
    }),
  );
}
