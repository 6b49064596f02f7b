// Makes the icons from the one mark, and the scanner's three sounds.
import { mkdirSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { WaveFile } from 'wavefile';
import { MARK } from '../src/theme/mark';

const RATE = 22_050;

/** Each sound is a list of [hertz, seconds]. They differ in pitch and rhythm, to be told apart in a noisy room. */
const SOUNDS = {
  added: [[1760, 0.08]],
  duplicate: [
    [1175, 0.06],
    [0, 0.04],
    [1175, 0.06],
  ],
  refused: [
    [440, 0.16],
    [311, 0.3],
  ],
} as const;

function tone([hertz, seconds]: readonly [number, number]): number[] {
  const length = Math.round(seconds * RATE);
  return Array.from({ length }, (_, index) => {
    const fade = Math.min(1, index / 100, (length - index) / 200);
    return Math.round(26_000 * fade * Math.tanh(3 * Math.sin((2 * Math.PI * hertz * index) / RATE)));
  });
}

function icon(file: string, ground: string, margin: number) {
  const bars = MARK.bars.map(
    (bar) =>
      `<rect ${Object.entries(bar)
        .map(([name, value]) => `${name}="${value}"`)
        .join(' ')}/>`,
  );
  const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${box}"><rect width="100" height="100" fill="${ground}"/>${bars.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${file}`);
}

mkdirSync('assets/sounds', { recursive: true });
for (const [name, notes] of Object.entries(SOUNDS)) {
  const wave = new WaveFile();
  wave.fromScratch(1, RATE, '16', notes.flatMap(tone));
  writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer());
}
void icon('icon.png', MARK.ground, 0);
void icon('mark.png', 'none', 22);
