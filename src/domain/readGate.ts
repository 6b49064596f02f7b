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

/** The frame is centred, because Android turns its reads about the middle when the phone is held sideways. */
export function frameIn({ width, height }: Pick<Frame, 'width' | 'height'>): Frame {
  return { x: width * 0.08, y: height * 0.3, width: width * 0.84, height: height * 0.4 };
}

function isInside({ cornerPoints = [] }: CameraRead, frame: Frame): boolean {
  if (cornerPoints.every(({ x, y }) => !x && !y)) return true;
  const x = meanBy(cornerPoints, (point) => point.x) - frame.x;
  const y = meanBy(cornerPoints, (point) => point.y) - frame.y;
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height;
}

/** Turns a camera's stream of reads into scans. A misread can pass the check digit, so one read is not enough. */
export function createReadGate() {
  const inView = new Map<string, { seenAt: number; reads: number }>();

  function admit(read: CameraRead, frame: Frame | null, now: number): Barcode | null {
    const result = parseBarcode(read.data ?? '', read.type);
    if (!result.ok) return null;
    for (const [code, { seenAt }] of inView) if (now - seenAt >= OUT_OF_VIEW_MS) inView.delete(code);

    // A read outside the frame, or while there is none, does not count, but shows that the code is still in view.
    const inside = !!frame && isInside(read, frame);
    const reads = (inView.get(result.code)?.reads ?? 0) + (inside ? 1 : 0);
    inView.set(result.code, { seenAt: now, reads });

    // Japanese books print their price as a second EAN-13 under the ISBN.
    const isBookPrice =
      /^19[12]\d{10}$/.test(result.code) && [...inView.keys()].some((code) => code.startsWith('9784'));
    return inside && reads === 2 && !isBookPrice ? { type: result.type, code: result.code } : null;
  }

  /** Time with the camera off is not time out of view. */
  const resume = (now: number) => inView.forEach((code) => (code.seenAt = now));

  return { admit, resume };
}
