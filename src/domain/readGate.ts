import { meanBy } from 'es-toolkit';
import { parseBarcode, type Barcode } from './barcode';

const OUT_OF_VIEW_MS = 2000;

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CameraRead {
  type: string;
  data?: string;
  cornerPoints?: { x: number; y: number }[];
}

function isInside({ cornerPoints = [] }: CameraRead, frame: Frame | null): boolean {
  if (!frame || cornerPoints.every(({ x, y }) => !x && !y)) return true;
  const x = meanBy(cornerPoints, (point) => point.x) - frame.x;
  const y = meanBy(cornerPoints, (point) => point.y) - frame.y;
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height;
}

/** Turns a camera's stream of reads into scans. A misread can pass the check digit, so one read is not enough. */
export function createReadGate() {
  const inView = new Map<string, { seenAt: number; reads: number }>();

  return (read: CameraRead, frame: Frame | null, now: number): Barcode | null => {
    const result = parseBarcode(read.data ?? '', read.type);
    if (!result.ok) return null;
    for (const [code, { seenAt }] of inView) if (now - seenAt >= OUT_OF_VIEW_MS) inView.delete(code);

    // A read outside the frame does not count, but shows that the code has not left the picture.
    const inside = isInside(read, frame);
    const reads = (inView.get(result.code)?.reads ?? 0) + (inside ? 1 : 0);
    inView.set(result.code, { seenAt: now, reads });

    // Japanese books print their price as a second EAN-13 under the ISBN.
    const isBookPrice =
      /^19[12]\d{10}$/.test(result.code) && [...inView.keys()].some((code) => code.startsWith('9784'));
    return inside && reads === 2 && !isBookPrice ? { type: result.type, code: result.code } : null;
  };
}
