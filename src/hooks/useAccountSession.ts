import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../services/services';
import { openSession, type Session } from '../services/session';
import { dropAccountOverlays } from './overlays';

/** The signed-in account's session: null when signed out, undefined while it opens. */
export function useAccountSession(phone: Phone): Session | null | undefined {
  const account = useStore(phone.phonePreferences, (values) => values.account);
  const [session, setSession] = useState<Session>();

  useEffect(
    () =>
      phone.auth.onChange((latest) => {
        if (latest?.uid !== phone.phonePreferences.getState().account?.uid)
          phone.phonePreferences.setState({ account: latest });
      }),
    [phone],
  );

  useEffect(() => {
    if (!account) return;
    const opening = openSession(phone, account);
    void opening.then(setSession);
    return () => {
      dropAccountOverlays();
      void opening.then((opened) => opened.close());
    };
  }, [phone, account]);

  // The records load after Batches is drawn. A failure goes to the error boundary.
  useEffect(() => {
    session?.start().catch((error: unknown) =>
      setSession(() => {
        throw error;
      }),
    );
  }, [session]);

  return account && (session?.account === account ? session : undefined);
}
