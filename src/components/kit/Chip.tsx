import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { tint, usePalette, type Tone } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, space, TARGET } from '../../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  name?: string;
  tone?: Tone;
  /** Given for one choice among several; without it the chip is a button. */
  chosen?: boolean;
  onPress(): void;
}

export function Chip({ label, name = label, tone = 'ink', chosen, onPress }: Props) {
  const styles = useStyles();
  const colour = usePalette()[tone];
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={name}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          chosen && { borderWidth: 2, borderColor: colour, backgroundColor: tint(colour) },
        ]}
      >
        <Text kind="code" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** A line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: 260, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { gap: 6, paddingHorizontal: space.gutter },
}));
