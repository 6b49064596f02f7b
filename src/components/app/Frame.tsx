import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { usePhone } from '../../hooks/useSession';
import { PaletteContext, PALETTES } from '../../theme/palette';
import { SnackHost } from './SnackHost';

/** What lies around every screen: the palette, room for the keyboard, and passing messages. */
export function Frame({ children }: { children: ReactNode }) {
  const chosen = useStore(usePhone().phonePreferences, ({ theme }) => theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[chosen === 'system' ? system : chosen];
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      {/* Android draws edge to edge and no longer resizes the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.background }]}>
        <GestureHandlerRootView style={styles.fill}>
          {children}
          <SnackHost />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
