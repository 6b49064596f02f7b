import { createContext, use } from 'react';

const constant = {
  primary: '#d6246a',
  onPrimary: '#ffffff',
  flag: '#ffcf4d',
  onFlag: '#211b36',
  scrim: '#0b0918b3',
};

export const PALETTES = {
  dark: {
    ...constant,
    scheme: 'dark' as 'dark' | 'light',
    background: '#17142b',
    surface: '#221e3b',
    raised: '#2d2850',
    line: '#38325e',
    outline: '#746d98',
    ink: '#fbf5ea',
    muted: '#aea7c6',
    accent: '#ff7aa5',
    success: '#45e0b5',
    onSuccess: '#17142b',
    warning: '#ffcf4d',
    danger: '#ff8578',
  },
  light: {
    ...constant,
    scheme: 'light' as 'dark' | 'light',
    background: '#fbf7ef',
    surface: '#ffffff',
    raised: '#f1ecf7',
    line: '#e4dfe8',
    outline: '#938ca5',
    ink: '#211b36',
    muted: '#625a7a',
    accent: '#c2185b',
    success: '#08725a',
    onSuccess: '#ffffff',
    warning: '#7d5d00',
    danger: '#b92d22',
  },
};

export type Palette = typeof PALETTES.dark;
export type Tone =
  'ink' | 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'onPrimary' | 'onSuccess' | 'onFlag';

export const PaletteContext = createContext<Palette>(PALETTES.dark);
export const usePalette = () => use(PaletteContext);

/** A wash of a text colour, faint enough for that text to stay legible on it. */
export const tint = (colour: string) => `${colour}1a`;
