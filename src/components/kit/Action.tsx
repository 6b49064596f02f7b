import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { say } from '../../hooks/overlays';
import { Tappable } from './Tappable';

export interface ActionProps {
  label: string;
  onPress(): unknown;
  /** Disables the button, which then says this when tapped. */
  whyNot?: string | false | null;
}

interface Props extends ActionProps {
  place?: StyleProp<ViewStyle>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What text and icon buttons share. */
export function Action({ label, onPress, whyNot, place, style, children }: Props) {
  if (!whyNot) {
    return (
      <Tappable aria-label={label} onPress={() => onPress()} style={[place, style]}>
        {children}
      </Tappable>
    );
  }
  // A disabled view takes no taps, so the one around it does.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => say(whyNot)} style={place}>
      <View
        accessible
        role="button"
        aria-disabled
        aria-label={label}
        accessibilityHint={whyNot}
        style={[style, styles.disabled]}
      >
        {children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45, pointerEvents: 'none' } });
