import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { explain } from '../i18n/phrases';

export interface Snack {
  text: string;
  failed?: boolean;
  undo?(): Promise<unknown>;
}

interface Overlays {
  sheet: { key: number; title: string; content: ReactNode } | null;
  snack: Snack | null;
}

/** The one sheet and the one passing message that can lie over a screen. */
export const useOverlays = create<Overlays>(() => ({ sheet: null, snack: null }));

export function showSheet(title: string, content: ReactNode): void {
  Keyboard.dismiss();
  useOverlays.setState(({ sheet }) => ({
    sheet: { key: (sheet?.key ?? 0) + 1, title, content },
    snack: null,
  }));
}

export const dismissSheet = () => useOverlays.setState({ sheet: null });
export const dismissSnack = () => useOverlays.setState({ snack: null });

/** Wraps a sheet's action so that the sheet closes first. */
export const closing = (action: () => unknown) => () => {
  dismissSheet();
  action();
};

/** Removes whatever could still act on the account that is closing. */
export const dropAccountOverlays = () =>
  useOverlays.setState(({ snack }) => ({ sheet: null, snack: snack?.undo ? null : snack }));

export const say = (text: string, undo?: Snack['undo']) => useOverlays.setState({ snack: { text, undo } });
export const warn = (text: string) => useOverlays.setState({ snack: { text, failed: true } });
export const sayFailure = (error: unknown) => warn(explain(error));
