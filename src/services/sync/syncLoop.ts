import { createStore } from 'zustand';
import { t } from '../../i18n';
import { reasonOf, type FaultReason } from '../../types/fault';
import type { Head } from '../../types/records';
import type { Network } from '../device/network';
import type { Backend } from './backend';
import { backOffMs } from './backOff';
import { pull, repair, sendNext } from './exchange';
import type { Link } from './link';
import type { LocalStore } from './localStore';
import { orphanEdits } from './orphans';

/** Long enough for a scan and its lookup, or a run of key presses, to go as one write. */
const GATHER_MS = 1000;
const CONFLICTS_RETRIED_AT_ONCE = 5;

export type SyncLoop = ReturnType<typeof createSyncLoop>;

/** Decides when to pull and send. One round runs at a time. */
export function createSyncLoop(store: LocalStore, backend: Backend, link: Link, network: Network) {
  const state = createStore(() => ({ trouble: null as FaultReason | null, caughtUp: false }));
  let stops: (() => void)[] = [];
  let head: Head | undefined;
  let running: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let mayHaveOrphans = true;

  const hasWork = () => !head || head.rev > store.cursor.rev || store.outbox(1).length > 0;

  async function round(): Promise<void> {
    if (!state.getState().caughtUp) await repair(store, backend);
    do {
      const latest = head ?? (await backend.readHead());
      head ??= latest;
      mayHaveOrphans ||= latest.rev > store.cursor.rev;
      await pull(store, backend, latest);
      if (mayHaveOrphans) await store.commit(orphanEdits(store, t('batches.recovered')));
      mayHaveOrphans = false;
      state.setState({ caughtUp: true });
    } while (stops.length && (await sendNext(store, backend)));
  }

  function schedule(ms: number): void {
    if (stops.length && link.state.getState().online) timer ??= setTimeout(() => run().catch(() => {}), ms);
  }

  function run(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    running ??= round().then(
      () => {
        running = undefined;
        failures = 0;
        state.setState({ trouble: null });
        if (hasWork()) schedule(0);
      },
      (error) => {
        const reason = reasonOf(error);
        running = undefined;
        failures += 1;
        if (reason === 'offline') void link.check();
        else if (reason !== 'conflict') state.setState({ trouble: reason });
        schedule(reason === 'conflict' && failures <= CONFLICTS_RETRIED_AT_ONCE ? 0 : backOffMs(failures));
        throw error;
      },
    );
    return running;
  }

  /** Pulls what the server has now and sends what is queued. */
  async function flush(): Promise<void> {
    await running?.catch(() => {});
    head = undefined;
    for (let conflicts = 0; ; conflicts += 1) {
      try {
        return await run();
      } catch (error) {
        if (reasonOf(error) !== 'conflict' || conflicts === CONFLICTS_RETRIED_AT_ONCE) throw error;
      }
    }
  }

  const wake = () => void flush().catch(() => {});

  return {
    state,
    flush,
    wake,
    start() {
      stops = [
        store.subscribe((entries) => {
          mayHaveOrphans ||= entries.some((entry) => entry.confirmed?.deleted);
          schedule(GATHER_MS);
        }),
        backend.watchHead((latest) => {
          head = latest;
          if (latest.rev > store.cursor.rev) run().catch(() => {});
        }),
        link.state.subscribe(({ online }) => online && wake()),
        network.onForeground(wake),
      ];
      wake();
    },
    async stop() {
      stops.splice(0).forEach((stop) => stop());
      clearTimeout(timer);
      await running?.catch(() => {});
    },
  };
}
