import { delay, limitAsync, retry } from 'es-toolkit';
import { failAs } from '../../types/fault';
import type { Picture } from './imaging';

const BURST_GAP_MS = 150;

/** Takes shots in turn, since a camera refuses a second while it is taking one. */
export function createShutterQueue() {
  // A camera can call itself ready before its first frame.
  const inTurn = limitAsync((take: () => Promise<Picture>) => retry(take, { retries: 4, delay: 250 }), 1);
  let asked = 0;

  /** During a burst, pictures are held back, so that preparing them does not slow the shutter. */
  return async (take: () => Promise<Picture>): Promise<Picture> => {
    asked += 1;
    const picture = await inTurn(take).catch(failAs('camera_failed'));
    for (let seen = 0; seen !== asked; await delay(BURST_GAP_MS)) seen = asked;
    return picture;
  };
}
