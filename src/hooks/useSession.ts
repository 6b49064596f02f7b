import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../services/services';
import type { Session } from '../services/session';
import type { AccountPreferences } from '../services/storage/preferences';

export const PhoneContext = createContext<Phone | null>(null);
export const SessionContext = createContext<Session | null>(null);

export const usePhone = () => use(PhoneContext)!;
export const useSession = () => use(SessionContext)!;

export const useOnline = () => useStore(useSession().link.state, ({ online }) => online);
export const useLoaded = () => useStore(useSession().store.state, ({ loaded }) => loaded);

export function usePreference<K extends keyof AccountPreferences>(key: K) {
  const { preferences } = useSession();
  const set = (value: AccountPreferences[K]) => preferences.setState({ [key]: value });
  return [useStore(preferences, (values) => values[key]), set] as const;
}
