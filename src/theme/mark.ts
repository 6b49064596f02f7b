import { PALETTES } from './palette';

const { background, line, success, accent } = PALETTES.dark;

/** The logo on a square of 100: a barcode that is also a bird's song. The app's icons are made from it. */
export const MARK = {
  ground: background,
  edge: line,
  bars: (
    [
      [22, 6, 26],
      [32, 10, 48],
      [46, 6, 38],
      [56, 11, 58],
      [71, 6, 32],
    ] as const
  ).map(([x, width, height], index) => ({
    x,
    width,
    height,
    y: 50 - height / 2,
    rx: width / 2,
    fill: index === 3 ? accent : success,
  })),
};
