import { createStore } from 'zustand';
import { reasonOf } from '../../types/fault';
import type { Network } from '../device/network';
import { backOffMs } from './backOff';

export type Link = ReturnType<typeof openLink>;

/**
 * Whether the server can be reached. The phone's own word is only a hint: a failure is checked with `probe`,
 * and while offline the probe is repeated on a timer and on each return to the app.
 */
export function openLink(network: Network, probe: () => Promise<unknown>) {
  const state = createStore(() => ({ online: true }));
  let probing: Promise<boolean> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  function set(online: boolean): boolean {
    clearTimeout(timer);
    failures = online ? 0 : failures + 1;
    if (!online && !closed) timer = setTimeout(check, backOffMs(failures));
    if (online !== state.getState().online) state.setState({ online });
    return online;
  }

  function check(): Promise<boolean> {
    probing ??= probe()
      .then(
        () => true,
        (error) => reasonOf(error) !== 'offline',
      )
      .then(set)
      .finally(() => (probing = undefined));
    return probing;
  }

  const stops = [network.onChange(set), network.onForeground(() => state.getState().online || check())];

  return {
    state,
    check,
    close() {
      closed = true;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    },
  };
}
