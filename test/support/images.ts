import sharp from 'sharp';

export const COLOURS = {
  red: [220, 30, 30],
  green: [30, 200, 30],
  blue: [30, 30, 220],
  yellow: [230, 230, 30],
  white: [250, 250, 250],
  black: [5, 5, 5],
};

const plain = (colour: string, width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: `rgb(${COLOURS[colour]})` } });
export const asFile = (name: string, buffer: Buffer) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer,
});

export const colourPhotos = (...colours: string[]) =>
  Promise.all(colours.map(async (colour) => asFile(colour, await plain(colour, 800, 600).jpeg().toBuffer())));

/** White, with its top left quarter red. */
export async function markedPhoto(width: number, height: number) {
  const input = await plain('red', width / 2, height / 2)
    .png()
    .toBuffer();
  return plain('white', width, height)
    .composite([{ input, top: 0, left: 0 }])
    .jpeg()
    .toBuffer();
}

/** The colour of each quarter, from top left to bottom right. */
export async function quartersOf(image: Buffer | string) {
  const pixels = await sharp(image).resize(6, 6, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [7, 10, 25, 28].map((pixel) =>
    Object.keys(COLOURS).find((name) =>
      COLOURS[name].every((value, channel) => Math.abs(value - pixels[pixel * 3 + channel]) < 40),
    ),
  );
}
