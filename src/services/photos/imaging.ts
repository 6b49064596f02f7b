import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { centreSquare, JPEG_QUALITY, PHOTO_SIDE, THUMBNAIL_SIDE, type Size } from '../../domain/photos';
import type { Photo } from '../../types/records';

/** An image file with the size that its source claims. */
export interface Picture extends Size {
  uri: string;
}

export type Framing = Pick<Photo, 'turns' | 'square'>;

export interface Imaging {
  /** Makes two temporary JPEGs, upright and with no metadata. */
  prepare(picture: Picture, framing?: Framing): Promise<{ photoUri: string; thumbnailUri: string }>;
}

export function createImaging(): Imaging {
  return {
    async prepare(picture, { turns, square } = { turns: 0, square: false }) {
      // Bitmaps are native memory, which the garbage collector frees too late for a run of photos.
      const held: { release(): void }[] = [];
      async function render(source: string | ImageRef, step: (context: ImageManipulatorContext) => unknown) {
        const context = ImageManipulator.manipulate(source);
        held.push(context);
        step(context);
        const image = await context.renderAsync();
        held.push(image);
        return image;
      }
      const fits = ({ width, height }: Size, side: number) => Math.max(width, height) <= side;
      const toSide = ({ width, height }: Size, side: number) =>
        width >= height ? { width: side } : { height: side };
      const shrink = (image: ImageRef, side: number) =>
        fits(image, side) ? image : render(image, (context) => context.resize(toSide(image, side)));
      const save = async (image: ImageRef) =>
        (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;

      try {
        const loaded = await render(
          picture.uri,
          (context) => fits(picture, PHOTO_SIDE) || context.resize(toSide(picture, PHOTO_SIDE)),
        );
        // The claimed size can be missing, or be that of the sensor before the photo is turned upright.
        let image = await shrink(loaded, PHOTO_SIDE);
        if (turns) image = await render(image, (context) => context.rotate(turns * 90));
        if (square) image = await render(image, (context) => context.crop(centreSquare(image)));
        const [photoUri, thumbnail] = await Promise.all([save(image), shrink(image, THUMBNAIL_SIDE)]);
        return { photoUri, thumbnailUri: await save(thumbnail) };
      } finally {
        held.forEach((object) => object.release());
      }
    },
  };
}
