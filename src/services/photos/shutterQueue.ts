import { delay, limitAsync, retry, withTimeout } from 'es-toolkit';
import { createStore } from 'zustand';
import { Fault } from '../../types/fault';
import type { Picture } from './imaging';

const BURST_GAP_MS = 150;
const TIMEOUT_MS = 15_000;

type Take = () => Promise<Picture | undefined>;

/** Takes shots in turn, since a camera refuses a second while it is taking one. */
export function createShutterQueue() {
  const state = createStore(() => ({ asked: 0, settled: 0 }));
  // A camera can call itself ready before its first frame, and one that is torn down may never answer.
  const inTurn = limitAsync(
    (take: Take) => withTimeout(() => retry(take, { retries: 4, delay: 250 }), TIMEOUT_MS),
    1,
  );

  /** During a burst, pictures are held back, so that preparing them does not slow the shutter. */
  async function add(take: Take): Promise<Picture> {
    state.setState(({ asked }) => ({ asked: asked + 1 }));
    const picture = await inTurn(take).catch(() => {});
    for (let seen = 0; seen !== state.getState().asked; await delay(BURST_GAP_MS))
      seen = state.getState().asked;
    state.setState(({ settled }) => ({ settled: settled + 1 }));
    if (!picture) throw new Fault('camera_failed');
    return picture;
  }

  return { state, add, idle: () => inTurn(async () => undefined) };
}
