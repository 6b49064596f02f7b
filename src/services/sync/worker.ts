import { createStore } from 'zustand';
import { reasonOf, type FaultReason } from '../../types/fault';
import type { Collection } from '../../types/records';
import { backOffMs } from './backOff';
import type { Link } from './link';
import type { Entry, LocalStore } from './localStore';

const RETRIES = 3;
const LONGEST_WAIT_MS = 60 * 60 * 1000;

/** Work that did not get done. With `afterMs` it was only put off, which uses up no retry. */
export interface Setback {
  id: string;
  reason?: FaultReason;
  afterMs?: number;
}

/** A kind of background work. It is found from the records alone, so it resumes after a restart. */
export interface Job {
  collection: Collection;
  wants(entry: Entry): boolean;
  run(ids: [string, ...string[]]): Promise<Setback[] | void>;
  lanes: number;
  groupSize?: number;
  /** A change in this collection can alter what `wants` says of any record. */
  dependsOn?: Collection;
  worksOffline?: boolean;
}

interface Task {
  failures: number;
  notBefore: number;
}

export interface Trouble {
  reason: FaultReason;
  /** The retries are used up, and the seller must ask again. */
  gaveUp: boolean;
}

export function createWorker(store: LocalStore, link: Link, job: Job) {
  const state = createStore(() => ({ waiting: 0, done: 0, troubles: new Map<string, Trouble>() }));
  const tasks = new Map<string, Task>();
  const troubles = new Map<string, Trouble>();
  const running = new Map<string, Promise<void>>();
  let stops: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let urgentId = '';
  let busyLanes = 0;
  let done = 0;
  let lastOfflineAt = 0;

  function review(entries: Entry[]): void {
    for (const entry of entries) {
      if (!store.isSettled(entry)) continue;
      if (job.wants(entry)) {
        if (!tasks.has(entry.id)) tasks.set(entry.id, { failures: 0, notBefore: 0 });
      } else if (tasks.delete(entry.id)) {
        troubles.delete(entry.id);
        done += 1;
      }
    }
    pump();
  }

  const reviewAll = () => review(store.entriesOf(job.collection));

  function setBack({ id, reason, afterMs }: Setback): void {
    const task = tasks.get(id);
    if (!task) return;
    if (afterMs === undefined) task.failures += 1;
    const gaveUp = task.failures > RETRIES;
    task.notBefore = gaveUp ? Infinity : Date.now() + (afterMs ?? backOffMs(task.failures));
    if (reason) troubles.set(id, { reason, gaveUp });
  }

  async function work(ids: [string, ...string[]]): Promise<void> {
    const startedAt = Date.now();
    try {
      (await job.run(ids))?.forEach(setBack);
    } catch (error) {
      const wasOffline = !job.worksOffline && (!(await link.check()) || lastOfflineAt >= startedAt);
      const reason = reasonOf(error) === 'offline' ? 'timeout' : reasonOf(error);
      if (!wasOffline) ids.forEach((id) => setBack({ id, reason }));
    }
    ids.forEach((id) => running.delete(id));
    busyLanes -= 1;
    review(ids.map((id) => store.find(job.collection, id)!));
  }

  function launch(ids: [string, ...string[]]): void {
    busyLanes += 1;
    const finished = Promise.resolve(ids).then(work);
    ids.forEach((id) => running.set(id, finished));
  }

  function pump(): void {
    clearTimeout(timer);
    if (stops.length && (job.worksOffline || link.state.getState().online)) startDue();
    const waiting = tasks.size - [...troubles.values()].filter((trouble) => trouble.gaveUp).length;
    if (!waiting) done = 0;
    state.setState({ waiting, done, troubles: new Map(troubles) });
  }

  function startDue(): void {
    const now = Date.now();
    const isDue = (id: string) =>
      !running.has(id) &&
      (tasks.get(id)?.notBefore ?? Infinity) <= now &&
      store.isSettled(store.find(job.collection, id)!);
    // The record on screen has a lane of its own, so that it never waits behind a backlog.
    if (busyLanes <= job.lanes && isDue(urgentId)) launch([urgentId]);

    let group: string[] = [];
    let soonest = Infinity;
    const launchGroup = () => {
      const [first, ...rest] = group;
      if (first) launch([first, ...rest]);
      group = [];
    };
    for (const [id, { notBefore }] of tasks) {
      if (busyLanes >= job.lanes) return;
      if (notBefore > now) soonest = Math.min(soonest, notBefore);
      else if (isDue(id) && group.push(id) === (job.groupSize ?? 1)) launchGroup();
    }
    launchGroup();
    if (soonest < Infinity) timer = setTimeout(pump, Math.min(soonest - now, LONGEST_WAIT_MS));
  }

  return {
    state,
    isRunning: (id: string) => running.has(id),
    putFirst(id: string) {
      urgentId = id;
      pump();
    },
    retry(ids = [...troubles.keys()]) {
      for (const id of ids.filter((id) => troubles.delete(id))) tasks.set(id, { failures: 0, notBefore: 0 });
      pump();
    },
    start() {
      stops = [
        store.subscribe((entries) => {
          const own = entries.filter((entry) => entry.collection === job.collection);
          if (entries.some((entry) => entry.collection === job.dependsOn)) {
            tasks.clear();
            troubles.clear();
            reviewAll();
          } else if (own.length) review(own);
        }),
        link.state.subscribe(({ online }) => {
          if (!online) lastOfflineAt = Date.now();
          pump();
        }),
      ];
      reviewAll();
    },
    async stop() {
      stops.splice(0).forEach((stop) => stop());
      clearTimeout(timer);
      await Promise.all(running.values());
    },
  };
}
