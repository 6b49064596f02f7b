import { useStore } from 'zustand';
import type { Session } from '../services/session';
import { useSession } from './useSession';

/** Why a worker's last try for this record failed, if it did. */
export function useTrouble(worker: keyof Session['workers'], id: string) {
  return useStore(useSession().workers[worker].state, ({ troubles }) => troubles.get(id));
}
