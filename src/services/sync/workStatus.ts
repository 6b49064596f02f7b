import { countBy } from 'es-toolkit';
import type { FaultReason } from '../../types/fault';
import type { Session } from '../session';

const KINDS = ['lookups', 'uploads', 'publishing', 'drive', 'mediaCleanup'] as const;

export interface Work {
  kind: (typeof KINDS)[number] | 'changes' | 'saving';
  count: number;
}

function byReason(kind: Work['kind'], reasons: FaultReason[]) {
  return Object.entries(countBy(reasons, (reason) => reason)).map(([reason, count]) => ({
    kind,
    count,
    reason: reason as FaultReason,
  }));
}

/** What is waiting and what has failed, across sync and every worker. */
export function workStatusOf({ store, link, sync, workers, photoIntake }: Session) {
  const { unsent, parked, setAside } = store.state.getState();
  const jobs = KINDS.map((kind) => {
    const { waiting, done, troubles } = workers[kind].state.getState();
    return { kind, count: waiting, done, troubles: [...troubles.values()] };
  });
  return {
    online: link.state.getState().online,
    ...sync.state.getState(),
    setAside,
    waiting: [
      {
        kind: 'saving' as const,
        count: photoIntake.state.getState().saving.length,
        done: 0,
        reason: undefined,
      },
      ...jobs.map(({ troubles, ...job }) => ({
        ...job,
        reason: troubles.find(({ gaveUp }) => !gaveUp)?.reason,
      })),
      { kind: 'changes' as const, count: unsent - parked.length, done: 0, reason: undefined },
    ].filter(({ count }) => count > 0),
    failed: [
      ...byReason(
        'changes',
        parked.map((entry) => entry.parked!),
      ),
      ...jobs.flatMap(({ kind, troubles }) =>
        byReason(
          kind,
          troubles.filter(({ gaveUp }) => gaveUp).map(({ reason }) => reason),
        ),
      ),
    ],
  };
}
