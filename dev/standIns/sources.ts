import { memoize } from 'es-toolkit';
import { Router } from 'express';
import { KEYS, type Stack } from '../run/environment';
import { drawPicture } from '../samples/pictures';
import { productWithCode } from '../samples/products';
import { catalogueReply, priceFeedReply } from '../samples/sourceReplies';

const pictureOf = memoize((glyph: string) => drawPicture(glyph));

export function productSources({ addresses }: Stack): Router {
  return Router()
    .get('/catalogue/search', (request, response) => {
      if (request.get('x-api-key') !== KEYS.catalogue) return response.sendStatus(401);
      response.json(catalogueReply(productWithCode(String(request.query.gtin)), addresses.standIns));
    })
    .get('/feed/:code', ({ params }, response) => {
      const product = productWithCode(params.code);
      return product ? response.json(priceFeedReply(product)) : response.sendStatus(404);
    })
    .get('/pictures/:glyph.jpg', async ({ params }, response) =>
      response
        .type('jpeg')
        .set('cache-control', 'max-age=86400')
        .send(await pictureOf(params.glyph)),
    );
}
