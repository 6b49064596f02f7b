import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { findChromium } from '../../dev/run/prerequisites';
import { drawPicture } from '../../dev/samples/pictures';
import { barcodeSvg } from '../../dev/standIns/homePage';

/** The video that Chromium's camera plays. It reads the file for each frame, so the picture can change at any time. */
export function createFakeCamera(file: string, width = 540, height = 720) {
  let flag = 'w';
  async function show(picture: Buffer | string, { top = 0.5, share = 0.6, background = 'white' } = {}) {
    const { data: input, info } = await sharp(picture)
      .resize(Math.round(width * share), Math.round(height * 0.8), { fit: 'inside' })
      .png()
      .toBuffer({ resolveWithObject: true });
    const place = {
      input,
      left: Math.round((width - info.width) / 2),
      top: Math.round(height * top - info.height / 2),
    };
    const scene = await sharp({ create: { width, height, channels: 3, background } })
      .composite([place])
      .png()
      .toBuffer();
    const luma = await sharp(scene).flatten().greyscale().raw().toBuffer();
    const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
    writeFileSync(file, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]), { flag });
    flag = 'r+';
  }

  return {
    show,
    showCode: (code: string, top?: number) => show(Buffer.from(barcodeSvg(code)), { top }),
    showObject: async () => show(await drawPicture('teddy-bear')),
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${file}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  };
}
