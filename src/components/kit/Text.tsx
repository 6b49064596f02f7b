import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette, type Tone } from '../../theme/palette';
import { type } from '../../theme/tokens';

interface Props extends TextProps {
  kind?: keyof typeof type;
  tone?: Tone;
  grow?: boolean;
  centred?: boolean;
}

export function Text({ kind = 'body', tone, grow, centred, style, ...props }: Props) {
  const color = usePalette()[tone ?? (['small', 'label', 'code'].includes(kind) ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      {...props}
      style={[styles[kind], grow ? styles.grow : styles.shrink, centred && styles.centred, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
