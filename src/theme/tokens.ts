import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Platform, type TextStyle } from 'react-native';

export const FONT_FILES = { Fredoka_600SemiBold };

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 };
export const radius = { small: 12, field: 16, card: 20, sheet: 28, pill: 999 };

/** The least size of anything that can be tapped. */
export const TARGET = 44;
/** What a tab's content leaves free for the floating bar. */
export const TAB_BAR_ROOM = 96;

const rounded = 'Fredoka_600SemiBold';
const monospace = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const type = {
  display: { fontFamily: rounded, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: rounded, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: rounded, fontSize: 17, lineHeight: 22 },
  action: { fontFamily: rounded, fontSize: 15, lineHeight: 20 },
  badge: { fontFamily: rounded, fontSize: 12, lineHeight: 16 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
  code: { fontFamily: monospace, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;
